import {
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
} from './preview';

async function openTool(page, title) {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, title);
}

function getField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

test('Rotation keeps typed text across a reload', async ({page}) => {
  await openTool(page, 'Rotation');
  await getField(page, 'Input').pressSequentially('Geocache');
  await page.waitForFunction(() =>
    localStorage.getItem('toolDrafts:v1')?.includes('Geocache'),
  );

  await openTool(page, 'Rotation');

  await expect(getVisibleText(page, /^Trbpnpur$/)).toBeVisible();
});

test('dragging the slider to its end selects shift 25', async ({page}) => {
  await openTool(page, 'Rotation');
  await getField(page, 'Input').fill('Bzbgd');
  await page.getByRole('radio', {name: 'Ayafc'}).click();

  await page
    .getByRole('slider')
    .dragTo(page.getByRole('button', {name: 'Increase shift'}));

  await expect(getVisibleText(page, /^Cache$/)).toBeVisible();
});

test('no keystroke is lost at the end of a long text', async ({page}) => {
  await openTool(page, 'Numbers, letters');
  await getField(page, 'Input').fill('a'.repeat(9990));

  await page.keyboard.type('z'.repeat(10));

  await expect(getVisibleText(page, /^10250$/)).toBeVisible();
});

test('Auto-decode hands a text to the tool that decodes it', async ({page}) => {
  await openTool(page, 'Auto-decode');
  await getField(page, 'Unknown code').fill('Klqwhu ghp Edxp');

  await pressButton(page, 'Open tool');

  await expect(
    page.getByRole('radio', {name: 'Hinter dem Baum'}),
  ).toBeChecked();
});
