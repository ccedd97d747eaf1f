import {listPlainReadings} from './readings';
import type {CodeSymbol, CodeTable} from './types';

export interface KeyPress {
  /** Null for the space key. */
  symbol: CodeSymbol | null;
  /** The alternative or digit that the user selected over the default reading. */
  reading?: string;
}

const SPACE_ID = ' ';
const RECORD_SEPARATOR = '\n';
const FIELD_SEPARATOR = '\t';

/** Writes one line per key press: the symbol id, then a tab and the reading if one is set. */
export function serializeKeyPresses(keyPresses: readonly KeyPress[]): string {
  return keyPresses
    .map(({symbol, reading}) => {
      const symbolId = symbol?.id ?? SPACE_ID;
      return reading ? symbolId + FIELD_SEPARATOR + reading : symbolId;
    })
    .join(RECORD_SEPARATOR);
}

/** Reverses `serializeKeyPresses`, skipping the ids and readings that `table` lacks. */
export function parseKeyPresses(
  table: CodeTable,
  serialized: string,
): KeyPress[] {
  const keyPressByRecord = new Map(
    listValidKeyPresses(table).map(keyPress => [
      serializeKeyPresses([keyPress]),
      keyPress,
    ]),
  );
  return serialized
    .split(RECORD_SEPARATOR)
    .map(record => keyPressByRecord.get(record))
    .filter(keyPress => keyPress !== undefined);
}

function listValidKeyPresses(table: CodeTable): KeyPress[] {
  const symbolPresses = table.symbols.flatMap(symbol =>
    [undefined, symbol.digit, ...listPlainReadings(symbol)].map(reading => ({
      symbol,
      reading,
    })),
  );
  return [{symbol: null}, ...symbolPresses];
}
