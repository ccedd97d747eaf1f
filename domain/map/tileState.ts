/**
 * - `no-coverage`: the server has no map data for the tile.
 * - `refused`: status 403.
 * - `rate-limited`: status 429.
 * - `unavailable`: any other status, a timeout or a dropped connection.
 */
export type TileFailureReason =
  'no-coverage' | 'refused' | 'rate-limited' | 'unavailable';

export type TileOutcome = 'loaded' | TileFailureReason;
export type TileState = 'pending' | TileOutcome;

/** `incomplete`: no tile is pending, and at least one is unavailable. */
export type TileProgress = 'loading' | 'incomplete' | 'complete';

/** swisstopo's white tile has 668 bytes; a tile with map data has 13–43 kB. */
export const MAX_BLANK_TILE_BYTE_COUNT = 2048;

/** Allows for JPEG quantization. */
const MIN_WHITE_CHANNEL_VALUE = 250;

export function classifyErrorStatus(httpStatus: number): TileFailureReason {
  switch (httpStatus) {
    case 403:
      return 'refused';
    case 429:
      return 'rate-limited';
    default:
      return 'unavailable';
  }
}

/** True if every pixel of `rgbaValues` is opaque white. */
export function isWhiteImage(rgbaValues: Uint8ClampedArray): boolean {
  return rgbaValues.every(value => value >= MIN_WHITE_CHANNEL_VALUE);
}

/**
 * Decides whether a source has failed as a whole. One 403 or 429 suffices.
 * Other failures must affect `centerTile` and most of `visibleTiles`, so that
 * one lost request or one white tile on a glacier does not switch the layer.
 */
export function detectSourceFailure(
  centerTile: TileState,
  visibleTiles: readonly TileState[],
): TileFailureReason | null {
  if (visibleTiles.includes('refused')) {
    return 'refused';
  }
  if (visibleTiles.includes('rate-limited')) {
    return 'rate-limited';
  }
  const isMajorityFailed =
    visibleTiles.filter(isFailed).length > visibleTiles.length / 2;
  return isFailed(centerTile) && isMajorityFailed ? centerTile : null;
}

export function getTileProgress(tiles: readonly TileState[]): TileProgress {
  if (tiles.includes('pending')) {
    return 'loading';
  }
  return tiles.includes('unavailable') ? 'incomplete' : 'complete';
}

function isFailed(state: TileState): state is TileFailureReason {
  return state !== 'pending' && state !== 'loaded';
}
