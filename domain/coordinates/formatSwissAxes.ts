import {createSuccess} from '../result';
import type {Result} from '../result';
import {convertToSwissGrid} from './swissGrid';
import type {GridPoint, SwissGridError} from './swissGrid';
import type {LatLon} from './types';

/**
 * Formats the easting and northing of `point` in whole metres, in the Swiss
 * system whose values are `offsetToLv95` below those of LV95.
 */
export function formatSwissAxes(
  point: LatLon,
  offsetToLv95: GridPoint,
): Result<[string, string], SwissGridError> {
  const gridPoint = convertToSwissGrid(point);
  if (!gridPoint.ok) {
    return gridPoint;
  }
  return createSuccess([
    formatMetres(gridPoint.value.easting - offsetToLv95.easting),
    formatMetres(gridPoint.value.northing - offsetToLv95.northing),
  ]);
}

function formatMetres(metres: number): string {
  return String(Math.round(metres)).replace(/\B(?=(\d{3})+$)/g, ' ');
}
