import type {TileSourceId} from '../domain/map/tileSource';

export interface TileConfig {
  /** URLs with the placeholders `{z}`, `{x}` and `{y}`. */
  urlTemplates: Record<TileSourceId, string>;
  /** OSM's tile policy prohibits a Referer for apps and requires it of websites. */
  referrerPolicy: 'no-referrer' | 'origin';
}

const SWISSTOPO_URL = 'https://wmts.geo.admin.ch/1.0.0';
const SWISSTOPO_TILE_PATH = 'default/current/3857/{z}/{x}/{y}';

export const PUBLIC_TILE_URL_TEMPLATES: TileConfig['urlTemplates'] = {
  swiss: `${SWISSTOPO_URL}/ch.swisstopo.pixelkarte-farbe/${SWISSTOPO_TILE_PATH}.jpeg`,
  trails: `${SWISSTOPO_URL}/ch.swisstopo.swisstlm3d-wanderwege/${SWISSTOPO_TILE_PATH}.png`,
  osm: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
};
