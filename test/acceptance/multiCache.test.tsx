import {fireEvent, screen} from '@testing-library/react-native';
import {MAX_PROJECTS_BYTE_COUNT} from '../../domain/multiCache/limits';
import {
  CHAPEL,
  FOUNTAINS,
  RIDGE,
  createProjectsOfSize,
} from '../fixtures/projects';
import {
  advanceTime,
  enterText,
  openTool,
  pressButton,
  relaunchApp,
  renderApp,
  setIsAppActive,
} from '../renderApp';
import {
  PROJECTS_KEY,
  createProjectStorage,
  focusField,
  openProject,
  pressKeys,
  renderProject,
  renderProjectList,
} from '../renderProjects';

const WRITE_TIMEOUT_MS = 1000;

async function createExampleProject() {
  const services = await renderProjectList([]);
  await pressButton('New project');
  await enterText('Formula', 'N 47° 2A.B(C+1)0');
  await enterText('Value of A', '3');
  await enterText('Value of B', '1');
  await enterText('Value of C', '4');
  return services;
}

async function relaunchIntoList(services) {
  await relaunchApp(services);
  await openTool('Multi-Cache');
}

function requestDeletion(name) {
  fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
}

describe('a multi-cache project', () => {
  it('evaluates its formula', async () => {
    await createExampleProject();

    expect(screen.getByText('N 47° 23.150')).toBeVisible();
  });

  it('is kept across a relaunch', async () => {
    await relaunchIntoList(await createExampleProject());
    await openProject('New multi');

    expect(screen.getByText('N 47° 23.150')).toBeVisible();
  });

  it('is removed for good after a confirmation', async () => {
    const services = await createExampleProject();

    await pressButton('Project menu');
    await pressButton('Delete project');
    await pressButton('Delete');
    await relaunchIntoList(services);

    expect(screen.getByText('No projects yet')).toBeVisible();
  });
});

describe('the project list', () => {
  it('puts the project that was edited last first', async () => {
    await renderProjectList([CHAPEL, RIDGE, FOUNTAINS]);

    await openProject('Ridge walk');
    await enterText('Notes', 'Bring a torch');
    await pressButton('Back');

    expect(
      screen
        .getAllByText(/^(Solved|\d of \d)$/)
        .map(({props}) => props.children),
    ).toEqual(['Solved', '3 of 4', '2 of 4']);
  });

  it('deletes through the accessibility action', async () => {
    await renderProjectList([RIDGE, FOUNTAINS]);

    requestDeletion(/^Ridge walk/);
    await pressButton('Delete');

    expect(screen.queryByText('Ridge walk')).toBeNull();
  });

  it('keeps a project whose deletion is declined', async () => {
    await renderProjectList([RIDGE]);

    requestDeletion(/^Ridge walk/);
    await pressButton('Keep');

    expect(screen.getByText('Ridge walk')).toBeVisible();
  });

  it('opens a project after a cancelled swipe', async () => {
    await renderProjectList([RIDGE]);

    fireEvent(screen.getByText('Ridge walk'), 'swipeableOpenStartDrag');
    fireEvent(screen.getByText('Ridge walk'), 'touchStart');
    await openProject('Ridge walk');

    expect(screen.getByText('All 2 values found')).toBeVisible();
  });

  it('refuses a new project at the size limit', async () => {
    await renderProjectList(createProjectsOfSize(MAX_PROJECTS_BYTE_COUNT));

    await pressButton('New project');

    expect(screen.getByText(/reached the limit of 1.9 MB/)).toBeOnTheScreen();
  });
});

describe('no value is lost', () => {
  it('when its field is never left, a note is edited and the app relaunches', async () => {
    const services = await renderProject(FOUNTAINS);

    focusField('Value of D');
    pressKeys('6');
    await enterText('Notes', 'Six spouts');
    await relaunchIntoList(services);
    await openProject(FOUNTAINS.name);

    expect(screen.getByLabelText('Value of D')).toHaveDisplayValue('6');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Six spouts');
  });

  it('when a calculation is unfinished at a relaunch', async () => {
    const services = await renderProject(FOUNTAINS);

    await enterText('Value of D', '12×');
    await relaunchIntoList(services);
    await openProject(FOUNTAINS.name);

    expect(screen.getByLabelText('Value of D')).toHaveDisplayValue('12×');
  });

  it('when the app goes to the background right after a keystroke', async () => {
    const services = await renderProject(FOUNTAINS);

    await enterText('Value of D', '12×3+4');
    await setIsAppActive(services, false);

    expect(services.storage.readJson(PROJECTS_KEY)).toMatchObject([
      {variables: {D: 40}, variableInputs: {D: '12×3+4'}},
    ]);
  });

  it('when a project is created after a failed read', async () => {
    const storage = createProjectStorage([RIDGE]);
    storage.failsReads = true;
    await renderApp({storage});
    await openTool('Multi-Cache');

    await pressButton('New project');
    await advanceTime(WRITE_TIMEOUT_MS);
    storage.failsReads = false;
    await pressButton('Retry');

    expect(storage.readJson(PROJECTS_KEY)).toMatchObject([
      RIDGE,
      {name: 'New multi'},
    ]);
  });

  it('when a write fails and is retried', async () => {
    const {storage} = await renderProject(FOUNTAINS);
    storage.failsWrites = true;

    await enterText('Value of D', '6');
    await advanceTime(WRITE_TIMEOUT_MS);
    expect(screen.getByText(/not saved yet/)).toBeVisible();
    storage.failsWrites = false;
    await pressButton('Retry');

    expect(storage.readJson(PROJECTS_KEY)[0].variables.D).toBe(6);
  });
});

describe('one corrupt project among good ones', () => {
  const projects = [RIDGE, {id: 'corrupt', notes: 'under the oak'}, FOUNTAINS];

  it('lets the good ones open', async () => {
    await renderProjectList(projects);

    await openProject(FOUNTAINS.name);

    expect(screen.getByText('3 of 4 values found')).toBeVisible();
  });

  it('stays in storage after later writes', async () => {
    const {storage} = await renderProjectList(projects);

    await pressButton('New project');
    await advanceTime(WRITE_TIMEOUT_MS);

    expect([...storage.items.values()].join()).toContain('under the oak');
  });
});
