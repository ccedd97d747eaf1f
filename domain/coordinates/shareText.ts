import {formatDegreesMinutes} from './formats/degreesMinutes';
import type {LatLon} from './types';

const LINK_ZOOM = 17;
const LINK_DECIMAL_COUNT = 5;

/** Returns `point` in degrees and minutes, then an OpenStreetMap link to it. */
export function formatShareText(point: LatLon): string {
  const lat = point.lat.toFixed(LINK_DECIMAL_COUNT);
  const lon = point.lon.toFixed(LINK_DECIMAL_COUNT);
  const url = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${LINK_ZOOM}/${lat}/${lon}`;
  return `${formatDegreesMinutes(point)}\n${url}`;
}
