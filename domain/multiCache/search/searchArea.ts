import type {LatLon} from '../../coordinates/types';
import {EARTH_RADIUS_M} from '../../geodesy/sphere';

export interface SearchArea {
  center: LatLon;
  radiusM: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/**
 * Returns a test for `calculateDistance(center, point) <= radiusM`. It runs up
 * to a million times, so it compares haversines and never derives the distance.
 */
export function createAreaTest({
  center,
  radiusM,
}: SearchArea): (point: LatLon) => boolean {
  const radiusDeg = Math.min(radiusM / METRES_PER_LATITUDE_DEGREE, 180);
  const maxHaversine = calculateHaversine(radiusDeg);
  const centerCosine = Math.cos(center.lat * RADIANS_PER_DEGREE);
  return ({lat, lon}) =>
    calculateHaversine(lat - center.lat) +
      centerCosine *
        Math.cos(lat * RADIANS_PER_DEGREE) *
        calculateHaversine(lon - center.lon) <=
    maxHaversine;
}

function calculateHaversine(angleDeg: number): number {
  const sine = Math.sin((angleDeg * RADIANS_PER_DEGREE) / 2);
  return sine * sine;
}
