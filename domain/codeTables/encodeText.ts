import {normalizeTypedText} from '../text/normalizeTypedText';
import type {MessageToken} from './message';
import {isDigitModeAfter} from './readings';
import {createSymbolLookup} from './symbolLookup';
import type {CodeSymbol, CodeTable} from './types';

type SymbolLookup = ReadonlyMap<string, CodeSymbol>;

/** Converts `text` to the symbols of `table`. Characters without a symbol pass through. */
export function encodeText(table: CodeTable, text: string): MessageToken[] {
  const lookup = createSymbolLookup(table);
  const normalizedText = normalizeTypedText(text);
  const tokens = table.separator
    ? matchNumbers(normalizedText, lookup)
    : matchLetters(normalizedText, lookup, table.isCaseSensitive ?? false);
  return insertModeSigns(table, tokens);
}

/** Never splits a number: the symbols for 4 and 7 mean 87 in base 20 and 11 when added up. */
function matchNumbers(text: string, lookup: SymbolLookup): MessageToken[] {
  const parts = text.match(/\d+|\D/gu) ?? [];
  return parts.map(part => createToken(part, lookup.get(part)));
}

/** Takes the longest reading of `lookup` at each position. */
function matchLetters(
  text: string,
  lookup: SymbolLookup,
  isCaseSensitive: boolean,
): MessageToken[] {
  const characters = Array.from(text);
  const keys = isCaseSensitive ? characters : characters.map(foldCase);
  const maxLength = Math.max(...[...lookup.keys()].map(key => key.length));
  const tokens: MessageToken[] = [];
  let start = 0;
  while (start < keys.length) {
    let reading = keys[start];
    let end = start + 1;
    let candidate = reading;
    const maxEnd = Math.min(start + maxLength, keys.length);
    for (let index = start + 1; index < maxEnd; index++) {
      candidate += keys[index];
      if (lookup.has(candidate)) {
        reading = candidate;
        end = index + 1;
      }
    }
    const symbol = lookup.get(reading);
    tokens.push(createToken(symbol ? reading : characters[start], symbol));
    start = end;
  }
  return tokens;
}

/** Upper case, except that ß stays one character. */
function foldCase(character: string): string {
  return character === 'ß' || character === 'ẞ' ? 'ß' : character.toUpperCase();
}

function createToken(text: string, symbol?: CodeSymbol): MessageToken {
  if (symbol) {
    return {kind: 'symbol', text, symbol};
  }
  return {kind: text.trim() === '' ? 'space' : 'passThrough', text};
}

/** Adds a number sign before digits and a letter sign after them, where `table` needs one. */
function insertModeSigns(
  table: CodeTable,
  tokens: MessageToken[],
): MessageToken[] {
  const {digitMode} = table;
  if (digitMode?.kind !== 'signs') {
    return tokens;
  }
  const numberSign = createSignToken(table, digitMode.numberSignId);
  const letterSign = createSignToken(table, digitMode.letterSignId);
  const signedTokens: MessageToken[] = [];
  let isDigitMode = false;
  for (const token of tokens) {
    if (token.kind === 'symbol') {
      const {digit} = token.symbol;
      const isDigit = token.text === digit;
      const needsLetterMode =
        !isDigit && (digit !== undefined || !digitMode.endsAtNonDigit);
      if (isDigit && !isDigitMode) {
        signedTokens.push(numberSign);
        isDigitMode = true;
      } else if (needsLetterMode && isDigitMode) {
        signedTokens.push(letterSign);
        isDigitMode = false;
      }
      isDigitMode = isDigitModeAfter(table, token.symbol, isDigitMode);
    } else if (token.kind === 'space') {
      isDigitMode = isDigitModeAfter(table, null, isDigitMode);
    }
    signedTokens.push(token);
  }
  return signedTokens;
}

function createSignToken(table: CodeTable, signId: string): MessageToken {
  const [symbol] = table.symbols.filter(({id}) => id === signId);
  return {kind: 'symbol', text: '', symbol};
}
