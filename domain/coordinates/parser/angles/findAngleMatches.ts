import {createFailure} from '../../../result';
import type {CoordinateError} from '../../coordinateError';
import type {CoordinateMatch} from '../../coordinateFormat';
import {evaluateAnglePair, listAnglePairs} from './anglePair';
import type {AnglePair} from './anglePair';
import {isRecognizableInProse} from './evidence';
import {isFormulaPair} from './formula';
import {
  getLastComponent,
  getNotation,
  hasAngleSyntax,
  hasDegreeSign,
} from './magnitude';
import {matchSingleAngle} from './matchSingleAngle';
import {isWholeInput} from './readGap';
import {dropLeadingIntegers, splitPlainNumbers} from './regroupNumbers';
import {scanNumbers} from './scanNumbers';
import type {ScannedNumber} from './scanNumbers';

/** "46,9" is one number or two; in "46,9,5" either comma can be the decimal one. */
const AMBIGUOUS_COMMAS = /^\W{0,2}\d\d?,(?:\d\d?|[01]\d\d)(?:,\d+)?\W?$/;
const CLOCK_TIMES = /^\d\d?:\d\d[^.a-z]*$/i;

/** Finds the coordinates in `text` that are written as two angles. */
export function findAngleMatches(text: string): CoordinateMatch[] {
  if (AMBIGUOUS_COMMAS.test(text)) {
    const result = createFailure({code: 'ambiguous-decimal-comma'});
    return [{formatId: 'dd', start: 0, end: text.length, result}];
  }
  const numbers = scanNumbers(splitPlainNumbers(text));
  const matches: CoordinateMatch[] = [];
  let index = 0;
  while (index < numbers.length) {
    if (numbers.length > 2 && isPlainInteger(numbers[index])) {
      index += 1;
      continue;
    }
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

/** Such a number begins a coordinate only in a text of two numbers: "46, 9". */
function isPlainInteger({before, magnitude, after}: ScannedNumber): boolean {
  return (
    !hasAngleSyntax(magnitude) &&
    before.trailingMarkers.length === 0 &&
    after.leadingMarkers.length === 0
  );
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
