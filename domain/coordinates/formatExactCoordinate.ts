import {calculateDistance} from '../geodesy/sphere';
import type {CoordinateFormatId} from './coordinateFormat';
import {COORDINATE_FORMATS} from './formatList';
import {parseCoordinate} from './parseCoordinate';
import type {LatLon} from './types';

const PREFERRED_FORMAT_IDS: CoordinateFormatId[] = [
  'dm',
  'dd',
  'lv95',
  'utm',
  'dms',
];
const TOLERANCE_M = 0.001;

/** Formats `point` in the most familiar format that keeps it to the millimetre. */
export function formatExactCoordinate(point: LatLon): string {
  for (const formatId of PREFERRED_FORMAT_IDS) {
    const text = COORDINATE_FORMATS[formatId].formatPoint(point);
    if (text.ok && isExactText(text.value, point)) {
      return text.value;
    }
  }
  return `${point.lat.toFixed(8)}, ${point.lon.toFixed(8)}`;
}

function isExactText(text: string, point: LatLon): boolean {
  const parsed = parseCoordinate(text);
  return parsed.ok && calculateDistance(parsed.value, point) < TOLERANCE_M;
}
