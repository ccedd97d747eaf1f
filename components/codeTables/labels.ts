import type {TFunction} from 'i18next';
import type {
  CharsetSummary,
  CodeSymbol,
  CodeTable,
} from '../../domain/codeTables/types';

/** Returns "A–Z, 0–9" or "24 symbols". */
export function formatCharset(t: TFunction, charset: CharsetSummary): string {
  return charset.kind === 'ranges'
    ? charset.ranges.map(({first, last}) => `${first}–${last}`).join(', ')
    : t('codeTables.symbolCount', {symbolCount: charset.symbolCount});
}

/** Names `sign`, which is the number sign or the letter sign of the table. */
export function getSignName(
  t: TFunction,
  {digitMode}: CodeTable,
  sign: CodeSymbol,
): string {
  const isNumberSign =
    digitMode?.kind === 'signs' && digitMode.numberSignId === sign.id;
  return t(isNumberSign ? 'codeTables.numberSign' : 'codeTables.letterSign');
}
