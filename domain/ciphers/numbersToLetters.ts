import {UPPERCASE_LETTERS} from './alphabets';
import {splitCodeWords} from './codeGroups';
import {
  createGroupCode,
  decodeGroups,
  type GroupCode,
  type Transcription,
} from './groupCode';

/** Each scheme is named for the number of the letter A. */
export const NUMBERING_SCHEMES = ['a1', 'a0', 'a26'] as const;
export type NumberingScheme = (typeof NUMBERING_SCHEMES)[number];

function createNumberingCode(firstNumber: number, step: number): GroupCode {
  return createGroupCode(
    Array.from(UPPERCASE_LETTERS, (letter, index) => [
      letter,
      String(firstNumber + index * step),
    ]),
  );
}

const NUMBERING_CODES: Record<NumberingScheme, GroupCode> = {
  a1: createNumberingCode(1, 1),
  a0: createNumberingCode(0, 1),
  a26: createNumberingCode(26, -1),
};

/** A number outside the range of `scheme` becomes "?". */
export function convertNumbersToLetters(
  numbers: string,
  scheme: NumberingScheme,
): Transcription {
  const withoutLeadingZeros = numbers.replace(/\b0+(?=\d)/g, '');
  return decodeGroups(
    splitCodeWords(withoutLeadingZeros),
    NUMBERING_CODES[scheme],
  );
}
