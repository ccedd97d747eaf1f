import type {
  CodeTable,
  CodeTableSummary,
  Glyph,
} from '../../domain/codeTables/types';

/**
 * A key and its glyph. The key lists the readings, the default first: `A`,
 * `I/J`, or `A/1` for a letter that is also a digit. A key may be repeated.
 */
export type GlyphEntry = readonly [key: string, glyph: Glyph];

/** Draws the glyph that `value`, the right side of a mapping entry, names. */
type GlyphRenderer = (value: string) => Glyph;

interface DefinitionBase
  extends
    Omit<CodeTableSummary, 'charset'>,
    Pick<CodeTable, 'note' | 'isRightToLeft' | 'hasLightBackground'> {
  /** Where the alphabet is published, for docs/code-table-sources.md. */
  source: string;
  /** What the mapping was compared with, for docs/code-table-sources.md. */
  verifiedAgainst: string;
  /** The `plain` of the number and letter signs; see `DigitMode`. */
  digitSigns?: {
    numberSign: string;
    letterSign: string;
    endsAtNonDigit: boolean;
  };
  /** The `plain` of the list's glyphs. Default: three, evenly spaced. */
  preview?: readonly [string, string, string];
}

/** Glyphs constructed from a rule. */
interface RuleDefinition extends DefinitionBase {
  renderGlyph: GlyphRenderer;
  /** Whitespace-separated `key=value` entries; see `GlyphEntry` for keys. */
  mapping: string;
}

/** Glyphs extracted from openly licensed fonts. */
export interface FontDefinition extends DefinitionBase {
  /** npm packages, searched in this order for each code point. */
  fontPackages: readonly string[];
  /** Values are hex code points; `+` joins several into one glyph. */
  mapping: string;
  /** Centres each glyph vertically, for pictures that share no baseline. */
  isCentered?: boolean;
  /** Thickens the hairlines of a font by stroking its outlines as well. */
  isEmboldened?: boolean;
}

/** Glyphs given one by one. */
interface DrawnDefinition extends DefinitionBase {
  glyphs: readonly GlyphEntry[];
}

export type CodeTableDefinition =
  RuleDefinition | FontDefinition | DrawnDefinition;
