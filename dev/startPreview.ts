/** Serves the browser preview on loopback. The variable PORT overrides the port. */
import {readFileSync} from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';
import {loadConfig, mergeConfig, runServer} from 'metro';
import type {ReportableEvent} from 'metro';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8090);
const PREVIEW_URL = `http://${HOST}:${PORT}/`;
const BUNDLE_PATH = 'dev/main.bundle?platform=web';

function servePage(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  if (new URL(request.url ?? '', PREVIEW_URL).pathname !== '/') {
    next();
    return;
  }
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(readFileSync(path.join(__dirname, 'index.html')));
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
      unstable_extraMiddleware: [servePage],
    },
  );
  const bundleResponse = await fetch(PREVIEW_URL + BUNDLE_PATH);
  await bundleResponse.arrayBuffer();
  console.log(`Cachette is running at ${PREVIEW_URL}`);
}

startPreview();
