import type {LatLon} from '../coordinates/types';
import {decodeGeoidHeight, GRID_SPACING_DEG, type GeoidRow} from './geoidGrid';

/**
 * Converts `ellipsoidHeightM`, measured from the WGS84 ellipsoid at `point`,
 * to metres above mean sea level. The result is within 1 m of the full EGM96
 * model in Switzerland and within 4 m worldwide.
 */
export function convertToSeaLevelAltitude(
  point: LatLon,
  ellipsoidHeightM: number,
): number {
  return ellipsoidHeightM - interpolateGeoidHeight(point);
}

function interpolateGeoidHeight({lat, lon}: LatLon): number {
  // Required here, so that start-up does not evaluate the grid.
  const rows: GeoidRow[] = require('../../assets/generated/geoidGrid.json');
  return interpolateLinearly((lat + 90) / GRID_SPACING_DEG, rowIndex =>
    interpolateLinearly((lon + 180) / GRID_SPACING_DEG, columnIndex =>
      decodeGeoidHeight(rows[rowIndex], columnIndex),
    ),
  );
}

function interpolateLinearly(
  fractionalIndex: number,
  getValue: (index: number) => number,
): number {
  const lowerValue = getValue(Math.floor(fractionalIndex));
  const upperValue = getValue(Math.ceil(fractionalIndex));
  return lowerValue + (upperValue - lowerValue) * (fractionalIndex % 1);
}
