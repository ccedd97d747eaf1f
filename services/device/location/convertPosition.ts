import {Platform} from 'react-native';
import type {
  GeoCoordinates,
  GeoPosition,
} from 'react-native-geolocation-service';
import {convertToSeaLevelAltitude} from '../../../domain/altitude/convertToSeaLevelAltitude';
import type {LocationFix} from '../../LocationSource';

export function convertPosition({coords, timestamp}: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    alt:
      Platform.OS === 'android'
        ? getAndroidAltitude(coords)
        : getIosAltitude(coords),
    // Android reports a missing accuracy as 0.
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    speedMps: getValidMeasurement(coords.speed),
    courseDeg: getValidMeasurement(coords.heading),
    timestamp,
  };
}

/** Android measures from the WGS84 ellipsoid and reports a missing altitude as 0. */
function getAndroidAltitude(coords: GeoCoordinates): number | null {
  const {latitude, longitude, altitude, altitudeAccuracy} = coords;
  if (altitude === null || (altitude === 0 && !altitudeAccuracy)) {
    return null;
  }
  return convertToSeaLevelAltitude({lat: latitude, lon: longitude}, altitude);
}

/** iOS measures from sea level; the altitude is valid if its accuracy is positive. */
function getIosAltitude(coords: GeoCoordinates): number | null {
  return (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null;
}

/** iOS reports a missing speed or course as a negative value. */
function getValidMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}
