import type {LatLon} from '../coordinates/types';

export const MAP_LAYERS = ['swiss', 'osm'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export interface Viewport {
  center: LatLon;
  zoom: number;
}

const SWISS_BOUNDING_BOX = {south: 45.8, north: 47.9, west: 5.9, east: 10.6};

/** Below this map zoom, the Swiss map fills less than half of a phone screen. */
const MIN_SWISS_ZOOM = 7;

/** True if `viewport` shows the Swiss map, provided that its tiles return. */
export function isSwissViewport({center, zoom}: Viewport): boolean {
  return (
    zoom >= MIN_SWISS_ZOOM &&
    center.lat >= SWISS_BOUNDING_BOX.south &&
    center.lat <= SWISS_BOUNDING_BOX.north &&
    center.lon >= SWISS_BOUNDING_BOX.west &&
    center.lon <= SWISS_BOUNDING_BOX.east
  );
}

export function selectMapLayer(
  viewport: Viewport,
  {hasSwissTiles}: {hasSwissTiles: boolean},
): MapLayer {
  return hasSwissTiles && isSwissViewport(viewport) ? 'swiss' : 'osm';
}
