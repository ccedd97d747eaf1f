import {parseDecimalNumber} from '../numbers/parseDecimalNumber';
import type {DecimalNumberError} from '../numbers/parseDecimalNumber';
import {createFailure, createSuccess} from '../result';
import type {Result} from '../result';
import {convertMilsToDegrees, convertToMetres, MILS_PER_CIRCLE} from './units';
import type {AngleUnit, LengthUnit} from './units';

export type MeasurementError =
  DecimalNumberError | {code: 'bearing-out-of-range' | 'distance-out-of-range'};

export type Measurement = Result<number, MeasurementError>;

const MAX_DISTANCE_M = 20_000_000;
const FULL_CIRCLE: Record<AngleUnit, number> = {deg: 360, mil: MILS_PER_CIRCLE};
/** A pasted value may end in its unit; another unit is an invalid number. */
const UNIT_SUFFIXES: Record<AngleUnit | LengthUnit, RegExp> = {
  deg: /[°º˚]$/,
  mil: /(?:mils?|‰)$/i,
  m: /m$/i,
  ft: /ft$/i,
};

/** Reads `text` in `unit` as a bearing of 0…360 degrees. */
export function parseBearing(text: string, unit: AngleUnit): Measurement {
  const angle = parseDecimalNumber(removeUnit(text, unit), {
    maxGroupedValue: FULL_CIRCLE[unit],
  });
  if (!angle.ok) {
    return angle;
  }
  if (angle.value < 0 || angle.value > FULL_CIRCLE[unit]) {
    return createFailure({code: 'bearing-out-of-range'});
  }
  return unit === 'mil'
    ? createSuccess(convertMilsToDegrees(angle.value))
    : angle;
}

/** Reads `text` in `unit` as a distance in metres, of at most 20,000 km. */
export function parseDistance(text: string, unit: LengthUnit): Measurement {
  const length = parseDecimalNumber(removeUnit(text, unit));
  if (!length.ok) {
    return length;
  }
  const distanceM = convertToMetres(length.value, unit);
  return distanceM < 0 || distanceM > MAX_DISTANCE_M
    ? createFailure({code: 'distance-out-of-range'})
    : createSuccess(distanceM);
}

function removeUnit(text: string, unit: AngleUnit | LengthUnit): string {
  return text.trim().replace(UNIT_SUFFIXES[unit], '');
}
