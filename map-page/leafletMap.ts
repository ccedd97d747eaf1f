import * as L from 'leaflet';
import type {LatLon} from '../domain/coordinates/types';
import type {Viewport} from '../domain/map/mapLayer';
import {unwrapLongitude} from '../domain/map/mercator';
import {
  getWorldSizePx,
  getZoomForWorldSize,
  MIN_ZOOM,
} from '../domain/map/tileGrid';
import type {TileGrid} from '../domain/map/tileGrid';

export function createLeafletMap(grid: TileGrid): L.Map {
  const isAnimated = !isMotionReduced();
  return L.map('map', {
    // The projection takes its world size from `grid`. With Leaflet's default,
    // tiles of 256/3 px would be drawn at the wrong location.
    crs: L.Util.extend({}, L.CRS.EPSG3857, {
      scale: (zoom: number) => getWorldSizePx(grid, zoom),
      zoom: (worldSizePx: number) => getZoomForWorldSize(grid, worldSizePx),
    }),
    minZoom: MIN_ZOOM,
    maxZoom: grid.maxZoom,
    bounceAtZoomLimits: false,
    // Leaflet enables this by detecting Safari, which the app's User-Agent hides.
    tapHold: true,
    // `Camera` handles resizing.
    trackResize: false,
    // The app draws all controls, so the page contains no link.
    attributionControl: false,
    zoomControl: false,
    // A replaced layer is removed once the last new tile has loaded; a tile
    // that is still fading in would expose the backdrop.
    fadeAnimation: false,
    zoomAnimation: isAnimated,
    inertia: isAnimated,
  });
}

export function isMotionReduced(): boolean {
  return window.matchMedia('(prefers-reduced-motion: reduce)').matches;
}

export function getViewport(map: L.Map): Viewport {
  return {center: convertToLatLon(map.getCenter()), zoom: map.getZoom()};
}

export function convertToLatLon(latLng: L.LatLng): LatLon {
  const {lat, lng} = latLng.wrap();
  return {lat, lon: lng};
}

/** Locates `point` on the copy of the world that is nearest to `referenceLon`. */
export function convertToLatLng(point: LatLon, referenceLon: number): L.LatLng {
  return L.latLng(point.lat, unwrapLongitude(point.lon, referenceLon));
}
