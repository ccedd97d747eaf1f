import {createFailure, createSuccess, type Result} from '../result';
import {parseDecimalNumber} from './parseDecimalNumber';

export interface IntegerRange {
  min: number;
  max: number;
}

export type IntegerError =
  | {code: 'empty-input'}
  | {code: 'not-an-integer'}
  | ({code: 'out-of-range'} & IntegerRange);

function validateInteger(
  value: number,
  {min, max}: IntegerRange,
): Result<number, IntegerError> {
  if (!Number.isInteger(value)) {
    return createFailure({code: 'not-an-integer'});
  }
  return value < min || value > max
    ? createFailure({code: 'out-of-range', min, max})
    : createSuccess(value);
}

/** Parses the text of an integer field, in which "1,250" and "1.250" can only mean 1250. */
export function parseInteger(
  text: string,
  range: IntegerRange,
): Result<number, IntegerError> {
  const result = parseDecimalNumber(text);
  if (result.ok) {
    return validateInteger(result.value, range);
  }
  switch (result.error.code) {
    case 'ambiguous-separator':
      return validateInteger(result.error.groupedValue, range);
    case 'empty-input':
      return createFailure({code: 'empty-input'});
    case 'invalid-number':
      return createFailure({code: 'not-an-integer'});
  }
}
