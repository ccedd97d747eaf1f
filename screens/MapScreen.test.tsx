import {act, screen} from '@testing-library/react-native';
import {createFakeLocationSource} from '../test/fakes/createFakeLocationSource';
import {createFakeNetworkMonitor} from '../test/fakes/createFakeServices';
import {createMapStatus, createSourceFailure} from '../test/fixtures/mapStatus';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../test/renderApp';
import {LocationScreen} from './LocationScreen';

const POINT = {lat: 47, lon: 8};
const POINT_TEXT = "N 47° 00.000' E 008° 00.000'";
const OTHER_POINT = {lat: 47.01, lon: 8};
const OTHER_POINT_TEXT = "N 47° 00.600' E 008° 00.000'";
const STAGES = [
  {point: POINT, label: 'Chapel'},
  {point: OTHER_POINT, label: 'Bridge'},
];

async function navigateToMap(params) {
  const {navigation} = screen.UNSAFE_getByType(LocationScreen).props;
  await act(async () => navigation.navigate('Map', params));
}

async function openMap(params = {point: POINT}, serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await navigateToMap(params);
  return services;
}

function emitMessage(mapPage, message) {
  act(() => mapPage.emitMessage(message));
}

function emitStatus(mapPage, overrides) {
  emitMessage(mapPage, {type: 'status', status: createMapStatus(overrides)});
}

describe('the map of a point', () => {
  it('shows its label and coordinates', async () => {
    await openMap({point: POINT, label: 'Final'});

    expect(screen.getByRole('heading', {name: 'Final'})).toBeVisible();
    expect(screen.getByText(POINT_TEXT)).toBeVisible();
    expect(screen.getByText(/E 2 642 695/)).toBeVisible();
  });

  it('copies the coordinates', async () => {
    const {clipboard} = await openMap();

    await pressButton('Copy');

    expect(clipboard.text).toBe(POINT_TEXT);
  });

  it('shares the coordinates', async () => {
    const {share} = await openMap();

    await pressButton('Share');

    expect(share.shareText).toHaveBeenCalledWith(
      expect.stringContaining(POINT_TEXT),
    );
  });

  it('works without the location permission', async () => {
    const locationSource = createFakeLocationSource({permission: 'blocked'});

    const {mapPage} = await openMap({point: POINT}, {locationSource});

    expect(mapPage.scene).toMatchObject({
      markers: [{point: POINT}],
      ownPosition: null,
    });
  });

  it('brings the point and the own position into view', async () => {
    const locationSource = createFakeLocationSource({initialFix: OTHER_POINT});
    const {mapPage} = await openMap({point: POINT}, {locationSource});

    await pressButton(/^1.11 km from you/);

    expect(mapPage.messages.at(-1)).toMatchObject({
      type: 'fit-points',
      points: [POINT, OTHER_POINT],
    });
  });

  it('explains a latitude beyond the Mercator range', async () => {
    await openMap({point: {lat: 89, lon: 8}});

    expect(screen.getByText('No map this close to the pole')).toBeVisible();
    expect(screen.getByText("N 89° 00.000' E 008° 00.000'")).toBeVisible();
  });
});

describe('the live map', () => {
  it('moves the pin with each fix', async () => {
    const {mapPage, locationSource} = await openMap({});

    act(() => locationSource.emitFix(OTHER_POINT));

    expect(mapPage.scene.markers).toMatchObject([{point: OTHER_POINT}]);
    expect(screen.getByText(OTHER_POINT_TEXT)).toBeVisible();
  });

  it('loads no page before the first fix', async () => {
    const locationSource = createFakeLocationSource({initialFix: null});

    const {mapPage} = await openMap({}, {locationSource});

    expect(mapPage.messages).toEqual([]);
  });

  it('offers Open Settings without the permission', async () => {
    const locationSource = createFakeLocationSource({permission: 'blocked'});

    await openMap({}, {locationSource});

    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeVisible();
  });

  it('warns when the fix has become stale', async () => {
    await openMap({});

    await advanceTime(5 * 60_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/last known/i);
  });
});

describe('the map of several markers', () => {
  it('shows a tapped marker in the sheet', async () => {
    const {mapPage} = await openMap({markers: STAGES});

    emitMessage(mapPage, {type: 'marker-press', index: 1});

    expect(screen.getByRole('heading', {name: 'Bridge'})).toBeVisible();
    expect(screen.getByText(OTHER_POINT_TEXT)).toBeVisible();
  });

  it('moves the pin to the next marker', async () => {
    const {mapPage} = await openMap({markers: STAGES});

    await pressButton('Next point');

    expect(mapPage.scene.selectedIndex).toBe(1);
  });

  it('steps back from the first marker to the last', async () => {
    await openMap({markers: STAGES});

    await pressButton('Previous point');

    expect(screen.getByText('Point 2 of 2')).toBeVisible();
  });

  it('makes the selected marker the target with Go', async () => {
    const {storage} = await openMap({markers: STAGES});
    await pressButton('Next point');

    await pressButton('Go');
    await advanceTime(2000);

    expect(JSON.parse(await storage.getItem('target:v1'))).toEqual(STAGES[1]);
  });

  it('does not send the markers again with each fix', async () => {
    const {mapPage, locationSource} = await openMap({markers: STAGES});

    act(() => locationSource.emitFix(POINT));

    expect(Object.keys(mapPage.messages.at(-1).changes)).toEqual([
      'ownPosition',
    ]);
  });
});

describe('the second point', () => {
  async function openMapWithSecondPoint() {
    const services = await openMap();
    emitMessage(services.mapPage, {type: 'long-press', point: OTHER_POINT});
    return services;
  }

  it('shows its distance and bearing from the pin', async () => {
    await openMapWithSecondPoint();

    expect(screen.getByText('1.11 km at 0.0° from the pin')).toBeVisible();
  });

  it('has its own Copy', async () => {
    const {clipboard} = await openMapWithSecondPoint();

    await pressButton('Copy marked point');

    expect(clipboard.text).toBe(OTHER_POINT_TEXT);
  });

  it('can be removed', async () => {
    const {mapPage} = await openMapWithSecondPoint();

    await pressButton('Remove marked point');

    expect(mapPage.messages.at(-1).changes).toEqual({secondPoint: null});
  });
});

describe('the map controls', () => {
  it('hide the trails toggle on OSM', async () => {
    const {mapPage} = await openMap();

    emitStatus(mapPage, {layer: 'osm'});

    expect(screen.getByRole('button', {name: 'Map layer: OSM'})).toBeVisible();
    expect(screen.queryByRole('switch', {name: 'Trails'})).toBeNull();
  });

  it('keep the trails choice across launches', async () => {
    const services = await openMap();
    await pressControl('switch', 'Trails');

    const {mapPage} = await relaunchApp(services);
    await navigateToMap({point: POINT});

    expect(mapPage.scene.showTrails).toBe(false);
  });

  it('change the resolution from the layer badge', async () => {
    const {mapPage} = await openMap();

    await pressButton('Map layer: Swiss');
    await pressControl('radio', 'High');

    expect(mapPage.scene.resolution).toBe('high');
  });

  it('disable Zoom in at the top zoom', async () => {
    const {mapPage} = await openMap();

    emitStatus(mapPage, {viewport: {center: POINT, zoom: 18}});

    expect(screen.getByRole('button', {name: 'Zoom in'})).toBeDisabled();
  });

  it('show the scale in the chosen unit', async () => {
    await renderApp();
    await openTab('Info');
    await pressControl('radio', 'Feet');

    await navigateToMap({point: POINT});

    expect(screen.getByLabelText('Scale bar: 1000 ft')).toBeVisible();
  });

  it('open the attribution link in the browser', async () => {
    const {mapPage, linking} = await openMap();
    emitStatus(mapPage, {layer: 'osm'});

    await pressControl('link', '© OpenStreetMap contributors');

    expect(linking.openUrl).toHaveBeenCalledWith(
      'https://www.openstreetmap.org/copyright',
    );
  });
});

describe('the map notices', () => {
  it('show the offline banner beside the coordinates', async () => {
    const networkMonitor = createFakeNetworkMonitor({isOnline: false});

    await openMap({point: POINT}, {networkMonitor});

    expect(screen.getByRole('alert')).toHaveTextContent('Map needs internet');
    expect(screen.getByText(POINT_TEXT)).toBeVisible();
  });

  it.each([
    [500, 'Loading map…'],
    [5000, 'Slow connection, still loading…'],
  ])('after %d ms of loading say "%s"', async (durationMs, expectedText) => {
    const {mapPage} = await openMap();
    emitStatus(mapPage, {progress: 'loading'});

    await advanceTime(durationMs);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('offer Retry when OSM refuses', async () => {
    const {mapPage} = await openMap();
    emitStatus(mapPage, {
      layer: 'osm',
      failures: {osm: createSourceFailure('refused')},
    });

    await pressButton('Retry');

    expect(mapPage.messages.at(-1)).toEqual({type: 'retry'});
  });
});
