import type {LatLon} from '../coordinates/types';
import {SPHERE, WGS84_ELLIPSOID} from './earthModels';
import {intersectLoci} from './intersection';
import type {Locus} from './locus';
import {calculateDistance} from './sphere';

const MAX_ITERATION_COUNT = 12;
const CONVERGENCE_M = 0.001;

/**
 * Returns the intersection on the WGS84 ellipsoid that corresponds to
 * `spherePoint`, or null where the loci barely touch and none is found. Each
 * step solves on the sphere, with the loci corrected for the current estimate.
 */
export function refineIntersection(
  first: Locus,
  second: Locus,
  spherePoint: LatLon,
): LatLon | null {
  let estimate = spherePoint;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const points = intersectLoci(
      correctLocus(first, estimate),
      correctLocus(second, estimate),
    );
    if (!points.ok) {
      return null;
    }
    const nextEstimate = findNearestPoint(points.value, estimate);
    if (calculateDistance(estimate, nextEstimate) < CONVERGENCE_M) {
      return nextEstimate;
    }
    estimate = nextEstimate;
  }
  return null;
}

/** Adds to `locus` what the sphere measures more than the ellipsoid at `point`. */
function correctLocus(locus: Locus, point: LatLon): Locus {
  const spherePath = SPHERE.measurePath(locus.origin, point);
  const ellipsoidPath = WGS84_ELLIPSOID.measurePath(locus.origin, point);
  return locus.kind === 'bearing'
    ? {
        ...locus,
        bearingDeg:
          locus.bearingDeg + spherePath.bearingDeg - ellipsoidPath.bearingDeg,
      }
    : {
        ...locus,
        radiusM: locus.radiusM + spherePath.distanceM - ellipsoidPath.distanceM,
      };
}

function findNearestPoint(points: LatLon[], target: LatLon): LatLon {
  return points.reduce((nearest, point) =>
    calculateDistance(point, target) < calculateDistance(nearest, target)
      ? point
      : nearest,
  );
}
