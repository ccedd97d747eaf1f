import {ASCII_BASES, decodeAscii, type AsciiBase} from '../ciphers/ascii';
import {ATBASH_TABLE} from '../ciphers/atbash';
import {
  BACON_ALPHABETS,
  decodeBacon,
  type BaconOptions,
} from '../ciphers/bacon';
import {decodeBase64} from '../ciphers/base64';
import type {Transcription} from '../ciphers/groupCode';
import {decodeMorse} from '../ciphers/morse';
import {
  convertNumbersToLetters,
  NUMBERING_SCHEMES,
  type NumberingScheme,
} from '../ciphers/numbersToLetters';
import {decodeMultiTap} from '../ciphers/phoneKeypad';
import {
  createPolybiusSquare,
  decodePolybius,
  POLYBIUS_SIZES,
  type PolybiusSize,
} from '../ciphers/polybius';
import {
  CAESAR_SHIFTS,
  createRotationTable,
  type Rotation,
  type RotationVariant,
} from '../ciphers/rotation';
import {applySubstitution} from '../ciphers/substitution';
import {parseRomanNumeral} from '../numbers/roman';
import type {Result} from '../result';
import {reverseText} from '../text/reverseText';

/** A tool and its settings. */
export type DecodingStep =
  | {kind: 'rotation'; rotation: Rotation}
  | {kind: 'ascii'; base: AsciiBase}
  | {kind: 'letters'; scheme: NumberingScheme}
  | {kind: 'bacon'; options: BaconOptions}
  | {kind: 'polybius'; size: PolybiusSize}
  | {kind: 'atbash' | 'base64' | 'morse' | 'phoneKeypad' | 'reverse' | 'roman'};

export interface Decoder {
  id: string;
  step: DecodingStep;
  /** How rare the step is in puzzles, as -log2 of a rough probability. */
  costBits: number;
  /**
   * A quick test of whether a text can be in this code. It is absent from the decoders that accept
   * every text and keep its length: rotations, Atbash and reversal.
   */
  inputPattern?: RegExp;
  /** Returns null if `text` is not in this code. */
  decode: (text: string) => string | null;
}

const DEFAULT_COST_BITS = 3;
const ROTATION_COST_BITS: Record<RotationVariant, number> = {
  rot13: 2,
  rot5: 2.5,
  rot18: 2.5,
  rot47: 3,
  caesar: 7,
};
/** Tolerates a few copying errors. */
const MAX_UNKNOWN_SHARE = 0.2;

const NUMBER_LIST_PATTERN = /^[\d\s/|,;.:-]+$/;
const ROMAN_LIST_PATTERN = /^[ivxlcdm\s/|,;.:-]+$/i;
/** A numeral stands alone; the L of "L'été" and the D of "Dé" are letters. */
const ROMAN_NUMERAL_PATTERN = /(?<![\wÀ-ÿ])[IVXLCDM]+(?!'?[\wÀ-ÿ])/g;

function getResultText(result: Result<string, {code: string}>): string | null {
  return result.ok ? result.value : null;
}

function getKnownText({text, unknownTokens}: Transcription): string | null {
  return unknownTokens.length <= text.length * MAX_UNKNOWN_SHARE ? text : null;
}

function replaceRomanNumerals(text: string): string {
  const source = ROMAN_LIST_PATTERN.test(text) ? text.toUpperCase() : text;
  return source.replace(ROMAN_NUMERAL_PATTERN, numeral => {
    const result = parseRomanNumeral(numeral);
    return result.ok ? String(result.value) : numeral;
  });
}

function createRotationDecoder(rotation: Rotation): Decoder {
  const table = createRotationTable(rotation, 'decode');
  return {
    id:
      rotation.variant === 'caesar'
        ? `caesar-${rotation.shift}`
        : rotation.variant,
    step: {kind: 'rotation', rotation},
    costBits: ROTATION_COST_BITS[rotation.variant],
    decode: text => applySubstitution(text, table),
  };
}

function createDecoder(
  id: string,
  step: DecodingStep,
  decode: Decoder['decode'],
  inputPattern?: RegExp,
): Decoder {
  return {id, step, costBits: DEFAULT_COST_BITS, inputPattern, decode};
}

function createAsciiDecoder(base: AsciiBase): Decoder {
  return createDecoder(
    `ascii-${base}`,
    {kind: 'ascii', base},
    text => getResultText(decodeAscii(text, base)),
    /^[\da-fux+\\%\s,;:-]+$/i,
  );
}

function createLettersDecoder(scheme: NumberingScheme): Decoder {
  return createDecoder(
    `letters-${scheme}`,
    {kind: 'letters', scheme},
    text => getKnownText(convertNumbersToLetters(text, scheme)),
    NUMBER_LIST_PATTERN,
  );
}

function createBaconDecoder(options: BaconOptions): Decoder {
  return createDecoder(
    `bacon-${options.alphabet}${options.isInverted ? '-inverted' : ''}`,
    {kind: 'bacon', options},
    text => getKnownText(decodeBacon(text, options)),
    /^[ab01\s/|,;.]+$/i,
  );
}

function createPolybiusDecoder(size: PolybiusSize): Decoder {
  const square = createPolybiusSquare(size);
  return createDecoder(
    `polybius-${size}`,
    {kind: 'polybius', size},
    text => getKnownText(decodePolybius(text, square)),
    NUMBER_LIST_PATTERN,
  );
}

export function createDecoders(): Decoder[] {
  return [
    createRotationDecoder({variant: 'rot13'}),
    createRotationDecoder({variant: 'rot5'}),
    createRotationDecoder({variant: 'rot18'}),
    createRotationDecoder({variant: 'rot47'}),
    ...CAESAR_SHIFTS.map(shift =>
      createRotationDecoder({variant: 'caesar', shift}),
    ),
    createDecoder('atbash', {kind: 'atbash'}, text =>
      applySubstitution(text, ATBASH_TABLE),
    ),
    createDecoder('reverse', {kind: 'reverse'}, reverseText),
    createDecoder(
      'morse',
      {kind: 'morse'},
      text => getKnownText(decodeMorse(text)),
      /^[^a-z\d]+$/i,
    ),
    ...ASCII_BASES.map(createAsciiDecoder),
    ...NUMBERING_SCHEMES.map(createLettersDecoder),
    createDecoder(
      'roman',
      {kind: 'roman'},
      replaceRomanNumerals,
      /\b[IVXLCDM]{2,}\b|^[ivxlcdm\W]+$/,
    ),
    createDecoder(
      'base64',
      {kind: 'base64'},
      text => getResultText(decodeBase64(text)),
      /^(?:[\w+/-]{4}\s*)+[\w+/=-]{0,4}$/,
    ),
    ...BACON_ALPHABETS.flatMap(alphabet => [
      createBaconDecoder({alphabet, isInverted: false}),
      createBaconDecoder({alphabet, isInverted: true}),
    ]),
    ...POLYBIUS_SIZES.map(createPolybiusDecoder),
    createDecoder(
      'phone-keypad',
      {kind: 'phoneKeypad'},
      text => getKnownText(decodeMultiTap(text)),
      NUMBER_LIST_PATTERN,
    ),
  ];
}
