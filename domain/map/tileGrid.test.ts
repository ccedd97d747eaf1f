import {MAP_RESOLUTIONS} from './mapResolution';
import {
  getMaxNativeZoom,
  getWorldSizePx,
  getZoomForWorldSize,
  INITIAL_ZOOM,
  TILE_GRIDS,
} from './tileGrid';

describe('TILE_GRIDS', () => {
  it.each([
    ['low', 1],
    ['normal', 2],
    ['high', 3],
  ] as const)('%s has %d tile pixels per CSS pixel', (resolution, expected) => {
    const grid = TILE_GRIDS[resolution];
    const worldSizeInTilePixels = 256 * 2 ** (12 + grid.zoomOffset);

    expect(worldSizeInTilePixels / getWorldSizePx(grid, 12)).toBe(expected);
  });

  it('opens on tile zoom 16 at normal resolution', () => {
    expect(INITIAL_ZOOM + TILE_GRIDS.normal.zoomOffset).toBe(16);
  });

  it.each(MAP_RESOLUTIONS)('%s never enlarges a base layer', resolution => {
    const grid = TILE_GRIDS[resolution];

    expect(grid.maxZoom).toBeLessThanOrEqual(getMaxNativeZoom(grid, 'swiss'));
    expect(grid.maxZoom).toBeLessThanOrEqual(getMaxNativeZoom(grid, 'osm'));
  });
});

describe('getZoomForWorldSize', () => {
  it.each(MAP_RESOLUTIONS)('inverts getWorldSizePx at %s', resolution => {
    const grid = TILE_GRIDS[resolution];

    expect(getZoomForWorldSize(grid, getWorldSizePx(grid, 14))).toBe(14);
  });
});

describe('getMaxNativeZoom', () => {
  it("subtracts the zoom offset from the server's top zoom", () => {
    expect(getMaxNativeZoom(TILE_GRIDS.high, 'trails')).toBe(16);
  });
});
