import {
  createMapStatus,
  createSourceFailure,
} from '../../test/fixtures/mapStatus';
import {selectMapNotice} from './mapNotice';

const ONLINE = {isOnline: true, showTrails: true};
const unavailable = createSourceFailure('unavailable');

describe('selectMapNotice', () => {
  it('has no notice for a loaded map', () => {
    expect(selectMapNotice(createMapStatus(), ONLINE)).toBeNull();
  });

  it('reports being offline before the page has a status', () => {
    expect(selectMapNotice(null, {...ONLINE, isOnline: false})).toBe('offline');
  });

  it.each([
    ['refused', 'osm-refused'],
    ['rate-limited', 'osm-rate-limited'],
    ['unavailable', 'osm-unavailable'],
  ] as const)('reports OSM %s before a Swiss failure', (reason, expected) => {
    const status = createMapStatus({
      layer: 'osm',
      failures: {swiss: unavailable, osm: createSourceFailure(reason)},
    });

    expect(selectMapNotice(status, ONLINE)).toBe(expected);
  });

  it('ignores an OSM failure while the Swiss map shows', () => {
    const status = createMapStatus({failures: {osm: unavailable}});

    expect(selectMapNotice(status, ONLINE)).toBeNull();
  });

  it('reports the fallback from the Swiss map', () => {
    const status = createMapStatus({
      layer: 'osm',
      failures: {swiss: unavailable},
    });

    expect(selectMapNotice(status, ONLINE)).toBe('swiss-unavailable');
  });

  it('ignores a Swiss failure outside the bounding box', () => {
    const status = createMapStatus({
      viewport: {center: {lat: 48.8566, lon: 2.3522}, zoom: 15},
      layer: 'osm',
      failures: {swiss: unavailable},
    });

    expect(selectMapNotice(status, ONLINE)).toBeNull();
  });

  it('does not report missing Swiss coverage as a problem', () => {
    const status = createMapStatus({
      layer: 'osm',
      failures: {swiss: createSourceFailure('no-coverage')},
    });

    expect(selectMapNotice(status, ONLINE)).toBeNull();
  });

  it.each([
    [true, 'trails-unavailable'],
    [false, null],
  ])(
    'with failed trails and showTrails %s gives %s',
    (showTrails, expected) => {
      const status = createMapStatus({failures: {trails: unavailable}});

      expect(selectMapNotice(status, {...ONLINE, showTrails})).toBe(expected);
    },
  );

  it('reports a retry in progress instead of its failure', () => {
    const status = createMapStatus({
      layer: 'osm',
      failures: {osm: {...unavailable, isRetryRequested: true}},
    });

    expect(selectMapNotice(status, ONLINE)).toBe('loading');
  });

  it('reports single missing tiles', () => {
    const status = createMapStatus({progress: 'incomplete'});

    expect(selectMapNotice(status, ONLINE)).toBe('tiles-missing');
  });
});
