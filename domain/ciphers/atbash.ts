import {normalizeTypedText} from '../text/normalizeTypedText';
import {reverseText} from '../text/reverseText';
import {LOWERCASE_LETTERS, UPPERCASE_LETTERS} from './alphabets';
import {applySubstitution, createSubstitutionTable} from './substitution';

export const ATBASH_TABLE = createSubstitutionTable(
  [UPPERCASE_LETTERS, LOWERCASE_LETTERS],
  reverseText,
);

/** Exchanges A with Z, B with Y and so on. The same call encodes and decodes. */
export function applyAtbash(text: string): string {
  return applySubstitution(normalizeTypedText(text), ATBASH_TABLE);
}
