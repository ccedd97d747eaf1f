import {createSuccess} from '../../result';
import type {Result} from '../../result';
import type {CoordinateFormat} from '../coordinateFormat';
import {formatSwissAxes} from '../formatSwissAxes';
import {createSwissFinder} from '../parser/createSwissFinder';
import type {SwissGridError} from '../swissGrid';
import type {LatLon} from '../types';

export const OFFSET_TO_LV95 = {easting: 2_000_000, northing: 1_000_000};

/** `683 386 / 247 395` */
export const swissLv03Format: CoordinateFormat = {
  fieldLayout: {kind: 'swissGrid', offsetToLv95: OFFSET_TO_LV95},
  formatPoint: formatSwissLv03,
  findMatches: createSwissFinder({
    formatId: 'lv03',
    metresPattern: /(\d{2,3}[ '.,]?\d{3})/,
    offsetToLv95: OFFSET_TO_LV95,
  }),
};

function formatSwissLv03(point: LatLon): Result<string, SwissGridError> {
  const axes = formatSwissAxes(point, OFFSET_TO_LV95);
  return axes.ok ? createSuccess(axes.value.join(' / ')) : axes;
}
