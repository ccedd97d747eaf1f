import {parseCoordinate} from '../coordinates/parseCoordinate';
import type {LatLon} from '../coordinates/types';
import {transcribeSpelledCoordinate} from './spelledCoordinate';

const LATITUDE = '(?:n|s|north|nord|south|s[uü]e?d)';
const LONGITUDE = '(?:e|w|o|east|west|ost|est|ouest)';
const ANGLE = '\\d[\\d\\s°.,\'"]{3,18}';

/** A latitude and then a longitude, with the hemispheres before or after the numbers. */
const HEMISPHERE_PATTERNS = [
  `\\b${LATITUDE} ?${ANGLE}\\W{0,3}${LONGITUDE} ?${ANGLE}`,
  `\\b${ANGLE}${LATITUDE}\\W{1,3}${ANGLE}${LONGITUDE}\\b`,
].map(source => new RegExp(source, 'i'));

/** Decimal degrees and the Swiss grid. `parseCoordinate` alone would take any two numbers. */
const NUMBER_PAIR_PATTERNS = [
  /\.\d{3}[\d\s°',;-]+\.\d{3}/,
  /\b2\D?\d{3}\D?\d{3}\D{1,5}1\D?\d{3}\D?\d{3}\b/,
];

/** Returns whether `text` is laid out like a coordinate with hemispheres, valid or not. */
export function hasHemispheres(text: string): boolean {
  return HEMISPHERE_PATTERNS.some(pattern => pattern.test(text));
}

/** Returns the one valid coordinate that `text` gives in digits or in words. */
export function findCoordinate(text: string): LatLon | null {
  const hasDigitCoordinate =
    hasHemispheres(text) ||
    NUMBER_PAIR_PATTERNS.some(pattern => pattern.test(text));
  const coordinateText = hasDigitCoordinate
    ? text
    : transcribeSpelledCoordinate(text);
  if (coordinateText === null) {
    return null;
  }
  const result = parseCoordinate(coordinateText);
  return result.ok ? result.value : null;
}
