/** Builders of SVG path data. The y axis points down; shapes run clockwise. */
import svgPath from 'svgpath';
import {getRequired} from './mapping';

export type Point = readonly [x: number, y: number];

/** The centre of a square glyph. */
export const CENTER: Point = [50, 50];

/** Stroke widths: line glyphs, dense line glyphs, and frames around fills. */
export const REGULAR_STROKE = 7;
export const THIN_STROKE = 5;
export const OUTLINE_STROKE = 2.5;

const COMPASS_BEARINGS = {
  N: 0,
  NE: 45,
  E: 90,
  SE: 135,
  S: 180,
  SW: 225,
  W: 270,
  NW: 315,
};

/** Converts a compass `direction` such as `NE` to degrees clockwise from up. */
export function getBearing(direction: string): number {
  return getRequired(COMPASS_BEARINGS, direction);
}

export function movePoint(
  [x, y]: Point,
  bearingDeg: number,
  distance: number,
): Point {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  return [
    x + distance * Math.sin(bearingRad),
    y - distance * Math.cos(bearingRad),
  ];
}

export function createPolyline(...points: Point[]): string {
  return `M${points.map(point => point.map(roundCoordinate).join(' ')).join('L')}`;
}

export function createPolygon(...points: Point[]): string {
  return `${createPolyline(...points)}Z`;
}

export function createRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function createCircle(center: Point, radius: number): string {
  // Rounding later would shorten the chords and distort both half circles.
  const [x, y, r] = [...center, radius].map(roundCoordinate);
  return `M${x - r} ${y}a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1 ${-2 * r} 0Z`;
}

/** Concatenates the paths that `createPath` returns for 0 to `count` - 1. */
export function repeatPath(
  count: number,
  createPath: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => createPath(index)).join('');
}

/** Returns the offset of item `index` from the middle of `count` items. */
export function getCenteredOffset(
  index: number,
  count: number,
  pitch: number,
): number {
  return (index - (count - 1) / 2) * pitch;
}

/** Rotates `pathData` clockwise around `CENTER`. */
export function rotatePath(pathData: string, angleDeg: number): string {
  return svgPath(pathData)
    .rotate(angleDeg, ...CENTER)
    .toString();
}

/** Rewrites `pathData` with relative coordinates of one decimal. */
export function minifyPath(pathData: string): string {
  return svgPath(pathData).abs().round(1).rel().round(1).toString();
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}
