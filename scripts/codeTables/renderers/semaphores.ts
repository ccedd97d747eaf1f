/** Signal arms. Directions are compass points as the viewer sees them, N up. */
import type {Glyph} from '../../../domain/codeTables/types';
import {
  REGULAR_STROKE,
  THIN_STROKE,
  createCircle,
  createPolygon,
  createPolyline,
  createRectangle,
  getBearing,
  movePoint,
} from '../pathData';
import type {Point} from '../pathData';
import {PALETTE} from './palette';

const SHOULDER: Point = [52, 50];
const ARM_LENGTH = 46;
const FLAG_SIZE = 21;

/** `value`: the directions of the viewer's left arm and right arm. */
export function renderFlagSemaphore(value: string): Glyph {
  const bearings = value.split(',').map(getBearing);
  const arms = bearings.map((bearing, index) => {
    const flagBearing = bearing + 90 * getFlagSide(bearing, index);
    const tip = movePoint(SHOULDER, bearing, ARM_LENGTH);
    const hand = movePoint(SHOULDER, bearing, ARM_LENGTH - FLAG_SIZE);
    const outerTip = movePoint(tip, flagBearing, FLAG_SIZE);
    const outerHand = movePoint(hand, flagBearing, FLAG_SIZE);
    return {
      path: createPolyline(SHOULDER, tip),
      colorLayers: [
        {
          path: createPolygon(hand, tip, outerTip, outerHand),
          color: PALETTE.yellow,
        },
        {path: createPolygon(hand, tip, outerTip), color: PALETTE.red},
      ],
    };
  });
  return {
    width: 104,
    strokeWidth: THIN_STROKE,
    glyphAsset: arms.map(arm => arm.path).join(''),
    fillPath: createCircle(SHOULDER, 5.5),
    guidePath: `${createCircle([52, 33], 9)}M39 44H65L59 92H45Z`,
    colorLayers: arms.flatMap(arm => arm.colorLayers),
  };
}

/** `value`: both ends of the beam; `>D` adds an arm that points to D. */
export function renderChappe(value: string): Glyph {
  const pivot: Point = [50, 44];
  const halves = value.split(',').map(half => {
    const [beamDirection, armDirection] = half.split('>');
    const beamEnd = movePoint(pivot, getBearing(beamDirection), 30);
    return armDirection
      ? createPolyline(
          pivot,
          beamEnd,
          movePoint(beamEnd, getBearing(armDirection), 21),
        )
      : createPolyline(pivot, beamEnd);
  });
  return {
    width: 100,
    strokeWidth: REGULAR_STROKE,
    glyphAsset: halves.join(''),
    guidePath: createRectangle(47.5, 44, 5, 52),
  };
}

/**
 * `value`: the arms at each pivot of a mast, from the top and separated by
 * commas. `+` joins two arms of one pivot; `-` is none.
 */
export function renderSignalMast(value: string): Glyph {
  const pivots = value.split(',');
  const [topY, pitch, armLength] =
    pivots.length === 2 ? [27, 44, 28] : [20, 30, 21];
  const arms = pivots.flatMap((directions, index) => {
    const pivot: Point = [40, topY + index * pitch];
    return directions === '-'
      ? []
      : directions
          .split('+')
          .map(direction =>
            createPolyline(
              pivot,
              movePoint(pivot, getBearing(direction), armLength),
            ),
          );
  });
  return {
    width: 80,
    strokeWidth: THIN_STROKE,
    glyphAsset: createPolyline([40, topY], [40, 96]) + arms.join(''),
    fillPath: pivots
      .map((_, index) => createCircle([40, topY + index * pitch], 5))
      .join(''),
  };
}

/** Returns 1 (clockwise) or -1: a flag hangs down, or outwards from a vertical arm. */
function getFlagSide(bearing: number, armIndex: number): number {
  if (bearing % 180 !== 0) {
    return bearing < 180 ? 1 : -1;
  }
  const isLeftArm = armIndex === 0;
  return isLeftArm === (bearing === 180) ? 1 : -1;
}
