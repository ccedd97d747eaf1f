import {splitCodeWords} from './codeGroups';
import {
  createGroupCode,
  decodeGroups,
  encodeGroups,
  WORD_GAP,
  type Transcription,
} from './groupCode';
import {MORSE_ALPHABET} from './morseAlphabet';

const MORSE_CODE = createGroupCode(Object.entries(MORSE_ALPHABET));
const GAP_PATTERN = /([\s/|,;]+)/;

/** Separates letters by a space and words by "/". */
const PRINTED_DOTS = /[·•∙⋅●]/g;

export function encodeMorse(text: string): Transcription {
  return encodeGroups(text, MORSE_CODE);
}

/** Scouts end each letter with one slash and each word with two. */
function convertScoutNotation(morse: string): string {
  return morse.includes('//') && /[^\s/]\/[^\s/]/.test(morse)
    ? morse.replace(/\/+/g, slashes => (slashes.length === 1 ? ' ' : '/'))
    : morse;
}

/** iOS types two dashes as "—", but beside printed dots that character is the only, single dash. */
function convertPrintedDashes(morse: string): string {
  const isPrinted = morse.search(PRINTED_DOTS) >= 0 && !/[-–−_]/.test(morse);
  return isPrinted ? morse.replace(/—/g, '-') : morse;
}

export function decodeMorse(morse: string): Transcription {
  const dotsAndDashes = convertPrintedDashes(convertScoutNotation(morse))
    .replace(PRINTED_DOTS, '.')
    .replace(/_/g, '-');
  return decodeGroups(splitCodeWords(dotsAndDashes, GAP_PATTERN), MORSE_CODE);
}

export type MorseKey = 'dot' | 'dash' | 'letterGap' | 'wordGap' | 'backspace';

/** Returns `morse` after a press of `key`. A gap is never doubled and is deleted as a whole. */
export function applyMorseKey(morse: string, key: MorseKey): string {
  const endsWithWordGap = morse.endsWith(WORD_GAP);
  switch (key) {
    case 'dot':
      return `${morse}.`;
    case 'dash':
      return `${morse}-`;
    case 'letterGap':
      return morse === '' ? '' : `${morse.trimEnd()} `;
    case 'wordGap':
      return morse === '' || endsWithWordGap
        ? morse
        : morse.trimEnd() + WORD_GAP;
    case 'backspace':
      return morse.slice(0, endsWithWordGap ? -WORD_GAP.length : -1);
  }
}
