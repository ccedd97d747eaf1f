import '../../test/setup/mockDeviceLibraries';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  request,
  requestMultiple,
} from 'react-native-permissions';
import {setPlatform} from '../../test/device/setPlatform';
import {createDeviceLocationSource} from './createDeviceLocationSource';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => jest.clearAllMocks());

describe('location permission on Android', () => {
  beforeEach(() => setPlatform('android'));

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'requestable'],
  ])(
    'maps a check with fine %s and coarse %s to %s',
    async (fine, coarse, expected) => {
      checkMultiple.mockResolvedValueOnce({
        [FINE_LOCATION]: fine,
        [COARSE_LOCATION]: coarse,
      });

      expect(await createDeviceLocationSource().checkPermission()).toBe(
        expected,
      );
    },
  );

  it.each([
    ['blocked', 'granted', 'approximate'],
    ['blocked', 'blocked', 'blocked'],
  ])(
    'maps a request with fine %s and coarse %s to %s',
    async (fine, coarse, expected) => {
      requestMultiple.mockResolvedValueOnce({
        [FINE_LOCATION]: fine,
        [COARSE_LOCATION]: coarse,
      });

      expect(await createDeviceLocationSource().requestPermission()).toBe(
        expected,
      );
    },
  );

  it('requests the fine and the coarse permission together', async () => {
    await createDeviceLocationSource().requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith([
      FINE_LOCATION,
      COARSE_LOCATION,
    ]);
  });
});

describe('location permission on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  it.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('maps a grant with %s accuracy to %s', async (accuracy, expected) => {
    check.mockResolvedValueOnce('granted');
    checkLocationAccuracy.mockResolvedValueOnce(accuracy);

    expect(await createDeviceLocationSource().checkPermission()).toBe(expected);
  });

  it.each([
    ['blocked', 'denied', 'blocked'],
    ['unavailable', 'restricted', 'blocked'],
    ['blocked', 'disabled', 'services-disabled'],
  ])(
    'maps status %s with authorization %s to %s',
    async (status, authorization, expected) => {
      check.mockResolvedValueOnce(status);
      Geolocation.requestAuthorization.mockResolvedValueOnce(authorization);

      expect(await createDeviceLocationSource().checkPermission()).toBe(
        expected,
      );
    },
  );

  it('checks an undetermined permission without a prompt', async () => {
    check.mockResolvedValueOnce('denied');

    expect(await createDeviceLocationSource().checkPermission()).toBe(
      'requestable',
    );
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  it('requests the when-in-use permission only', async () => {
    await createDeviceLocationSource().requestPermission();

    expect(request.mock.calls).toEqual([
      ['ios.permission.LOCATION_WHEN_IN_USE'],
    ]);
  });
});
