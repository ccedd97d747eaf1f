import {normalizeBearing} from './angles';
import {convertFromMetres} from './units';
import type {LengthUnit} from './units';

/** The unit for long distances; `size` counts metres or feet. */
export const LARGE_UNITS: Record<LengthUnit, {symbol: string; size: number}> = {
  m: {symbol: 'km', size: 1000},
  ft: {symbol: 'mi', size: 5280},
};

/** Formats `distanceM` as one compact value: `250 m`, `1.53 km`, `489 km`. */
export function formatDistance(distanceM: number, unit: LengthUnit): string {
  const length = convertFromMetres(distanceM, unit);
  const largeUnit = LARGE_UNITS[unit];
  if (Math.round(length) < largeUnit.size) {
    return `${Math.round(length)} ${unit}`;
  }
  const largeLength = length / largeUnit.size;
  const digits =
    largeLength < 100
      ? Math.max(largeLength, 1).toPrecision(3)
      : largeLength.toFixed(0);
  return `${digits} ${largeUnit.symbol}`;
}

/** Formats `distanceM` in metres or feet with one decimal, however long it is. */
export function formatPreciseDistance(
  distanceM: number,
  unit: LengthUnit,
): string {
  return `${convertFromMetres(distanceM, unit).toFixed(1)} ${unit}`;
}

/** Formats `distanceM` in kilometres or miles; null if it is less than one. */
export function formatLongDistance(
  distanceM: number,
  unit: LengthUnit,
): string | null {
  const {symbol, size} = LARGE_UNITS[unit];
  const length = convertFromMetres(distanceM, unit) / size;
  return length < 1 ? null : `${length.toFixed(3)} ${symbol}`;
}

/** Formats `bearingDeg` with one decimal, from `0.0°` to `359.9°`. */
export function formatBearing(bearingDeg: number): string {
  const roundedDeg = Math.round(bearingDeg * 10) / 10;
  return `${normalizeBearing(roundedDeg).toFixed(1)}°`;
}
