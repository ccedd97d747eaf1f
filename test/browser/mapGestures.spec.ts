import {
  dragMap,
  expectPinAt,
  getLoadedTiles,
  getMapFrame,
  getPin,
  openMap,
  waitForTiles,
} from './mapPage';
import {
  changePreviewOptions,
  expect,
  getVisibleText,
  pressButton,
  test,
} from './preview';

const CENTER = {x: 0, y: 0};

test('keeps the pin centred while the position changes', async ({page}) => {
  await openMap(page, {position: '47,8'});

  await changePreviewOptions(page, {position: '47,8.003'});

  await expect(getVisibleText(page, "E 008° 00.180'")).toBeVisible();
  await expectPinAt(page, CENTER);
});

test('stops following the position after a pan', async ({page}) => {
  await openMap(page, {position: '47,8'});
  await dragMap(page, {x: 0, y: 100});

  // 0.003° of longitude are 70 CSS pixels at zoom 15.
  await changePreviewOptions(page, {position: '47,8.003'});

  await expectPinAt(page, {x: 70, y: 100});
});

test('centres the pin again with Recentre', async ({page}) => {
  await openMap(page);
  await dragMap(page, {x: 100, y: 100});

  await pressButton(page, 'Recentre');

  await expectPinAt(page, CENTER);
});

test('restores the view after the page has restarted', async ({page}) => {
  await openMap(page);
  await dragMap(page, {x: 60, y: 90});
  await pressButton(page, 'Zoom in');
  await expect(page.getByLabel('Scale bar: 100 m')).toBeVisible();

  await Promise.all([
    page.waitForEvent('framenavigated'),
    page
      .locator('iframe')
      .evaluate(iframe => iframe.contentWindow.location.reload()),
  ]);

  await waitForTiles(page, 'swiss');
  await expectPinAt(page, {x: 120, y: 180});
});

test('keeps the pin below the banners on a small screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 640});

  await openMap(page, {network: 'offline', fix: 'stale'});

  const retryBox = await page
    .getByRole('button', {name: 'Retry'})
    .boundingBox();
  await expect
    .poll(async () => (await getPin(page).boundingBox())?.y)
    .toBeGreaterThan(retryBox.y + retryBox.height);
});

test('keeps a point marked just above the sheet in view', async ({page}) => {
  await openMap(page);

  await page.mouse.click(240, 620, {button: 'right'});

  await page.getByRole('button', {name: 'Copy marked point'}).waitFor();
  await expect(getMapFrame(page).getByText('Marked point')).toBeInViewport();
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  async function createTouchDispatcher(page) {
    const session = await page.context().newCDPSession(page);
    return (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', {type, touchPoints});
  }

  test('a long press marks the point under the finger', async ({page}) => {
    await openMap(page, {position: '47,8'});
    const dispatchTouch = await createTouchDispatcher(page);

    // 70 CSS pixels east of the pin are 0.180' of longitude, and one pixel is 0.003'.
    await dispatchTouch('touchStart', {x: 195 + 70, y: 250});
    await expect(getMapFrame(page).getByText('Marked point')).toBeVisible();
    await dispatchTouch('touchEnd');

    await expect(
      getVisibleText(page, /E 008° 00.1(7[89]|8[012])'/),
    ).toBeVisible();
  });

  test('a pinch comes to rest at the exact density', async ({page}) => {
    await openMap(page);
    await waitForTiles(page, 'swiss');
    const dispatchTouch = await createTouchDispatcher(page);

    await dispatchTouch('touchStart', {x: 150, y: 300}, {x: 250, y: 300});
    await dispatchTouch('touchMove', {x: 130, y: 300}, {x: 270, y: 300});
    await dispatchTouch('touchMove', {x: 115, y: 300}, {x: 285, y: 300});
    await dispatchTouch('touchEnd');

    await expect(page.getByLabel('Scale bar: 100 m')).toBeVisible();
    await expect
      .poll(
        async () =>
          (await getLoadedTiles(page, 'swiss').last().boundingBox())?.width,
      )
      .toBe(128);
  });
});
