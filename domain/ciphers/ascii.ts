import {createFailure, createSuccess, type Result} from '../result';
import {normalizeTypedText} from '../text/normalizeTypedText';
import {splitIntoChunks} from '../text/splitIntoChunks';

export const ASCII_BASES = ['decimal', 'hex', 'binary', 'octal'] as const;
export type AsciiBase = (typeof ASCII_BASES)[number];

interface AsciiError {
  code: 'invalid-digits' | 'incomplete-byte' | 'unassigned-code';
  token: string;
}

interface Notation {
  radix: number;
  digitsPattern: RegExp;
  /** The number of digits of one byte, in the bases whose bytes may stand without gaps. */
  byteLength?: number;
}

const NOTATIONS: Record<AsciiBase, Notation> = {
  decimal: {radix: 10, digitsPattern: /^\d+$/},
  hex: {radix: 16, digitsPattern: /^[\da-f]+$/i, byteLength: 2},
  binary: {radix: 2, digitsPattern: /^[01]+$/, byteLength: 8},
  octal: {radix: 8, digitsPattern: /^[0-7]+$/},
};

const MAX_BYTE = 0xff;
const MAX_CODE_POINT = 0x10ffff;
const CODE_POINT_PREFIX = 'U+';
const FIRST_CONTROL_PICTURE = 0x2400;

/** Writes the Unicode code point of each character, which up to 127 is its ASCII code. */
export function encodeAscii(text: string, base: AsciiBase): string {
  const {radix, byteLength = 0} = NOTATIONS[base];
  const codes = Array.from(normalizeTypedText(text), character => {
    const codePoint = character.codePointAt(0) ?? 0;
    const digits = codePoint.toString(radix);
    // Without its prefix, U+4743 would be read back as the bytes 47 and 43.
    return base === 'hex' && codePoint > MAX_BYTE
      ? CODE_POINT_PREFIX + digits.padStart(4, '0')
      : digits.padStart(byteLength, '0');
  });
  return codes.join(' ').toUpperCase();
}

function isPrintableAscii(code: number): boolean {
  return (code >= 32 && code < 127) || code === 9 || code === 10 || code === 13;
}

/** False for surrogates and for planes 4 to 13, in which Unicode has no characters. */
function isInAssignedRange(code: number): boolean {
  const isSurrogate = code >= 0xd800 && code <= 0xdfff;
  const isInEmptyPlane = code >= 0x40000 && code <= 0xdffff;
  return code <= MAX_CODE_POINT && !isSurrogate && !isInEmptyPlane;
}

/** Reads `digits` as one code or as several bytes. Returns null if the last byte is incomplete. */
function parseDigits(
  digits: string,
  {radix, byteLength}: Notation,
): number[] | null {
  const code = parseInt(digits, radix);
  if (byteLength === undefined || digits.length <= byteLength) {
    return [code];
  }
  if (digits.length % byteLength !== 0) {
    return code > MAX_CODE_POINT || digits.startsWith('0') ? null : [code];
  }
  const bytes = splitIntoChunks(digits, byteLength).map(byte =>
    parseInt(byte, radix),
  );
  return code > MAX_CODE_POINT || bytes.every(isPrintableAscii)
    ? bytes
    : [code];
}

function parseToken(
  token: string,
  base: AsciiBase,
): Result<number[], AsciiError> {
  const hasPrefix = token.toUpperCase().startsWith(CODE_POINT_PREFIX);
  const digits = hasPrefix ? token.slice(CODE_POINT_PREFIX.length) : token;
  const notation = hasPrefix
    ? {...NOTATIONS.hex, byteLength: undefined}
    : NOTATIONS[base];
  if (!notation.digitsPattern.test(digits)) {
    return createFailure({code: 'invalid-digits', token});
  }
  const codes = parseDigits(digits, notation);
  if (codes === null) {
    return createFailure({code: 'incomplete-byte', token});
  }
  return codes.every(isInAssignedRange)
    ? createSuccess(codes)
    : createFailure({code: 'unassigned-code', token});
}

/** An invisible control character is shown as its symbol: 7 is ␇. */
function formatCharacter(code: number): string {
  const isInvisible = code < 32 && !isPrintableAscii(code);
  return String.fromCodePoint(
    isInvisible ? FIRST_CONTROL_PICTURE + code : code,
  );
}

/** Reads codes separated by white space, commas or semicolons; hex and binary need no gaps. */
export function decodeAscii(
  codes: string,
  base: AsciiBase,
): Result<string, AsciiError> {
  const separatedCodes =
    base === 'hex' ? codes.replace(/\b0x|\\x|[%:-]/gi, ' ') : codes;
  const tokens = normalizeTypedText(separatedCodes).match(/[^\s,;]+/g) ?? [];
  let text = '';
  for (const token of tokens) {
    const result = parseToken(token, base);
    if (!result.ok) {
      return result;
    }
    text += result.value.map(formatCharacter).join('');
  }
  return createSuccess(text);
}
