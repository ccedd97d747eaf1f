import type {KeyPress} from './keyPresses';
import type {MessageToken} from './message';
import {isDigitModeAfter, readSymbol} from './readings';
import type {CodeTable} from './types';

export interface DecodedMessage {
  /** One token per key press. */
  tokens: MessageToken[];
  text: string;
}

/** The text of the space key where spaces already separate symbols: "40 7 / 8". */
const NUMERAL_GROUP_SEPARATOR = '/';

export function decodeKeyPresses(
  table: CodeTable,
  keyPresses: readonly KeyPress[],
): DecodedMessage {
  const spaceText = table.separator ? NUMERAL_GROUP_SEPARATOR : ' ';
  const tokens: MessageToken[] = [];
  let isDigitMode = false;
  for (const {symbol, reading} of keyPresses) {
    if (symbol) {
      const text = reading ?? readSymbol(table, symbol, isDigitMode);
      tokens.push({kind: 'symbol', text, symbol});
    } else {
      tokens.push({kind: 'space', text: spaceText});
    }
    isDigitMode = isDigitModeAfter(table, symbol, isDigitMode);
  }
  const text = tokens.map(token => token.text).join(table.separator ?? '');
  return {tokens, text};
}
