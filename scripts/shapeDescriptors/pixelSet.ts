import type {Point} from '../../domain/symbolSearch/drawing';

/** Exceeds the width of every bitmap, so that neighbours never wrap around a row. */
const ROW_STRIDE = 4096;

/** A binary image as the keys of its ink pixels. Adding two keys adds their coordinates. */
export type PixelSet = ReadonlySet<number>;

export function getPixelKey(x: number, y: number): number {
  return y * ROW_STRIDE + x;
}

export function getPixelPoint(key: number): Point {
  return {x: key % ROW_STRIDE, y: Math.floor(key / ROW_STRIDE)};
}

/** Clockwise from north; the even indices share an edge with the centre. */
export const NEIGHBOR_OFFSETS = [
  getPixelKey(0, -1),
  getPixelKey(1, -1),
  getPixelKey(1, 0),
  getPixelKey(1, 1),
  getPixelKey(0, 1),
  getPixelKey(-1, 1),
  getPixelKey(-1, 0),
  getPixelKey(-1, -1),
];

export const EDGE_OFFSETS = NEIGHBOR_OFFSETS.filter(
  (_, index) => index % 2 === 0,
);

export function filterPixels(
  pixels: PixelSet,
  predicate: (key: number) => boolean,
): PixelSet {
  return new Set([...pixels].filter(predicate));
}

/** Splits `pixels` into its 8-connected components. */
export function listComponents(pixels: PixelSet): PixelSet[] {
  const unvisited = new Set(pixels);
  const components: PixelSet[] = [];
  for (const seed of unvisited) {
    const component = new Set([seed]);
    for (const key of component) {
      unvisited.delete(key);
      for (const offset of NEIGHBOR_OFFSETS) {
        if (unvisited.has(key + offset)) {
          component.add(key + offset);
        }
      }
    }
    components.push(component);
  }
  return components;
}

export function findBoundary(pixels: PixelSet): PixelSet {
  return filterPixels(pixels, key =>
    EDGE_OFFSETS.some(offset => !pixels.has(key + offset)),
  );
}

function listDiscOffsets(radius: number): number[] {
  const offsets = [];
  for (let y = -radius; y <= radius; y++) {
    for (let x = -radius; x <= radius; x++) {
      if (Math.hypot(x, y) <= radius) {
        offsets.push(getPixelKey(x, y));
      }
    }
  }
  return offsets;
}

/** Keeps the centres of the discs of integer `radius` that fit into `pixels`. */
export function erodePixels(pixels: PixelSet, radius: number): PixelSet {
  const offsets = listDiscOffsets(radius);
  return filterPixels(pixels, key =>
    offsets.every(offset => pixels.has(key + offset)),
  );
}

/** Adds every pixel within integer `radius` of `pixels`. */
export function dilatePixels(pixels: PixelSet, radius: number): PixelSet {
  const offsets = listDiscOffsets(radius);
  const dilated = new Set(pixels);
  for (const key of findBoundary(pixels)) {
    offsets.forEach(offset => dilated.add(key + offset));
  }
  return dilated;
}
