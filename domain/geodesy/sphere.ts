/** Great-circle calculations on a sphere with the Earth's mean radius. */
import {bearing} from '@turf/bearing';
import {destination} from '@turf/destination';
import {distance} from '@turf/distance';
import type {LatLon} from '../coordinates/types';
import {normalizeBearing, normalizeLongitude} from './angles';

/** The radius that Turf uses. */
export const EARTH_RADIUS_M = 6_371_008.8;

const IN_METRES = {units: 'meters'} as const;

/** Returns the haversine distance in metres. */
export function calculateDistance(from: LatLon, to: LatLon): number {
  const distanceM = distance([from.lon, from.lat], [to.lon, to.lat], IN_METRES);
  // For some antipodes the haversine rounds to above 1, and Turf returns NaN.
  return Number.isNaN(distanceM) ? Math.PI * EARTH_RADIUS_M : distanceM;
}

/** Returns the initial bearing in degrees clockwise from true north, 0…360. */
export function calculateBearing(from: LatLon, to: LatLon): number {
  return normalizeBearing(bearing([from.lon, from.lat], [to.lon, to.lat]));
}

/**
 * Returns the point `distanceM` (0…20,000 km) from `start` along the initial
 * `bearingDeg`, which must be finite.
 */
export function projectWaypoint(
  start: LatLon,
  bearingDeg: number,
  distanceM: number,
): LatLon {
  const origin = [start.lon, start.lat];
  try {
    const [lon, lat] = destination(origin, distanceM, bearingDeg, IN_METRES)
      .geometry.coordinates;
    return {lat, lon: normalizeLongitude(lon)};
  } catch {
    // Turf throws when a path ends at a pole and sin(lat) rounds to above 1.
    const isNorthbound = Math.abs(normalizeBearing(bearingDeg) - 180) > 90;
    return {lat: isNorthbound ? 90 : -90, lon: start.lon};
  }
}
