import {createSuccess} from '../../result';
import type {Result} from '../../result';
import type {CoordinateFormat} from '../coordinateFormat';
import {formatSwissAxes} from '../formatSwissAxes';
import {createSwissFinder} from '../parser/createSwissFinder';
import type {SwissGridError} from '../swissGrid';
import type {LatLon} from '../types';

const NO_OFFSET = {easting: 0, northing: 0};

export const swissLv95Format: CoordinateFormat = {
  fieldLayout: {kind: 'swissGrid', offsetToLv95: NO_OFFSET},
  formatPoint: formatSwissLv95,
  findMatches: createSwissFinder({
    formatId: 'lv95',
    metresPattern: /([1-3][ '.,]?\d{3}[ '.,]?\d{3})/,
    offsetToLv95: NO_OFFSET,
  }),
};

/** Formats `point` in whole LV95 metres: `E 2 683 386 / N 1 247 395`. */
export function formatSwissLv95(point: LatLon): Result<string, SwissGridError> {
  const axes = formatSwissAxes(point, NO_OFFSET);
  return axes.ok
    ? createSuccess(`E ${axes.value[0]} / N ${axes.value[1]}`)
    : axes;
}
