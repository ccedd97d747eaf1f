import {UPPERCASE_LETTERS} from './alphabets';
import {splitFixedLengthCodeWords} from './codeGroups';
import {
  createGroupCode,
  decodeGroups,
  encodeGroups,
  type GroupCode,
  type Transcription,
} from './groupCode';

/** The number of distinct groups. With 24, J shares the group of I, and V that of U. */
export const BACON_ALPHABETS = ['24', '26'] as const;
type BaconAlphabet = (typeof BACON_ALPHABETS)[number];

export interface BaconOptions {
  alphabet: BaconAlphabet;
  /** Exchanges A and B, for a puzzle that does not say which symbol is which. */
  isInverted: boolean;
}

const GROUP_LENGTH = 5;

function formatGroup(index: number): string {
  return replaceBits(index.toString(2).padStart(GROUP_LENGTH, '0'));
}

function replaceBits(text: string): string {
  return text.replace(/0/g, 'A').replace(/1/g, 'B');
}

/** Each of `mergedLetters` shares the group of the letter before it. */
function createBaconCode(mergedLetters: string): GroupCode {
  let groupIndex = -1;
  return createGroupCode(
    Array.from(UPPERCASE_LETTERS, letter => {
      groupIndex += mergedLetters.includes(letter) ? 0 : 1;
      return [letter, formatGroup(groupIndex)];
    }),
  );
}

const BACON_CODES: Record<BaconAlphabet, GroupCode> = {
  24: createBaconCode('JV'),
  26: createBaconCode(''),
};

function invertSymbols(groups: string): string {
  return groups.replace(/[AB]/g, symbol => (symbol === 'A' ? 'B' : 'A'));
}

export function encodeBacon(
  text: string,
  {alphabet, isInverted}: BaconOptions,
): Transcription {
  const encoded = encodeGroups(text, BACON_CODES[alphabet]);
  return isInverted ? {...encoded, text: invertSymbols(encoded.text)} : encoded;
}

/** Reads groups of A and B in either case, or of 0 and 1. */
export function decodeBacon(
  groups: string,
  {alphabet, isInverted}: BaconOptions,
): Transcription {
  const symbols = replaceBits(groups.toUpperCase());
  const words = splitFixedLengthCodeWords(
    isInverted ? invertSymbols(symbols) : symbols,
    GROUP_LENGTH,
  );
  const {text, unknownTokens} = decodeGroups(words, BACON_CODES[alphabet]);
  return {
    text,
    unknownTokens: isInverted
      ? unknownTokens.map(invertSymbols)
      : unknownTokens,
  };
}
