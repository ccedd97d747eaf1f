import {selectMapLayer} from './mapLayer';

const ZURICH = {lat: 47.37212, lon: 8.54268};

describe('selectMapLayer', () => {
  it.each([
    [47.37212, 8.54268, 'swiss'],
    [45.8, 5.9, 'swiss'],
    [47.9, 10.6, 'swiss'],
    [45.799, 8, 'osm'],
    [47.901, 8, 'osm'],
    [47, 5.899, 'osm'],
    [47, 10.601, 'osm'],
    [-47, 8, 'osm'],
  ])('at %d, %d selects %s', (lat, lon, expected) => {
    const viewport = {center: {lat, lon}, zoom: 15};

    expect(selectMapLayer(viewport, {hasSwissTiles: true})).toBe(expected);
  });

  it('falls back to OSM when no Swiss tiles return', () => {
    const viewport = {center: ZURICH, zoom: 15};

    expect(selectMapLayer(viewport, {hasSwissTiles: false})).toBe('osm');
  });

  it('selects OSM for a view of the whole continent', () => {
    const viewport = {center: ZURICH, zoom: 6};

    expect(selectMapLayer(viewport, {hasSwissTiles: true})).toBe('osm');
  });
});
