import {PUBLIC_TILE_URL_TEMPLATES, type TileConfig} from '../TileConfig';

export const deviceTileConfig: TileConfig = {
  urlTemplates: PUBLIC_TILE_URL_TEMPLATES,
  referrerPolicy: 'no-referrer',
};
