/** Punched media, displays and keypads. */
import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired, parseCounts} from '../mapping';
import {
  OUTLINE_STROKE,
  createCircle,
  createRectangle,
  getCenteredOffset,
  repeatPath,
} from '../pathData';

const FEED_HOLE = 'f';
const CARD_ROWS = [12, 11, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

const HORIZONTAL_SEGMENT = 'l5-5h26l5 5l-5 5h-26Z';
const VERTICAL_SEGMENT = 'l5 5v24l-5 5l-5-5v-24Z';
const UNLIT_DISPLAY =
  'M20 10h36v4H20ZM20 48h36v4H20ZM20 86h36v4H20ZM16 14h4v72h-4ZM56 14h4v72h-4Z';
const SEGMENTS = {
  a: `M20 12${HORIZONTAL_SEGMENT}`,
  b: `M58 14${VERTICAL_SEGMENT}`,
  c: `M58 52${VERTICAL_SEGMENT}`,
  d: `M20 88${HORIZONTAL_SEGMENT}`,
  e: `M18 52${VERTICAL_SEGMENT}`,
  f: `M18 14${VERTICAL_SEGMENT}`,
  g: `M20 50${HORIZONTAL_SEGMENT}`,
};

/** `bits`: tracks from the top, 1 a hole. The feed hole precedes the last three. */
export function renderPunchedTape(bits: string): Glyph {
  const positions = [...bits.slice(0, -3), FEED_HOLE, ...bits.slice(-3)];
  const pitch = 90 / positions.length;
  const createHoles = (kind: string, radius: number): string =>
    repeatPath(positions.length, index =>
      positions[index] === kind
        ? createCircle(
            [22, 50 + getCenteredOffset(index, positions.length, pitch)],
            radius,
          )
        : '',
    );
  return {
    width: 44,
    strokeWidth: OUTLINE_STROKE,
    glyphAsset: createRectangle(7, 2, 30, 96),
    fillPath:
      createHoles('1', pitch * 0.43) + createHoles(FEED_HOLE, pitch * 0.17),
    guidePath: createHoles('0', pitch * 0.26),
  };
}

/** `value`: the punched rows of one column; see `CARD_ROWS` for their order. */
export function renderPunchedCard(value: string): Glyph {
  const punchedRows = parseCounts(value);
  const getRowY = (row: number): number =>
    50 + getCenteredOffset(CARD_ROWS.indexOf(row), CARD_ROWS.length, 7.5);
  return {
    width: 48,
    strokeWidth: OUTLINE_STROKE,
    glyphAsset: createRectangle(7, 2, 34, 96),
    fillPath: punchedRows
      .map(row => createRectangle(13, getRowY(row) - 3, 22, 6))
      .join(''),
    guidePath: CARD_ROWS.map(row =>
      createRectangle(19, getRowY(row) - 2, 10, 4),
    ).join(''),
  };
}

/** `litSegments`: a top, b to f clockwise from the upper right, g middle. */
export function renderSevenSegments(litSegments: string): Glyph {
  return {
    width: 76,
    glyphAsset: [...litSegments]
      .map(segment => getRequired(SEGMENTS, segment))
      .join(''),
    guidePath: UNLIT_DISPLAY,
  };
}

/** `value`: the key, then the number of presses, drawn as dots beside the keypad. */
export function renderPhoneKeypad(value: string): Glyph {
  const [key, pressCount] = parseCounts(value);
  const createKey = (index: number): string =>
    createRectangle(
      8 + (index % 3) * 23,
      9 + Math.floor(index / 3) * 22,
      19,
      16,
    );
  return {
    width: 104,
    glyphAsset:
      createKey(key - 1) +
      repeatPath(pressCount, index => createCircle([89, 17 + index * 22], 7)),
    guidePath: repeatPath(12, createKey),
  };
}
