import svgPath from 'svgpath';
import type {Glyph} from '../../../domain/codeTables/types';
import {OUTLINE_STROKE, repeatPath} from '../pathData';
import {extractOutline} from './fontOutlines';

const CLEF_FONT_PACKAGES = ['@fontsource/noto-music'];
const BOTTOM_LINE_Y = 75;
const LINE_PITCH = 12.5;
const TOP_LINE_STEP = 8;

/** `step`: half spaces above the bottom line; 0 is on it, 8 on the top line. */
export function renderTrebleNote(step: string): Glyph {
  return drawNote('1D11E', Number(step));
}

/** `step`: as in `renderTrebleNote`. */
export function renderBassNote(step: string): Glyph {
  return drawNote('1D122', Number(step));
}

function drawNote(clefCodePoint: string, step: number): Glyph {
  // In the font, the staff stands on the baseline and is one em high.
  const staffHeight = 4 * LINE_PITCH;
  const clef = svgPath(
    extractOutline(CLEF_FONT_PACKAGES, clefCodePoint).pathData,
  )
    .scale(staffHeight, -staffHeight)
    .translate(4, BOTTOM_LINE_Y)
    .toString();
  const noteY = BOTTOM_LINE_Y - (step * LINE_PITCH) / 2;
  const staff = repeatPath(
    5,
    index => `M2 ${BOTTOM_LINE_Y - index * LINE_PITCH}H98`,
  );
  const ledgerLine =
    step < -1 || step > TOP_LINE_STEP + 1 ? `M56 ${noteY}H86` : '';
  const stem =
    step < TOP_LINE_STEP / 2 ? `M79 ${noteY}v-38` : `M63 ${noteY}v38`;
  const head = `M62 ${noteY}a9 6.3 0 0 1 18 0a9 6.3 0 0 1-18 0Z`;
  return {
    width: 100,
    strokeWidth: OUTLINE_STROKE,
    glyphAsset: staff + ledgerLine + stem,
    fillPath: clef + head,
  };
}
