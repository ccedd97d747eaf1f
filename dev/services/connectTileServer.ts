import {TILE_SOURCE_IDS} from '../../domain/map/tileSource';
import type {TileSourceId} from '../../domain/map/tileSource';
import {PUBLIC_TILE_URL_TEMPLATES} from '../../services/TileConfig';
import type {TileConfig} from '../../services/TileConfig';
import {getPreviewOption, subscribeToPreviewOptions} from '../previewOptions';
import type {TileBehavior, TileServerSession} from '../tileServer/protocol';
import {createTileServerClient} from '../tileServer/tileServerClient';
import type {TileServerClient} from '../tileServer/tileServerClient';

declare global {
  interface Window {
    /** Written into the page by dev/startPreview.ts. */
    tileServerSession: TileServerSession;
  }
}

/** OSM's tile policy requires a Referer of a browser. */
const PUBLIC_TILE_CONFIG: TileConfig = {
  urlTemplates: PUBLIC_TILE_URL_TEMPLATES,
  referrerPolicy: 'origin',
};

/** Connects the preview options to the fake tile server and returns a getter of the tile URLs. */
export function connectTileServer(): () => TileConfig {
  const client = createTileServerClient(window.tileServerSession);
  TILE_SOURCE_IDS.forEach(sourceId => forwardBehaviorOption(client, sourceId));
  return () =>
    getPreviewOption('tileServer') === 'fake'
      ? client.tileConfig
      : PUBLIC_TILE_CONFIG;
}

function forwardBehaviorOption(
  client: TileServerClient,
  sourceId: TileSourceId,
): void {
  let sentBehavior: TileBehavior = 'ok';

  function sendChangedBehavior(): void {
    const behavior = getPreviewOption(`${sourceId}Tiles`);
    if (behavior !== sentBehavior) {
      sentBehavior = behavior;
      client.setBehavior(sourceId, behavior);
    }
  }

  sendChangedBehavior();
  subscribeToPreviewOptions(sendChangedBehavior);
}
