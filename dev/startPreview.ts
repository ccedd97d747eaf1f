/**
 * Serves the browser preview and the fake tile server on loopback. The variable
 * PORT overrides the preview's port.
 */
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';
import {loadConfig, mergeConfig, runServer} from 'metro';
import type {ReportableEvent} from 'metro';
import type {TileServerAddress} from './tileServer/protocol';
import {startTileServer} from './tileServer/startTileServer';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8090);
const PREVIEW_URL = `http://${HOST}:${PORT}/`;
const BUNDLE_PATH = 'dev/main.bundle?platform=web';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

/** Serves index.html. Each load of it gets its own session on the fake tile server. */
function createPageMiddleware(
  tileServerAddress: TileServerAddress,
): Middleware {
  return (request, response, next) => {
    if (new URL(request.url ?? '', PREVIEW_URL).pathname !== '/') {
      next();
      return;
    }
    const session = {...tileServerAddress, sessionId: randomUUID()};
    const html = readFileSync(path.join(__dirname, 'index.html'), 'utf8');
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(html.replace('TILE_SERVER_SESSION', JSON.stringify(session)));
  };
}

function reportEvent(event: ReportableEvent): void {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  } else if (
    event.type === 'bundle_transform_progressed' &&
    process.stdout.isTTY
  ) {
    process.stdout.write(
      `${event.transformedFileCount} of ${event.totalFileCount} modules\r`,
    );
  }
}

async function startPreview(): Promise<void> {
  console.log('Building the preview. The first build takes up to a minute.');
  const tileServer = await startTileServer();
  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  await runServer(
    mergeConfig(config, {
      server: {port: PORT},
      reporter: {update: reportEvent},
    }),
    {
      host: HOST,
      unstable_extraMiddleware: [createPageMiddleware(tileServer.address)],
    },
  );
  const bundleResponse = await fetch(PREVIEW_URL + BUNDLE_PATH);
  await bundleResponse.arrayBuffer();
  console.log(`Cachette is running at ${PREVIEW_URL}`);
}

startPreview();
