import type {AngleNotation} from '../../../coordinates/formatAngle';
import {matchAt} from '../matchAt';
import {scanChunk} from './scanChunk';
import type {Scan} from './scanChunk';
import {isAxisStart, scanField} from './scanField';

interface AngleScan {
  end: number;
  notation: AngleNotation;
}

const DEGREE_SIGN = / ?(?:°|deg(?:rees?|rés?)?\b\.?|Grad\b)\s?/y;
const DEGREES_WITH_IMPROVISED_SIGN = /\d{1,3}(?:[o*]|deg) ?(?=[\dA-Z([{])/y;
const SPACED_DEGREES =
  /(?:(?:\d|\([^()]{1,20}\)) ){1,2}(?:\w|\([^()]{1,20}\)) ?° ?/y;
const DECIMAL_MARK = /'?[ \t]?[.,][ \t]?|'/y;
const DMS_SECONDS = /' ?(?=[^\s°']{1,30}(?:"|''))|(?:' ?| )(?=\w\w?[.,]\w)/y;
const MINUTE_SIGN = /'(?![a-z])/y;
const SECOND_SIGN = /"|''/y;
/** Digits to fill in with a pen: `22.A__` or `22.???`. */
const BLANK_DIGITS = /\.? ?_|\.?\?\?/y;
const DD_DECIMAL_COUNT = 5;
/** The decimals of a price, a time or a factor, as in `1,5+100`. */
const SHORT_DECIMALS = /^\w\w?(?![\w([{°]| [\dA-Z([{])|^\w{3}$/;

/** `AB CD.EFG` has neither digit nor degree sign, so only its shape identifies it. */
const COMPACT_ANGLE = /^\w{1,3} \w\w\.\w{3}$/;

/** What follows the stage number in `1 (church)`, `1 683.250` and `1 47.37212`. */
const NOT_MINUTES = /^[([][^)\]]*[)\]]$|^\d{3}|^\d'\d{3}'|[.,]\w{5,}$/;

/** Scans one axis without its hemisphere. Returns null if none begins at `start`. */
export function scanAngle(text: string, start: number): AngleScan | null {
  const minutesStart = findEndOfDegreeSign(text, start);
  if (minutesStart !== null) {
    return scanMinutes(text, minutesStart);
  }
  const {end, slotCount} = scanChunk(text, start, 3);
  if (slotCount === 0 || slotCount > 3) {
    return null;
  }
  const angle = scanAfterDegrees(text, end);
  const isPlausible =
    angle &&
    (/\d/.test(text.slice(start, end)) ||
      COMPACT_ANGLE.test(text.slice(start, angle.end)));
  return isPlausible ? angle : null;
}

function findEndOfDegreeSign(text: string, start: number): number | null {
  const unusualDegrees =
    matchAt(DEGREES_WITH_IMPROVISED_SIGN, text, start) ||
    matchAt(SPACED_DEGREES, text, start);
  if (unusualDegrees) {
    return start + unusualDegrees.length;
  }
  const degrees = scanChunk(text, start, 3);
  const degreeSign = matchAt(DEGREE_SIGN, text, degrees.end);
  return degreeSign && degrees.slotCount > 0 && degrees.slotCount <= 3
    ? degrees.end + degreeSign.length
    : null;
}

/** Scans what follows degrees without a sign: ` 22.ABC`, `.22.ABC` or `.37ABC`. */
function scanAfterDegrees(text: string, degreesEnd: number): AngleScan | null {
  const separator = text.charAt(degreesEnd);
  const start = degreesEnd + 1;
  if (separator === ' ') {
    const angle = isAxisStart(text, start) ? null : scanMinutes(text, start);
    const minutes = text.slice(start, angle?.end ?? start);
    return NOT_MINUTES.test(minutes) ? null : angle;
  }
  if (separator !== '.' && separator !== ',') {
    return null;
  }
  const decimals = scanField(text, start, DD_DECIMAL_COUNT);
  if (!decimals) {
    return null;
  }
  if (decimals.slotCount <= 2 && matchAt(/\.\S/y, text, decimals.end)) {
    return scanMinutes(text, start);
  }
  const end = decimals.end + (text[decimals.end] === '°' ? 1 : 0);
  return SHORT_DECIMALS.test(text.slice(start, end))
    ? null
    : {end, notation: 'dd'};
}

function scanMinutes(text: string, start: number): AngleScan | null {
  const minutes = scanField(text, start, 2);
  if (!minutes) {
    return null;
  }
  const seconds = scanMarkedField(text, minutes.end, DMS_SECONDS, 2);
  if (seconds) {
    const {end} = scanMarkedField(text, seconds.end, /[.,]/y, 1) ?? seconds;
    return {end: end + matchAt(SECOND_SIGN, text, end).length, notation: 'dms'};
  }
  const decimals =
    scanMarkedField(text, minutes.end, DECIMAL_MARK, 3) ??
    scanMarkedField(text, minutes.end, / (?=[\dA-Z]{3}\b)/y, 3);
  const {end, slotCount} = decimals ?? minutes;
  const hasBlanks = slotCount < 3 && matchAt(BLANK_DIGITS, text, end) !== '';
  // Minutes without decimals are a formula only if a group computes them.
  if (hasBlanks || (!decimals && !/[)\]}]/.test(text.slice(start, end)))) {
    return null;
  }
  return {end: end + matchAt(MINUTE_SIGN, text, end).length, notation: 'dm'};
}

/** Scans the field that follows `markPattern` at `markStart`. */
function scanMarkedField(
  text: string,
  markStart: number,
  markPattern: RegExp,
  expectedSlotCount: number,
): Scan | null {
  const mark = matchAt(markPattern, text, markStart);
  const start = markStart + mark.length;
  return mark === '' || (/\s$/.test(mark) && isAxisStart(text, start))
    ? null
    : scanField(text, start, expectedSlotCount);
}
