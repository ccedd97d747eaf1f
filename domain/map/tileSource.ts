export const TILE_SOURCE_IDS = ['swiss', 'trails', 'osm'] as const;
export type TileSourceId = (typeof TILE_SOURCE_IDS)[number];

/** A tile of the Web Mercator XYZ grid. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Width and height of a tile image of every source. */
export const TILE_IMAGE_SIZE_PX = 256;

export const MAX_TILE_ZOOMS: Record<TileSourceId, number> = {
  swiss: 19,
  trails: 18,
  osm: 19,
};

/** Fills the `{z}`, `{x}` and `{y}` placeholders of `urlTemplate`. */
export function formatTileUrl(urlTemplate: string, tile: TileAddress): string {
  return urlTemplate
    .replace('{z}', String(tile.z))
    .replace('{x}', String(tile.x))
    .replace('{y}', String(tile.y));
}
