import type {LatLon} from '../coordinates/types';
import {calculateDistance, EARTH_RADIUS_M} from './sphere';

const SAME_POINT_TOLERANCE_M = 0.001;
/** The haversine formula is only accurate to decimetres near the antipode. */
const ANTIPODE_TOLERANCE_M = 1;

export type DegeneratePath = 'same-point' | 'antipodal-points';

/** Names the reason why no single bearing leads `from` `to`, if there is one. */
export function findDegeneratePath(
  from: LatLon,
  to: LatLon,
): DegeneratePath | null {
  const distanceM = calculateDistance(from, to);
  if (distanceM < SAME_POINT_TOLERANCE_M) {
    return 'same-point';
  }
  return Math.PI * EARTH_RADIUS_M - distanceM < ANTIPODE_TOLERANCE_M
    ? 'antipodal-points'
    : null;
}
