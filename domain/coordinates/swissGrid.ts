/**
 * swisstopo's approximation polynomials between WGS84 and CH1903+ (LV95).
 * They agree with the rigorous projection to 1 m within the grid's limits.
 */
import {createFailure, createSuccess} from '../result';
import type {Result} from '../result';
import type {LatLon} from './types';

/** A position on a projected grid, in metres. */
export interface GridPoint {
  easting: number;
  northing: number;
}

export interface SwissGridError {
  code: 'outside-swiss-grid';
}

const LIMITS = {
  easting: {min: 2_480_000, max: 2_840_000},
  northing: {min: 1_070_000, max: 1_300_000},
};
const ARC_SECONDS_PER_DEGREE = 3600;

/** Converts `point` to LV95. */
export function convertToSwissGrid(
  point: LatLon,
): Result<GridPoint, SwissGridError> {
  const {easting, northing} = approximateGridPoint(point);
  const isInsideGrid = isWithinLimits({
    easting: Math.round(easting),
    northing: Math.round(northing),
  });
  return isInsideGrid
    ? createSuccess({easting, northing})
    : createFailure({code: 'outside-swiss-grid'});
}

/**
 * Converts the LV95 `gridPoint` to WGS84. The inverse polynomial alone is up to
 * 5 m off; subtracting its round-trip error once leaves less than 1 mm.
 */
export function convertFromSwissGrid(
  gridPoint: GridPoint,
): Result<LatLon, SwissGridError> {
  if (!isWithinLimits(gridPoint)) {
    return createFailure({code: 'outside-swiss-grid'});
  }
  const roundTrip = approximateGridPoint(approximateLatLon(gridPoint));
  return createSuccess(
    approximateLatLon({
      easting: 2 * gridPoint.easting - roundTrip.easting,
      northing: 2 * gridPoint.northing - roundTrip.northing,
    }),
  );
}

export function isWithinSwissLimits(
  metres: number,
  axis: keyof GridPoint,
): boolean {
  return metres >= LIMITS[axis].min && metres <= LIMITS[axis].max;
}

function isWithinLimits({easting, northing}: GridPoint): boolean {
  return (
    isWithinSwissLimits(easting, 'easting') &&
    isWithinSwissLimits(northing, 'northing')
  );
}

function approximateGridPoint({lat, lon}: LatLon): GridPoint {
  // Offsets from Bern, in units of 10,000 arc-seconds.
  const north = (lat * ARC_SECONDS_PER_DEGREE - 169028.66) / 10_000;
  const east = (lon * ARC_SECONDS_PER_DEGREE - 26782.5) / 10_000;
  return {
    easting:
      2600072.37 +
      211455.93 * east -
      10938.51 * east * north -
      0.36 * east * north ** 2 -
      44.54 * east ** 3,
    northing:
      1200147.07 +
      308807.95 * north +
      3745.25 * east ** 2 +
      76.63 * north ** 2 -
      194.56 * east ** 2 * north +
      119.79 * north ** 3,
  };
}

function approximateLatLon({easting, northing}: GridPoint): LatLon {
  // Offsets from Bern, in units of 1,000 km.
  const east = (easting - 2_600_000) / 1_000_000;
  const north = (northing - 1_200_000) / 1_000_000;
  // Both polynomials yield units of 10,000 arc-seconds.
  const scaledLat =
    16.9023892 +
    3.238272 * north -
    0.270978 * east ** 2 -
    0.002528 * north ** 2 -
    0.0447 * east ** 2 * north -
    0.014 * north ** 3;
  const scaledLon =
    2.6779094 +
    4.728982 * east +
    0.791484 * east * north +
    0.1306 * east * north ** 2 -
    0.0436 * east ** 3;
  return {
    lat: (scaledLat * 10_000) / ARC_SECONDS_PER_DEGREE,
    lon: (scaledLon * 10_000) / ARC_SECONDS_PER_DEGREE,
  };
}
