import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

/** For screens with horizontal gestures: from iOS 26, a swipe anywhere would otherwise navigate back. */
export const EDGE_SWIPE_OPTIONS: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
};
