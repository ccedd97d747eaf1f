/** Builders for tables whose glyphs are path data in a square view box. */
import svgPath from 'svgpath';
import {GLYPH_HEIGHT} from '../../../../domain/codeTables/types';
import {createCircle} from '../../pathData';
import type {Point} from '../../pathData';
import type {GlyphEntry} from '../../types';

/** Stroke widths: block letters, and drawings with loops or narrow gaps. */
export const BOLD_STROKE = 10;
export const CONTOUR_STROKE = 4;

/** `strokePath` is empty where the glyph consists of `fillPath` alone. */
export type StrokedDrawing = readonly [
  key: string,
  strokePath: string,
  fillPath?: string,
];

type FilledDrawing = readonly [key: string, ...fillPaths: string[]];

export function createStrokedGlyphs(
  strokeWidth: number,
  drawings: readonly StrokedDrawing[],
): GlyphEntry[] {
  return drawings.map(([key, strokePath, fillPath = '']) => [
    key,
    strokePath === ''
      ? {width: GLYPH_HEIGHT, glyphAsset: fillPath}
      : {width: GLYPH_HEIGHT, glyphAsset: strokePath, strokeWidth, fillPath},
  ]);
}

export function createFilledGlyphs(
  drawings: readonly FilledDrawing[],
): GlyphEntry[] {
  return drawings.map(([key, ...fillPaths]) => [
    key,
    {width: GLYPH_HEIGHT, glyphAsset: fillPaths.join('')},
  ]);
}

export function createCircles(radius: number, ...centers: Point[]): string {
  return centers.map(center => createCircle(center, radius)).join('');
}

/**
 * Lays a shape along the line from `start` to `end`. `createPath` draws it on
 * the x axis, from 0 to the `length` of that line.
 */
export function positionPath(
  start: Point,
  end: Point,
  createPath: (length: number) => string,
): string {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  return svgPath(createPath(Math.hypot(deltaX, deltaY)))
    .rotate((Math.atan2(deltaY, deltaX) * 180) / Math.PI)
    .translate(...start)
    .toString();
}
