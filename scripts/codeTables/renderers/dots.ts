import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired, parseCounts} from '../mapping';
import {createCircle, repeatPath} from '../pathData';
import type {Point} from '../pathData';

const CIRCLE_STROKE = 3.5;
const STIPPLE_CENTERS: Point[] = [
  [27, 36],
  [27, 64],
  [52, 22],
  [52, 50],
  [52, 78],
];

/** `bits`: a row of circles, 1 filled and 0 empty. */
export function renderBitRow(bits: string): Glyph {
  const pitch = 24;
  const centers = [...bits].map((_, index): Point => [(index + 1) * pitch, 50]);
  return {width: (bits.length + 1) * pitch, ...drawBits(bits, centers, 8.5)};
}

/** `bits`: a column of two circles, then one of three; 1 filled and 0 empty. */
export function renderStipple(bits: string): Glyph {
  return {width: 80, ...drawBits(bits, STIPPLE_CENTERS, 11.5)};
}

/** `value`: the dot counts of two groups in a row. */
export function renderTapGroups(value: string): Glyph {
  const [firstCount, secondCount] = parseCounts(value);
  const [margin, pitch] = [26, 15];
  const createDot = (position: number): string =>
    createCircle([margin + position * pitch, 50], 5.5);
  return {
    width: 2 * margin + (firstCount + secondCount) * pitch,
    glyphAsset:
      repeatPath(firstCount, createDot) +
      repeatPath(secondCount, index => createDot(firstCount + 1 + index)),
  };
}

/** `value`: the dot counts of two top-aligned columns. */
export function renderDotColumns(value: string): Glyph {
  const columns = parseCounts(value).map((count, columnIndex) =>
    repeatPath(count, rowIndex =>
      createCircle([22 + columnIndex * 22, 10 + rowIndex * 16], 6.2),
    ),
  );
  return {width: 66, glyphAsset: columns.join('')};
}

/** `levels`: a row of dots, H above and L below a faint line. */
export function renderDotLevels(levels: string): Glyph {
  const pitch = 22;
  const width = (levels.length + 1) * pitch;
  return {
    width,
    glyphAsset: repeatPath(levels.length, index =>
      createCircle(
        [(index + 1) * pitch, getRequired({H: 34, L: 66}, levels[index])],
        8,
      ),
    ),
    guidePath: `M10 48.5H${width - 10}v3H10Z`,
  };
}

function drawBits(
  bits: string,
  centers: Point[],
  radius: number,
): Omit<Glyph, 'width'> {
  const circles = centers.map(center => createCircle(center, radius));
  return {
    strokeWidth: CIRCLE_STROKE,
    glyphAsset: circles.join(''),
    fillPath: circles.filter((_, index) => bits[index] === '1').join(''),
  };
}
