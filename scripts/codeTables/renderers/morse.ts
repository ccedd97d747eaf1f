import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired} from '../mapping';

const RADIUS = 6.5;
const MARK_GAP = 8;
const SIDE_MARGIN = 14;
const WIDE_GAP = '_';
const MARK_LENGTHS = {'.': 13, '-': 32, L: 64, Z: 96, [WIDE_GAP]: 14};

/** `marks`: `.` dot, `-` dash, `L` double dash, `Z` triple dash, `_` wide gap. */
export function renderMorseMarks(marks: string): Glyph {
  let glyphAsset = '';
  let left = SIDE_MARGIN;
  for (const mark of marks) {
    const length = getRequired(MARK_LENGTHS, mark);
    if (mark !== WIDE_GAP) {
      glyphAsset += createCapsule(left, length);
    }
    left += length + MARK_GAP;
  }
  return {width: left - MARK_GAP + SIDE_MARGIN, glyphAsset};
}

function createCapsule(left: number, length: number): string {
  const straightLength = length - 2 * RADIUS;
  const arc = `a${RADIUS} ${RADIUS} 0 0 1 0`;
  return `M${left + RADIUS} ${50 - RADIUS}h${straightLength}${arc} ${2 * RADIUS}h${-straightLength}${arc} ${-2 * RADIUS}Z`;
}
