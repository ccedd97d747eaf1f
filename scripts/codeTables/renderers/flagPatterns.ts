/** Flag patterns in the unit square, with the hoist on the left. */
import type {Point} from '../pathData';

/** Convex and clockwise, as `clipPolygon` requires. */
type Region = Point[];

/** The first colour fills the flag; returns the regions of each further one. */
type FlagPattern = (colorCount: number, centerX: number) => Region[][];

export const UNIT_SQUARE = createBox(0, 0, 1, 1);

export const FLAG_PATTERNS: Record<string, FlagPattern> = {
  /** Equal stripes from the top. */
  h: count => mapOverlays(count, start => createBox(0, start, 1, 1)),
  /** Equal stripes from the hoist. */
  v: count => mapOverlays(count, start => createBox(start, 0, 1, 1)),
  /** Rising stripes from the top left. */
  diagonals: count =>
    mapOverlays(count, start =>
      parsePolygon(`${2 * start},0 2,0 0,2 0,${2 * start}`),
    ),
  /** Concentric rectangles from the outside; the innermost is a third wide. */
  nest: count =>
    mapOverlays(count, start => {
      const inset = (start * count) / (count - 1) / 3;
      return createBox(inset, inset, 1 - inset, 1 - inset);
    }),
  /** Quarters: top left, top right, bottom left, bottom right. */
  q: () => [
    [createBox(0.5, 0, 1, 0.5)],
    [createBox(0, 0.5, 0.5, 1)],
    [createBox(0.5, 0.5, 1, 1)],
  ],
  /** Triangles: top, fly, bottom, hoist. */
  triangles: () => [
    [parsePolygon('1,0 1,1 0.5,0.5')],
    [parsePolygon('1,1 0,1 0.5,0.5')],
    [parsePolygon('0,1 0,0 0.5,0.5')],
  ],
  /** Split from the top left to the bottom right: upper, lower. */
  falling: () => [[parsePolygon('0,0 1,1 0,1')]],
  /** Split from the bottom left to the top right: upper, lower. */
  rising: () => [[parsePolygon('1,0 1,1 0,1')]],
  diamond: () => [[parsePolygon('0.5,0 1,0.5 0.5,1 0,0.5')]],
  cross: (_, centerX) => [
    [
      createBox(centerX - 0.085, 0, centerX + 0.085, 1),
      createBox(0, 0.41, 1, 0.59),
    ],
  ],
  saltire: () => [
    [
      parsePolygon('-0.13,0 0.13,0 1.13,1 0.87,1'),
      parsePolygon('0.87,0 1.13,0 0.13,1 -0.13,1'),
    ],
  ],
  /** 4 × 4 squares, the first colour at the top left. */
  check: () => [
    [0, 0.25, 0.5, 0.75].flatMap((top, rowIndex) =>
      (rowIndex % 2 === 0 ? [0.25, 0.75] : [0, 0.5]).map(left =>
        createBox(left, top, left + 0.25, top + 0.25),
      ),
    ),
  ],
  /** Five small crosses, set like the five of a die. */
  crosses: () => [
    parsePolygon('0.22,0.23 0.78,0.23 0.5,0.5 0.22,0.77 0.78,0.77').flatMap(
      ([x, y]) => [
        createBox(x - 0.11, y - 0.045, x + 0.11, y + 0.045),
        createBox(x - 0.037, y - 0.135, x + 0.037, y + 0.135),
      ],
    ),
  ],
};

/** Parses `points` in the format of an SVG polygon: `x,y x,y x,y`. */
export function parsePolygon(points: string): Point[] {
  return points.split(' ').map(point => {
    const [x, y] = point.split(',').map(Number);
    return [x, y];
  });
}

function createBox(
  left: number,
  top: number,
  right: number,
  bottom: number,
): Region {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

/** Calls `createRegion` with 1/`colorCount`, 2/`colorCount` and so on. */
function mapOverlays(
  colorCount: number,
  createRegion: (start: number) => Region,
): Region[][] {
  return Array.from({length: colorCount - 1}, (_, index) => [
    createRegion((index + 1) / colorCount),
  ]);
}
