import '../../test/setup/mockDeviceLibraries';
import {AppState} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {PLATFORMS, setPlatform} from '../../test/device/setPlatform';
import {createDeviceLocationSource} from './createDeviceLocationSource';

const TIMESTAMP = 1_800_000_000_000;
const ZURICH_COORDS = {
  latitude: 47.37212,
  longitude: 8.54268,
  accuracy: 4,
  altitude: 455.3,
  altitudeAccuracy: 6,
  heading: 90,
  speed: 1.4,
};

function startWatch(platform) {
  setPlatform(platform);
  const observer = {onFix: jest.fn(), onError: jest.fn()};
  const unsubscribe = createDeviceLocationSource().watchPosition(observer);
  return {...observer, unsubscribe};
}

function emitPosition(coords = {}) {
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  onPosition({coords: {...ZURICH_COORDS, ...coords}, timestamp: TIMESTAMP});
}

function emitError(code, message = '') {
  const [, onError] = Geolocation.watchPosition.mock.lastCall;
  onError({code, message});
}

function emitWindowFocus() {
  const [, listener] = AppState.addEventListener.mock.calls.find(
    ([eventName]) => eventName === 'focus',
  );
  listener();
}

function receiveFix(platform, coords) {
  const {onFix} = startWatch(platform);
  emitPosition(coords);
  return onFix.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe.each(PLATFORMS)('watchPosition on %s', platform => {
  it('requests every fix at the highest accuracy', () => {
    startWatch(platform);

    expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: 0,
      interval: 1000,
      fastestInterval: 1000,
    });
  });

  it('reports a fix with its measurements', () => {
    expect(receiveFix(platform)).toMatchObject({
      lat: 47.37212,
      lon: 8.54268,
      accuracyM: 4,
      speedMps: 1.4,
      courseDeg: 90,
      timestamp: TIMESTAMP,
    });
  });

  it('clears the watch on unsubscribe', () => {
    Geolocation.watchPosition.mockReturnValueOnce(7);

    startWatch(platform).unsubscribe();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  });
});

describe('fixes on Android', () => {
  it('converts the ellipsoid height to sea level', () => {
    expect(receiveFix('android', {altitude: 455.3}).alt).toBeCloseTo(408, 0);
  });

  it.each([0, undefined])(
    'treats altitude 0 with accuracy %s as missing',
    altitudeAccuracy => {
      expect(
        receiveFix('android', {altitude: 0, altitudeAccuracy}).alt,
      ).toBeNull();
    },
  );

  it('keeps an ellipsoid height of 0 that has an accuracy', () => {
    expect(receiveFix('android', {altitude: 0}).alt).toBeCloseTo(-47.3, 0);
  });

  it('treats accuracy 0 as missing', () => {
    expect(receiveFix('android', {accuracy: 0}).accuracyM).toBeNull();
  });
});

describe('fixes on iOS', () => {
  it('keeps the altitude, which is already above sea level', () => {
    expect(receiveFix('ios', {altitude: 408}).alt).toBe(408);
  });

  it('treats an altitude with a negative accuracy as missing', () => {
    expect(receiveFix('ios', {altitudeAccuracy: -1}).alt).toBeNull();
  });

  it('treats a negative speed and course as missing', () => {
    expect(receiveFix('ios', {speed: -1, heading: -1})).toMatchObject({
      speedMps: null,
      courseDeg: null,
    });
  });

  it('drops a position with a negative accuracy', () => {
    const {onFix} = startWatch('ios');

    emitPosition({accuracy: -1});

    expect(onFix).not.toHaveBeenCalled();
  });
});

describe('watch errors', () => {
  it.each([
    ['android', 1, '', 'permission-denied'],
    ['android', 2, '', 'services-disabled'],
    ['android', 5, '', 'services-disabled'],
    ['android', -1, '', 'position-unavailable'],
    ['ios', 1, 'Location permission denied', 'permission-denied'],
    ['ios', 2, 'Location service is turned off', 'services-disabled'],
    ['ios', 2, 'Unable to retrieve location', 'position-unavailable'],
  ])('maps %s error %d "%s" to %s', (platform, code, message, expected) => {
    const {onError} = startWatch(platform);

    emitError(code, message);

    expect(onError).toHaveBeenCalledWith(expected);
  });

  it("starts without Android's settings dialog", () => {
    startWatch('android');

    expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
      showLocationDialog: false,
      forceRequestLocation: true,
    });
  });

  it('restarts a failed Android watch when the window regains focus', () => {
    startWatch('android');
    emitError(2);

    emitWindowFocus();

    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('does not restart an Android watch that has recovered', () => {
    startWatch('android');
    emitError(2);
    emitPosition();

    emitWindowFocus();

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});
