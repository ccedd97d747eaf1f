import {
  dragMap,
  expectPinAt,
  getLayerBadge,
  getLoadedTiles,
  getMapFrame,
  listRequests,
  openMap,
  waitForTiles,
} from './mapPage';
import {expect, pressButton, seedStorage, test} from './preview';

const RESOLUTIONS = [
  {mapResolution: 'low', density: 1, tileZoom: 15, topTileZoom: 18},
  {mapResolution: 'normal', density: 2, tileZoom: 16, topTileZoom: 19},
  {mapResolution: 'high', density: 3, tileZoom: 17, topTileZoom: 19},
];

const ZURICH = {name: 'Zürich', sourceId: 'swiss', lat: 47.37212, lon: 8.54268};
const LOCATIONS = [
  ZURICH,
  {name: 'Ushuaia', sourceId: 'osm', lat: -54.8019, lon: -68.303},
  {name: 'the antimeridian', sourceId: 'osm', lat: -16.8, lon: 179.999},
];

/** The slippy map formula, independent of Leaflet and of the app's code. */
function calculateTilePosition({lat, lon}, tileZoom) {
  const tileCount = 2 ** tileZoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  const x = ((lon + 180) / 360) * tileCount;
  const y = ((1 - mercatorY / Math.PI) / 2) * tileCount;
  return {
    path: `/${tileZoom}/${Math.floor(x)}/${Math.floor(y)}.png`,
    pixelX: (x % 1) * 256,
    pixelY: (y % 1) * 256,
  };
}

/** Runs in the map page. */
function measureTilesUnderPin(images) {
  const pinBox = document
    .querySelector('.main-pin svg')
    .getBoundingClientRect();
  return images
    .map(image => {
      const box = image.getBoundingClientRect();
      const density = image.naturalWidth / box.width;
      return {
        url: image.dataset.url,
        density,
        pixelX: (pinBox.left + pinBox.width / 2 - box.left) * density,
        pixelY: (pinBox.bottom - box.top) * density,
      };
    })
    .filter(({pixelX, pixelY}) =>
      [pixelX, pixelY].every(pixel => pixel >= 0 && pixel < 256),
    );
}

async function expectPinOnLocation(page, location, tileZoom, density) {
  const expected = calculateTilePosition(location, tileZoom);
  await expect(async () => {
    const tiles = await getLoadedTiles(page, location.sourceId).evaluateAll(
      measureTilesUnderPin,
    );
    expect(tiles).toHaveLength(1);
    const [tile] = tiles;
    const errorInTilePixels = Math.hypot(
      tile.pixelX - expected.pixelX,
      tile.pixelY - expected.pixelY,
    );
    expect(tile.url).toContain(expected.path);
    expect(tile.density).toBeCloseTo(density, 3);
    expect(errorInTilePixels / density).toBeLessThan(1);
  }).toPass({timeout: 30_000});
}

function openMapAt(page, {lat, lon}) {
  return openMap(page, {position: `${lat},${lon}`});
}

for (const {mapResolution, density, tileZoom, topTileZoom} of RESOLUTIONS) {
  test.describe(`at ${mapResolution} resolution`, () => {
    test.beforeEach(({page}) =>
      seedStorage(page, {'settings:v1': {mapResolution}}),
    );

    for (const location of LOCATIONS) {
      test(`the pin marks ${location.name} at density ${density}`, async ({
        page,
      }) => {
        await openMapAt(page, location);

        await waitForTiles(page, location.sourceId);
        await expectPinOnLocation(page, location, tileZoom, density);
      });
    }

    test('the pin stays on its coordinate after a pan and a zoom', async ({
      page,
    }) => {
      await openMapAt(page, ZURICH);

      await dragMap(page, {x: 70, y: -110});
      await pressButton(page, 'Zoom out');

      await expectPinOnLocation(page, ZURICH, tileZoom - 1, density);
    });

    test("no request goes past a server's top zoom", async ({page}) => {
      const tileServer = await openMapAt(page, ZURICH);

      for (let zoom = tileZoom; zoom < topTileZoom; zoom++) {
        await pressButton(page, 'Zoom in');
      }

      await expect(page.getByRole('button', {name: 'Zoom in'})).toBeDisabled();
      await expectPinOnLocation(page, ZURICH, topTileZoom, density);
      await expect
        .poll(async () => {
          const requests = await listRequests(tileServer, 'trails');
          return Math.max(...requests.map(request => request.z));
        })
        .toBe(18);
    });
  });
}

test.describe('changing the resolution', () => {
  async function selectHighResolution(page) {
    await getLayerBadge(page).click();
    await page.getByRole('radio', {name: 'High'}).click();
    await pressButton(page, 'Done');
    await expectPinOnLocation(page, ZURICH, 17, 3);
  }

  test('keeps the centre and scales the ground by 4/3', async ({page}) => {
    await openMapAt(page, ZURICH);
    await dragMap(page, {x: 60, y: 90});

    await selectHighResolution(page);

    await expectPinAt(page, {x: 80, y: 120});
  });

  test('does not reload the page', async ({page}) => {
    await openMapAt(page, ZURICH);
    const body = getMapFrame(page).locator('body');
    const loadTime = await body.evaluate(() => performance.timeOrigin);

    await selectHighResolution(page);

    expect(await body.evaluate(() => performance.timeOrigin)).toBe(loadTime);
  });
});
