import {encodeText} from './encodeText';
import type {CodeTable} from './types';

const EXAMPLE_WORD = 'CACHE';
const EXAMPLE_SYMBOL_COUNT = 3;

/** Returns a short text that `table` encodes completely. */
export function createExampleText(table: CodeTable): string {
  if (encodeText(table, EXAMPLE_WORD).every(({kind}) => kind === 'symbol')) {
    return EXAMPLE_WORD;
  }
  const readings = [...new Set(table.symbols.map(({plain}) => plain))];
  return readings.slice(0, EXAMPLE_SYMBOL_COUNT).join(table.separator ?? '');
}
