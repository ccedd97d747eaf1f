import {Resvg} from '@resvg/resvg-js';
import {GLYPH_HEIGHT} from '../../domain/codeTables/types';
import type {Glyph} from '../../domain/codeTables/types';
import {formatGlyphSvg} from './formatGlyphSvg';

export const BYTES_PER_PIXEL = 4;

/** The least difference in one channel (0–255) that counts as visible. */
const VISIBLE_DIFFERENCE = 30;

export interface Bitmap {
  width: number;
  height: number;
  /** RGBA, row by row. */
  pixels: Buffer;
}

/** Draws `glyph` in black, centred on a white canvas given in glyph units. */
export function rasterizeGlyph(
  glyph: Glyph,
  {width = glyph.width, height = GLYPH_HEIGHT, pixelsPerUnit = 1} = {},
): Bitmap {
  const viewBox = `${(glyph.width - width) / 2} ${(GLYPH_HEIGHT - height) / 2} ${width} ${height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${formatGlyphSvg(glyph, 'black')}</svg>`;
  const image = new Resvg(svg, {
    background: 'white',
    fitTo: {mode: 'zoom', value: pixelsPerUnit},
    font: {loadSystemFonts: false},
  }).render();
  return {width: image.width, height: image.height, pixels: image.pixels};
}

/** Tells whether fewer than `minPixelCount` pixels differ visibly. */
export function areBitmapsAlike(
  first: Bitmap,
  second: Bitmap,
  minPixelCount: number,
): boolean {
  const isVisible = (offset: number): boolean => {
    const difference = first.pixels[offset] - second.pixels[offset];
    return (
      difference >= VISIBLE_DIFFERENCE || difference <= -VISIBLE_DIFFERENCE
    );
  };
  let pixelCount = 0;
  for (
    let offset = 0;
    offset < first.pixels.length && pixelCount < minPixelCount;
    offset += BYTES_PER_PIXEL
  ) {
    if (isVisible(offset) || isVisible(offset + 1) || isVisible(offset + 2)) {
      pixelCount += 1;
    }
  }
  return pixelCount < minPixelCount;
}
