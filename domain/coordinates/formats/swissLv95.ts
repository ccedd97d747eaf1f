import {createSuccess} from '../../result';
import type {Result} from '../../result';
import {convertToSwissGrid} from '../swissGrid';
import type {SwissGridError} from '../swissGrid';
import type {LatLon} from '../types';

/** Formats `point` in whole LV95 metres: `E 2 683 386 / N 1 247 395`. */
export function formatSwissLv95(point: LatLon): Result<string, SwissGridError> {
  const gridPoint = convertToSwissGrid(point);
  if (!gridPoint.ok) {
    return gridPoint;
  }
  const {easting, northing} = gridPoint.value;
  return createSuccess(
    `E ${formatGridMetres(easting)} / N ${formatGridMetres(northing)}`,
  );
}

/** Rounds `metres` and separates its thousands with spaces. */
export function formatGridMetres(metres: number): string {
  return String(Math.round(metres)).replace(/\B(?=(\d{3})+$)/g, ' ');
}
