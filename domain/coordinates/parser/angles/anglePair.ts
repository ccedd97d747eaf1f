import {createFailure, createSuccess} from '../../../result';
import type {Result} from '../../../result';
import {applySign, getOtherAxis} from '../../axis';
import type {Axis} from '../../axis';
import type {CoordinateError} from '../../coordinateError';
import type {LatLon} from '../../types';
import {assignHemispheres, assignLabels} from './assignMarkers';
import type {PairGaps} from './assignMarkers';
import {createAngle, evaluateMagnitude, evaluateSign} from './evaluateAngle';
import type {Angle} from './evaluateAngle';
import {
  countDecimals,
  getLastComponent,
  hasDegreeSign,
  hasMinutes,
  LISTING_DECIMAL_COUNT,
} from './magnitude';
import type {Magnitude} from './magnitude';
import type {ScannedNumber} from './scanNumbers';

/** Two adjacent angles in text order, which may form a coordinate. */
export interface AnglePair {
  first: Angle;
  second: Angle;
  labels: {first?: Axis; second?: Axis};
  gaps: PairGaps;
}

/** Returns each way to read two adjacent numbers as a pair of angles. */
export function listAnglePairs(
  firstNumber: ScannedNumber,
  secondNumber: ScannedNumber,
): AnglePair[] {
  const gaps = {
    before: firstNumber.before,
    between: firstNumber.after,
    after: secondNumber.after,
  };
  const labels = assignLabels(gaps);
  const pairs: AnglePair[] = [];
  for (const hemispheres of assignHemispheres(gaps)) {
    const first = createAngle(firstNumber, hemispheres.first);
    const second = createAngle(secondNumber, hemispheres.second);
    if (first && second) {
      pairs.push({first, second, labels, gaps});
    }
  }
  return pairs;
}

export function evaluateAnglePair(
  pair: AnglePair,
): Result<LatLon, CoordinateError> {
  const {first, second} = pair;
  const firstAxis = findFirstAxis(pair);
  if (!firstAxis) {
    return createFailure({code: 'duplicate-axis'});
  }
  if (isIncomplete(pair)) {
    return createFailure({code: 'incomplete-coordinate'});
  }
  if (hasMixedNotation(first.magnitude, second.magnitude)) {
    return createFailure({code: 'mixed-notation'});
  }
  return firstAxis === 'lat'
    ? evaluatePoint(first, second)
    : evaluatePoint(second, first);
}

/** Returns the axis of the first angle, or null if the markers contradict. */
function findFirstAxis({first, second, labels}: AnglePair): Axis | null {
  const statedAxes = [
    first.hemisphere?.axis,
    labels.first,
    second.hemisphere && getOtherAxis(second.hemisphere.axis),
    labels.second && getOtherAxis(labels.second),
  ].filter(Boolean);
  const firstAxis = statedAxes[0] ?? 'lat';
  return statedAxes.every(axis => axis === firstAxis) ? firstAxis : null;
}

/** Whether the second angle stops before the decimals that the first one has. */
function isIncomplete({first, second, gaps}: AnglePair): boolean {
  const firstDecimalCount = countDecimals(first.magnitude);
  const hasSuffix = gaps.after.leadingMarkers.length > 0;
  if (
    firstDecimalCount === 0 ||
    countDecimals(second.magnitude) > 0 ||
    hasSuffix
  ) {
    return false;
  }
  const endsAtDecimalPoint = /^[.,]$/.test(gaps.after.text);
  const lacksComponent =
    second.magnitude.components.length < first.magnitude.components.length;
  const lacksThousandths =
    hasMinutes(first.magnitude) &&
    firstDecimalCount >= LISTING_DECIMAL_COUNT &&
    !getLastComponent(second.magnitude).hasUnit;
  return endsAtDecimalPoint || lacksComponent || lacksThousandths;
}

/**
 * Different notations suggest a missing or surplus number, unless symbols
 * confirm them, as in `47° N 8° 30' E`.
 */
function hasMixedNotation(first: Magnitude, second: Magnitude): boolean {
  const surplusCount = first.components.length - second.components.length;
  if (surplusCount === 0) {
    return false;
  }
  const [longer, shorter] =
    surplusCount > 0 ? [first, second] : [second, first];
  return !hasDegreeSign(longer) || !getLastComponent(shorter).hasUnit;
}

function evaluatePoint(
  latAngle: Angle,
  lonAngle: Angle,
): Result<LatLon, CoordinateError> {
  const lat = evaluateMagnitude(latAngle.magnitude, 'lat');
  if (!lat.ok) {
    return lat;
  }
  const lon = evaluateMagnitude(lonAngle.magnitude, 'lon');
  if (!lon.ok) {
    return lon;
  }
  const latReading = evaluateSign(latAngle, lonAngle);
  const lonReading = evaluateSign(lonAngle, latAngle);
  const candidates = latReading.signs.flatMap(latSign =>
    lonReading.signs.map(lonSign => ({
      lat: applySign(lat.value, latSign),
      lon: applySign(lon.value, lonSign),
    })),
  );
  const ambiguity = latReading.ambiguity ?? lonReading.ambiguity;
  return ambiguity
    ? createFailure({code: ambiguity, candidates})
    : createSuccess(candidates[0]);
}
