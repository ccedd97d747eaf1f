import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired, parseCounts} from '../mapping';
import {
  CENTER,
  REGULAR_STROKE,
  THIN_STROKE,
  createCircle,
  createPolyline,
  createRectangle,
  getCenteredOffset,
  repeatPath,
} from '../pathData';
import type {Point} from '../pathData';

const MAYA_SHELL =
  'M10 50Q50 4 90 50Q50 96 10 50ZM12 52Q50 62 88 52M36 31Q32 42 35 55M50 28V56M64 31Q68 42 65 55';
const KAKTOVIK_ZERO =
  'M22 48C40 56 56 70 54 80C52 92 28 92 26 80C24 70 40 56 58 48';

const SHADOK_DIGITS = {
  GA: createCircle(CENTER, 32),
  BU: 'M50 20V80',
  ZO: 'M80 20V80H20',
  MEU: 'M80 20V80H20Z',
};
const WHITAKER_LINES = {
  1: 'M50 18V82',
  2: 'M50 18L84 82',
  4: 'M16 82H84',
  8: 'M50 18L16 82',
};

/** `value`: the number of bars, then of dots; or `shell`. */
export function renderMayaNumeral(value: string): Glyph {
  if (value === 'shell') {
    return {width: 100, strokeWidth: THIN_STROKE, glyphAsset: MAYA_SHELL};
  }
  const [barCount, dotCount] = parseCounts(value);
  const rowCount = barCount + (dotCount > 0 ? 1 : 0);
  const getRowY = (rowIndex: number): number =>
    50 + getCenteredOffset(rowIndex, rowCount, 20);
  return {
    width: 100,
    glyphAsset:
      repeatPath(dotCount, index =>
        createCircle(
          [50 + getCenteredOffset(index, dotCount, 20), getRowY(0)],
          7.5,
        ),
      ) +
      repeatPath(barCount, index =>
        createRectangle(12, getRowY(rowCount - 1 - index) - 6, 76, 12),
      ),
  };
}

/** `value`: the number of tens wedges, then of unit wedges. */
export function renderBabylonianNumeral(value: string): Glyph {
  const [tensCount, unitCount] = parseCounts(value);
  const [margin, pitch] = [12, 21];
  const getGroupWidth = (count: number): number => Math.min(count, 3) * pitch;
  const createGroup = (
    count: number,
    left: number,
    createWedge: (center: Point, height: number) => string,
  ): string => {
    const rowCount = Math.ceil(count / 3);
    const rowPitch = Math.min(60, 87 / rowCount);
    return repeatPath(rowCount, rowIndex => {
      const columnCount = Math.min(3, count - 3 * rowIndex);
      const y = 50 + getCenteredOffset(rowIndex, rowCount, rowPitch);
      return repeatPath(columnCount, columnIndex => {
        const x =
          left +
          getGroupWidth(count) / 2 +
          getCenteredOffset(columnIndex, columnCount, pitch);
        return createWedge([x, y], rowPitch - 3);
      });
    });
  };
  const unitsLeft = margin + getGroupWidth(tensCount);
  return {
    width: unitsLeft + getGroupWidth(unitCount) + margin,
    glyphAsset:
      createGroup(tensCount, margin, createTensWedge) +
      createGroup(unitCount, unitsLeft, createUnitWedge),
  };
}

/**
 * `value`: a quadrant, a colon and `+`-joined lines between its corners: a the
 * end of the stem, b beside a, c further along the stem, d beside c.
 */
export function renderCistercianNumeral(value: string): Glyph {
  const [[verticalSide, horizontalSide], lines] = value.split(':');
  const [endY, innerY] = getRequired({N: [12, 38], S: [88, 62]}, verticalSide);
  const outerX = getRequired({W: 14, E: 66}, horizontalSide);
  const corners: Record<string, Point> = {
    a: [40, endY],
    b: [outerX, endY],
    c: [40, innerY],
    d: [outerX, innerY],
  };
  const marks = lines
    .split('+')
    .map(([start, end]) =>
      createPolyline(getRequired(corners, start), getRequired(corners, end)),
    );
  return {
    width: 80,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: `M40 12V88${marks.join('')}`,
  };
}

/** `value`: the number of fives, then of ones; or `loop`. */
export function renderKaktovikNumeral(value: string): Glyph {
  if (value === 'loop') {
    return {width: 80, strokeWidth: THIN_STROKE, glyphAsset: KAKTOVIK_ZERO};
  }
  const [fivesCount, onesCount] = parseCounts(value);
  const onesPitch = Math.min(20, 52 / onesCount);
  const fives = repeatPath(fivesCount, index =>
    index % 2 === 0 ? 'l50-13' : 'l-50-13',
  );
  const ones = repeatPath(
    onesCount,
    index => `L${14 + (index + 1) * onesPitch} ${index % 2 === 0 ? 90 : 50}`,
  );
  const zigzags = [fives, ones]
    .filter(Boolean)
    .map(zigzag => `M14 48${zigzag}`);
  return {width: 80, strokeWidth: THIN_STROKE, glyphAsset: zigzags.join('')};
}

/** `digitName`: GA, BU, ZO or MEU. */
export function renderShadokNumeral(digitName: string): Glyph {
  return {
    width: 100,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: getRequired(SHADOK_DIGITS, digitName),
  };
}

/** `value`: `+`-joined parts of a triangle: 1 altitude, 2 right, 4 base, 8 left. */
export function renderWhitakerDigit(value: string): Glyph {
  return {
    width: 100,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: value
      .split('+')
      .map(part => getRequired(WHITAKER_LINES, part))
      .join(''),
    fillPath: value === '4' ? createCircle([50, 20], 6) : undefined,
  };
}

function createTensWedge([x, y]: Point, height: number): string {
  const halfHeight = Math.min(height / 2, 19);
  return `M${x - 11} ${y}l19 ${-halfHeight}l-7 ${halfHeight}l7 ${halfHeight}Z`;
}

function createUnitWedge([x, y]: Point, height: number): string {
  const tailLength = height - 13;
  return `M${x - 9} ${y - height / 2}h18l-7 13v${tailLength}h-4v${-tailLength}Z`;
}
