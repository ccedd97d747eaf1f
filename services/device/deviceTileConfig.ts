import {PUBLIC_TILE_URL_TEMPLATES} from '../TileConfig';
import type {TileConfig} from '../TileConfig';

export const deviceTileConfig: TileConfig = {
  urlTemplates: PUBLIC_TILE_URL_TEMPLATES,
  referrerPolicy: 'no-referrer',
};
