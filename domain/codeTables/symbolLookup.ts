import type {CodeSymbol, CodeTable} from './types';

/** In a syllabary, at least this share of the symbols reads as several letters. */
const MIN_SYLLABLE_SHARE = 0.75;

/**
 * Maps each text that `table` can encode to its symbol. In an alphabet, a letter group is left
 * out if its letters have symbols of their own, so that the CH of CACHE takes two symbols.
 */
export function createSymbolLookup(table: CodeTable): Map<string, CodeSymbol> {
  const lookup = mapReadingsToSymbols(table);
  if (table.separator || isSyllabary(table)) {
    return lookup;
  }
  return new Map(
    [...lookup].filter(
      ([reading]) =>
        reading.length === 1 ||
        [...reading].some(character => !lookup.has(character)),
    ),
  );
}

/** A default reading wins over a digit or an alternative, then the earlier symbol wins. */
function mapReadingsToSymbols(table: CodeTable): Map<string, CodeSymbol> {
  const symbols = table.symbols.filter(symbol => !symbol.isControl);
  const lookup = new Map<string, CodeSymbol>();
  function addReading(reading: string | undefined, symbol: CodeSymbol): void {
    if (reading && !lookup.has(reading)) {
      lookup.set(reading, symbol);
    }
  }

  for (const symbol of symbols) {
    addReading(symbol.plain, symbol);
  }
  for (const symbol of symbols) {
    addReading(symbol.digit, symbol);
    for (const alternative of symbol.plaintextAlternatives ?? []) {
      addReading(alternative, symbol);
    }
  }
  return lookup;
}

function isSyllabary({symbols}: CodeTable): boolean {
  const syllables = symbols.filter(symbol => symbol.plain.length > 1);
  return syllables.length >= symbols.length * MIN_SYLLABLE_SHARE;
}
