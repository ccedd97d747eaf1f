/** What the list and the Legal notice show without loading a table. */
import type {
  CharacterRange,
  CharsetSummary,
  CodeSymbol,
  CodeTable,
  CodeTableCredits,
  CodeTablePreview,
  CodeTableSummary,
  Glyph,
} from '../../domain/codeTables/types';
import {findSymbol, isNumber} from './buildCodeTable';
import {readFontCredit} from './fonts';
import type {CodeTableDefinition} from './types';

const UPPER_CASE_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ALPHABETS = [UPPER_CASE_LETTERS, UPPER_CASE_LETTERS.toLowerCase()];

export function buildSummary(
  definition: CodeTableDefinition,
  table: CodeTable,
): CodeTableSummary {
  const {id, category, name, aliases, credit} = definition;
  return {
    id,
    category,
    name,
    aliases,
    charset: summarizeCharset(table.symbols),
    credit,
  };
}

export function buildPreview(
  definition: CodeTableDefinition,
  {symbols, hasLightBackground}: CodeTable,
): CodeTablePreview {
  const previewSymbols =
    definition.preview?.map(plain => findSymbol(symbols, plain)) ??
    [0, 1, 2].map(third => symbols[Math.floor((third * symbols.length) / 3)]);
  return {glyphs: previewSymbols.map(extractGlyph), hasLightBackground};
}

export function buildCredits(
  definitions: CodeTableDefinition[],
): CodeTableCredits {
  const fontPackages = definitions.flatMap(definition =>
    'fontPackages' in definition ? definition.fontPackages : [],
  );
  return {
    fonts: [...new Set(fontPackages)]
      .map(readFontCredit)
      .sort((first, second) => first.family.localeCompare(second.family, 'en')),
    scripts: definitions.flatMap(({name, credit}) =>
      credit ? [{name, credit}] : [],
    ),
  };
}

function summarizeCharset(symbols: CodeSymbol[]): CharsetSummary {
  const readings = symbols.flatMap(
    ({plain, plaintextAlternatives = [], digit = ''}) => [
      plain,
      ...plaintextAlternatives,
      digit,
    ],
  );
  const ranges: CharacterRange[] = [];
  for (const alphabet of ALPHABETS) {
    const letters = [...alphabet].filter(letter => readings.includes(letter));
    const hasGaps = !alphabet.includes(letters.join(''));
    if (hasGaps) {
      return {kind: 'count', symbolCount: symbols.length};
    }
    ranges.push(...createRange(letters));
  }
  const numbers = readings
    .filter(isNumber)
    .sort((first, second) => Number(first) - Number(second));
  return {kind: 'ranges', ranges: [...ranges, ...createRange(numbers)]};
}

/** Returns the range that `sortedReadings` span, or none if it is empty. */
function createRange(sortedReadings: string[]): CharacterRange[] {
  const last = sortedReadings.at(-1);
  return last ? [{first: sortedReadings[0], last}] : [];
}

function extractGlyph(symbol: CodeSymbol): Glyph {
  const {width, strokeWidth, glyphAsset, fillPath, guidePath, colorLayers} =
    symbol;
  return {width, strokeWidth, glyphAsset, fillPath, guidePath, colorLayers};
}
