/**
 * A field is the degrees, minutes, seconds or decimals of an axis. It may hold
 * spaces and operators, so its expected number of slots decides where it ends
 * and the sentence goes on.
 */
import {matchAt} from '../matchAt';
import {OPERATOR_WORD} from './operatorWords';
import {isOpeningBracket, scanChunk} from './scanChunk';
import type {Scan} from './scanChunk';

/** Bounds the work. A field with this many chunks is too long for a formula. */
const MAX_CHUNK_COUNT = 100;

const DEGREES_WITH_SIGN = /(?:\d ?|[A-Z]|[([][^)\]]{1,20}[)\]] ?){1,3} ?°/;
const DEGREES_WITHOUT_SIGN =
  /\d\d[\do*]|\d+\.[\w([]|[\dA-Z]{1,3} [^\s°]+[.,]\S/;
const AXIS_START = new RegExp(
  `[NSEWO] ?[:=]?\\s?(?![NSEWO]\\d)(?:${DEGREES_WITH_SIGN.source}|${DEGREES_WITHOUT_SIGN.source})`,
  'y',
);

const OPERATOR = /'? ?(?:[+*]\s?|[/·^-] ?)| [x:] |:/y;
const SPELLED_OPERATOR = new RegExp(OPERATOR_WORD.source, 'y');
/** At a line break, a sign is no bullet if only arithmetic follows it. */
const WRAPPED_OPERATOR =
  /(?:\n[+*/-] ?| [/-]\n)(?=[\dA-Z()[\] +*/x-]{1,60}(?:°|\.?(?:\n|$)|\.\S))/y;
/** Unlike a unit or a noun, these show that the number before them is an operand. */
const CONJUNCTION = new RegExp(
  ` (?:and|where|with|und|wobei|mit|et|où|avec) |${OPERATOR_WORD.source}`,
  'y',
);
const CHECKSUM = /^\(\d\d+\)$/;
const CALCULATION = /^[([{].*[+*/-]/;
const OPERAND_DECIMALS = /\.[\dA-Z]+\b/y;
/** What follows a letter or number that belongs to the sentence. */
const SENTENCE_CONTINUATION = / ?[=:]| ?[A-ZÀ-Ý]?[a-zà-ÿ]|'[a-z]|\) [A-Z]/y;

/** Returns whether a hemisphere letter and degrees begin at `index`. */
export function isAxisStart(text: string, index: number): boolean {
  return matchAt(AXIS_START, text, index) !== '';
}

/** Returns null if no slot begins at `start`. */
export function scanField(
  text: string,
  start: number,
  expectedSlotCount: number,
): Scan | null {
  let scan = scanChunk(text, start, expectedSlotCount);
  if (scan.slotCount === 0) {
    return null;
  }
  for (let chunkCount = 1; chunkCount < MAX_CHUNK_COUNT; chunkCount++) {
    const longerScan =
      scanOperation(text, scan) ??
      scanSpacedChunks(text, scan, expectedSlotCount, chunkCount > 1);
    if (!longerScan) {
      break;
    }
    scan = longerScan;
  }
  return scan;
}

/** Extends `scan` by an operator and its right operand. */
function scanOperation(text: string, scan: Scan): Scan | null {
  const operator =
    matchAt(WRAPPED_OPERATOR, text, scan.end) ||
    matchAt(OPERATOR, text, scan.end) ||
    matchAt(SPELLED_OPERATOR, text, scan.end);
  const start = scan.end + operator.length;
  if (operator === '' || isAxisStart(text, start)) {
    return null;
  }
  const {end} = scanChunk(text, start, operator.includes('+') ? 3 : 1);
  const isPunctuation =
    /(?:[:/·-]|\w\w) /.test(operator) && isProse(text, start, end);
  return end === start || isPunctuation
    ? null
    : {...scan, end: end + matchAt(OPERAND_DECIMALS, text, end).length};
}

/** True for the chunk after the dash of `32.DEF - 15 m away` and `32.DEF - GC12345`. */
function isProse(text: string, start: number, end: number): boolean {
  const chunk = text.slice(start, end);
  return (
    /^[A-Z]\w{4}/.test(chunk) ||
    (/^(?:\d+m?|[a-z])$/i.test(chunk) &&
      matchAt(SENTENCE_CONTINUATION, text, end) !== '' &&
      matchAt(CONJUNCTION, text, end) === '')
  );
}

/** Extends `scan` past a space, while the field has slots left. */
function scanSpacedChunks(
  text: string,
  scan: Scan,
  expectedSlotCount: number,
  hasEarlierGap: boolean,
): Scan | null {
  const gap = text.charAt(scan.end);
  const start = scan.end + 1;
  if (!/\s/.test(gap) || isAxisStart(text, start)) {
    return null;
  }
  const {end, slotCount} = scanChunk(text, start, 1);
  const longerScan = {end, slotCount: scan.slotCount + slotCount};
  const chunk = text.slice(start, end);
  if (slotCount === 0 || CHECKSUM.test(chunk)) {
    return null;
  }
  // A surplus calculation stays: without it, the formula would give a wrong point.
  if (longerScan.slotCount > expectedSlotCount) {
    return gap === ' ' && CALCULATION.test(chunk) ? longerScan : null;
  }
  // A table may give each slot a cell.
  if (gap === '\t' && slotCount === 1 && text[scan.end - 2] === '\t') {
    return longerScan;
  }
  const isGroup = isOpeningBracket(chunk[0]);
  const continuesSentence = matchAt(SENTENCE_CONTINUATION, text, end) !== '';
  if (gap !== ' ') {
    return isGroup && !continuesSentence ? longerScan : null;
  }
  if (isGroup || !continuesSentence) {
    return longerScan;
  }
  if (longerScan.slotCount < expectedSlotCount) {
    return scanSpacedChunks(text, longerScan, expectedSlotCount, true);
  }
  // `D E F and` ends with a variable, `D(E×F) A small box` does not.
  return hasEarlierGap || !/^(?:\d+|[AIa])$/.test(chunk) ? longerScan : null;
}
