import {Linking} from 'react-native';
import {setPlatform} from '../../test/device/setPlatform';
import {createDeviceLinkingService} from './createDeviceLinkingService';

const SYDNEY = {lat: -33.8568, lon: 151.2153};

const linking = createDeviceLinkingService();

beforeEach(() => jest.clearAllMocks());

describe('createDeviceLinkingService', () => {
  it('opens a URL', async () => {
    await linking.openUrl('https://cachette.example/support');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://cachette.example/support',
    );
  });

  it("opens the app's settings", async () => {
    await linking.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the location switch on Android', async () => {
    setPlatform('android');

    await linking.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  it("opens the app's settings instead of the location switch on iOS", async () => {
    setPlatform('ios');

    await linking.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    [
      'android',
      'geo:-33.856800,151.215300?q=-33.856800,151.215300(Q%26A%20%282%29)',
    ],
    ['ios', 'maps://?ll=-33.856800,151.215300&q=Q%26A%20%282%29'],
  ])(
    'passes a point and its encoded label to a map app on %s',
    async (platform, expectedUrl) => {
      setPlatform(platform);

      await linking.openMapApp(SYDNEY, 'Q&A (2)');

      expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
    },
  );

  it('writes a longitude near zero without an exponent', async () => {
    setPlatform('ios');

    await linking.openMapApp({lat: 51.4779, lon: 1e-7}, 'Final');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'maps://?ll=51.477900,0.000000&q=Final',
    );
  });

  it('labels an unnamed point with its position', async () => {
    setPlatform('ios');

    await linking.openMapApp(SYDNEY, ' ');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'maps://?ll=-33.856800,151.215300&q=-33.856800%2C151.215300',
    );
  });

  it('rejects if no map app is installed', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(linking.openMapApp(SYDNEY, 'Final')).rejects.toThrow(
      'No Activity found',
    );
  });
});
