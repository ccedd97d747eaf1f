import {CHAPEL, FOUNTAINS, RIDGE} from '../fixtures/projects';
import {
  expect,
  getVisibleText,
  openApp,
  pressButton,
  seedStorage,
  test,
} from './preview';
import {
  getField,
  getProjectRow,
  openProject,
  openProjectList,
  swipeLeft,
} from './projects';

async function launchProject(page, project) {
  await seedStorage(page, {'projects:v1': [project]});
  await openApp(page);
  await openProject(page, project.name);
}

async function pressButtons(page, ...names) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

test('a project evaluates, survives a reload and is deleted by a swipe', async ({
  page,
}) => {
  await openApp(page);
  await openProjectList(page);
  await pressButton(page, 'New project');
  await getField(page, 'Formula').fill('N 47° 2A.B(C+1)0');
  for (const [name, digit] of ['A3', 'B1', 'C4']) {
    await getField(page, `Value of ${name}`).click();
    await pressButton(page, digit);
  }
  await expect(getVisibleText(page, 'N 47° 23.150').first()).toBeVisible();

  await page.reload();
  await openProjectList(page);
  await expect(getProjectRow(page, 'New multi')).toContainText('N 47° 23.150');

  await swipeLeft(page, getProjectRow(page, 'New multi'));
  await pressButton(page, 'Delete New multi');
  await pressButton(page, 'Delete');
  await page.reload();
  await openProjectList(page);
  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
});

test('the keypad edits at the cursor', async ({page}) => {
  await launchProject(page, {...RIDGE, template: 'N 47° 22.19'});

  await getField(page, 'Formula').click();
  await page.keyboard.press('ArrowLeft');
  await pressButtons(page, 'Backspace', '5', 'A–Z', 'B');

  await expect(getField(page, 'Formula')).toHaveValue('N 47° 22.5B9');
});

test('the keypad does not cover the focused field', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await launchProject(page, FOUNTAINS);

  await getField(page, 'Value of D').click();
  await pressButtons(page, '6');

  await expect(getField(page, 'Value of D')).toBeInViewport({ratio: 1});
});

test('a projected stage shows its distance and is numbered on the map', async ({
  page,
}) => {
  await launchProject(page, RIDGE);
  await pressButtons(page, 'Project menu', 'Add a stage');
  await getField(page, 'Formula or coordinates').fill(
    'N 47° 20.A00 E 008° 29.B00',
  );
  await pressButtons(page, 'Back', 'Add a stage');
  await page.getByRole('radio', {name: 'Projection'}).click();
  await getField(page, 'Bearing in degrees').fill('A×10');
  await getField(page, 'Distance').fill('B50');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, '250 m from stage 1')).toBeVisible();

  await pressButton(page, 'Map all');

  // Stage 1 is selected, so it is drawn as the pin and named in the sheet.
  const labels = page
    .frameLocator('iframe')
    .locator('.leaflet-marker-icon .label');
  await expect
    .poll(async () => (await labels.allTextContents()).sort())
    .toEqual(['2', 'Final']);
});

test('a value from a word keeps its source across a reload', async ({page}) => {
  await launchProject(page, FOUNTAINS);
  await getField(page, 'Value of D').click();
  await pressButton(page, 'From a word');
  await getField(page, 'Word or number').fill('Neptun');
  await page.getByRole('radio', {name: 'Length'}).click();

  await page.reload();
  await openProject(page, FOUNTAINS.name);

  await expect(getField(page, 'Value of D')).toHaveValue('6');
  await expect(getVisibleText(page, 'Length of “Neptun”')).toBeVisible();
});

test('a candidate of the missing-value search fills in its values', async ({
  page,
}) => {
  await launchProject(page, CHAPEL);
  await pressButton(page, 'Find missing values');
  await expect(getVisibleText(page, '100 candidates')).toBeVisible();

  await getField(page, 'Checksum').fill('57');
  await getField(page, 'Max. distance').fill('400');
  await expect(getVisibleText(page, /^3 candidates/)).toBeVisible();
  await page.getByRole('button', {name: 'C=3 D=7'}).click();

  await expect(getVisibleText(page, 'All 4 values found')).toBeVisible();
  await expect(getField(page, 'Value of D')).toHaveValue('7');
});

test('a long search can be cancelled while it runs', async ({page}) => {
  const sum = '(U+V+W+X+Y+Z)';
  const template = `N 47° 22.(${sum}×${sum}÷${sum}) E 008° 32.(${sum}×${sum}÷${sum})`;
  await launchProject(page, {...RIDGE, template});
  await pressButton(page, 'Find missing values');
  await expect(getVisibleText(page, /\d candidates/)).toBeVisible();

  await pressButton(page, 'Cancel');

  await expect(getVisibleText(page, /^Cancelled at/)).toBeVisible();
});
