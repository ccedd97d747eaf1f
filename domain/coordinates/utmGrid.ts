import type Utm from 'geodesy/utm.js';
import {LatLon as EllipsoidPoint} from 'geodesy/utm.js';
import {normalizeLongitude} from '../geodesy/angles';
import {createFailure, createSuccess} from '../result';
import type {Result} from '../result';
import type {LatLon} from './types';

/** The 8° latitude bands from 80° S; X extends to 84° N. */
const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWXX';
const BAND_HEIGHT_DEG = 8;
const MIN_LATITUDE = -80;
/** A rounded reference on the edge of a band can lie just outside it. */
const BAND_TOLERANCE_DEG = 0.01;

export function convertToUtm(
  point: LatLon,
): Result<Utm, {code: 'outside-utm-grid'}> {
  // Longitude 180 belongs to zone 1; the library would compute zone 61.
  const lon = point.lon === 180 ? -180 : point.lon;
  try {
    return createSuccess(new EllipsoidPoint(point.lat, lon).toUtm());
  } catch {
    // The library throws a RangeError for the polar regions.
    return createFailure({code: 'outside-utm-grid'});
  }
}

/**
 * Converts the reference that `createUtm` builds, which may throw for values
 * outside the grid. The point must lie in the latitude `band`, if one is given.
 */
export function convertFromUtm(
  createUtm: () => Utm,
  band?: string,
): Result<LatLon, {code: 'invalid-grid-zone'}> {
  try {
    const {lat, lon} = createUtm().toLatLon();
    return band === undefined || isInBand(lat, band)
      ? createSuccess({lat, lon: normalizeLongitude(lon)})
      : createFailure({code: 'invalid-grid-zone'});
  } catch {
    return createFailure({code: 'invalid-grid-zone'});
  }
}

export function getLatitudeBand(lat: number): string {
  return BAND_LETTERS.charAt(
    Math.floor((lat - MIN_LATITUDE) / BAND_HEIGHT_DEG),
  );
}

function isInBand(lat: number, band: string): boolean {
  return (
    getLatitudeBand(lat - BAND_TOLERANCE_DEG) === band ||
    getLatitudeBand(lat + BAND_TOLERANCE_DEG) === band
  );
}
