import {getHemisphere} from './axis';
import type {Axis, Hemisphere} from './axis';
import type {LatLon} from './types';

/** Decimal degrees; degrees and minutes; degrees, minutes and seconds. */
export type AngleNotation = 'dd' | 'dm' | 'dms';

interface FormattedAngle {
  hemisphere: Hemisphere;
  /** The angle without its sign, such as `008° 32.561'`. */
  magnitude: string;
}

/** How many units of the last displayed digit make one degree. */
const STEPS_PER_DEGREE: Record<AngleNotation, number> = {
  dd: 100_000,
  dm: 60_000,
  dms: 3_600_000,
};
const DEGREE_DIGIT_COUNT: Record<Axis, number> = {lat: 2, lon: 3};
const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Formats one axis. `angleDeg` is rounded before it is split into degrees,
 * minutes and seconds, so that 59.9996' carries into the degrees.
 */
export function formatAngle(
  angleDeg: number,
  axis: Axis,
  notation: AngleNotation,
): FormattedAngle {
  const stepCount = Math.round(Math.abs(angleDeg) * STEPS_PER_DEGREE[notation]);
  return {
    hemisphere: getHemisphere(axis, angleDeg < 0 && stepCount > 0),
    magnitude: formatMagnitude(stepCount, axis, notation),
  };
}

/** Formats latitude and longitude, each after its hemisphere letter. */
export function formatAxes(
  point: LatLon,
  notation: AngleNotation,
): [string, string] {
  const lat = formatAngle(point.lat, 'lat', notation);
  const lon = formatAngle(point.lon, 'lon', notation);
  return [
    `${lat.hemisphere} ${lat.magnitude}`,
    `${lon.hemisphere} ${lon.magnitude}`,
  ];
}

function formatMagnitude(
  stepCount: number,
  axis: Axis,
  notation: AngleNotation,
): string {
  const stepsPerDegree = STEPS_PER_DEGREE[notation];
  const degrees = Math.floor(stepCount / stepsPerDegree);
  const remainder = stepCount % stepsPerDegree;
  if (notation === 'dd') {
    return `${degrees}.${padInteger(remainder, 5)}`;
  }
  const degreesText = `${padInteger(degrees, DEGREE_DIGIT_COUNT[axis])}°`;
  if (notation === 'dm') {
    return `${degreesText} ${formatThousandths(remainder)}'`;
  }
  const minutes = Math.floor(remainder / MILLISECONDS_PER_MINUTE);
  const secondsText = formatThousandths(remainder % MILLISECONDS_PER_MINUTE);
  return `${degreesText} ${padInteger(minutes, 2)}' ${secondsText}"`;
}

function formatThousandths(thousandths: number): string {
  const integerPart = padInteger(Math.floor(thousandths / 1000), 2);
  return `${integerPart}.${padInteger(thousandths % 1000, 3)}`;
}

function padInteger(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}
