import {foldAccents} from '../text/foldAccents';
import {splitIntoChunks} from '../text/splitIntoChunks';
import {DIGITS, UPPERCASE_LETTERS} from './alphabets';
import {splitFixedLengthCodeWords} from './codeGroups';
import {
  createGroupCode,
  decodeGroups,
  encodeGroups,
  type GroupCode,
  type Transcription,
} from './groupCode';

/** The side length. In the square of 5, J shares the cell of I; that of 6 adds the digits. */
export const POLYBIUS_SIZES = ['5', '6'] as const;
export type PolybiusSize = (typeof POLYBIUS_SIZES)[number];

interface PolybiusSquare {
  rows: string[];
  code: GroupCode;
}

const GROUP_LENGTH = 2;

/** Fills the rows with the distinct characters of `keyword`, then with the rest of the alphabet. */
export function createPolybiusSquare(
  size: PolybiusSize,
  keyword = '',
): PolybiusSquare {
  const sequence =
    foldAccents(keyword).toUpperCase() + UPPERCASE_LETTERS + DIGITS;
  const characters =
    size === '5'
      ? sequence.replace(/[^A-Z]/g, '').replace(/J/g, 'I')
      : sequence.replace(/[^A-Z\d]/g, '');
  const cells = Array.from(new Set(characters)).join('');
  const sideLength = Number(size);

  const formatPosition = (character: string): string => {
    const index = cells.indexOf(character);
    return `${Math.floor(index / sideLength) + 1}${(index % sideLength) + 1}`;
  };
  const entries = Array.from(
    cells,
    cell => [cell, formatPosition(cell)] as const,
  );
  if (size === '5') {
    entries.push(['J', formatPosition('I')]);
  }
  return {
    rows: splitIntoChunks(cells, sideLength),
    code: createGroupCode(entries),
  };
}

/** Writes each character as its row number followed by its column number. */
export function encodePolybius(
  text: string,
  square: PolybiusSquare,
): Transcription {
  return encodeGroups(text, square.code);
}

export function decodePolybius(
  digits: string,
  square: PolybiusSquare,
): Transcription {
  return decodeGroups(
    splitFixedLengthCodeWords(digits, GROUP_LENGTH),
    square.code,
  );
}
