/** Corrects where the scanner, which reads greedily, ends the first angle. */
import {
  countDecimals,
  getLastComponent,
  hasDegreeSign,
  hasMinutes,
} from './magnitude';
import type {ScannedNumber} from './scanNumbers';

/** "46.5,120", "46 9", "46 120.5" and "46 51 7 38". In "47 22.327" the 22.327 are minutes. */
const PLAIN_PAIRS = [
  /^([+-]?\d{1,2}\.\d{1,2}),(\d{3})$/,
  /^([+-]?\d{1,2}) (\d{1,3}|1\d\d[.,]\d+)$/,
  /^([+-]?\d{1,2} \d{1,2}) (\d{1,3} \d{1,2}(?:[.,]\d+)?)$/,
];
const MIN_DECIMAL_DEGREE_DIGIT_COUNT = 4;

/** Separates the halves of a `text` that is two or four plain numbers. */
export function splitPlainNumbers(text: string): string {
  const pattern = PLAIN_PAIRS.find(plainPair => plainPair.test(text));
  return pattern ? text.replace(pattern, '$1;$2') : text;
}

/**
 * In "Stage 2 46.81347, 9.27605" the 2 is not the degrees of `first`: its last
 * number has the same form as the decimal degrees of `second`.
 */
export function dropLeadingIntegers(
  text: string,
  first: ScannedNumber,
  second: ScannedNumber,
): ScannedNumber {
  const {before, magnitude, after} = first;
  const hasUnrelatedIntegers =
    hasMinutes(magnitude) &&
    !hasMinutes(second.magnitude) &&
    !hasDegreeSign(magnitude) &&
    before.trailingMarkers.length === 0 &&
    countDecimals(magnitude) >= MIN_DECIMAL_DEGREE_DIGIT_COUNT &&
    countDecimals(magnitude) === countDecimals(second.magnitude);
  if (!hasUnrelatedIntegers) {
    return first;
  }
  const degrees = getLastComponent(magnitude);
  return {
    before: {
      ...before,
      text: text.slice(magnitude.start, degrees.start),
      hasProse: true,
    },
    magnitude: {...magnitude, start: degrees.start, components: [degrees]},
    after,
  };
}
