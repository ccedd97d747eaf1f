import type {LatLon} from '../coordinates/types';

/** atan(sinh(π)): the latitude at which the square Web Mercator world ends. */
const MAX_MERCATOR_LATITUDE_DEG = 85.0511287798;
const EQUATOR_LENGTH_M = 2 * Math.PI * 6_378_137;

export function isInMercatorRange(point: LatLon): boolean {
  return Math.abs(point.lat) <= MAX_MERCATOR_LATITUDE_DEG;
}

/** Shifts `lon` by whole turns to within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Ground length of one pixel at `lat` on a world that is `worldSizePx` wide. */
export function getMetresPerPixel(lat: number, worldSizePx: number): number {
  return (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) / worldSizePx;
}
