import {createFailure, createSuccess} from '../../../result';
import type {Result} from '../../../result';
import {MAX_DEGREES} from '../../axis';
import type {Axis} from '../../axis';
import type {CoordinateError, CoordinateErrorCode} from '../../coordinateError';
import type {Component, Magnitude} from './magnitude';
import type {Gap, Marker} from './readGap';
import type {ScannedNumber} from './scanNumbers';
import {unpackMagnitude} from './unpackMagnitude';

/** A `dash` is a "-" that may be either a minus or punctuation. */
type SignSymbol = 'none' | 'plus' | 'minus' | 'dash';

export interface Angle {
  magnitude: Magnitude;
  hemisphere: Marker | undefined;
  signSymbol: SignSymbol;
}

/** The possible signs of an angle and, if there are two, the reason. */
interface SignReading {
  signs: number[];
  ambiguity?: CoordinateErrorCode;
}

const BOTH_SIGNS = [1, -1];

/** Returns `number` as an angle, or null if it has too many digits for one. */
export function createAngle(
  number: ScannedNumber,
  hemisphere: Marker | undefined,
): Angle | null {
  const magnitude = unpackMagnitude(number.magnitude, hemisphere?.axis);
  const signSymbol = readSignSymbol(number.before, hemisphere);
  return magnitude && {magnitude, hemisphere, signSymbol};
}

/** Returns `magnitude` in degrees, after checking each component's range. */
export function evaluateMagnitude(
  {components, isMalformed}: Magnitude,
  axis: Axis,
): Result<number, CoordinateError> {
  if (isMalformed) {
    return createFailure({code: 'malformed-number'});
  }
  const minutes = evaluateComponent(components[1]);
  if (minutes >= 60) {
    return createFailure({code: 'minutes-out-of-range'});
  }
  const seconds = evaluateComponent(components[2]);
  if (seconds >= 60) {
    return createFailure({code: 'seconds-out-of-range'});
  }
  const degrees =
    evaluateComponent(components[0]) + minutes / 60 + seconds / 3600;
  if (degrees > MAX_DEGREES[axis]) {
    return createFailure({
      code: axis === 'lat' ? 'latitude-out-of-range' : 'longitude-out-of-range',
    });
  }
  return createSuccess(degrees);
}

/** Returns the signs that `angle` can have beside `otherAngle` of its pair. */
export function evaluateSign(angle: Angle, otherAngle?: Angle): SignReading {
  const {hemisphere, signSymbol} = angle;
  if (hemisphere && signSymbol === 'minus') {
    return {signs: BOTH_SIGNS, ambiguity: 'conflicting-sign'};
  }
  if (hemisphere) {
    return hemisphere.signs.length > 1
      ? {signs: BOTH_SIGNS, ambiguity: 'ambiguous-hemisphere'}
      : {signs: hemisphere.signs};
  }
  if (signSymbol === 'dash') {
    return {signs: BOTH_SIGNS, ambiguity: 'ambiguous-sign'};
  }
  if (signSymbol === 'none' && otherAngle?.hemisphere) {
    return {signs: BOTH_SIGNS, ambiguity: 'missing-hemisphere'};
  }
  return {signs: [signSymbol === 'minus' ? -1 : 1]};
}

function evaluateComponent(component: Component | undefined): number {
  return component
    ? Number(`${component.integerDigits}.${component.fractionDigits}`)
    : 0;
}

function readSignSymbol(
  before: Gap,
  hemisphere: Marker | undefined,
): SignSymbol {
  const {text} = before;
  if (text.endsWith('+')) {
    return 'plus';
  }
  if (text.endsWith('- ')) {
    const followsProse = before.hasProse && before.trailingMarkers.length === 0;
    return followsProse ? 'none' : 'dash';
  }
  if (!text.endsWith('-')) {
    return 'none';
  }
  const followsPrefix =
    hemisphere && before.trailingMarkers.includes(hemisphere);
  const isHyphen =
    /[a-z-]-$/i.test(text) || (text === '-' && before.followsNumber);
  return isHyphen && !followsPrefix ? 'dash' : 'minus';
}
