import {Platform} from 'react-native';
import type {LocationSource} from '../LocationSource';
import {androidLocationPermission} from './location/androidLocationPermission';
import {iosLocationPermission} from './location/iosLocationPermission';
import {watchLocationEvents} from './location/watchLocationEvents';
import {shareSubscription} from './shareSubscription';

export function createDeviceLocationSource(): LocationSource {
  // The native watch restarts only after all of the library's watchers are
  // cleared, so the observers share a single watcher.
  const subscribeToEvents = shareSubscription(watchLocationEvents);
  const {checkPermission, requestPermission} =
    Platform.OS === 'android'
      ? androidLocationPermission
      : iosLocationPermission;

  return {
    checkPermission,
    requestPermission,
    watchPosition: observer =>
      subscribeToEvents(event => {
        if (event.type === 'fix') {
          observer.onFix(event.fix);
        } else {
          observer.onError(event.code);
        }
      }),
  };
}
