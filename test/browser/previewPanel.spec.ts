import {
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
} from './preview';

test.use({viewport: {width: 1280, height: 900}});

test('shows the app at phone width in a wide window', async ({page}) => {
  await openApp(page);

  expect((await page.locator('#app').boundingBox()).width).toBe(390);
});

test('moves the position from the panel', async ({page}) => {
  await openApp(page);

  await page.getByRole('combobox', {name: 'position'}).selectOption('paris');

  await expect(getVisibleText(page, '48.85660, 2.35220')).toBeVisible();
});

test('revokes the permission from the panel', async ({page}) => {
  await openApp(page);

  await page.getByRole('combobox', {name: 'permission'}).selectOption('denied');

  await expect(page.getByRole('button', {name: 'Open Settings'})).toBeVisible();
});

test('keeps a setting across a reload once its failed write is retried', async ({
  page,
}) => {
  await openApp(page, {storage: 'write-failure'});
  await openTab(page, 'Info');
  await page.getByRole('radio', {name: 'Feet'}).click();
  await page.getByRole('alert').waitFor();

  await page.getByRole('combobox', {name: 'storage'}).selectOption('working');
  await pressButton(page, 'Retry');
  await page.reload();

  await expect(getVisibleText(page, '1339 ft')).toBeVisible();
});
