import type {Glyph} from '../../../domain/codeTables/types';
import {getRequired} from '../mapping';
import {createRectangle, repeatPath} from '../pathData';

const SIDE_MARGIN = 10;
const MODULE_WIDTH = 7.5;
const POSTAL_BAR_WIDTH = 8;
const POSTAL_BAR_PITCH = 17;

/** `widths`: bars and spaces in turn, in modules; `n` is 1 and `w` is 3. */
export function renderBarWidths(widths: string): Glyph {
  const moduleCounts = [...widths.replaceAll('n', '1').replaceAll('w', '3')];
  return renderBarModules(
    moduleCounts
      .map((count, index) =>
        (index % 2 === 0 ? '1' : '0').repeat(Number(count)),
      )
      .join(''),
  );
}

/** `widths`: as in `renderBarWidths`, but bars only, with narrow spaces. */
export function renderSpacedBars(widths: string): Glyph {
  return renderBarWidths([...widths].join('n'));
}

/** `modules`: 1 bar, 0 space. A faint underline shows spaces at either end. */
export function renderBarModules(modules: string): Glyph {
  const codeWidth = modules.length * MODULE_WIDTH;
  const bars = [...modules.matchAll(/1+/g)].map(bar =>
    createRectangle(
      SIDE_MARGIN + bar.index * MODULE_WIDTH,
      12,
      bar[0].length * MODULE_WIDTH,
      68,
    ),
  );
  return {
    width: codeWidth + 2 * SIDE_MARGIN,
    glyphAsset: bars.join(''),
    guidePath: createRectangle(SIDE_MARGIN, 84, codeWidth, 5),
  };
}

/** `bars`: 1 tall, 0 short; or F full, A ascender, D descender, T tracker. */
export function renderPostalBars(bars: string): Glyph {
  const extents = {
    1: [14, 86],
    0: [56, 86],
    F: [14, 86],
    A: [14, 62],
    D: [38, 86],
    T: [38, 62],
  };
  return {
    width: getPostalCodeWidth(bars.length),
    glyphAsset: repeatPath(bars.length, index => {
      const [top, bottom] = getRequired(extents, bars[index]);
      return createPostalBar(index, top, bottom);
    }),
  };
}

/** `positions`: 1 bar, 0 gap. A faint tick marks every position. */
export function renderZielcode(positions: string): Glyph {
  return {
    width: getPostalCodeWidth(positions.length),
    glyphAsset: repeatPath(positions.length, index =>
      positions[index] === '1' ? createPostalBar(index, 14, 72) : '',
    ),
    guidePath: repeatPath(positions.length, index =>
      createPostalBar(index, 78, 86),
    ),
  };
}

function createPostalBar(index: number, top: number, bottom: number): string {
  const left = (index + 1) * POSTAL_BAR_PITCH - POSTAL_BAR_WIDTH / 2;
  return createRectangle(left, top, POSTAL_BAR_WIDTH, bottom - top);
}

function getPostalCodeWidth(barCount: number): number {
  return (barCount + 1) * POSTAL_BAR_PITCH;
}
