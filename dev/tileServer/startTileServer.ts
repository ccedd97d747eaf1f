import {once} from 'node:events';
import {createServer} from 'node:http';
import type {RequestListener, Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {TILE_SOURCE_IDS} from '../../domain/map/tileSource';
import type {TileSourceId} from '../../domain/map/tileSource';
import {TILE_BEHAVIORS} from './protocol';
import type {TileServerAddress} from './protocol';
import {TileSession} from './TileSession';

interface TileServer {
  address: TileServerAddress;
  close(): void;
}

const LOOPBACK_HOST = '127.0.0.1';

/** Starts the fake tile server on ephemeral loopback ports; see protocol.ts. */
export async function startTileServer(): Promise<TileServer> {
  const sessions = new Map<string, TileSession>();
  const servers: Server[] = [];

  function getSession(sessionId: string): TileSession {
    const session = sessions.get(sessionId) ?? new TileSession();
    sessions.set(sessionId, session);
    return session;
  }

  async function startListener(listener: RequestListener): Promise<string> {
    const server = createServer((request, response) => {
      response.setHeader('Access-Control-Allow-Origin', '*');
      listener(request, response);
    });
    servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  }

  function startTileListener(sourceId: TileSourceId): Promise<string> {
    return startListener((request, response) => {
      const [sessionId, ...indexes] = getPathSegments(request.url);
      const [z, x, y] = indexes.map(Number);
      getSession(sessionId).serveTile(sourceId, {z, x, y}, request, response);
    });
  }

  const controlOrigin = await startListener((request, response) => {
    const [sessionId, sourceName, behaviorName] = getPathSegments(request.url);
    const sourceId = TILE_SOURCE_IDS.find(id => id === sourceName);
    const behavior = TILE_BEHAVIORS.find(name => name === behaviorName);
    if (request.method === 'GET') {
      response.writeHead(200, {'Content-Type': 'application/json'});
      response.end(JSON.stringify(getSession(sessionId).requests));
    } else if (sourceId && behavior) {
      getSession(sessionId).setBehavior(sourceId, behavior);
      response.writeHead(204).end();
    } else {
      response.writeHead(400).end();
    }
  });

  return {
    address: {
      controlOrigin,
      tileOrigins: {
        swiss: await startTileListener('swiss'),
        trails: await startTileListener('trails'),
        osm: await startTileListener('osm'),
      },
    },
    close() {
      servers.forEach(server => server.close().closeAllConnections());
    },
  };
}

function getPathSegments(path = '/'): string[] {
  return path.replace('.png', '').split('/').slice(1);
}
