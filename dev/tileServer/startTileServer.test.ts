import {randomUUID} from 'node:crypto';
import {formatTileUrl, TILE_SOURCE_IDS} from '../../domain/map/tileSource';
import {MAX_BLANK_TILE_BYTE_COUNT} from '../../domain/map/tileState';
import {startTileServer} from './startTileServer';
import {createTileServerClient} from './tileServerClient';

const TILE = {z: 16, x: 34323, y: 22951};

let server;
let client;

beforeAll(async () => {
  server = await startTileServer();
});

beforeEach(() => {
  client = createClient();
});

afterAll(() => server.close());

function createClient() {
  return createTileServerClient({...server.address, sessionId: randomUUID()});
}

function fetchTile(sourceId, tile = TILE) {
  return fetch(formatTileUrl(client.tileConfig.urlTemplates[sourceId], tile));
}

async function fetchTileBytes(sourceId) {
  const response = await fetchTile(sourceId);
  return Buffer.from(await response.arrayBuffer());
}

describe('fake tile server', () => {
  it('serves a different image for each source', async () => {
    const images = await Promise.all(TILE_SOURCE_IDS.map(fetchTileBytes));

    expect(new Set(images.map(png => png.toString('base64'))).size).toBe(3);
  });

  it.each([403, 429, 503])('answers with status %d', async status => {
    await client.setBehavior('osm', String(status));

    expect((await fetchTile('osm')).status).toBe(status);
  });

  it('serves a white tile as small as that of swisstopo', async () => {
    await client.setBehavior('swiss', 'white');

    const png = await fetchTileBytes('swiss');

    expect(png.length).toBeLessThan(MAX_BLANK_TILE_BYTE_COUNT);
  });

  it('drops the connection', async () => {
    await client.setBehavior('osm', 'drop');

    await expect(fetchTile('osm')).rejects.toThrow('fetch failed');
  });

  it("answers 400 above a source's top zoom", async () => {
    expect((await fetchTile('trails', {...TILE, z: 19})).status).toBe(400);
  });

  it('keeps the behaviours of sessions apart', async () => {
    await createClient().setBehavior('osm', '503');

    expect((await fetchTile('osm')).status).toBe(200);
  });

  it('logs the requests of the session', async () => {
    await fetchTileBytes('osm');

    expect(await client.getRequests()).toMatchObject([
      {sourceId: 'osm', ...TILE, referer: null, result: 200},
    ]);
  });
});
