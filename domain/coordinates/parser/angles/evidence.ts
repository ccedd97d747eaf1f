/** Tells a coordinate in prose from the times, prices and lengths around it. */
import type {AnglePair} from './anglePair';
import {
  countDecimals,
  getLastComponent,
  getNotation,
  hasAngleSyntax,
  hasDegreeSign,
  hasMinutes,
  LISTING_DECIMAL_COUNT,
} from './magnitude';
import type {Magnitude} from './magnitude';
import type {Gap} from './readGap';

const COORDINATE_CUE =
  /\b(?:[ck]oord[a-zé]*|position|location|standort|gps)\W{1,4}$/i;
const MEASUREMENT_UNIT = /^ ?(?:[%€$]|(?:[ck]?m|ft|kg|chf|eur|uhr|h)\b)/i;
/** Three decimals that end in 0 may be a thousands group: "1.500". */
const PRECISE_FRACTION = /^\d\d(?:[1-9]|\d\d)/;

/** Whether `pair` is recognizable as a coordinate even with other text around it. */
export function isRecognizableInProse(pair: AnglePair): boolean {
  const {first, second, labels, gaps} = pair;
  const magnitudes = [first.magnitude, second.magnitude];
  if (hasStrayNumber(pair) || takesNextPrefix(pair)) {
    return false;
  }
  if (first.hemisphere && second.hemisphere) {
    return magnitudes.every(hasAngleSyntax);
  }
  if (MEASUREMENT_UNIT.test(gaps.after.text)) {
    return false;
  }
  if (labels.first && labels.second) {
    return magnitudes.some(hasAngleSyntax);
  }
  if (magnitudes.some(hasMinutes)) {
    return magnitudes.every(
      magnitude =>
        hasMinutes(magnitude) &&
        (hasDegreeSign(magnitude) || isPrecise(magnitude)),
    );
  }
  return isDecimalPairRecognizable(pair);
}

function isDecimalPairRecognizable({first, second, gaps}: AnglePair): boolean {
  const magnitudes = [first.magnitude, second.magnitude];
  const minDecimalCount = Math.min(...magnitudes.map(countDecimals));
  const hasPreciseAngle = magnitudes.some(isPrecise);
  if (hasPreciseAngle && minDecimalCount >= 3) {
    return true;
  }
  if (joinsNumbers(gaps.before) || joinsNumbers(gaps.after)) {
    return false;
  }
  const hasMinus =
    first.signSymbol === 'minus' || second.signSymbol === 'minus';
  const hasCue = COORDINATE_CUE.test(gaps.before.text);
  return minDecimalCount > 0
    ? hasPreciseAngle || hasMinus || hasCue
    : hasCue && !gaps.after.hasProse;
}

/** Whether an adjacent number may belong to the pair: "N 46° 51.284 E 7° 38.9 07". */
function hasStrayNumber({first, second, gaps}: AnglePair): boolean {
  if (!haveSameForm(first.magnitude, second.magnitude)) {
    return joinsNumbers(gaps.before) || joinsNumbers(gaps.after);
  }
  return (
    gaps.after.text === ' ' &&
    countDecimals(second.magnitude) <
      Math.min(LISTING_DECIMAL_COUNT, countDecimals(first.magnitude))
  );
}

/** Whether the pair's last hemisphere more likely begins the next number: "N 47° 22.3 2 7 E 8°". */
function takesNextPrefix({first, second, gaps}: AnglePair): boolean {
  return (
    joinsNumbers(gaps.after) &&
    gaps.before.trailingMarkers.some(marker => marker === first.hemisphere) &&
    gaps.after.leadingMarkers.some(marker => marker === second.hemisphere)
  );
}

function haveSameForm(first: Magnitude, second: Magnitude): boolean {
  return (
    getNotation(first) === getNotation(second) &&
    (hasMinutes(first) || hasDegreeSign(first) === hasDegreeSign(second))
  );
}

function joinsNumbers(gap: Gap): boolean {
  return gap.followsNumber && gap.precedesNumber && !gap.hasProse;
}

function isPrecise(magnitude: Magnitude): boolean {
  return PRECISE_FRACTION.test(getLastComponent(magnitude).fractionDigits);
}
