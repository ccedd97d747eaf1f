import {Linking, Platform} from 'react-native';
import InAppReview from 'react-native-in-app-review';
import {androidApplicationId, appleAppId} from '../../app.json';
import type {ReviewService} from '../ReviewService';

export function createDeviceReviewService(): ReviewService {
  return {requestReview, openStorePage};
}

async function requestReview(): Promise<void> {
  try {
    await InAppReview.RequestInAppReview();
  } catch {
    // The prompt is unavailable, for example without Google Play services.
    await openStorePage();
  }
}

function openStorePage(): Promise<void> {
  return Linking.openURL(
    Platform.OS === 'android'
      ? `https://play.google.com/store/apps/details?id=${androidApplicationId}`
      : `https://apps.apple.com/app/id${appleAppId}?action=write-review`,
  );
}
