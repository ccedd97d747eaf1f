import {fireEvent, screen, within} from '@testing-library/react-native';
import {MAX_PROJECTS_BYTE_COUNT} from '../../domain/multiCache/limits';
import {FOUR_STAGE_LISTING} from '../fixtures/listings/fourStageMulti';
import {createProjectsOfSize} from '../fixtures/projects';
import {pressListMenuItem} from '../pressListMenuItem';
import {
  advanceTime,
  enterText,
  openTool,
  pressButton,
  relaunchApp,
} from '../renderApp';
import {PROJECTS_KEY, renderProjectList} from '../renderProjects';

async function renderPasteScreen(projects = []) {
  const services = await renderProjectList(projects);
  await pressListMenuItem('Paste a listing');
  return services;
}

async function renderReview(text = FOUR_STAGE_LISTING, projects = []) {
  const services = await renderPasteScreen(projects);
  await enterText('Listing', text);
  await pressButton('Continue');
  return services;
}

async function createAndReadProject(services) {
  await pressButton('Create project');
  await advanceTime(1000);
  return services.storage.readJson(PROJECTS_KEY)[0];
}

function pickRole(waypointLabel, name) {
  const control = screen.getByLabelText(`Use of ${waypointLabel}`);
  fireEvent.press(within(control).getByRole('radio', {name}));
}

function createCoordinateLines(lineCount) {
  return Array.from(
    {length: lineCount},
    (_, index) => `N 47° 22.${100 + index} E 008° 32.000`,
  ).join('\n');
}

describe('the paste screen', () => {
  it('takes the listing from the clipboard', async () => {
    const {clipboard} = await renderPasteScreen();
    clipboard.text = FOUR_STAGE_LISTING;

    await pressButton('Paste');

    expect(screen.getByLabelText('Listing').props.value).toBe(
      FOUR_STAGE_LISTING,
    );
  });

  it('says that the clipboard is empty', async () => {
    await renderPasteScreen();

    await pressButton('Paste');

    expect(screen.getByText(/no text on the clipboard/)).toBeVisible();
  });

  it('refuses a clipboard above 50,000 characters', async () => {
    const {clipboard} = await renderPasteScreen();
    clipboard.text = 'a'.repeat(50_001);

    await pressButton('Paste');

    expect(
      screen.getByText(/50,001 characters, and the limit is 50,000/),
    ).toBeVisible();
  });

  it('says that a text has nothing to import', async () => {
    await renderReview('Thanks for the cache!');

    expect(screen.getByText(/No coordinates or questions found/)).toBeVisible();
  });

  it('refuses more than 100 coordinates', async () => {
    await renderReview(createCoordinateLines(101));

    expect(
      screen.getByText(/101 coordinates, and the limit is 100/),
    ).toBeVisible();
  });

  it('keeps the listing across a relaunch', async () => {
    const services = await renderPasteScreen();
    await enterText('Listing', 'A = windows');

    await relaunchApp(services);
    await openTool('Multi-Cache');
    await pressListMenuItem('Paste a listing');

    expect(screen.getByLabelText('Listing')).toHaveDisplayValue('A = windows');
  });

  it('is empty again once the project exists', async () => {
    await renderReview();
    await pressButton('Create project');

    await pressButton('Back');
    await pressListMenuItem('Paste a listing');

    expect(screen.getByLabelText('Listing')).toHaveDisplayValue('');
  });
});

describe('the review screen', () => {
  it('counts what was found', async () => {
    await renderReview();

    expect(screen.getByText('4 formulas · 4 questions')).toBeVisible();
  });

  it('opens the new project, which shows the questions', async () => {
    await renderReview();
    await enterText('Project name', 'Guilds');

    await pressButton('Create project');

    expect(screen.getByRole('heading', {name: 'Guilds'})).toBeVisible();
    expect(screen.getByText('How many lions guard the door?')).toBeVisible();
  });

  it('stores an edited question and formula', async () => {
    const services = await renderReview();
    await enterText('Question for A', 'spouts');
    await enterText('Formula 5', 'N 47° 22.ABC E 008° 32.D00');

    expect(await createAndReadProject(services)).toMatchObject({
      questions: {A: 'spouts'},
      template: 'N 47° 22.ABC E 008° 32.D00',
    });
  });

  it('stores the picked final and stages', async () => {
    const services = await renderReview();
    pickRole('Stage 4', 'Final');
    pickRole('Formula 5', 'Skip');

    expect(await createAndReadProject(services)).toMatchObject({
      template: 'N 47° 22.A65\nE 008° 32.6(B×3)0',
      stages: [{name: 'Stage 1'}, {name: 'Stage 2'}, {name: 'Stage 3'}],
    });
  });

  it('shows the error of a formula that cannot be evaluated', async () => {
    await renderReview('N 47° 22.(A+B(C) E 008° 32.DEF');

    expect(screen.getByText(/bracket has no matching partner/)).toBeVisible();
  });

  it('creates no project while a question is too long', async () => {
    const services = await renderReview(`A = ${'word '.repeat(70)}`);

    expect(await createAndReadProject(services)).toBeUndefined();
    expect(
      screen.getByText(/349 characters, and the limit is 300/),
    ).toBeVisible();
    expect(screen.getByText(/A question is too long/)).toBeVisible();
  });

  it('says that a long listing is not copied into the notes', async () => {
    await renderReview('A = windows\n'.padEnd(2500, 'Story. '));

    expect(
      screen.getByText(/2,500 characters, and notes hold 2,000/),
    ).toBeVisible();
  });

  it('names the stage limit', async () => {
    await renderReview(createCoordinateLines(31));

    expect(screen.getByText(/A project holds 30 stages/)).toBeVisible();
  });

  it('stays open if there is no room for the project', async () => {
    await renderReview(
      'A = windows',
      createProjectsOfSize(MAX_PROJECTS_BYTE_COUNT),
    );

    await pressButton('Create project');

    expect(screen.getByText(/no room for another project/)).toBeVisible();
  });

  it('asks before Back discards an edit', async () => {
    await renderReview();
    await enterText('Question for A', 'spouts');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Question for A')).toHaveDisplayValue(
      'spouts',
    );
  });

  it('returns to the listing once the edits are discarded', async () => {
    await renderReview('A = windows');
    await enterText('Question for A', 'doors');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByLabelText('Listing')).toHaveDisplayValue('A = windows');
  });
});
