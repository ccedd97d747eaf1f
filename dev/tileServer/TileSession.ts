import {EventEmitter} from 'node:events';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {MAX_TILE_ZOOMS} from '../../domain/map/tileSource';
import type {TileAddress, TileSourceId} from '../../domain/map/tileSource';
import type {LoggedTileRequest, TileBehavior} from './protocol';
import {getTilePng, getWhitePng} from './tileImages';

const DELAY_MS = 20_000;

/** The behaviours and the request log of one client. */
export class TileSession {
  readonly requests: LoggedTileRequest[] = [];
  private readonly behaviors: Record<TileSourceId, TileBehavior> = {
    swiss: 'ok',
    trails: 'ok',
    osm: 'ok',
  };
  private readonly behaviorChanges = new EventEmitter().setMaxListeners(0);

  /** Also ends the delay of the requests that are waiting for `sourceId`. */
  setBehavior(sourceId: TileSourceId, behavior: TileBehavior): void {
    this.behaviors[sourceId] = behavior;
    this.behaviorChanges.emit(sourceId);
  }

  async serveTile(
    sourceId: TileSourceId,
    tile: TileAddress,
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const logEntry: LoggedTileRequest = {
      sourceId,
      ...tile,
      time: Date.now(),
      referer: request.headers.referer ?? null,
      result: 'pending',
    };
    this.requests.push(logEntry);
    response.on('close', () => {
      logEntry.result = response.headersSent ? response.statusCode : 'aborted';
    });

    if (this.behaviors[sourceId] === 'delay') {
      await this.waitForDelayEnd(sourceId);
    }
    const behavior = this.behaviors[sourceId];
    if (!isValidTile(sourceId, tile)) {
      response.writeHead(400).end();
    } else if (behavior === 'drop') {
      response.destroy();
    } else if (behavior === 'white') {
      sendPng(request, response, '"white"', getWhitePng());
    } else if (behavior === 'ok' || behavior === 'delay') {
      sendPng(request, response, '"map"', getTilePng(sourceId, tile));
    } else {
      response.writeHead(Number(behavior)).end();
    }
  }

  private waitForDelayEnd(sourceId: TileSourceId): Promise<void> {
    return new Promise(resolve => {
      this.behaviorChanges.once(sourceId, resolve);
      setTimeout(resolve, DELAY_MS).unref();
    });
  }
}

function isValidTile(sourceId: TileSourceId, {z, x, y}: TileAddress): boolean {
  return (
    [z, x, y].every(index => Number.isInteger(index) && index >= 0) &&
    z <= MAX_TILE_ZOOMS[sourceId] &&
    Math.max(x, y) < 2 ** z
  );
}

/** Clients cache `png` but revalidate it, so a new behaviour applies at once. */
function sendPng(
  request: IncomingMessage,
  response: ServerResponse,
  etag: string,
  png: Buffer,
): void {
  const headers = {'Cache-Control': 'max-age=0', ETag: etag};
  if (request.headers['if-none-match'] === etag) {
    response.writeHead(304, headers).end();
  } else {
    response.writeHead(200, {...headers, 'Content-Type': 'image/png'}).end(png);
  }
}
