import {
  changePreviewOptions,
  expect,
  getSystemRequest,
  getVisibleText,
  openApp,
  pressButton,
  test,
} from './preview';

const TARGET_POSITION = '47.3858,8.5444';

/** Makes `TARGET_POSITION` the target, then moves to the default position. */
async function startNavigation(page) {
  await openApp(page, {network: 'offline', position: TARGET_POSITION});
  await pressButton(page, 'Map');
  await pressButton(page, 'Go');
  await changePreviewOptions(page, {position: 'zurich'});
}

test('leads to the target offline and signals arrival', async ({page}) => {
  await startNavigation(page);
  await expect(getVisibleText(page, '1.53 km')).toBeVisible();

  await changePreviewOptions(page, {position: '47.38577,8.5444'});

  await expect(getVisibleText(page, 'You have arrived')).toBeVisible();
});

test('shows the target on Location after a reload', async ({page}) => {
  await startNavigation(page);

  await page.reload();

  await expect(getVisibleText(page, '1.53 km · 4.9°')).toBeVisible();
});

test('hands the target to another app', async ({page}) => {
  await startNavigation(page);

  await pressButton(page, 'Open in another app');

  await expect(getSystemRequest(page)).toContainText('47.3858, 8.5444');
});
