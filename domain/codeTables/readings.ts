import type {CodeSymbol, CodeTable} from './types';

/** Returns the readings of `symbol` outside digit mode, the default first. */
export function listPlainReadings(symbol: CodeSymbol): string[] {
  return symbol.isControl
    ? []
    : [symbol.plain, ...(symbol.plaintextAlternatives ?? [])];
}

/** Returns the alternative that follows `reading` cyclically, or null if there is none. */
export function findNextReading(
  symbol: CodeSymbol,
  reading: string,
): string | null {
  const readings = listPlainReadings(symbol);
  const index = readings.indexOf(reading);
  return index >= 0 && readings.length > 1
    ? readings[(index + 1) % readings.length]
    : null;
}

/** Returns the text of `symbol` in the mode that the preceding signs have set. */
export function readSymbol(
  {digitMode}: CodeTable,
  symbol: CodeSymbol,
  isDigitMode: boolean,
): string {
  if (symbol.isControl) {
    return '';
  }
  if (!isDigitMode || digitMode?.kind !== 'signs') {
    return symbol.plain;
  }
  return symbol.id === digitMode.letterSignId
    ? ''
    : (symbol.digit ?? symbol.plain);
}

/** Returns whether digit mode is on after `symbol`, which is null for a space. */
export function isDigitModeAfter(
  {digitMode}: CodeTable,
  symbol: CodeSymbol | null,
  wasDigitMode: boolean,
): boolean {
  if (digitMode?.kind !== 'signs' || symbol?.id === digitMode.letterSignId) {
    return false;
  }
  if (symbol?.id === digitMode.numberSignId) {
    return true;
  }
  return wasDigitMode && (!digitMode.endsAtNonDigit || isPartOfNumber(symbol));
}

function isPartOfNumber(symbol: CodeSymbol | null): boolean {
  return (
    symbol !== null &&
    (symbol.digit !== undefined || symbol.plain === '.' || symbol.plain === ',')
  );
}
