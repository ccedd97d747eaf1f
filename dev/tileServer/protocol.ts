/**
 * The HTTP interface of the fake tile server. Any string is a session id;
 * behaviours and request logs are separate for each session.
 *
 * - Tile origins: `GET /{sessionId}/{z}/{x}/{y}.png`
 * - Control origin: `POST /{sessionId}/{sourceId}/{behavior}`, and
 *   `GET /{sessionId}` for the session's `LoggedTileRequest[]`
 */
import type {TileAddress, TileSourceId} from '../../domain/map/tileSource';

export const TILE_BEHAVIORS = [
  'ok',
  'delay',
  '403',
  '429',
  '503',
  'white',
  'drop',
] as const;
export type TileBehavior = (typeof TILE_BEHAVIORS)[number];

export interface TileServerAddress {
  controlOrigin: string;
  /**
   * One port for each source: browsers open only six connections to an origin,
   * so a delayed source would otherwise stall the others.
   */
  tileOrigins: Record<TileSourceId, string>;
}

export interface TileServerSession extends TileServerAddress {
  sessionId: string;
}

export interface LoggedTileRequest extends TileAddress {
  sourceId: TileSourceId;
  /** Milliseconds since the Unix epoch. */
  time: number;
  referer: string | null;
  /** The HTTP status, or `aborted` if the connection closed without a response. */
  result: number | 'pending' | 'aborted';
}
