import {magvar} from 'magvar';
import type {LatLon} from '../coordinates/types';
import {normalizeBearing} from '../geodesy/angles';

/** The direction in which the top of the phone points, from true north. */
export interface Heading {
  source: 'compass' | 'course' | 'north-up';
  headingDeg: number;
}

interface HeadingInputs {
  magneticHeadingDeg: number | null;
  declinationDeg: number;
  speedMps: number | null;
  courseDeg: number | null;
}

/** Below a slow walk, the GPS course is noise. */
const MIN_COURSE_SPEED_MPS = 0.7;

/** Returns the angle from true to magnetic north (World Magnetic Model), positive towards the east. */
export function calculateDeclination(point: LatLon, date: Date): number {
  return magvar(point.lat, point.lon, 0, date);
}

export function selectHeading({
  magneticHeadingDeg,
  declinationDeg,
  speedMps,
  courseDeg,
}: HeadingInputs): Heading {
  if (magneticHeadingDeg !== null) {
    return {
      source: 'compass',
      headingDeg: normalizeBearing(magneticHeadingDeg + declinationDeg),
    };
  }
  const isMoving = speedMps !== null && speedMps >= MIN_COURSE_SPEED_MPS;
  // Android reports a missing course as exactly 0.
  if (isMoving && courseDeg !== null && courseDeg !== 0) {
    return {source: 'course', headingDeg: courseDeg};
  }
  return {source: 'north-up', headingDeg: 0};
}

/** Returns the equivalent of `angleDeg` within 180° of `referenceDeg`. */
export function unwrapAngle(angleDeg: number, referenceDeg: number): number {
  return referenceDeg + normalizeBearing(angleDeg - referenceDeg + 180) - 180;
}
