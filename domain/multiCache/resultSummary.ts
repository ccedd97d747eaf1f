import type {VariableName} from './variables';

export type ResultStatus =
  | 'empty'
  | 'error'
  /** A variable is missing. */
  | 'pending'
  /** Something other than a variable is missing: an axis, a start, a bearing. */
  | 'incomplete'
  /** The user must pick a reading. */
  | 'ambiguous'
  /** The only reading lacks exactly three decimals; the user must confirm it. */
  | 'flagged'
  | 'solved';

/** What a list row or a result card shows of a stage or the final. */
export interface ResultSummary {
  status: ResultStatus;
  /** One per axis; empty while there is nothing to show. */
  lines: readonly string[];
  missingVariables: readonly VariableName[];
}
