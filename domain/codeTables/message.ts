import type {CodeSymbol} from './types';

/** The longest message: characters to encode, or key presses to decode. */
export const MAX_MESSAGE_LENGTH = 2000;

/** One element of an encoded or decoded message. `text` is its plaintext. */
export type MessageToken =
  /** `text` is empty for a number or letter sign. */
  | {kind: 'symbol'; text: string; symbol: CodeSymbol}
  | {kind: 'space'; text: string}
  /** Text that the table has no symbol for. */
  | {kind: 'passThrough'; text: string};
