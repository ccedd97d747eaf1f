/**
 * A field is the degrees, minutes, seconds or decimals of an axis. It may hold
 * spaces and operators, so its expected number of slots decides where it ends
 * and the sentence goes on.
 */
import {matchAt} from '../matchAt';
import {isOpeningBracket, scanChunk} from './scanChunk';
import type {Scan} from './scanChunk';

const MAX_CHUNK_COUNT = 40;

const DEGREES_WITH_SIGN = /(?:\d ?|[A-Z]|[([][^)\]]{1,20}[)\]] ?){1,3} ?°/;
const DEGREES_WITHOUT_SIGN =
  /\d\d[\do*]|\d+\.[\w([]|[\dA-Z]{1,3} [^\s°]+[.,]\S/;
const AXIS_START = new RegExp(
  `[NSEWO] ?[:=]?\\s?(?![NSEWO]\\d)(?:${DEGREES_WITH_SIGN.source}|${DEGREES_WITHOUT_SIGN.source})`,
  'y',
);

const OPERATOR = /'? ?[+*/·^-] ?| [x:] |:/y;
/** A cache code or a word in capitals. */
const LONG_WORD = /[A-Z]\w{4}/y;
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
  const operator = matchAt(OPERATOR, text, scan.end);
  const start = scan.end + operator.length;
  if (operator === '' || isAxisStart(text, start)) {
    return null;
  }
  const {end} = scanChunk(text, start, 1);
  // In `32.DEF - 15 m from the path`, the dash is punctuation.
  const isPunctuation =
    /[:/·-] /.test(operator) &&
    /^(?:\d+m?|[a-z])$/i.test(text.slice(start, end)) &&
    matchAt(SENTENCE_CONTINUATION, text, end) !== '';
  if (end === start || isPunctuation || matchAt(LONG_WORD, text, start)) {
    return null;
  }
  return {...scan, end: end + matchAt(OPERAND_DECIMALS, text, end).length};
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
  // A number in brackets is a checksum.
  if (/^(?:\(\d\d+\))?$/.test(chunk)) {
    return null;
  }
  if (longerScan.slotCount > expectedSlotCount) {
    return null;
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
