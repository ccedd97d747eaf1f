/** Rows and lattices of straight strokes. */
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

const SIDE_MARGIN = 18;
const SLANT = 17;
const STROKE_GAP = 13;

/** The x offsets of each stroke's top and bottom end. */
const SLASH_OFFSETS = {S: [SLANT, 0], B: [0, SLANT], P: [0, 0]};

const OGHAM_STROKES = {
  above: {top: 18, bottom: 50, slant: 0},
  below: {top: 50, bottom: 82, slant: 0},
  across: {top: 28, bottom: 72, slant: 0},
  slanted: {top: 18, bottom: 82, slant: 11},
};

/** `strokes`: S slash, B backslash, P vertical. */
export function renderSlashes(strokes: string): Glyph {
  let glyphAsset = '';
  let left = SIDE_MARGIN;
  for (const stroke of strokes) {
    const [topOffset, bottomOffset] = getRequired(SLASH_OFFSETS, stroke);
    glyphAsset += createPolyline(
      [left + topOffset, 24],
      [left + bottomOffset, 76],
    );
    left += Math.max(topOffset, bottomOffset) + STROKE_GAP;
  }
  return {
    width: left - STROKE_GAP + SIDE_MARGIN,
    strokeWidth: REGULAR_STROKE,
    glyphAsset,
  };
}

/** `pulses`: + above and - below a faint line. */
export function renderPulses(pulses: string): Glyph {
  const pitch = 12;
  const width = 2 * SIDE_MARGIN + (pulses.length - 1) * pitch;
  return {
    width,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: repeatPath(
      pulses.length,
      index =>
        `M${SIDE_MARGIN + index * pitch} 50V${getRequired({'+': 22, '-': 78}, pulses[index])}`,
    ),
    guidePath: createRectangle(8, 48.5, width - 16, 3),
  };
}

/** `signs`: a row of + and -. */
export function renderPlusMinusRow(signs: string): Glyph {
  const pitch = 26;
  return {
    width: (signs.length + 1) * pitch,
    strokeWidth: THIN_STROKE,
    glyphAsset: repeatPath(signs.length, index => {
      const x = (index + 1) * pitch;
      const minus = `M${x - 8} 50h16`;
      return getRequired(
        {'-': minus, '+': `${minus}M${x} 41v18`},
        signs[index],
      );
    }),
  };
}

/** `value`: the stroke count, then a key of `OGHAM_STROKES`. */
export function renderOgham(value: string): Glyph {
  const [count, kind] = value.split(',');
  const {top, bottom, slant} = getRequired(OGHAM_STROKES, kind);
  const [margin, pitch] = [22, 14];
  const width = 2 * margin + (Number(count) - 1) * pitch;
  const strokes = repeatPath(Number(count), index => {
    const x = margin + index * pitch;
    return createPolyline([x + slant, top], [x - slant, bottom]);
  });
  return {
    width,
    strokeWidth: THIN_STROKE,
    glyphAsset: `M3 50H${width - 3}${strokes}`,
  };
}

/** `value`: the number of horizontal lines, then of vertical lines. */
export function renderLattice(value: string): Glyph {
  const [rowCount, columnCount] = parseCounts(value);
  const pitch = 13;
  return {
    width: 100,
    strokeWidth: THIN_STROKE,
    glyphAsset:
      repeatPath(
        rowCount,
        index => `M13 ${50 + getCenteredOffset(index, rowCount, pitch)}H87`,
      ) +
      repeatPath(
        columnCount,
        index => `M${50 + getCenteredOffset(index, columnCount, pitch)} 13V87`,
      ),
  };
}

/** `marks`: F full barb, h half barb, P pennant; or `circle` for a calm. */
export function renderWindBarb(marks: string): Glyph {
  if (marks === 'circle') {
    return {
      width: 100,
      strokeWidth: THIN_STROKE,
      glyphAsset: createCircle(CENTER, 24),
    };
  }
  let glyphAsset = 'M20 68H92';
  let fillPath = '';
  // A lone half barb is set back from the end, to tell it from a full one.
  let x = marks === 'h' ? 32 : 20;
  for (const mark of marks) {
    const path = `M${x} 68${getRequired({F: 'l-12-38', h: 'l-6-19', P: 'l-2-38l22 38Z'}, mark)}`;
    glyphAsset += path;
    fillPath += mark === 'P' ? path : '';
    x += mark === 'P' ? 32 : 12;
  }
  return {width: 100, strokeWidth: THIN_STROKE, glyphAsset, fillPath};
}
