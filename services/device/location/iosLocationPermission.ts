import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type {LocationPermission} from '../../LocationSource';

const LOCATION_WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

export const iosLocationPermission = {checkPermission, requestPermission};

async function checkPermission(): Promise<LocationPermission> {
  return resolveStatus(await check(LOCATION_WHEN_IN_USE));
}

async function requestPermission(): Promise<LocationPermission> {
  return resolveStatus(await request(LOCATION_WHEN_IN_USE));
}

async function resolveStatus(
  status: PermissionStatus,
): Promise<LocationPermission> {
  switch (status) {
    case 'granted':
    case 'limited':
      return (await checkLocationAccuracy()) === 'full'
        ? 'granted'
        : 'approximate';
    case 'denied':
      return 'requestable';
    case 'blocked':
    case 'unavailable':
      return (await areServicesDisabled()) ? 'services-disabled' : 'blocked';
  }
}

/**
 * iOS reports a denial while Location Services are off; only this request
 * distinguishes the two. It shows no prompt once the status is determined.
 */
async function areServicesDisabled(): Promise<boolean> {
  return (await Geolocation.requestAuthorization('whenInUse')) === 'disabled';
}
