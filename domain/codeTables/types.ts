import type {Language} from '../language';

export const CODE_TABLE_CATEGORIES = [
  'ciphers',
  'signals',
  'ancient',
  'numerals',
  'fiction',
  'tactile',
  'colors',
  'machine',
  'scripts',
  'symbols',
] as const;
export type CodeTableCategory = (typeof CODE_TABLE_CATEGORIES)[number];

export type LocalizedText = Record<Language, string>;

/** Every glyph's view box is `0 0 width GLYPH_HEIGHT`, margins included. */
export const GLYPH_HEIGHT = 100;

/** Opacity of `Glyph.guidePath`. */
export const GUIDE_OPACITY = 0.25;

export interface ColorLayer {
  path: string;
  /** Fill colour as `#RRGGBB`, the same in both themes. */
  color: string;
}

/**
 * The drawing of one symbol as SVG path data, with the nonzero fill rule.
 * Paint order: `colorLayers`, `guidePath`, `glyphAsset`, `fillPath`. All but
 * `colorLayers` take the foreground colour.
 */
export interface Glyph {
  /** View box width. It varies within a table; the scale must not. */
  width: number;
  /** The main path: stroked if `strokeWidth` is set, otherwise filled. */
  glyphAsset: string;
  /** Stroke `glyphAsset` at this width with round caps and joins, unfilled. */
  strokeWidth?: number;
  /** Filled details of a stroked glyph, such as the dots of Pigpen. */
  fillPath?: string;
  /** Unset positions (flat Braille dots), filled at `GUIDE_OPACITY`. */
  guidePath?: string;
  colorLayers?: ColorLayer[];
}

export interface CodeSymbol extends Glyph {
  /** Unique within its table. */
  id: string;
  /**
   * The default reading: 1–3 characters, or a longer number. Upper case (but
   * for ß) unless the table is case-sensitive. Several symbols may share one
   * `plain`; encoding uses the first.
   */
  plain: string;
  /** Further readings, such as J for a glyph that stands for I and J. */
  plaintextAlternatives?: string[];
  /**
   * The reading in digit mode; see `CodeTable.digitMode`. It may be punctuation
   * (teleprinter tape) or equal `plain` (the 0 of French Braille).
   */
  digit?: string;
  /** A number or letter sign without text: `plain` only labels its key. */
  isControl?: boolean;
}

/** How a table tells the `digit` of a symbol from its `plain`. */
export type DigitMode =
  /** The message does not say; the user selects letters or digits. */
  | {kind: 'switch'; startsWithDigits: boolean}
  /**
   * The number sign starts digit mode and the letter sign ends it. A letter
   * sign that is not `isControl` (semaphore J) reads as its `plain` in letter
   * mode. With `endsAtNonDigit` (Braille), a space or a letter that has no
   * `digit` ends digit mode too; a full stop or comma does not.
   */
  | {
      kind: 'signs';
      numberSignId: string;
      letterSignId: string;
      endsAtNonDigit: boolean;
    };

/** The content of assets/code-tables/<id>.json. */
export interface CodeTable {
  id: string;
  /** The `id` of the `CodeTableSummary` that holds the translated name. */
  nameKey: string;
  category: CodeTableCategory;
  /** In keyboard order. */
  symbols: CodeSymbol[];
  /** The largest `width` in `symbols`, for one key size and one scale. */
  maxGlyphWidth: number;
  /** Set if any symbol has a `digit`. */
  digitMode?: DigitMode;
  /** Joins decoded symbols where numbers exceed 9: "12 3", not "123". */
  separator?: string;
  isCaseSensitive?: boolean;
  isRightToLeft?: boolean;
  /**
   * Draw in the light theme's colours in both themes, because colour or the
   * difference between black and white carries the meaning.
   */
  hasLightBackground?: boolean;
  /** Symbols differ by colour, so their outlines do not identify them. */
  isColorOnly?: boolean;
  /** What a user must know to read the table, besides its direction. */
  note?: LocalizedText;
}

export interface CharacterRange {
  first: string;
  last: string;
}

/** What a table covers: "A–Z, 0–9", or "24 symbols" where no range fits. */
export type CharsetSummary =
  | {kind: 'ranges'; ranges: CharacterRange[]}
  | {kind: 'count'; symbolCount: number};

/** An entry of the index, which holds no glyphs. */
export interface CodeTableSummary {
  id: string;
  category: CodeTableCategory;
  name: LocalizedText;
  /** Further search terms. */
  aliases: Record<Language, string[]>;
  charset: CharsetSummary;
  /** The work and owner of a protected script; proper names only. */
  credit?: string;
}

/** The three glyphs that stand for a table in the list. */
export interface CodeTablePreview {
  glyphs: Glyph[];
  hasLightBackground?: boolean;
}

export interface FontCredit {
  family: string;
  license: string;
  copyright: string;
}

/** What the Legal notice states about the code tables. */
export interface CodeTableCredits {
  /** The fonts whose outlines are bundled as glyphs. */
  fonts: FontCredit[];
  /** The scripts that have a living owner. */
  scripts: {name: LocalizedText; credit: string}[];
}
