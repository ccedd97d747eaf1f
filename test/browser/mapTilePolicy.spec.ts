import {
  dragMap,
  getBanner,
  getLoadedTiles,
  listRequests,
  openMap,
  waitForTiles,
} from './mapPage';
import {changePreviewOptions, expect, pressButton, test} from './preview';

const PARIS = {position: 'paris'};

/** Longer than the first backoff with its jitter. */
const OBSERVATION_PERIOD_MS = 2500;

/** Lets the requests of the first view, which start together, reach the server. */
const SETTLING_DELAY_MS = 500;

test('sends no Referer', async ({page}) => {
  const tileServer = await openMap(page, PARIS);
  await waitForTiles(page, 'osm');

  const requests = await tileServer.getRequests();

  expect(new Set(requests.map(request => request.referer))).toEqual(
    new Set([null]),
  );
});

test('requests only the visible tiles, once each', async ({page}) => {
  const tileServer = await openMap(page, PARIS);
  await waitForTiles(page, 'osm');

  await expect(async () => {
    const visibleTileCount = await getLoadedTiles(page, 'osm').evaluateAll(
      images =>
        images
          .map(image => image.getBoundingClientRect())
          .filter(box => box.right > 0 && box.left < window.innerWidth)
          .filter(box => box.bottom > 0 && box.top < window.innerHeight).length,
    );
    expect(await tileServer.getRequests()).toHaveLength(visibleTileCount);
  }).toPass({timeout: 15_000});
});

test('revalidates cached tiles when the map opens again', async ({page}) => {
  const tileServer = await openMap(page, PARIS);
  await waitForTiles(page, 'osm');
  await pressButton(page, 'Back');
  const firstRequestCount = (await tileServer.getRequests()).length;

  await pressButton(page, 'Map');
  await waitForTiles(page, 'osm');

  const requests = await tileServer.getRequests();
  expect(requests[firstRequestCount].result).toBe(304);
});

test('aborts the requests of tiles that leave the view', async ({page}) => {
  const tileServer = await openMap(page, PARIS, {osm: 'delay'});
  await expect.poll(() => tileServer.getRequests()).not.toEqual([]);

  await dragMap(page, {x: 200, y: 0});
  await dragMap(page, {x: 200, y: 0});

  await expect
    .poll(async () => (await tileServer.getRequests())[0].result)
    .toBe('aborted');
});

test('makes no request after a 403 until Retry', async ({page}) => {
  const tileServer = await openMap(page, PARIS, {osm: '403'});
  await expect(getBanner(page)).toHaveText('OpenStreetMap refused access');
  await page.waitForTimeout(SETTLING_DELAY_MS);
  const requestCount = (await tileServer.getRequests()).length;

  await dragMap(page, {x: 200, y: 0});
  await changePreviewOptions(page, {network: 'offline'});
  await expect(getBanner(page)).toHaveText('Map needs internet');
  await changePreviewOptions(page, {network: 'online'});
  await page.waitForTimeout(OBSERVATION_PERIOD_MS);

  expect(await tileServer.getRequests()).toHaveLength(requestCount);
});

test('doubles the delay between single requests after a 429', async ({
  page,
}) => {
  const tileServer = await openMap(page, PARIS, {osm: '429'});

  await expect(async () => {
    const requests = await listRequests(tileServer, 'osm');
    const [first, second, third] = requests.slice(-3).map(({time}) => time);
    expect(second - first).toBeGreaterThanOrEqual(2000);
    expect(third - second).toBeGreaterThanOrEqual(4000);
  }).toPass({timeout: 30_000});
});
