/**
 * Intersections on the sphere. Each solves the spherical triangle of the two
 * origins and the crossing; an arc is a length in radians.
 */
import type {LatLon} from '../coordinates/types';
import {createFailure, createSuccess} from '../result';
import type {Result} from '../result';
import {convertToDegrees, convertToRadians} from './angles';
import type {BearingLine, Circle, Locus} from './locus';
import {findDegeneratePath} from './pointRelations';
import type {DegeneratePath} from './pointRelations';
import {
  calculateBearing,
  calculateDistance,
  EARTH_RADIUS_M,
  projectWaypoint,
} from './sphere';

interface IntersectionError {
  code:
    | DegeneratePath
    | 'bearings-diverge'
    | 'bearings-collinear'
    | 'circles-apart'
    | 'circles-nested'
    | 'bearing-misses-circle';
}

export type IntersectionResult = Result<LatLon[], IntersectionError>;

const {abs, asin, atan, atan2, cos, max, PI, sin, sqrt} = Math;

/** Curves that miss each other by less than 1 cm touch. */
const TOLERANCE_ARC = 0.01 / EARTH_RADIUS_M;
const TOLERANCE_SINE = 1e-7;
/** Even parallel lines meet after 10,000 km; such a crossing does not count. */
const MAX_BEARING_ARC = 9_000_000 / EARTH_RADIUS_M;

/** Returns the one or two points that lie on both `first` and `second`. */
export function intersectLoci(first: Locus, second: Locus): IntersectionResult {
  if (first.kind === 'bearing') {
    return second.kind === 'bearing'
      ? intersectBearings(first, second)
      : intersectBearingAndCircle(first, second);
  }
  return second.kind === 'circle'
    ? intersectCircles(first, second)
    : intersectBearingAndCircle(second, first);
}

function intersectBearings(
  first: BearingLine,
  second: BearingLine,
): IntersectionResult {
  const degeneratePath = findDegeneratePath(first.origin, second.origin);
  if (degeneratePath) {
    return createFailure({code: degeneratePath});
  }
  const baseArc = measureArc(first.origin, second.origin);
  const firstAngle = measureAngle(first, second.origin);
  const secondAngle = -measureAngle(second, first.origin);
  if (max(abs(sin(firstAngle)), abs(sin(secondAngle))) < TOLERANCE_SINE) {
    return createFailure({code: 'bearings-collinear'});
  }
  const firstArc = solveSide(baseArc, firstAngle, secondAngle);
  const secondArc = solveSide(baseArc, secondAngle, firstAngle);
  const isOnSameSide = sin(firstAngle) * sin(secondAngle) > -TOLERANCE_SINE;
  const isAhead = [firstArc, secondArc].every(
    arc => arc > -TOLERANCE_ARC && arc < MAX_BEARING_ARC,
  );
  if (!isOnSameSide || !isAhead) {
    return createFailure({code: 'bearings-diverge'});
  }
  return createSuccess([projectAlong(first, firstArc)]);
}

/** The cotangent formula: the side beside `nearAngle`, opposite `farAngle`. */
function solveSide(
  baseArc: number,
  nearAngle: number,
  farAngle: number,
): number {
  return atan(
    (sin(baseArc) * sin(farAngle)) /
      (sin(nearAngle) * cos(farAngle) +
        cos(nearAngle) * sin(farAngle) * cos(baseArc)),
  );
}

/** Returns the crossing left of the line from `first` to `second`, then the right one. */
function intersectCircles(first: Circle, second: Circle): IntersectionResult {
  const degeneratePath = findDegeneratePath(first.origin, second.origin);
  if (degeneratePath) {
    return createFailure({code: degeneratePath});
  }
  const baseArc = measureArc(first.origin, second.origin);
  const firstArc = first.radiusM / EARTH_RADIUS_M;
  const secondArc = second.radiusM / EARTH_RADIUS_M;
  const semiperimeter = (baseArc + firstArc + secondArc) / 2;
  if (baseArc > semiperimeter + TOLERANCE_ARC / 2 || semiperimeter > PI) {
    return createFailure({code: 'circles-apart'});
  }
  if (max(firstArc, secondArc) > semiperimeter + TOLERANCE_ARC / 2) {
    return createFailure({code: 'circles-nested'});
  }
  // The half-angle formula stays accurate for sides of a few metres.
  const halfAngle = atan2(
    sqrt(max(0, sin(semiperimeter - baseArc) * sin(semiperimeter - firstArc))),
    sqrt(max(0, sin(semiperimeter) * sin(semiperimeter - secondArc))),
  );
  const angleDeg = convertToDegrees(2 * halfAngle);
  const baseBearingDeg = calculateBearing(first.origin, second.origin);
  const points = [-angleDeg, angleDeg].map(offsetDeg =>
    projectWaypoint(first.origin, baseBearingDeg + offsetDeg, first.radiusM),
  );
  return createSuccess(mergeTangentPoints(points));
}

/** Returns the nearer crossing first. */
function intersectBearingAndCircle(
  line: BearingLine,
  circle: Circle,
): IntersectionResult {
  const baseArc = measureArc(line.origin, circle.origin);
  const angle = measureAngle(line, circle.origin);
  const radiusArc = circle.radiusM / EARTH_RADIUS_M;
  const crossTrackArc = abs(asin(sin(baseArc) * sin(angle)));
  if (crossTrackArc > Math.min(radiusArc, PI - radiusArc) + TOLERANCE_ARC) {
    return createFailure({code: 'bearing-misses-circle'});
  }
  const alongTrackArc = atan2(sin(baseArc) * cos(angle), cos(baseArc));
  const halfChordArc = atan2(
    sqrt(
      max(0, sin(radiusArc + crossTrackArc) * sin(radiusArc - crossTrackArc)),
    ),
    cos(radiusArc),
  );
  const points = [alongTrackArc - halfChordArc, alongTrackArc + halfChordArc]
    .map(wrapArc)
    .filter(arc => arc > -TOLERANCE_ARC)
    .sort((left, right) => left - right)
    .map(arc => projectAlong(line, arc));
  return points.length > 0
    ? createSuccess(mergeTangentPoints(points))
    : createFailure({code: 'bearing-misses-circle'});
}

function measureArc(from: LatLon, to: LatLon): number {
  return calculateDistance(from, to) / EARTH_RADIUS_M;
}

/** Returns the clockwise angle from the direction of `target` to `line`. */
function measureAngle(line: BearingLine, target: LatLon): number {
  return convertToRadians(
    line.bearingDeg - calculateBearing(line.origin, target),
  );
}

/** Wraps `arc` into −π…π. */
function wrapArc(arc: number): number {
  return atan2(sin(arc), cos(arc));
}

function projectAlong(line: BearingLine, arc: number): LatLon {
  return projectWaypoint(line.origin, line.bearingDeg, arc * EARTH_RADIUS_M);
}

function mergeTangentPoints(points: LatLon[]): LatLon[] {
  const isTangent =
    points.length === 2 && measureArc(points[0], points[1]) < TOLERANCE_ARC;
  return isTangent ? [points[0]] : points;
}
