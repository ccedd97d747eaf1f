import {ASCII_BASES, encodeAscii} from '../../domain/ciphers/ascii';
import {applyAtbash} from '../../domain/ciphers/atbash';
import {BACON_ALPHABETS, encodeBacon} from '../../domain/ciphers/bacon';
import {encodeBase64} from '../../domain/ciphers/base64';
import {getLetterValues} from '../../domain/ciphers/letterValues';
import {encodeMorse} from '../../domain/ciphers/morse';
import {encodeMultiTap} from '../../domain/ciphers/phoneKeypad';
import {
  createPolybiusSquare,
  encodePolybius,
} from '../../domain/ciphers/polybius';
import {CAESAR_SHIFTS, rotateText} from '../../domain/ciphers/rotation';
import {formatRomanNumeral} from '../../domain/numbers/roman';
import {reverseText} from '../../domain/text/reverseText';

export interface Encoder {
  name: string;
  dropsDigits?: boolean;
  /** `caseIndex` selects among the encoder's settings. */
  encode: (text: string, caseIndex: number) => string;
}

const LETTER_NUMBERINGS = [
  (value: number): number => value,
  (value: number): number => value - 1,
  (value: number): number => 27 - value,
];

function selectItem<Item>(items: readonly Item[], caseIndex: number): Item {
  return items[caseIndex % items.length];
}

function encodeLetterNumbers(text: string, caseIndex: number): string {
  const getNumber = selectItem(LETTER_NUMBERINGS, caseIndex);
  return text
    .split(' ')
    .map(word => getLetterValues(word).map(({value}) => getNumber(value)))
    .filter(numbers => numbers.length > 0)
    .map(numbers => numbers.join(' '))
    .join(' / ');
}

export const ENCODERS: readonly Encoder[] = [
  ...(['rot5', 'rot13', 'rot18', 'rot47'] as const).map(variant => ({
    name: variant.toUpperCase(),
    encode: (text: string) => rotateText(text, {variant}, 'encode'),
  })),
  {
    name: 'Caesar',
    encode: (text, caseIndex) =>
      rotateText(
        text,
        {variant: 'caesar', shift: selectItem(CAESAR_SHIFTS, caseIndex)},
        'encode',
      ),
  },
  {name: 'Atbash', encode: applyAtbash},
  {name: 'Reversed', encode: reverseText},
  {name: 'Morse', encode: text => encodeMorse(text).text},
  {
    name: 'ASCII',
    encode: (text, caseIndex) =>
      encodeAscii(text, selectItem(ASCII_BASES, caseIndex)),
  },
  {name: 'Letter numbers', dropsDigits: true, encode: encodeLetterNumbers},
  {
    name: 'Roman',
    encode: text =>
      text.replace(/\b(?:[1-3]\d{3}|[1-9]\d{0,2})\b/g, digits =>
        formatRomanNumeral(Number(digits)),
      ),
  },
  {name: 'Base64', encode: encodeBase64},
  {
    name: 'Bacon',
    dropsDigits: true,
    encode: (text, caseIndex) =>
      encodeBacon(text, {
        alphabet: selectItem(BACON_ALPHABETS, caseIndex),
        isInverted: false,
      }).text,
  },
  {
    name: 'Polybius',
    dropsDigits: true,
    encode: text => encodePolybius(text, createPolybiusSquare('5')).text,
  },
  {name: 'Phone keypad', encode: text => encodeMultiTap(text).text},
];
