/** A colour is a name of `PALETTE` or `#RRGGBB`. */
import type {ColorLayer, Glyph} from '../../../domain/codeTables/types';
import {getRequired} from '../mapping';
import {
  CENTER,
  OUTLINE_STROKE,
  createCircle,
  createRectangle,
  repeatPath,
} from '../pathData';
import {PALETTE} from './palette';

const SWATCH_MARGIN = 14;
const SWATCH_SIZE = 72;
const SWATCH_PATH = createRectangle(
  SWATCH_MARGIN,
  SWATCH_MARGIN,
  SWATCH_SIZE,
  SWATCH_SIZE,
);
const BALL_PATH = createCircle(CENTER, 40);
const BALL_STRIPE_PATH = 'M16 29H84A40 40 0 0 1 84 71H16A40 40 0 0 1 16 29Z';

const HEXAHUE_COLORS = {
  M: PALETTE.magenta,
  R: PALETTE.red,
  G: '#14D22D',
  Y: PALETTE.yellow,
  B: PALETTE.blue,
  C: PALETTE.cyan,
  K: PALETTE.black,
  W: PALETTE.white,
  A: PALETTE.grey,
};

/** `value`: one colour, or the comma-separated colours of vertical bands. */
export function renderColorSwatch(value: string): Glyph {
  const colors = value.split(',').map(parseColor);
  const bandWidth = SWATCH_SIZE / colors.length;
  const bands = colors.map((color, index) => ({
    path: createRectangle(
      SWATCH_MARGIN + index * bandWidth,
      SWATCH_MARGIN,
      bandWidth,
      SWATCH_SIZE,
    ),
    color,
  }));
  return createOutlinedGlyph(bands.map(band => band.path).join(''), bands);
}

/** `value`: a colour; the prefix `stripe-` makes it a band on a white ball. */
export function renderBall(value: string): Glyph {
  const color = parseColor(value.replace('stripe-', ''));
  return createOutlinedGlyph(
    BALL_PATH,
    value.startsWith('stripe-')
      ? [
          {path: BALL_PATH, color: PALETTE.white},
          {path: BALL_STRIPE_PATH, color},
        ]
      : [{path: BALL_PATH, color}],
  );
}

/** `colorCodes`: six keys of `HEXAHUE_COLORS`, row by row in two columns. */
export function renderHexahue(colorCodes: string): Glyph {
  const [left, top, cellSize] = [10, 8, 28];
  const cells = [...colorCodes].map((code, index) => ({
    path: createRectangle(
      left + (index % 2) * cellSize,
      top + Math.floor(index / 2) * cellSize,
      cellSize,
      cellSize,
    ),
    color: getRequired(HEXAHUE_COLORS, code),
  }));
  const outline = createRectangle(left, top, 2 * cellSize, 3 * cellSize);
  return {...createOutlinedGlyph(outline, cells), width: 2 * (left + cellSize)};
}

/** `value`: the upper and the lower stripe, each a colour or `check`. */
export function renderKarTrak(value: string): Glyph {
  const stripeHeight = SWATCH_SIZE / 2;
  const layers = value.split(',').flatMap((stripe, index) => {
    const top = SWATCH_MARGIN + index * stripeHeight;
    const path = createRectangle(SWATCH_MARGIN, top, SWATCH_SIZE, stripeHeight);
    return stripe === 'check'
      ? [
          {path, color: PALETTE.white},
          {path: createChequer(top), color: PALETTE.black},
        ]
      : [{path, color: parseColor(stripe)}];
  });
  return createOutlinedGlyph(SWATCH_PATH, layers);
}

/** Returns the dark squares of a chequer of 8 × 4 that starts at `top`. */
function createChequer(top: number): string {
  const size = SWATCH_SIZE / 8;
  return repeatPath(4, rowIndex =>
    repeatPath(4, squareIndex =>
      createRectangle(
        SWATCH_MARGIN + (2 * squareIndex + (rowIndex % 2)) * size,
        top + rowIndex * size,
        size,
        size,
      ),
    ),
  );
}

function createOutlinedGlyph(
  outline: string,
  colorLayers: ColorLayer[],
): Glyph {
  return {
    width: 100,
    strokeWidth: OUTLINE_STROKE,
    glyphAsset: outline,
    colorLayers,
  };
}

function parseColor(color: string): string {
  return color.startsWith('#') ? color : getRequired(PALETTE, color);
}
