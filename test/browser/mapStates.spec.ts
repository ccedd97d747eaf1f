import {
  dragMap,
  getBanner,
  getLayerBadge,
  getLoadedTiles,
  getPin,
  listRequests,
  openMap,
  waitForTiles,
} from './mapPage';
import {
  changePreviewOptions,
  expect,
  getVisibleText,
  openApp,
  pressButton,
  test,
} from './preview';

const ZURICH_TEXT = "N 47° 22.327' E 008° 32.561'";
/** About 100 CSS pixels inside the western edge of the Swiss bounding box. */
const NEAR_WESTERN_EDGE = '46.5,5.9045';

test('shows the Swiss map with trails in Switzerland', async ({page}) => {
  const tileServer = await openMap(page);

  await waitForTiles(page, 'swiss');
  await waitForTiles(page, 'trails');
  await expect(page.getByRole('link', {name: '© swisstopo'})).toBeVisible();
  expect(await listRequests(tileServer, 'osm')).toEqual([]);
});

test('shows OSM elsewhere', async ({page}) => {
  const tileServer = await openMap(page, {position: 'paris'});

  await waitForTiles(page, 'osm');
  await expect(getLayerBadge(page)).toHaveText('OSM');
  expect(await listRequests(tileServer, 'swiss')).toEqual([]);
});

test('switches the layer as the centre leaves and re-enters the bounding box', async ({
  page,
}) => {
  await openMap(page, {position: NEAR_WESTERN_EDGE});

  await dragMap(page, {x: 200, y: 0});
  await expect(getLayerBadge(page)).toHaveText('OSM');

  await dragMap(page, {x: -200, y: 0});
  await expect(getLayerBadge(page)).toHaveText('Swiss');
});

test('keeps the previous layer until the next one has loaded', async ({
  page,
}) => {
  const tileServer = await openMap(
    page,
    {position: NEAR_WESTERN_EDGE},
    {osm: 'delay'},
  );
  await waitForTiles(page, 'swiss');

  await dragMap(page, {x: 200, y: 0});
  await expect(getLayerBadge(page)).toHaveText('OSM');
  await expect(getLoadedTiles(page, 'swiss')).not.toHaveCount(0);

  await tileServer.setBehavior('osm', 'ok');
  await expect(getLoadedTiles(page, 'swiss')).toHaveCount(0);
});

test('shows the pin and coordinates while tiles are slow', async ({page}) => {
  await openMap(page, {}, {swiss: 'delay'});

  await expect(getVisibleText(page, 'Slow connection')).toBeVisible();
  await expect(getLoadedTiles(page, 'swiss')).toHaveCount(0);
  await expect(getPin(page)).toBeVisible();
  await expect(getVisibleText(page, ZURICH_TEXT)).toBeVisible();
});

test.describe('offline', () => {
  test('shows "Map needs internet" and the coordinates', async ({page}) => {
    const tileServer = await openMap(page, {network: 'offline'});

    await expect(getBanner(page)).toHaveText('Map needs internet');
    await expect(getVisibleText(page, ZURICH_TEXT)).toBeVisible();
    expect(await tileServer.getRequests()).toEqual([]);
  });

  test('clears the banner and loads on reconnection', async ({page}) => {
    await openMap(page, {network: 'offline'});

    await changePreviewOptions(page, {network: 'online'});

    await waitForTiles(page, 'swiss');
    await expect(getBanner(page)).toBeHidden();
  });

  test('enlarges the loaded tiles when zooming in', async ({page}) => {
    await openMap(page);
    await waitForTiles(page, 'swiss');
    await changePreviewOptions(page, {network: 'offline'});

    await pressButton(page, 'Zoom in');

    await expect(page.getByLabel('Scale bar: 100 m')).toBeVisible();
    await waitForTiles(page, 'swiss');
  });
});

for (const behavior of ['403', '429', '503', 'drop']) {
  test(`falls back to OSM after Swiss ${behavior}`, async ({page}) => {
    await openMap(page, {}, {swiss: behavior});

    await waitForTiles(page, 'osm');
    await expect(getLayerBadge(page)).toHaveText('OSM');
    await expect(getBanner(page)).toHaveText(/Swiss map unavailable/);
  });
}

test('replaces white Swiss tiles with OSM, without a banner', async ({
  page,
}) => {
  await openMap(page, {}, {swiss: 'white'});

  await waitForTiles(page, 'osm');
  await expect(getLoadedTiles(page, 'swiss')).toHaveCount(0);
  await expect(getBanner(page)).toBeHidden();
});

test('keeps the Swiss map when only the trails fail', async ({page}) => {
  await openMap(page, {}, {trails: '503'});

  await expect(getBanner(page)).toHaveText('Hiking trails could not be loaded');
  await waitForTiles(page, 'swiss');
  await expect(getLayerBadge(page)).toHaveText('Swiss');
});

test.describe('returns to the Swiss map', () => {
  async function openMapAfterSwissFailure(page, behavior) {
    const tileServer = await openMap(page, {}, {swiss: behavior});
    await waitForTiles(page, 'osm');
    await tileServer.setBehavior('swiss', 'ok');
  }

  test('on Retry', async ({page}) => {
    await openMapAfterSwissFailure(page, '403');

    await pressButton(page, 'Retry');

    await waitForTiles(page, 'swiss');
    await expect(getBanner(page)).toBeHidden();
  });

  test('on reconnection', async ({page}) => {
    await openMapAfterSwissFailure(page, 'drop');
    await changePreviewOptions(page, {network: 'offline'});
    await expect(getBanner(page)).toHaveText('Map needs internet');

    await changePreviewOptions(page, {network: 'online'});

    await expect(getLayerBadge(page)).toHaveText('Swiss');
  });

  test('after a pan into its coverage', async ({page}) => {
    await openMapAfterSwissFailure(page, 'white');

    await dragMap(page, {x: -200, y: 0});

    await expect(getLayerBadge(page)).toHaveText('Swiss');
  });
});

for (const [behavior, expectedMessage] of [
  ['403', 'OpenStreetMap refused access'],
  ['503', 'The map could not be loaded'],
  ['drop', 'The map could not be loaded'],
]) {
  test(`shows a banner after OSM ${behavior} until Retry succeeds`, async ({
    page,
  }) => {
    const tileServer = await openMap(
      page,
      {position: 'paris'},
      {osm: behavior},
    );
    await expect(getBanner(page)).toHaveText(expectedMessage);
    await tileServer.setBehavior('osm', 'ok');

    await pressButton(page, 'Retry');

    await waitForTiles(page, 'osm');
    await expect(getBanner(page)).toBeHidden();
  });
}

test('recovers by itself after OSM 429', async ({page}) => {
  const tileServer = await openMap(page, {position: 'paris'}, {osm: '429'});
  await expect(getBanner(page)).toHaveText(/OpenStreetMap is busy/);

  await tileServer.setBehavior('osm', 'ok');

  await waitForTiles(page, 'osm');
  await expect(getBanner(page)).toBeHidden();
});

test('loads a few failed tiles again on Retry', async ({page}) => {
  const tileServer = await openMap(page);
  await waitForTiles(page, 'swiss');
  await tileServer.setBehavior('swiss', '503');
  await dragMap(page, {x: 0, y: 130});
  await expect(getBanner(page)).toHaveText('Parts of the map are missing');
  await tileServer.setBehavior('swiss', 'ok');

  await pressButton(page, 'Retry');

  await waitForTiles(page, 'swiss');
  await expect(getBanner(page)).toBeHidden();
});

test('offers Open Settings when the permission is withdrawn', async ({
  page,
}) => {
  await openMap(page);

  await changePreviewOptions(page, {permission: 'blocked'});

  await expect(page.getByRole('button', {name: 'Open Settings'})).toBeVisible();
});

test('shows the map once the first position arrives', async ({page}) => {
  await openMap(page);
  await changePreviewOptions(page, {permission: 'blocked', fix: 'none'});
  await expect(page.locator('iframe')).toBeHidden();
  await changePreviewOptions(page, {permission: 'granted'});
  await expect(
    page.getByRole('heading', {name: 'Finding your position'}),
  ).toBeVisible();

  await changePreviewOptions(page, {fix: 'live'});

  await expect(getPin(page)).toBeVisible();
});

test('explains a latitude beyond the Mercator range', async ({page}) => {
  await openApp(page, {position: '88,10'});

  await pressButton(page, 'Map');

  await expect(
    getVisibleText(page, 'No map this close to the pole'),
  ).toBeVisible();
  await expect(getVisibleText(page, "N 88° 00.000'")).toBeVisible();
});
