import {Resvg} from '@resvg/resvg-js';
import {TILE_IMAGE_SIZE_PX} from '../../domain/map/tileSource';
import type {TileAddress, TileSourceId} from '../../domain/map/tileSource';
import {drawTile} from './drawTile';
import type {Square} from './marchingSquares';
import {TERRAIN_PERIOD} from './terrain';

const TERRAIN_ZOOM = 16;
/** The landscape is to scale between these tile zooms and repeats beyond them. */
const MIN_DRAWN_ZOOM = 15;
const MAX_DRAWN_ZOOM = 17;

const pngCache = new Map<string, Buffer>();

export function getTilePng(sourceId: TileSourceId, tile: TileAddress): Buffer {
  const square = getTerrainSquare(tile);
  const cacheKey = JSON.stringify([sourceId, square]);
  const png =
    pngCache.get(cacheKey) ?? renderPng(square, drawTile(sourceId, square));
  pngCache.set(cacheKey, png);
  return png;
}

export function getWhitePng(): Buffer {
  return renderPng(
    {left: 0, top: 0, size: 1},
    '<rect width="1" height="1" fill="white"/>',
  );
}

function getTerrainSquare({z, x, y}: TileAddress): Square {
  const drawnZoom = Math.min(Math.max(z, MIN_DRAWN_ZOOM), MAX_DRAWN_ZOOM);
  const size = TILE_IMAGE_SIZE_PX * 2 ** (TERRAIN_ZOOM - drawnZoom);
  return {
    left: (x * size) % TERRAIN_PERIOD,
    top: (y * size) % TERRAIN_PERIOD,
    size,
  };
}

function renderPng({left, top, size}: Square, content: string): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${size} ${size}">${content}</svg>`;
  return new Resvg(svg, {
    fitTo: {mode: 'width', value: TILE_IMAGE_SIZE_PX},
    font: {loadSystemFonts: false},
  })
    .render()
    .asPng();
}
