import {
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
} from './preview';

function getField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

test.beforeEach(async ({page}) => {
  await openApp(page);
  await openTab(page, 'Convert');
});

test('a coordinate typed key by key fills the form on Enter', async ({
  page,
}) => {
  await getField(page, 'Latitude').pressSequentially('N 46 51.284 E 7 38.907');
  await expect(getVisibleText(page, '46.85473, 7.64845')).toBeVisible();
  await expect(getField(page, 'Longitude')).toHaveValue('');

  await page.keyboard.press('Enter');

  await expect(getField(page, 'Longitude')).toHaveValue("007° 38.907'");
});

test('two lines pasted with the keyboard fill the form', async ({page}) => {
  await page.evaluate(() =>
    navigator.clipboard.writeText('Final: S 22° 57.431’\nW 043° 16.842’'),
  );

  await getField(page, 'Latitude').press('ControlOrMeta+V');

  await expect(getField(page, 'Longitude')).toHaveValue("043° 16.842'");
  await expect(getVisibleText(page, '-22.95718, -43.28070')).toBeVisible();
});

test('a converted point is projected, copied and pasted back', async ({
  page,
}) => {
  await getField(page, 'Latitude').fill('47, 8');
  await pressButton(page, 'Use as start');
  await pressButton(page, 'Projection');
  await getField(page, 'Bearing').fill('90');
  await getField(page, 'Distance').fill('1000');
  await pressButton(page, 'Copy');

  await openTab(page, 'Convert');
  await pressButton(page, 'Paste');

  await expect(getField(page, 'Longitude')).toHaveValue("008° 00.791'");
});
