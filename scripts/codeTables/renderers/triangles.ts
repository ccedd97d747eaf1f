import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired} from '../mapping';
import {
  CENTER,
  REGULAR_STROKE,
  THIN_STROKE,
  createCircle,
  createPolygon,
  getBearing,
  movePoint,
  rotatePath,
} from '../pathData';
import type {Point} from '../pathData';

const DOT_RADIUS = 6;

/** Half the diagonal of the square that a triangle is one half of. */
const VERTEX_DISTANCE = 47;

/** With the sharp tip pointing up; the dot lies `dotOffset` below the centre. */
const TEMPLAR_SHAPES = {
  c: {path: 'M21 81L50 19L79 81', dotOffset: 16},
  t: {path: 'M19 81L50 19L81 81Z', dotOffset: 11},
  k: {path: 'M50 12L76 61L50 88L24 61Z', dotOffset: 8},
};

const OPEN_SQUARES: Record<string, string> = {
  openS: 'M17 83V17H83V83',
  openN: 'M17 17V83H83V17',
};

/**
 * `value`: c chevron, t triangle or k kite, then the direction of the sharp
 * tip, then a full stop for a dot. `x` is the saltire.
 */
export function renderTemplar(value: string): Glyph {
  if (value === 'x') {
    return {
      width: 100,
      strokeWidth: REGULAR_STROKE,
      glyphAsset: 'M23 19L77 81M77 19L23 81',
    };
  }
  const [shape, direction, dot] = value;
  const {path, dotOffset} = getRequired(TEMPLAR_SHAPES, shape);
  const bearing = getBearing(direction);
  return {
    width: 100,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: rotatePath(path, bearing),
    fillPath:
      dot && createCircle(movePoint(CENTER, bearing, -dotOffset), DOT_RADIUS),
  };
}

/**
 * `value`: the direction of the right angle, whether the dot is `in` or `out`,
 * and the direction of the vertex next to the dot (`mid`: the middle of the
 * hypotenuse).
 */
export function renderDottedTriangle(value: string): Glyph {
  const [apexDirection, dotSide, dotVertex] = value.split(',');
  const bearing = getBearing(apexDirection);
  // The middle of the hypotenuse, shifted so that the triangle is centred.
  const origin =
    bearing % 90 === 0
      ? movePoint(CENTER, bearing, -VERTEX_DISTANCE / 2)
      : CENTER;
  const vertices = [-90, 0, 90].map(offset =>
    movePoint(origin, bearing + offset, VERTEX_DISTANCE),
  );

  let dotCenter = movePoint(
    origin,
    bearing,
    getRequired({in: 11, out: -13}, dotSide),
  );
  if (dotVertex !== 'mid') {
    dotCenter = movePoint(
      dotCenter,
      getBearing(dotVertex),
      dotSide === 'in' ? 22 : 30,
    );
  }
  return createDottedGlyph(createPolygon(...vertices), dotCenter);
}

/**
 * `value`: the direction of a triangle's right angle or a key of
 * `OPEN_SQUARES`, then the direction of the dot inside it.
 */
export function renderSquarePart(value: string): Glyph {
  const [shape, dotDirection] = value.split(',');
  return shape in OPEN_SQUARES
    ? createDottedGlyph(
        OPEN_SQUARES[shape],
        movePoint(CENTER, getBearing(dotDirection), 19),
      )
    : renderDottedTriangle(`${shape},in,${dotDirection}`);
}

function createDottedGlyph(outline: string, dotCenter: Point): Glyph {
  return {
    width: 100,
    strokeWidth: THIN_STROKE,
    glyphAsset: outline,
    fillPath: createCircle(dotCenter, DOT_RADIUS),
  };
}
