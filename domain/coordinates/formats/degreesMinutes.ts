import {createSuccess} from '../../result';
import type {CoordinateFormat} from '../coordinateFormat';
import {formatAxes} from '../formatAngle';
import {findAngleMatches} from '../parser/angles/findAngleMatches';
import type {LatLon} from '../types';

export const degreesMinutesFormat: CoordinateFormat = {
  fieldLayout: {kind: 'angles', notation: 'dm'},
  formatPoint: point => createSuccess(formatDegreesMinutes(point)),
  findMatches: findAngleMatches,
};

/** Returns the two halves of `formatDegreesMinutes`, latitude first. */
export function formatDegreesMinutesAxes(point: LatLon): [string, string] {
  return formatAxes(point, 'dm');
}

/** Formats `point` as geocaching listings do: `N 47° 22.327' E 008° 32.561'`. */
export function formatDegreesMinutes(point: LatLon): string {
  return formatDegreesMinutesAxes(point).join(' ');
}
