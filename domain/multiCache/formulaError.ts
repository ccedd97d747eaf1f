import {createFailure} from '../result';
import type {Failure, Result} from '../result';

/** Indices into a formula; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export type FormulaErrorCode =
  // The formula is malformed.
  | 'empty-input'
  | 'too-long'
  | 'unexpected-character'
  | 'unbalanced-brackets'
  | 'empty-expression'
  | 'missing-operand'
  | 'missing-operator'
  | 'ambiguous-separator'
  | 'unrecognized-layout'
  // The values do not fit the formula.
  | 'missing-variable'
  | 'circular-reference'
  | 'division-by-zero'
  | 'negative-result'
  | 'fractional-result'
  | 'number-too-large'
  | 'exponent-out-of-range'
  | 'latitude-out-of-range'
  | 'longitude-out-of-range'
  | 'minutes-out-of-range'
  | 'seconds-out-of-range'
  | 'outside-swiss-grid'
  | 'outside-utm-zone'
  | 'bearing-out-of-range'
  | 'distance-out-of-range';

export interface FormulaError {
  code: FormulaErrorCode;
  range: TextRange;
}

export type FormulaResult<Value> = Result<Value, FormulaError>;

export function createFormulaFailure(
  code: FormulaErrorCode,
  range: TextRange,
): Failure<FormulaError> {
  return createFailure({code, range});
}

/** Returns the range from the start of `first` to the end of `last`. */
export function joinRanges(first: TextRange, last: TextRange): TextRange {
  return {start: first.start, end: last.end};
}
