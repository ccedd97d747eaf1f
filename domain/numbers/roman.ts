import {createFailure, createSuccess, type Result} from '../result';
import type {IntegerRange} from './parseInteger';

export const ROMAN_RANGE: IntegerRange = {min: 1, max: 3999};

export const ROMAN_SYMBOL_VALUES: Readonly<Record<string, number>> = {
  I: 1,
  V: 5,
  X: 10,
  L: 50,
  C: 100,
  D: 500,
  M: 1000,
};

type RomanError =
  | {code: 'empty-input'}
  | {code: 'invalid-symbol'; symbol: string}
  | {code: 'numeral-out-of-range'}
  /** `numeral` is the strict form of `value`, which the input most likely means. */
  | {code: 'nonstandard-form'; value: number; numeral: string};

/** The spelling of each digit, from the thousands to the units. */
const DIGIT_SPELLINGS = [
  ['', 'M', 'MM', 'MMM'],
  ['', 'C', 'CC', 'CCC', 'CD', 'D', 'DC', 'DCC', 'DCCC', 'CM'],
  ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX', 'XC'],
  ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'],
];

/** Formats `value`, an integer in `ROMAN_RANGE`. */
export function formatRomanNumeral(value: number): string {
  const digits = String(value).padStart(DIGIT_SPELLINGS.length, '0');
  return DIGIT_SPELLINGS.map(
    (spellings, index) => spellings[Number(digits[index])],
  ).join('');
}

/** Subtracts each symbol that stands before a larger one and adds the others. */
function sumSymbols(symbols: readonly string[]): number {
  let largestValue = 0;
  return symbols.reduceRight((sum, symbol) => {
    const value = ROMAN_SYMBOL_VALUES[symbol];
    largestValue = Math.max(largestValue, value);
    return value < largestValue ? sum - value : sum + value;
  }, 0);
}

/** Parses a numeral in strict form. Case and the spaces and points of inscriptions are ignored. */
export function parseRomanNumeral(text: string): Result<number, RomanError> {
  const input = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.·]/g, '');
  if (input === '') {
    return createFailure({code: 'empty-input'});
  }
  const symbols = Array.from(input);
  const symbol = symbols.find(item => !(item in ROMAN_SYMBOL_VALUES));
  if (symbol !== undefined) {
    return createFailure({code: 'invalid-symbol', symbol});
  }
  const value = sumSymbols(symbols);
  if (value < ROMAN_RANGE.min || value > ROMAN_RANGE.max) {
    return createFailure({code: 'numeral-out-of-range'});
  }
  const numeral = formatRomanNumeral(value);
  return numeral === input
    ? createSuccess(value)
    : createFailure({code: 'nonstandard-form', value, numeral});
}
