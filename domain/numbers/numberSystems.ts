import {createFailure, createSuccess, type Result} from '../result';
import {splitSign} from './parseDecimalNumber';

const MIN_BASE = 2;
const MAX_BASE = 36;
export const NUMBER_BASES: readonly number[] = Array.from(
  {length: MAX_BASE - MIN_BASE + 1},
  (_, index) => MIN_BASE + index,
);
const MAX_DIGIT_COUNT = 64;

export type NumberSystemError =
  | {code: 'empty-input'}
  | {code: 'invalid-digit'; digit: string; base: number; highestDigit: string}
  | {code: 'too-many-digits'; digitCount: number; maxDigitCount: number};

const PREFIX_PATTERNS: Partial<Record<number, RegExp>> = {
  2: /^0b/i,
  8: /^0o/i,
  16: /^(0x|#)/i,
};

/** Formats `value` with the digits 0-9 and A-Z. */
export function formatInBase(value: bigint, base: number): string {
  return value.toString(base).toUpperCase();
}

/** Parses a signed integer in either case. Spaces, apostrophes and underscores group digits. */
export function parseInBase(
  text: string,
  base: number,
): Result<bigint, NumberSystemError> {
  const {sign, magnitude} = splitSign(text);
  const digits = Array.from(
    magnitude.replace(PREFIX_PATTERNS[base] ?? '', '').replace(/[\s'’_]/g, ''),
  );
  if (digits.length === 0) {
    return createFailure({code: 'empty-input'});
  }
  const digit = digits.find(item => Number.isNaN(parseInt(item, base)));
  if (digit !== undefined) {
    const highestDigit = formatInBase(BigInt(base - 1), base);
    return createFailure({code: 'invalid-digit', digit, base, highestDigit});
  }
  if (digits.length > MAX_DIGIT_COUNT) {
    return createFailure({
      code: 'too-many-digits',
      digitCount: digits.length,
      maxDigitCount: MAX_DIGIT_COUNT,
    });
  }
  const absoluteValue = digits.reduce(
    (value, item) => value * BigInt(base) + BigInt(parseInt(item, base)),
    BigInt(0),
  );
  return createSuccess(BigInt(sign) * absoluteValue);
}
