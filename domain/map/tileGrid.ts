import type {MapResolution} from './mapResolution';
import {MAX_TILE_ZOOMS, TILE_IMAGE_SIZE_PX} from './tileSource';
import type {TileSourceId} from './tileSource';

export interface TileGrid {
  /** Displayed size of a tile in CSS pixels. */
  tileSizePx: number;
  /** Tile zoom minus map zoom. */
  zoomOffset: number;
  /** Highest map zoom. Both base layers have tiles of full density up to it. */
  maxZoom: number;
}

/** 1, 2 and 3 tile pixels per CSS pixel at every integer map zoom. */
export const TILE_GRIDS: Record<MapResolution, TileGrid> = {
  low: {tileSizePx: TILE_IMAGE_SIZE_PX, zoomOffset: 0, maxZoom: 18},
  normal: {tileSizePx: TILE_IMAGE_SIZE_PX / 2, zoomOffset: 1, maxZoom: 18},
  high: {tileSizePx: TILE_IMAGE_SIZE_PX / 3, zoomOffset: 2, maxZoom: 17},
};

export const MIN_ZOOM = 2;

/** At normal resolution this is tile zoom 16, swisstopo's 1:25,000 series. */
export const INITIAL_ZOOM = 15;

/**
 * Width of the world in CSS pixels at map zoom `zoom`. It is the usual
 * 256 · 2^zoom at low and normal resolution and 4/3 of that at high resolution,
 * because no integer zoom offset compensates for a tile size of 256/3.
 */
export function getWorldSizePx(grid: TileGrid, zoom: number): number {
  return grid.tileSizePx * 2 ** (zoom + grid.zoomOffset);
}

/** Inverse of `getWorldSizePx`. */
export function getZoomForWorldSize(
  grid: TileGrid,
  worldSizePx: number,
): number {
  return Math.log2(worldSizePx / grid.tileSizePx) - grid.zoomOffset;
}

/** Highest map zoom for which `sourceId` has tiles; above it they are enlarged. */
export function getMaxNativeZoom(
  grid: TileGrid,
  sourceId: TileSourceId,
): number {
  return MAX_TILE_ZOOMS[sourceId] - grid.zoomOffset;
}
