import {createFailure, createSuccess, type Result} from '../result';

export type DecimalNumberError =
  /** No digit yet: a blank field, or only a sign or separator. Screens show no message for it. */
  | {code: 'empty-input'}
  | {code: 'invalid-number'}
  /** "1,250" and "1.250" are 1.25 in some countries and 1250 in others. */
  | {code: 'ambiguous-separator'; decimalValue: number; groupedValue: number};

interface DecimalNumberOptions {
  /**
   * The largest magnitude that the field's quantity can plausibly have. Above it, a single
   * separator is decimal: with 360, "123.456" is not ambiguous. It is not a range check.
   */
  maxGroupedValue?: number;
}

const SIGN_PATTERN = /^[+\-\u2010-\u2015\u2212]\s*/;
const UNGROUPED_PATTERN = /^\d*[.,]?\d*$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the integer part, its group separator, the decimal separator and the fraction. */
const GROUPED_PATTERN = /^(\d{1,3}([ '.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

/** Splits a leading plus, hyphen, dash or minus sign from `text`. */
export function splitSign(text: string): {sign: 1 | -1; magnitude: string} {
  const trimmedText = text.trim();
  const magnitude = trimmedText.replace(SIGN_PATTERN, '');
  const isNegative = magnitude !== trimmedText && !trimmedText.startsWith('+');
  return {sign: isNegative ? -1 : 1, magnitude};
}

function removeSeparators(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns NaN if `digits` is not an unsigned number. */
function parseMagnitude(digits: string): number {
  if (UNGROUPED_PATTERN.test(digits)) {
    return Number(digits.replace(',', '.'));
  }
  const match = GROUPED_PATTERN.exec(digits);
  if (!match) {
    return NaN;
  }
  const [, integerPart, groupSeparator, decimalSeparator, fraction] = match;
  return groupSeparator === decimalSeparator
    ? NaN
    : Number(`${removeSeparators(integerPart)}.${fraction ?? ''}`);
}

/**
 * Parses the text of a number field. The decimal separator is a point or a comma. Thousands may be
 * grouped by spaces, apostrophes, points or commas.
 */
export function parseDecimalNumber(
  text: string,
  {maxGroupedValue = Infinity}: DecimalNumberOptions = {},
): Result<number, DecimalNumberError> {
  const {sign, magnitude} = splitSign(text);
  const digits = magnitude.replace(/\s+/g, ' ').replace(/[‘’´`]/g, "'");
  if (/^[.,]?$/.test(digits)) {
    return createFailure({code: 'empty-input'});
  }
  // Adding 0 turns -0 into 0.
  const value = sign * parseMagnitude(digits) + 0;
  if (!Number.isFinite(value)) {
    return createFailure({code: 'invalid-number'});
  }
  const groupedMagnitude = Number(removeSeparators(digits));
  if (AMBIGUOUS_PATTERN.test(digits) && groupedMagnitude <= maxGroupedValue) {
    return createFailure({
      code: 'ambiguous-separator',
      decimalValue: value,
      groupedValue: sign * groupedMagnitude,
    });
  }
  return createSuccess(value);
}
