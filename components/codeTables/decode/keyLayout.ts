import {GLYPH_HEIGHT} from '../../../domain/codeTables/types';
import type {CodeTable} from '../../../domain/codeTables/types';

export const KEY_GAP = 6;
const KEY_PADDING = 4;
/** Keeps rounding errors from wrapping the last key of a row. */
const ROUNDING_MARGIN = 1;
const MIN_KEY_WIDTH = 52;
/** Wider glyphs (Morse) shrink, so that three keys still fit on a small phone. */
const WIDE_KEY_WIDTH = 84;
const MAX_GLYPH_HEIGHT = 56;
const MIN_GLYPH_HEIGHT = 42;
/** A table with few symbols has room for larger keys. */
const SMALL_TABLE = {maxSymbolCount: 20, minGlyphHeight: 56};

/** Fills `gridWidth` with equal keys, and gives all glyphs of `table` one scale. */
export function calculateKeyLayout(
  {symbols, maxGlyphWidth}: CodeTable,
  gridWidth: number,
): {keyWidth: number; glyphHeight: number} {
  const aspectRatio = maxGlyphWidth / GLYPH_HEIGHT;
  const minGlyphHeight =
    symbols.length <= SMALL_TABLE.maxSymbolCount
      ? SMALL_TABLE.minGlyphHeight
      : MIN_GLYPH_HEIGHT;
  const minKeyWidth = Math.max(
    MIN_KEY_WIDTH,
    Math.min(WIDE_KEY_WIDTH, minGlyphHeight * aspectRatio + 2 * KEY_PADDING),
  );
  const columnCount = Math.max(
    1,
    Math.floor((gridWidth + KEY_GAP) / (minKeyWidth + KEY_GAP)),
  );
  const keyWidth =
    (gridWidth - ROUNDING_MARGIN + KEY_GAP) / columnCount - KEY_GAP;
  const fittingHeight = (keyWidth - 2 * KEY_PADDING) / aspectRatio;
  return {
    keyWidth,
    glyphHeight: Math.floor(Math.min(MAX_GLYPH_HEIGHT, fittingHeight)),
  };
}
