import {act, screen} from '@testing-library/react-native';
import {createFakeLocationSource} from '../test/fakes/createFakeLocationSource';
import {
  advanceTime,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setIsAppActive,
} from '../test/renderApp';

const ZURICH_TEXT = "N 47° 22.327' E 008° 32.561'";

function renderWithLocation(options) {
  return renderApp({locationSource: createFakeLocationSource(options)});
}

describe('Location with a fix', () => {
  it.each([
    ZURICH_TEXT,
    '47.37212, 8.54268',
    'E 2 683 386 / N 1 247 395',
    '408 m',
    '±4 m',
  ])('shows %s', async text => {
    await renderApp();

    expect(screen.getByText(text)).toBeVisible();
  });

  it('counts the age of the fix', async () => {
    await renderApp();

    await advanceTime(5000);

    expect(screen.getByText('5 s ago')).toBeVisible();
  });

  it('follows new fixes', async () => {
    const {locationSource} = await renderApp();

    act(() => locationSource.emitFix({lat: 46.5, lon: 7.25}));

    expect(screen.getByText('46.50000, 7.25000')).toBeVisible();
  });

  it('shows a dash outside the Swiss grid', async () => {
    await renderWithLocation({initialFix: {lat: 48.8566, lon: 2.3522}});

    expect(screen.getByText('—')).toBeVisible();
  });

  it('shows a dash for a missing altitude', async () => {
    await renderWithLocation({initialFix: {alt: null}});

    expect(screen.getByText('—')).toBeVisible();
  });

  it('marks the fix as last known after 30 s without another', async () => {
    await renderApp();

    await advanceTime(30_000);

    expect(screen.getByText('Last known')).toBeVisible();
  });

  it('does not show an old cached fix as live', async () => {
    await renderWithLocation({initialFix: {timestamp: Date.now() - 600_000}});

    expect(screen.getByText('Last known')).toBeVisible();
  });

  it('warns that an approximate location can be far off', async () => {
    await renderWithLocation({permission: 'approximate'});

    expect(screen.getByRole('alert')).toHaveTextContent(/approximate location/);
  });

  it('copies degrees and minutes to the clipboard', async () => {
    const {clipboard} = await renderApp();

    await pressButton('Copy');

    expect(clipboard.text).toBe(ZURICH_TEXT);
  });

  it('stores the copied fix in the coordinate buffer', async () => {
    const {storage} = await renderApp();

    await pressButton('Copy');
    await advanceTime(1000);

    expect(storage.readJson('coordinateBuffer:v1').coordinate).toMatchObject({
      lat: 47.37211667,
      lon: 8.54268333,
      alt: 408,
    });
  });

  it('shares the coordinate with an OpenStreetMap link', async () => {
    const {share} = await renderApp();

    await pressButton('Share');

    expect(share.shareText).toHaveBeenCalledWith(
      `${ZURICH_TEXT}\nhttps://www.openstreetmap.org/?mlat=47.37212&mlon=8.54268#map=17/47.37212/8.54268`,
    );
  });
});

describe('Location without a fix', () => {
  it('waits during the first 30 s', async () => {
    await renderWithLocation({initialFix: null});

    await advanceTime(29_000);

    expect(screen.getByText('Finding your position')).toBeVisible();
  });

  it('shows "Searching…" after 30 s', async () => {
    await renderWithLocation({initialFix: null});

    await advanceTime(30_000);

    expect(screen.getByText('Searching…')).toBeVisible();
  });

  it('opens the location settings when the watch reports disabled services', async () => {
    const {locationSource, linking} = await renderWithLocation({
      initialFix: null,
    });

    act(() => locationSource.emitError('services-disabled'));
    await pressButton('Open Settings');

    expect(linking.openLocationSettings).toHaveBeenCalled();
  });
});

describe('the location permission', () => {
  it('is not requested before the user asks for it', async () => {
    const {locationSource} = await renderWithLocation({
      permission: 'requestable',
    });

    expect(locationSource.requestPermission).not.toHaveBeenCalled();
  });

  it('shows the position once it is granted', async () => {
    await renderWithLocation({permission: 'requestable'});

    await pressButton('Allow location');

    expect(screen.getByText(ZURICH_TEXT)).toBeVisible();
  });

  it('still reads as denied after a relaunch', async () => {
    const services = await renderWithLocation({
      permission: 'requestable',
      permissionAfterRequest: 'requestable',
    });

    await pressButton('Allow location');
    await relaunchApp(services, {locationSource: services.locationSource});

    expect(screen.getByText('Location access is off')).toBeVisible();
  });

  it('opens the app settings when it is blocked', async () => {
    const {linking} = await renderWithLocation({permission: 'blocked'});

    await pressButton('Open Settings');

    expect(linking.openAppSettings).toHaveBeenCalled();
  });

  it('is rechecked on return to the foreground', async () => {
    const services = await renderWithLocation({permission: 'blocked'});

    await setIsAppActive(services, false);
    services.locationSource.permission = 'granted';
    await setIsAppActive(services, true);

    expect(screen.getByText(ZURICH_TEXT)).toBeVisible();
  });

  it('hides the position once it is revoked', async () => {
    const {locationSource} = await renderApp();

    locationSource.permission = 'blocked';
    await act(async () => locationSource.emitError('permission-denied'));

    expect(screen.queryByText(ZURICH_TEXT)).toBeNull();
  });
});

describe('the GPS watch', () => {
  it('stops on a tab that needs no position', async () => {
    const {locationSource} = await renderApp();

    await openTab('Info');

    expect(locationSource.isWatching()).toBe(false);
  });

  it('stops in the background', async () => {
    const services = await renderApp();

    await setIsAppActive(services, false);

    expect(services.locationSource.isWatching()).toBe(false);
  });

  it('resumes on return to the Location tab', async () => {
    const {locationSource} = await renderApp();

    await openTab('Info');
    await openTab('Location');

    expect(locationSource.isWatching()).toBe(true);
  });
});
