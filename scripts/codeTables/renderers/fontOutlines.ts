import svgPath from 'svgpath';
import {GLYPH_HEIGHT} from '../../../domain/codeTables/types';
import {findFontGlyph} from '../fonts';
import {parseMapping} from '../mapping';
import type {FontDefinition, GlyphEntry} from '../types';

/** Limits in glyph units: one glyph's size, and a line with its descenders. */
const MAX_INK_HEIGHT = 76;
const MAX_INK_WIDTH = 116;
const MAX_LINE_HEIGHT = 90;
const SIDE_MARGIN = 10;
const MIN_GLYPH_WIDTH = 44;
const EMBOLDENING_STROKE = 1.5;

/** A path and its bounds in em units, with the y axis pointing up. */
interface Outline {
  pathData: string;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Extracts the glyphs of `definition`, all at one scale. */
export function renderFontGlyphs(definition: FontDefinition): GlyphEntry[] {
  const entries = parseMapping(definition.mapping);
  const outlines = entries.map(([, value]) =>
    extractOutline(definition.fontPackages, value),
  );
  const line = mergeOutlines(outlines);
  const tallest = Math.max(...outlines.map(({minY, maxY}) => maxY - minY));
  const widest = Math.max(...outlines.map(({minX, maxX}) => maxX - minX));
  const verticalScale = definition.isCentered
    ? MAX_LINE_HEIGHT / tallest
    : Math.min(
        MAX_INK_HEIGHT / tallest,
        MAX_LINE_HEIGHT / (line.maxY - line.minY),
      );
  const scale = Math.min(verticalScale, MAX_INK_WIDTH / widest);

  return outlines.map((outline, index) => {
    const {minY, maxY} = definition.isCentered ? outline : line;
    const inkWidth = Math.ceil((outline.maxX - outline.minX) * scale);
    const width = Math.max(MIN_GLYPH_WIDTH, inkWidth + 2 * SIDE_MARGIN);
    const glyphAsset = svgPath(outline.pathData)
      .translate(-(outline.minX + outline.maxX) / 2, -(minY + maxY) / 2)
      .scale(scale, -scale)
      .translate(width / 2, GLYPH_HEIGHT / 2)
      .toString();
    const glyph = definition.isEmboldened
      ? {
          width,
          glyphAsset,
          fillPath: glyphAsset,
          strokeWidth: EMBOLDENING_STROKE,
        }
      : {width, glyphAsset};
    return [entries[index][0], glyph];
  });
}

/** Sets the `+`-joined `hexCodePoints` side by side from the origin. */
export function extractOutline(
  fontPackages: readonly string[],
  hexCodePoints: string,
): Outline {
  const outlines: Outline[] = [];
  let offsetX = 0;
  for (const hexCodePoint of hexCodePoints.split('+')) {
    const {glyph, unitsPerEm} = findFontGlyph(
      fontPackages,
      parseInt(hexCodePoint, 16),
    );
    const path = glyph.path.scale(1 / unitsPerEm).translate(offsetX, 0);
    const {minX, maxX, minY, maxY} = path.bbox;
    // Path.toSVG rounds to two decimals, which is exact only in font units.
    const pathData = svgPath(glyph.path.toSVG())
      .scale(1 / unitsPerEm)
      .translate(offsetX, 0)
      .toString();
    outlines.push({pathData, minX, maxX, minY, maxY});
    offsetX += glyph.advanceWidth / unitsPerEm;
  }
  return mergeOutlines(outlines);
}

function mergeOutlines(outlines: Outline[]): Outline {
  return {
    pathData: outlines.map(outline => outline.pathData).join(''),
    minX: Math.min(...outlines.map(outline => outline.minX)),
    maxX: Math.max(...outlines.map(outline => outline.maxX)),
    minY: Math.min(...outlines.map(outline => outline.minY)),
    maxY: Math.max(...outlines.map(outline => outline.maxY)),
  };
}
