import {formatTileUrl} from '../../domain/map/tileSource';
import {deviceTileConfig} from './deviceTileConfig';

describe('deviceTileConfig', () => {
  it.each([
    [
      'swiss',
      'https://wmts.geo.admin.ch/1.0.0/ch.swisstopo.pixelkarte-farbe/default/current/3857/16/34323/22951.jpeg',
    ],
    [
      'trails',
      'https://wmts.geo.admin.ch/1.0.0/ch.swisstopo.swisstlm3d-wanderwege/default/current/3857/16/34323/22951.png',
    ],
    ['osm', 'https://tile.openstreetmap.org/16/34323/22951.png'],
  ] as const)('addresses a %s tile', (sourceId, expectedUrl) => {
    const urlTemplate = deviceTileConfig.urlTemplates[sourceId];

    expect(formatTileUrl(urlTemplate, {z: 16, x: 34323, y: 22951})).toBe(
      expectedUrl,
    );
  });

  it('sends no Referer', () => {
    expect(deviceTileConfig.referrerPolicy).toBe('no-referrer');
  });
});
