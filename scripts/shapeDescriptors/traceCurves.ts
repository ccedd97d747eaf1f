import type {Stroke} from '../../domain/symbolSearch/drawing';
import {EDGE_OFFSETS, getPixelPoint, NEIGHBOR_OFFSETS} from './pixelSet';
import type {PixelSet} from './pixelSet';

/** Shorter runs are artefacts of thinning at corners and junctions. */
const MIN_PIXEL_COUNT = 4;

/** Edge neighbours come first: a diagonal step would skip them. */
const STEP_OFFSETS = [...new Set([...EDGE_OFFSETS, ...NEIGHBOR_OFFSETS])];

/** Removes the run of pixels that continues `startKey` from `unvisited`, and returns it. */
function takeRun(unvisited: Set<number>, startKey: number): number[] {
  const findNeighbor = (key: number): number | undefined =>
    STEP_OFFSETS.map(offset => key + offset).find(neighbor =>
      unvisited.has(neighbor),
    );
  const run = [];
  let key = findNeighbor(startKey);
  while (key !== undefined) {
    unvisited.delete(key);
    run.push(key);
    key = findNeighbor(key);
  }
  return run;
}

/** Orders the pixels of curves that are one pixel wide into strokes. */
export function traceCurves(pixels: PixelSet): Stroke[] {
  const unvisited = new Set(pixels);
  const strokes: Stroke[] = [];
  for (const startKey of unvisited) {
    unvisited.delete(startKey);
    const backwardRun = takeRun(unvisited, startKey).reverse();
    const forwardRun = takeRun(unvisited, startKey);
    strokes.push([...backwardRun, startKey, ...forwardRun].map(getPixelPoint));
  }
  return strokes.filter(stroke => stroke.length >= MIN_PIXEL_COUNT);
}
