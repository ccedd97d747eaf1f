import {createFailure} from '../../../result';
import type {CoordinateErrorCode} from '../../coordinateError';
import type {CoordinateMatch} from '../../coordinateFormat';
import {createAngle} from './evaluateAngle';
import {isFormula} from './formula';
import {
  getNotation,
  hasAngleSyntax,
  hasDegreeSign,
  hasMinutes,
} from './magnitude';
import {isWholeInput} from './readGap';
import type {ScannedNumber} from './scanNumbers';

const VARIABLES_IN_DEGREES = /^[A-Z]{1,2} ?°/i;

/** Explains why `number`, which has no partner, is not a coordinate. */
export function matchSingleAngle(
  text: string,
  number: ScannedNumber,
): CoordinateMatch | null {
  const code = findErrorCode(text, number);
  if (!code) {
    return null;
  }
  const {magnitude} = number;
  return {
    formatId: getNotation(magnitude),
    start: magnitude.start,
    end: magnitude.end,
    result: createFailure({code}),
    isTentative: code !== 'contains-variables',
  };
}

function findErrorCode(
  text: string,
  number: ScannedNumber,
): CoordinateErrorCode | null {
  const {before, after} = number;
  const prefix = before.trailingMarkers[before.trailingMarkers.length - 1];
  const marker = prefix ?? after.leadingMarkers[0];
  const magnitude = createAngle(number, marker)?.magnitude;
  if (!magnitude) {
    return null;
  }
  const isRecognizable = marker
    ? hasAngleSyntax(magnitude)
    : hasDegreeSign(magnitude) && hasMinutes(magnitude);
  const hasSuffix = marker && !prefix;
  const hasVariables = isRecognizable
    ? !hasSuffix && isFormula(text, magnitude)
    : prefix && VARIABLES_IN_DEGREES.test(after.text);
  if (hasVariables) {
    return 'contains-variables';
  }
  if (!isRecognizable && !isWholeInput(before, after)) {
    return null;
  }
  if (magnitude.isMalformed) {
    return marker ? 'malformed-number' : null;
  }
  return marker?.axis === 'lon' ? 'missing-latitude' : 'missing-longitude';
}
