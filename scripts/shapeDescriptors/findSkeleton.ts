import {findBoundary, NEIGHBOR_OFFSETS} from './pixelSet';
import type {PixelSet} from './pixelSet';

/** The second subiteration is the first one rotated by 180°. */
const SUBITERATION_OFFSETS = [
  NEIGHBOR_OFFSETS,
  NEIGHBOR_OFFSETS.map(offset => -offset),
];

function countTrue(...conditions: boolean[]): number {
  return conditions.filter(Boolean).length;
}

/** `neighbors` tells which of the eight neighbours are ink, clockwise from north. */
function isRemovable(neighbors: boolean[]): boolean {
  const [north, northEast, east, southEast, south, southWest, west, northWest] =
    neighbors;
  const componentCount = countTrue(
    !north && (northEast || east),
    !east && (southEast || south),
    !south && (southWest || west),
    !west && (northWest || north),
  );
  const pairCount = Math.min(
    countTrue(
      northWest || north,
      northEast || east,
      southEast || south,
      southWest || west,
    ),
    countTrue(
      north || northEast,
      east || southEast,
      south || southWest,
      west || northWest,
    ),
  );
  const isExposed = !(west && (south || southWest || !northWest));
  return componentCount === 1 && pairCount >= 2 && pairCount <= 3 && isExposed;
}

/** Thins `pixels` to centre lines one pixel wide (Guo–Hall thinning). */
export function findSkeleton(pixels: PixelSet): PixelSet {
  const skeleton = new Set(pixels);
  // Only a pixel whose neighbourhood has changed can have become removable.
  let candidates = new Set(findBoundary(pixels));
  while (candidates.size > 0) {
    const nextCandidates = new Set<number>();
    for (const offsets of SUBITERATION_OFFSETS) {
      const removableKeys = [...candidates].filter(
        key =>
          skeleton.has(key) &&
          isRemovable(offsets.map(offset => skeleton.has(key + offset))),
      );
      removableKeys.forEach(key => skeleton.delete(key));
      for (const key of removableKeys) {
        for (const offset of offsets) {
          if (skeleton.has(key + offset)) {
            candidates.add(key + offset);
            nextCandidates.add(key + offset);
          }
        }
      }
    }
    candidates = nextCandidates;
  }
  return skeleton;
}
