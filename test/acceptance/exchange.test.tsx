import {screen} from '@testing-library/react-native';
import {formatBackup} from '../../domain/multiCache/exchange/backup';
import {MAX_PROJECTS_BYTE_COUNT} from '../../domain/multiCache/limits';
import {
  CHAPEL,
  FOUNTAINS,
  RIDGE,
  createProjectsOfSize,
} from '../fixtures/projects';
import {pressListMenuItem} from '../pressListMenuItem';
import {advanceTime, openTool, pressButton, renderApp} from '../renderApp';
import {
  PROJECTS_KEY,
  createProjectStorage,
  renderProject,
  renderProjectList,
} from '../renderProjects';

function restoreFile({fileService}, file) {
  fileService.pickTextFile.mockResolvedValueOnce({
    status: 'picked',
    fileName: 'backup.json',
    ...file,
  });
  return pressListMenuItem('Restore a backup');
}

function restoreProjects(services, projects) {
  return restoreFile(services, {content: formatBackup(projects)});
}

async function readStoredProjects({storage}) {
  await advanceTime(1000);
  return storage.readJson(PROJECTS_KEY);
}

async function shareGpx() {
  await pressButton('Project menu');
  await pressButton(/^Share as GPX/);
}

describe('Share as GPX', () => {
  it('shares the solved stages', async () => {
    const {fileService} = await renderProject(CHAPEL);

    await shareGpx();

    const [{fileName, content}] = fileService.shareFile.mock.lastCall;
    expect(fileName).toBe('Chapel-trail.gpx');
    expect(content.match(/<wpt /g)).toHaveLength(2);
  });

  it('says that nothing is solved instead of sharing an empty file', async () => {
    const {fileService} = await renderProject(FOUNTAINS);

    await shareGpx();

    expect(
      screen.getByText(/No waypoint has a definite position/),
    ).toBeOnTheScreen();
    expect(fileService.shareFile).not.toHaveBeenCalled();
  });
});

describe('Back up', () => {
  it('shares all projects in one file', async () => {
    const {fileService} = await renderProjectList([RIDGE, CHAPEL]);

    await pressListMenuItem('Back up');

    const [{content}] = fileService.shareFile.mock.lastCall;
    expect(JSON.parse(content).projects).toEqual([RIDGE, CHAPEL]);
  });

  it('shares no file without projects', async () => {
    const {fileService} = await renderProjectList([]);

    await pressListMenuItem('Back up');

    expect(fileService.shareFile).not.toHaveBeenCalled();
  });

  it('reports a failed share', async () => {
    const {fileService} = await renderProjectList([RIDGE]);
    fileService.shareFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressListMenuItem('Back up');

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  });
});

describe('Restore a backup', () => {
  it('adds its projects to the existing ones', async () => {
    const services = await renderProjectList([RIDGE]);

    await restoreProjects(services, [CHAPEL]);

    expect(screen.getByText('1 project added')).toBeOnTheScreen();
    expect(await readStoredProjects(services)).toEqual([RIDGE, CHAPEL]);
  });

  it('keeps both versions of a project that has changed', async () => {
    const editedProject = {...RIDGE, notes: 'Found it'};
    const services = await renderProjectList([editedProject]);

    await restoreProjects(services, [RIDGE]);

    expect(await readStoredProjects(services)).toMatchObject([
      editedProject,
      {name: 'Ridge walk (backup)', notes: ''},
    ]);
  });

  it('adds nothing the second time', async () => {
    const services = await renderProjectList([]);
    await restoreProjects(services, [RIDGE, CHAPEL]);
    await pressButton('Done');

    await restoreProjects(services, [RIDGE, CHAPEL]);

    expect(screen.getByText('2 projects were already here')).toBeOnTheScreen();
    expect(await readStoredProjects(services)).toHaveLength(2);
  });

  it('adds no project if one of them is invalid', async () => {
    const services = await renderProjectList([]);

    await restoreProjects(services, [RIDGE, {...CHAPEL, notes: null}]);

    expect(screen.getByText(/“Chapel trail”.*“notes”/)).toBeOnTheScreen();
    expect(await readStoredProjects(services)).toEqual([]);
  });

  it('adds no project if they do not all fit', async () => {
    const services = await renderProjectList([RIDGE]);

    await restoreProjects(
      services,
      createProjectsOfSize(MAX_PROJECTS_BYTE_COUNT),
    );

    expect(screen.getByText(/no room for all/)).toBeOnTheScreen();
    expect(await readStoredProjects(services)).toEqual([RIDGE]);
  });

  it('does not replace a stored project that could not be read', async () => {
    const editedProject = {...RIDGE, notes: 'Found it'};
    const storage = createProjectStorage([editedProject]);
    storage.failsReads = true;
    const services = await renderApp({storage});
    await openTool('Multi-Cache');

    await restoreProjects(services, [RIDGE]);
    await pressButton('Cancel');
    storage.failsReads = false;
    await pressButton('Retry');

    expect(await readStoredProjects(services)).toEqual([editedProject]);
  });

  it.each([
    [{content: '<gpx></gpx>'}, /This is a GPX file/],
    [{status: 'too-large'}, /larger than 10 MB/],
  ])('names the cause for %j', async (file, expectedMessage) => {
    const services = await renderProjectList([RIDGE]);

    await restoreFile(services, file);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports a file that cannot be read', async () => {
    const {fileService} = await renderProjectList([RIDGE]);
    fileService.pickTextFile.mockRejectedValueOnce(new Error('EACCES'));

    await pressListMenuItem('Restore a backup');

    expect(screen.getByText(/could not be read as text/)).toBeOnTheScreen();
  });

  it('shows no report if the picker is dismissed', async () => {
    await renderProjectList([RIDGE]);

    await pressListMenuItem('Restore a backup');

    expect(screen.queryByText(/restored/)).toBeNull();
  });
});
