import {isDigit} from '../../expression/tokenize';
import {matchAt} from '../matchAt';

/** A run of slots. A slot is a digit, a variable or a bracket group. */
export interface Scan {
  end: number;
  slotCount: number;
}

const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';
const MAX_GROUP_LENGTH = 120;
const MAX_CHUNK_SLOT_COUNT = 12;

const LETTERS = /[A-Z]?[a-zà-ÿß]+|[A-ZÀ-Ý]/y;
/** As in `N47°22.ABCE008°32.DEF`. */
const ATTACHED_LONGITUDE = /[EWO](?: ?\d{1,3} ?°|0\d\d \d)/y;
/** An exponent, a factorial or a stray bracket. Without it, the formula would be another. */
const SLOT_SUFFIX = /[²³]|[!)\]}](?=[\dA-Z]\b|[\d([{])/y;
const BRACKETED_COORDINATE = /. ?[NS] ?\d\d[ °.]/y;
const WORD_IN_GROUP = /[a-zà-ÿ]{4}|[a-z]{2} [^x\W]|^.[CQ]S[ :]*\d+.$/;

export function isOpeningBracket(character: string): boolean {
  return character !== '' && OPENING_BRACKETS.includes(character);
}

/**
 * Scans slots up to the next space, mark, operator or word. A run of lower-case
 * letters counts as variables if it fits into `freeSlotCount`.
 */
export function scanChunk(
  text: string,
  start: number,
  freeSlotCount: number,
): Scan {
  const scan = {end: start, slotCount: 0};
  while (scan.slotCount < MAX_CHUNK_SLOT_COUNT) {
    if (scan.end > start && matchAt(ATTACHED_LONGITUDE, text, scan.end)) {
      break;
    }
    const slots = scanSlots(text, scan.end, freeSlotCount - scan.slotCount);
    if (!slots) {
      break;
    }
    scan.end = slots.end + matchAt(SLOT_SUFFIX, text, slots.end).length;
    scan.slotCount += slots.slotCount;
  }
  return scan;
}

function scanSlots(
  text: string,
  start: number,
  freeSlotCount: number,
): Scan | null {
  const character = text.charAt(start);
  if (isDigit(character) || character === '√') {
    return {end: start + 1, slotCount: 1};
  }
  if (isOpeningBracket(character)) {
    return scanGroup(text, start, freeSlotCount);
  }
  const letters = matchAt(LETTERS, text, start);
  const end = start + letters.length;
  const isFunctionName = /^[a-z]+$/.test(letters) && text[end] === '(';
  const isVariables =
    /^(?:[A-Z]x?|[a-z])$/.test(letters) ||
    (/^[a-z]+$/.test(letters) && letters.length <= freeSlotCount);
  return isVariables || isFunctionName
    ? {end, slotCount: letters.length}
    : null;
}

function scanGroup(
  text: string,
  start: number,
  freeSlotCount: number,
): Scan | null {
  if (matchAt(BRACKETED_COORDINATE, text, start)) {
    return null;
  }
  const end = findGroupEnd(text, start);
  if (end === null) {
    // A typing error of the listing. The bracket stays, so that the parser reports it.
    return freeSlotCount > 0 ? {end: start + 1, slotCount: 1} : null;
  }
  const group = text.slice(start, end);
  // `(digit sum of A)` is a slot, `(checksum 12)` and `(A = windows)` are remarks.
  const isSlot = WORD_IN_GROUP.test(group)
    ? freeSlotCount > 0 && /\b[A-Z]\b/.test(group)
    : true;
  return isSlot && !group.includes('=') ? {end, slotCount: 1} : null;
}

/** Returns the index after the bracket that closes the one at `start`. */
function findGroupEnd(text: string, start: number): number | null {
  const limit = Math.min(start + MAX_GROUP_LENGTH, text.length);
  let depth = 0;
  for (let index = start; index < limit && text[index] !== '°'; index++) {
    if (OPENING_BRACKETS.includes(text[index])) {
      depth++;
    } else if (CLOSING_BRACKETS.includes(text[index]) && --depth === 0) {
      return index + 1;
    }
  }
  return null;
}
