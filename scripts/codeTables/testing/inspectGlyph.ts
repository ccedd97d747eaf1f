/** Reads features from a rendered glyph, so that tests see what users see. */
import {GLYPH_HEIGHT} from '../../../domain/codeTables/types';
import type {Glyph} from '../../../domain/codeTables/types';
import type {Point} from '../pathData';
import {BYTES_PER_PIXEL, rasterizeGlyph} from '../rasterizeGlyph';
import type {Bitmap} from '../rasterizeGlyph';

const FOREGROUND_COLOR = '#000000';

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the colours at `points` as `#RRGGBB`. */
export function readColors(glyph: Glyph, points: Point[]): string[] {
  const bitmap = rasterizeGlyph(glyph);
  return points.map(point => readColor(bitmap, point));
}

/** Returns the names of those `probes` that lie on the foreground. */
export function readProbes(
  glyph: Glyph,
  probes: Record<string, Point>,
): string[] {
  const colors = readColors(glyph, Object.values(probes));
  return Object.keys(probes).filter(
    (_, index) => colors[index] === FOREGROUND_COLOR,
  );
}

/** Returns the bounds of everything that `glyph` paints; none if it is empty. */
export function measureInk(glyph: Glyph): Bounds | undefined {
  const margin = 20;
  const {pixels, width} = rasterizeGlyph(glyph, {
    width: glyph.width + 2 * margin,
    height: GLYPH_HEIGHT + 2 * margin,
  });
  const inkIndices = findPixels(
    pixels,
    (red, green, blue) => red + green + blue < 700,
  );
  return inkIndices.length > 0
    ? measureBounds(inkIndices, width, margin)
    : undefined;
}

/** Returns the bounds of each connected foreground mark, from left to right. */
export function findMarks(glyph: Glyph): Bounds[] {
  const {pixels, width} = rasterizeGlyph(glyph);
  const unvisited = new Set(findPixels(pixels, isForeground));
  const marks: Bounds[] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const markIndices = [seed];
    for (const index of markIndices) {
      const neighbors = [index - width, index, index + width].flatMap(
        middle => [middle - 1, middle, middle + 1],
      );
      markIndices.push(
        ...neighbors.filter(neighbor => unvisited.delete(neighbor)),
      );
    }
    marks.push(measureBounds(markIndices, width, 0));
  }
  return marks.sort((first, second) => first.left - second.left);
}

/** Returns the share of the foreground (0–1) in the upper half of `glyph`. */
export function measureUpperShare(glyph: Glyph): number {
  const {pixels, width, height} = rasterizeGlyph(glyph);
  const indices = findPixels(pixels, isForeground);
  return (
    indices.filter(index => index < (width * height) / 2).length /
    indices.length
  );
}

function isForeground(red: number): boolean {
  return red < 128;
}

function readColor({pixels, width}: Bitmap, [x, y]: Point): string {
  const offset = (Math.floor(y) * width + Math.floor(x)) * BYTES_PER_PIXEL;
  return `#${pixels.toString('hex', offset, offset + 3).toUpperCase()}`;
}

function findPixels(
  pixels: Buffer,
  isMatch: (red: number, green: number, blue: number) => boolean,
): number[] {
  const indices: number[] = [];
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    if (isMatch(pixels[offset], pixels[offset + 1], pixels[offset + 2])) {
      indices.push(offset / BYTES_PER_PIXEL);
    }
  }
  return indices;
}

function measureBounds(
  pixelIndices: number[],
  bitmapWidth: number,
  margin: number,
): Bounds {
  const columns = pixelIndices.map(index => index % bitmapWidth);
  return {
    left: Math.min(...columns) - margin,
    right: Math.max(...columns) + 1 - margin,
    top: Math.floor(Math.min(...pixelIndices) / bitmapWidth) - margin,
    bottom: Math.floor(Math.max(...pixelIndices) / bitmapWidth) + 1 - margin,
  };
}
