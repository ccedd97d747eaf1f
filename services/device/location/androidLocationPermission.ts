import {
  checkMultiple,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type {LocationPermission} from '../../LocationSource';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

type PermissionStatuses = Record<
  typeof FINE_LOCATION | typeof COARSE_LOCATION,
  PermissionStatus
>;

export const androidLocationPermission = {checkPermission, requestPermission};

async function checkPermission(): Promise<LocationPermission> {
  return convertStatuses(await checkMultiple([FINE_LOCATION, COARSE_LOCATION]));
}

async function requestPermission(): Promise<LocationPermission> {
  // Android 12 can ignore a request for the fine permission alone.
  return convertStatuses(
    await requestMultiple([FINE_LOCATION, COARSE_LOCATION]),
  );
}

function convertStatuses(statuses: PermissionStatuses): LocationPermission {
  if (statuses[FINE_LOCATION] === 'granted') {
    return 'granted';
  }
  switch (statuses[COARSE_LOCATION]) {
    case 'granted':
      return 'approximate';
    case 'denied':
      return 'requestable';
    default:
      return 'blocked';
  }
}
