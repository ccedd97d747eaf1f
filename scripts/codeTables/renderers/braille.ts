import type {Glyph} from '../../../domain/codeTables/types';
import {createCircle, getCenteredOffset} from '../pathData';
import type {Point} from '../pathData';

const CELL_WIDTH = 76;

/** `raisedDots` lists dots 1-2-3 (left column) and 4-5-6 (right column). */
export function renderSixDotCell(raisedDots: string): Glyph {
  return renderCell(raisedDots, ['123', '456'], 29);
}

/** Like `renderSixDotCell`, with dots 7 and 8 in a fourth row. */
export function renderEightDotCell(raisedDots: string): Glyph {
  return renderCell(raisedDots, ['1237', '4568'], 23);
}

function renderCell(
  raisedDots: string,
  columns: string[],
  pitch: number,
): Glyph {
  let glyphAsset = '';
  let guidePath = '';
  columns.forEach((column, columnIndex) => {
    [...column].forEach((dot, rowIndex) => {
      const center: Point = [
        CELL_WIDTH / 2 + getCenteredOffset(columnIndex, columns.length, pitch),
        50 + getCenteredOffset(rowIndex, column.length, pitch),
      ];
      if (raisedDots.includes(dot)) {
        glyphAsset += createCircle(center, pitch * 0.37);
      } else {
        guidePath += createCircle(center, pitch * 0.18);
      }
    });
  });
  return {width: CELL_WIDTH, glyphAsset, guidePath};
}
