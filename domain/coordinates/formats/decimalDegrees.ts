import {createSuccess} from '../../result';
import type {Axis} from '../axis';
import type {CoordinateFormat} from '../coordinateFormat';
import {formatAngle} from '../formatAngle';
import {findAngleMatches} from '../parser/angles/findAngleMatches';
import type {LatLon} from '../types';

export const decimalDegreesFormat: CoordinateFormat = {
  fieldLayout: {kind: 'angles', notation: 'dd'},
  formatPoint: point => createSuccess(formatDecimalDegrees(point)),
  findMatches: findAngleMatches,
};

/** Formats `point` as signed degrees with five decimals: `47.37212, 8.54268`. */
export function formatDecimalDegrees(point: LatLon): string {
  return `${formatSignedAngle(point.lat, 'lat')}, ${formatSignedAngle(point.lon, 'lon')}`;
}

function formatSignedAngle(angleDeg: number, axis: Axis): string {
  const {hemisphere, magnitude} = formatAngle(angleDeg, axis, 'dd');
  return hemisphere === 'S' || hemisphere === 'W' ? `-${magnitude}` : magnitude;
}
