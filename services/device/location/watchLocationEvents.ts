import {AppState, Platform} from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type {LocationErrorCode, LocationFix} from '../../LocationSource';
import type {Unsubscribe} from '../../Unsubscribe';
import {convertPosition} from './convertPosition';

type LocationEvent =
  {type: 'fix'; fix: LocationFix} | {type: 'error'; code: LocationErrorCode};

const FIX_INTERVAL_MS = 1000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS,
  // Android's settings dialog moves the app to the background. The watch
  // restarts on return, so a declined dialog would reopen endlessly.
  showLocationDialog: false,
  // GPS works without Google's network location, which the dialog asks for.
  forceRequestLocation: true,
};

/** On iOS, only the message distinguishes this cause from a transient failure. */
const IOS_SERVICES_DISABLED_MESSAGE = 'Location service is turned off';

export function watchLocationEvents(
  onEvent: (event: LocationEvent) => void,
): Unsubscribe {
  let hasFailed = false;
  let watchId = startWatch();

  function startWatch(): number {
    return Geolocation.watchPosition(
      position => {
        hasFailed = false;
        // iOS marks an invalid coordinate with a negative accuracy.
        if (position.coords.accuracy >= 0) {
          onEvent({type: 'fix', fix: convertPosition(position)});
        }
      },
      error => {
        hasFailed = true;
        onEvent({type: 'error', code: convertError(error)});
      },
      WATCH_OPTIONS,
    );
  }

  function restartFailedWatch(): void {
    if (hasFailed) {
      Geolocation.clearWatch(watchId);
      watchId = startWatch();
    }
  }

  // An Android watch that started with location off never recovers. Closing
  // the quick settings, where it can be switched on, emits only `focus`.
  const focusSubscription =
    Platform.OS === 'android'
      ? AppState.addEventListener('focus', restartFailedWatch)
      : null;

  return () => {
    focusSubscription?.remove();
    Geolocation.clearWatch(watchId);
  };
}

function convertError({code, message}: GeoError): LocationErrorCode {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'permission-denied';
  }
  const areServicesDisabled =
    Platform.OS === 'android'
      ? code === PositionError.POSITION_UNAVAILABLE ||
        code === PositionError.SETTINGS_NOT_SATISFIED
      : message === IOS_SERVICES_DISABLED_MESSAGE;
  return areServicesDisabled ? 'services-disabled' : 'position-unavailable';
}
