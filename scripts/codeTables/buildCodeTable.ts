import type {
  CodeSymbol,
  CodeTable,
  DigitMode,
  Glyph,
} from '../../domain/codeTables/types';
import {parseMapping} from './mapping';
import {minifyPath} from './pathData';
import {renderFontGlyphs} from './renderers/fontOutlines';
import type {CodeTableDefinition, GlyphEntry} from './types';

/** Keys of the number and letter signs in a table that has `digitSigns`. */
const CONTROL_KEYS = ['#', 'ABC'];

/** Renders `definition`. Unset flags are undefined, so that JSON omits them. */
export function buildCodeTable(definition: CodeTableDefinition): CodeTable {
  const symbols = buildSymbols(definition);
  const plains = symbols.map(symbol => symbol.plain);
  const needsSeparator =
    plains.every(isNumber) && plains.some(plain => plain.length > 1);
  const isColorOnly =
    symbols.some(symbol => symbol.colorLayers) && hasRepeatedOutline(symbols);
  return {
    id: definition.id,
    nameKey: definition.id,
    category: definition.category,
    maxGlyphWidth: Math.max(...symbols.map(symbol => symbol.width)),
    digitMode: buildDigitMode(definition, symbols),
    separator: needsSeparator ? ' ' : undefined,
    isCaseSensitive: plains.some(plain => /[a-z]/.test(plain)) || undefined,
    isRightToLeft: definition.isRightToLeft,
    hasLightBackground: isColorOnly || definition.hasLightBackground,
    isColorOnly: isColorOnly || undefined,
    note: definition.note,
    symbols,
  };
}

export function isNumber(text: string): boolean {
  return /^\d+$/.test(text);
}

/** Returns the first of `symbols` whose default reading is `plain`. */
export function findSymbol(symbols: CodeSymbol[], plain: string): CodeSymbol {
  const symbol = symbols.find(candidate => candidate.plain === plain);
  if (!symbol) {
    throw new Error(`No symbol has the plain text "${plain}".`);
  }
  return symbol;
}

function buildSymbols(definition: CodeTableDefinition): CodeSymbol[] {
  const countsByPlain = new Map<string, number>();
  return renderGlyphs(definition).map(([key, glyph]) => {
    const readings = parseReadings(key);
    const occurrence = (countsByPlain.get(readings.plain) ?? 0) + 1;
    countsByPlain.set(readings.plain, occurrence);
    return {
      id: occurrence === 1 ? readings.plain : `${readings.plain}_${occurrence}`,
      ...readings,
      // A digit with a symbol of its own still follows the number sign.
      digit: definition.digitSigns && isNumber(key) ? key : readings.digit,
      isControl:
        (definition.digitSigns && CONTROL_KEYS.includes(key)) || undefined,
      ...minifyGlyph(glyph),
    };
  });
}

function renderGlyphs(definition: CodeTableDefinition): readonly GlyphEntry[] {
  if ('glyphs' in definition) {
    return definition.glyphs;
  }
  if ('fontPackages' in definition) {
    return renderFontGlyphs(definition);
  }
  return parseMapping(definition.mapping).map(([key, value]) => [
    key,
    definition.renderGlyph(value),
  ]);
}

function parseReadings(
  key: string,
): Pick<CodeSymbol, 'plain' | 'plaintextAlternatives' | 'digit'> {
  // A slash at the end of `key` is a reading, not a separator.
  const readings = key.split(/\/(?=.)/);
  const digit = readings.some(hasLetter)
    ? readings.find(reading => !hasLetter(reading))
    : undefined;
  const [plain, ...alternatives] = readings.filter(
    reading => reading !== digit,
  );
  return {
    plain,
    plaintextAlternatives: alternatives.length > 0 ? alternatives : undefined,
    digit,
  };
}

function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

function minifyGlyph(glyph: Glyph): Glyph {
  return {
    width: Math.round(glyph.width),
    strokeWidth: glyph.strokeWidth,
    glyphAsset: minifyPath(glyph.glyphAsset),
    fillPath: glyph.fillPath ? minifyPath(glyph.fillPath) : undefined,
    guidePath: glyph.guidePath ? minifyPath(glyph.guidePath) : undefined,
    colorLayers: glyph.colorLayers?.map(({path, color}) => ({
      path: minifyPath(path),
      color,
    })),
  };
}

function buildDigitMode(
  {digitSigns}: CodeTableDefinition,
  symbols: CodeSymbol[],
): DigitMode | undefined {
  if (digitSigns) {
    return {
      kind: 'signs',
      numberSignId: findSymbol(symbols, digitSigns.numberSign).id,
      letterSignId: findSymbol(symbols, digitSigns.letterSign).id,
      endsAtNonDigit: digitSigns.endsAtNonDigit,
    };
  }
  return symbols.some(symbol => symbol.digit)
    ? {kind: 'switch', startsWithDigits: isNumber(symbols[0].plain)}
    : undefined;
}

function hasRepeatedOutline(symbols: CodeSymbol[]): boolean {
  const outlines = symbols.map(
    ({glyphAsset, fillPath = ''}) => glyphAsset + fillPath,
  );
  return new Set(outlines).size < outlines.length;
}
