import {createSuccess} from '../../result';
import type {CoordinateFormat} from '../coordinateFormat';
import {formatAxes} from '../formatAngle';
import {findAngleMatches} from '../parser/angles/findAngleMatches';

/** `N 47° 22' 19.620" E 008° 32' 33.660"` */
export const degreesMinutesSecondsFormat: CoordinateFormat = {
  fieldLayout: {kind: 'angles', notation: 'dms'},
  formatPoint: point => createSuccess(formatAxes(point, 'dms').join(' ')),
  findMatches: findAngleMatches,
};
