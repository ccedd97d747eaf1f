import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired} from '../mapping';
import {
  CENTER,
  REGULAR_STROKE,
  THIN_STROKE,
  createCircle,
  createPolyline,
  getBearing,
  movePoint,
  repeatPath,
  rotatePath,
} from '../pathData';

const RADIUS = 36;
const CIRCLE_PATH = createCircle(CENTER, RADIUS);

const SKY_COVER_MARKS: Record<string, {radii?: string[]; fillPath?: string}> = {
  empty: {},
  line: {radii: ['N', 'S']},
  quarter: {fillPath: createSector(90)},
  'quarter+line': {radii: ['S'], fillPath: createSector(90)},
  half: {fillPath: createSector(180)},
  'half+line': {radii: ['W'], fillPath: createSector(180)},
  'three-quarters': {fillPath: createSector(270)},
  slit: {
    fillPath: 'M56 14.5A36 36 0 0 1 56 85.5ZM44 85.5A36 36 0 0 1 44 14.5Z',
  },
  full: {fillPath: CIRCLE_PATH},
  saltire: {radii: ['NE', 'SE', 'SW', 'NW']},
};

/** `value`: the compass directions of the radii, separated by commas. */
export function renderCircleWithRadii(value: string): Glyph {
  return {
    width: 100,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: CIRCLE_PATH + createRadii(value.split(',')),
  };
}

/** `mark`: a key of `SKY_COVER_MARKS`. */
export function renderSkyCover(mark: string): Glyph {
  const {radii = [], fillPath} = getRequired(SKY_COVER_MARKS, mark);
  return {
    width: 100,
    strokeWidth: THIN_STROKE,
    glyphAsset: CIRCLE_PATH + createRadii(radii),
    fillPath,
  };
}

/** `time`: `hour:minute`. The hour hand points exactly at its mark. */
export function renderClock(time: string): Glyph {
  const [hour, minute] = time.split(':').map(Number);
  const hourHand = rotatePath('M46 50V31L50 26L54 31V50Z', hour * 30);
  return {
    width: 100,
    strokeWidth: 4,
    glyphAsset:
      createCircle(CENTER, 45) +
      createPolyline(CENTER, movePoint(CENTER, minute * 6, 35)),
    fillPath: hourHand + createCircle(CENTER, 5),
    guidePath: repeatPath(12, index =>
      createCircle(movePoint(CENTER, index * 30, 37), 2.8),
    ),
  };
}

/** `value`: the number of semicircles, then the direction of their open side. */
export function renderSemicircles(value: string): Glyph {
  const count = Number(value[0]);
  const diameter = 26;
  const openUpwards = `M${50 - (count * diameter) / 2} 41${'v5a13 13 0 0 0 13 13a13 13 0 0 0 13-13v-5'.repeat(count)}`;
  return {
    width: 100,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: rotatePath(openUpwards, getBearing(value.slice(1))),
  };
}

function createRadii(directions: string[]): string {
  return directions
    .map(direction =>
      createPolyline(CENTER, movePoint(CENTER, getBearing(direction), RADIUS)),
    )
    .join('');
}

/** Returns the sector from the top clockwise to `endBearingDeg`. */
function createSector(endBearingDeg: number): string {
  const [endX, endY] = movePoint(CENTER, endBearingDeg, RADIUS);
  const largeArcFlag = endBearingDeg > 180 ? 1 : 0;
  return `M50 50v${-RADIUS}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${endX} ${endY}Z`;
}
