import type {ScalarField} from './terrain';

export interface Square {
  left: number;
  top: number;
  size: number;
}

interface Sample {
  x: number;
  y: number;
  value: number;
}

/** The four corners of one grid cell, clockwise. */
type Cell = readonly Sample[];

const CELLS_PER_SIDE = 32;
/** Lines just outside the square are wide enough to reach into it. */
const MARGIN_CELL_COUNT = 3;

export function sampleField(field: ScalarField, square: Square): Cell[] {
  const offsets = Array.from(
    {length: CELLS_PER_SIDE + 2 * MARGIN_CELL_COUNT + 1},
    (_, index) => ((index - MARGIN_CELL_COUNT) * square.size) / CELLS_PER_SIDE,
  );
  const rows = offsets.map(offsetY =>
    offsets.map(offsetX => {
      const x = square.left + offsetX;
      const y = square.top + offsetY;
      return {x, y, value: field(x, y)};
    }),
  );
  const cells: Cell[] = [];
  for (let row = 1; row < offsets.length; row++) {
    const [upper, lower] = [rows[row - 1], rows[row]];
    for (let right = 1; right < offsets.length; right++) {
      const left = right - 1;
      cells.push([upper[left], upper[right], lower[right], lower[left]]);
    }
  }
  return cells;
}

/** SVG path data of the line on which the field equals `level`. */
export function traceIsoline(cells: readonly Cell[], level = 0): string {
  return cells
    .filter(cell => cell.some(corner => corner.value < level))
    .map(cell => clipCell(cell, level).filter(({value}) => value === level))
    .map(formatSubpath)
    .join('');
}

/** SVG path data of the area in which the field is at least `level`. */
export function traceArea(cells: readonly Cell[], level = 0): string {
  return cells.map(cell => formatSubpath(clipCell(cell, level))).join('');
}

/** The polygon within `cell` where the interpolated value is at least `level`. */
function clipCell(cell: Cell, level: number): Sample[] {
  const polygon: Sample[] = [];
  cell.forEach((start, index) => {
    const end = cell[(index + 1) % cell.length];
    const isStartInside = start.value >= level;
    const isEndInside = end.value >= level;
    if (isStartInside) {
      polygon.push(start);
    }
    if (isStartInside !== isEndInside) {
      const ratio = (level - start.value) / (end.value - start.value);
      polygon.push({
        x: start.x + ratio * (end.x - start.x),
        y: start.y + ratio * (end.y - start.y),
        value: level,
      });
    }
  });
  return polygon;
}

function formatSubpath(points: readonly Sample[]): string {
  const pairs = points.map(({x, y}) => `${x.toFixed(2)},${y.toFixed(2)}`);
  return pairs.length === 0 ? '' : `M${pairs.join(' ')}`;
}
