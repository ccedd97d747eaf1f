/** Drives the map page alone, offline, through its message protocol. */
import {MAP_PAGE_HTML} from '../../assets/generated/mapPage';
import {expect, test} from './preview';

const PADDING = {top: 100, right: 60, bottom: 80, left: 40};

const CANDIDATES = Array.from({length: 300}, (_, index) => ({
  point: {
    lat: 47 + Math.floor(index / 15) / 1000,
    lon: 8 + (index % 15) / 1000,
  },
}));

/** Returns the list into which the page's messages are collected. */
async function showMarkers(page, markers) {
  const messages = [];
  await page.exposeFunction('collectMessage', data =>
    messages.push(JSON.parse(data)),
  );
  await page.evaluate(() => {
    window.ReactNativeWebView = {postMessage: window.collectMessage};
  });
  await page.setContent(MAP_PAGE_HTML);
  await page.evaluate(
    message => window.postMessage(JSON.stringify(message), '*'),
    {
      type: 'initialize',
      tileConfig: {urlTemplates: {swiss: '', trails: '', osm: ''}},
      scene: {
        markers,
        selectedIndex: 0,
        resolution: 'normal',
        isOnline: false,
        padding: PADDING,
      },
      previousStatus: null,
    },
  );
  await page.locator('.main-pin svg').waitFor();
  return messages;
}

function getMarkerPositions(page) {
  return page
    .locator('.leaflet-marker-icon')
    .evaluateAll(icons =>
      icons.map(icon => icon.getBoundingClientRect()).map(({x, y}) => ({x, y})),
    );
}

test('fits all markers inside the padding', async ({page}) => {
  await showMarkers(page, CANDIDATES);
  const {width, height} = page.viewportSize();

  const fittedPositions = (await getMarkerPositions(page))
    .filter(({x}) => x >= PADDING.left && x <= width - PADDING.right)
    .filter(({y}) => y >= PADDING.top && y <= height - PADDING.bottom);

  expect(fittedPositions).toHaveLength(CANDIDATES.length);
});

test('fits markers across the antimeridian the short way', async ({page}) => {
  await showMarkers(page, [
    {point: {lat: -16.8, lon: 179.999}},
    {point: {lat: -16.8, lon: -179.999}},
  ]);

  const [western, eastern] = await getMarkerPositions(page);

  expect(eastern.x).toBeGreaterThan(western.x);
});

test('selects the nearest marker for a tap beside it', async ({page}) => {
  const messages = await showMarkers(page, CANDIDATES);
  const {x, y} = (await getMarkerPositions(page))[299];

  await page.mouse.click(x + 15, y - 10);

  await expect
    .poll(() => messages)
    .toContainEqual({type: 'marker-press', index: 299});
});

test('selects a marker for a tap on its label', async ({page}) => {
  const messages = await showMarkers(page, [
    CANDIDATES[0],
    {...CANDIDATES[20], label: 'Bridge'},
  ]);

  await page.getByText('Bridge').click();

  await expect
    .poll(() => messages)
    .toContainEqual({type: 'marker-press', index: 1});
});

test('shows markup in a label as text', async ({page}) => {
  const label = '<b>A & B</b>';

  await showMarkers(page, [{...CANDIDATES[0], label}]);

  await expect(page.locator('.label')).toHaveText(label);
});
