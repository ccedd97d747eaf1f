import type {ColorLayer, Glyph} from '../../../domain/codeTables/types';
import {getRequired} from '../mapping';
import {OUTLINE_STROKE, createCircle, createPolygon} from '../pathData';
import type {Point} from '../pathData';
import {clipPolygon} from './clipPolygon';
import {FLAG_PATTERNS, UNIT_SQUARE, parsePolygon} from './flagPatterns';
import {PALETTE} from './palette';

const FLAG_COLORS = {
  R: PALETTE.red,
  B: PALETTE.blue,
  Y: PALETTE.yellow,
  W: PALETTE.white,
  K: PALETTE.black,
};

/** Outlines in the unit square, and where a cross or disc is centred. */
const FLAG_SHAPES = {
  rectangle: {outline: UNIT_SQUARE, centerX: 0.5},
  tail: {outline: parsePolygon('0,0 1,0 0.72,0.5 1,1 0,1'), centerX: 0.5},
  pennant: {outline: parsePolygon('0,0.1 1,0.34 1,0.66 0,0.9'), centerX: 0.32},
};

const FLAG_PATTERN = /^(\w+)\(([A-Z]+)(\d*)\)(?:\+(\w+))?$/;

interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/**
 * `value`: `pattern(colours)`, optionally followed by `+tail` or `+pennant`.
 * The patterns are those of `FLAG_PATTERNS`, and `disc(field, disc)`. A number
 * after the colours repeats them up to that count. `&` joins two flags of one
 * hoist, the upper one first.
 */
export function renderFlag(value: string): Glyph {
  const [upperFlag, lowerFlag] = value.split('&');
  const flags = lowerFlag
    ? [
        drawFlag(upperFlag, {left: 22, top: 4, width: 56, height: 42}),
        drawFlag(lowerFlag, {left: 22, top: 54, width: 56, height: 42}),
      ]
    : [drawFlag(upperFlag, {left: 7, top: 15, width: 86, height: 70})];
  return {
    width: 100,
    strokeWidth: OUTLINE_STROKE,
    glyphAsset: flags.map(flag => flag.outlinePath).join(''),
    colorLayers: flags.flatMap(flag => flag.colorLayers),
  };
}

function drawFlag(
  value: string,
  frame: Frame,
): {outlinePath: string; colorLayers: ColorLayer[]} {
  const match = FLAG_PATTERN.exec(value);
  if (!match) {
    throw new Error(`Flag "${value}" is not pattern(colours)+shape.`);
  }
  const [, pattern, colorCodes, repeatCount, shape = 'rectangle'] = match;
  const colors = [...colorCodes.padEnd(Number(repeatCount), colorCodes)].map(
    code => getRequired(FLAG_COLORS, code),
  );
  const {outline, centerX} = getRequired(FLAG_SHAPES, shape);
  const mapToFrame = ([x, y]: Point): Point => [
    frame.left + x * frame.width,
    frame.top + y * frame.height,
  ];
  const createClippedPath = (region: Point[]): string =>
    createPolygon(...clipPolygon(outline, region).map(mapToFrame));

  const outlinePath = createPolygon(...outline.map(mapToFrame));
  const overlayPaths =
    pattern === 'disc'
      ? [createCircle(mapToFrame([centerX, 0.5]), frame.height * 0.24)]
      : getRequired(FLAG_PATTERNS, pattern)(colors.length, centerX).map(
          regions => regions.map(createClippedPath).join(''),
        );
  return {
    outlinePath,
    colorLayers: [outlinePath, ...overlayPaths].map((path, index) => ({
      path,
      color: colors[index],
    })),
  };
}
