import '../../test/setup/mockDeviceLibraries';
import {Linking} from 'react-native';
import InAppReview from 'react-native-in-app-review';
import {androidApplicationId, appleAppId} from '../../app.json';
import {setPlatform} from '../../test/device/setPlatform';
import {createDeviceReviewService} from './createDeviceReviewService';

describe.each([
  [
    'android',
    `https://play.google.com/store/apps/details?id=${androidApplicationId}`,
  ],
  ['ios', `https://apps.apple.com/app/id${appleAppId}?action=write-review`],
])('createDeviceReviewService on %s', (platform, storeUrl) => {
  beforeEach(() => {
    jest.clearAllMocks();
    setPlatform(platform);
  });

  it('requests the prompt without leaving the app', async () => {
    await createDeviceReviewService().requestReview();

    expect(InAppReview.RequestInAppReview).toHaveBeenCalledTimes(1);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('falls back to the store page if the prompt is unavailable', async () => {
    InAppReview.RequestInAppReview.mockRejectedValueOnce({code: '23'});

    await createDeviceReviewService().requestReview();

    expect(Linking.openURL).toHaveBeenCalledWith(storeUrl);
  });

  it('opens the store page', async () => {
    await createDeviceReviewService().openStorePage();

    expect(Linking.openURL).toHaveBeenCalledWith(storeUrl);
  });
});
