/** Glyphs made of the sides of a box: T top, R right, B bottom, L left. */
import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired} from '../mapping';
import {
  REGULAR_STROKE,
  createCircle,
  createPolyline,
  getCenteredOffset,
  repeatPath,
} from '../pathData';
import type {Point} from '../pathData';

const TOP = 20;
const BOTTOM = 80;
const DOT_RADIUS = 7.5;

const CHEVRONS: Record<string, {path: string; dotCenter: Point}> = {
  v: {path: 'M18 22L50 78L82 22', dotCenter: [50, 40]},
  '^': {path: 'M18 78L50 22L82 78', dotCenter: [50, 60]},
  '>': {path: 'M22 18L78 50L22 82', dotCenter: [40, 50]},
  '<': {path: 'M78 18L22 50L78 82', dotCenter: [60, 50]},
};

/** `value`: sides or a chevron (`v ^ > <`), then one full stop per dot. */
export function renderPigpen(value: string): Glyph {
  const shape = value.replaceAll('.', '');
  const dotCount = value.length - shape.length;
  const {path, dotCenter} = CHEVRONS[shape] ?? {
    path: createSides(shape, 20, 80),
    dotCenter: [50, 50],
  };
  const [x, y] = dotCenter;
  const radius = DOT_RADIUS + 1 - dotCount;
  return {
    width: 100,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: path,
    fillPath: repeatPath(dotCount, index =>
      createCircle(
        [x + getCenteredOffset(index, dotCount, 2.9 * radius), y],
        radius,
      ),
    ),
  };
}

/** `value`: the sides of a wide box, then `left`, `centre` or `right` for its dot. */
export function renderRosicrucian(value: string): Glyph {
  const [sides, dotPosition] = value.split(',');
  const dotX = getRequired({left: 35, centre: 58, right: 81}, dotPosition);
  return {
    width: 116,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: createSides(sides, 16, 100),
    fillPath: createCircle([dotX, 50], DOT_RADIUS),
  };
}

/** `value`: the sides of the left box, then those of the right box. */
export function renderBoxPair(value: string): Glyph {
  const [leftSides, rightSides] = value.split(',');
  return {
    width: 116,
    strokeWidth: REGULAR_STROKE,
    glyphAsset:
      createSides(leftSides, 18, 49) + createSides(rightSides, 67, 98),
  };
}

/** `lines`: sides, `u` for the rising diagonal and `d` for the falling one. */
export function renderBoxLines(lines: string): Glyph {
  return {
    width: 100,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: createSides(lines, 20, 80),
  };
}

/** `value`: sides and corner dots (`ne`, `se`, `sw`), separated by commas. */
export function renderNyctograph(value: string): Glyph {
  const corners: Record<string, Point> = {
    ne: [80, TOP],
    se: [80, BOTTOM],
    sw: [20, BOTTOM],
  };
  let dots = createCircle([20, TOP], 12);
  let sides = '';
  for (const part of value.split(',')) {
    if (part in corners) {
      dots += createCircle(corners[part], 6.5);
    } else {
      sides += createSides(part, 20, 80);
    }
  }
  return sides
    ? {
        width: 100,
        strokeWidth: REGULAR_STROKE,
        glyphAsset: sides,
        fillPath: dots,
      }
    : {width: 100, glyphAsset: dots};
}

function createSides(sides: string, left: number, right: number): string {
  const lines = {
    T: createPolyline([left, TOP], [right, TOP]),
    R: createPolyline([right, TOP], [right, BOTTOM]),
    B: createPolyline([right, BOTTOM], [left, BOTTOM]),
    L: createPolyline([left, BOTTOM], [left, TOP]),
    u: createPolyline([left, BOTTOM], [right, TOP]),
    d: createPolyline([left, TOP], [right, BOTTOM]),
  };
  return [...sides].map(side => getRequired(lines, side)).join('');
}
