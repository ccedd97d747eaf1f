import {createFailure} from '../../../result';
import type {CoordinateError} from '../../coordinateError';
import type {CoordinateMatch} from '../../coordinateFormat';
import {evaluateAnglePair, listAnglePairs} from './anglePair';
import type {AnglePair} from './anglePair';
import {isRecognizableInProse} from './evidence';
import {isFormulaPair} from './formula';
import {getLastComponent, getNotation, hasDegreeSign} from './magnitude';
import {matchSingleAngle} from './matchSingleAngle';
import {isWholeInput} from './readGap';
import {dropLeadingIntegers, splitPlainNumbers} from './regroupNumbers';
import {scanNumbers} from './scanNumbers';
import type {ScannedNumber} from './scanNumbers';

const CLOCK_TIMES = /^\d\d?:\d\d[^.a-z]*$/i;

/** Finds the coordinates in `text` that are written as two angles. */
export function findAngleMatches(text: string): CoordinateMatch[] {
  const numbers = scanNumbers(splitPlainNumbers(text));
  const matches: CoordinateMatch[] = [];
  let index = 0;
  while (index < numbers.length) {
    const pairs = findPairs(text, numbers[index], numbers[index + 1]);
    if (pairs.length > 0) {
      pairs.forEach(pair => matches.push(matchPair(text, pair)));
      consumeSuffix(pairs[pairs.length - 1]);
      index += 2;
    } else {
      const match = matchSingleAngle(text, numbers[index]);
      if (match) {
        matches.push(match);
      }
      index += 1;
    }
  }
  return matches;
}

function findPairs(
  text: string,
  first: ScannedNumber,
  second: ScannedNumber | undefined,
): AnglePair[] {
  if (!second || first.after.hasProse) {
    return [];
  }
  const firstAngle = dropLeadingIntegers(text, first, second);
  if (isPartOfWord(firstAngle)) {
    return [];
  }
  const pairs = listAnglePairs(firstAngle, second);
  return isWholeInput(firstAngle.before, second.after) &&
    !CLOCK_TIMES.test(text)
    ? pairs
    : pairs.filter(isRecognizableInProse);
}

function isPartOfWord({before}: ScannedNumber): boolean {
  return before.trailingMarkers.length === 0 && /[a-z]$/i.test(before.text);
}

function matchPair(text: string, pair: AnglePair): CoordinateMatch {
  const {first, second} = pair;
  const result = isFormulaPair(text, pair)
    ? createFailure<CoordinateError>({code: 'contains-variables'})
    : evaluateAnglePair(pair);
  return {
    formatId: getNotation(first.magnitude),
    start: first.magnitude.start,
    end: second.magnitude.end,
    result,
    isTentative:
      !result.ok && !result.error.candidates && !isMarkedAsAngles(pair),
  };
}

/** Without these marks, two numbers that are out of range are just numbers. */
function isMarkedAsAngles({first, second}: AnglePair): boolean {
  return [first, second].every(
    ({hemisphere, magnitude}) =>
      hemisphere &&
      (hasDegreeSign(magnitude) ||
        getLastComponent(magnitude).integerDigits.length < 3),
  );
}

/** Keeps the hemisphere that ends `pair` from also beginning the next pair. */
function consumeSuffix({second, gaps}: AnglePair): void {
  gaps.after.trailingMarkers = gaps.after.trailingMarkers.filter(
    marker => marker !== second.hemisphere,
  );
}
