import type {LatLon} from '../coordinates/types';
import {convertToRadians} from './angles';
import type {Locus} from './locus';
import {calculateBearing, calculateDistance, projectWaypoint} from './sphere';

/** Two given points, what is drawn from them, and the points that result. */
export interface Construction {
  origins: [LatLon, LatLon];
  loci: Locus[];
  results: LatLon[];
}

/** A position in the sketch; north is up, so `y` grows southwards. */
export interface SketchPoint {
  x: number;
  y: number;
}

export interface Sketch {
  origins: SketchPoint[];
  results: SketchPoint[];
  /** Each ray ends outside the viewport. */
  rays: {start: SketchPoint; end: SketchPoint}[];
  circles: {center: SketchPoint; radius: number}[];
}

interface Viewport {
  width: number;
  height: number;
  padding: number;
}

const MIN_EXTENT_M = 1;

/** Fits `construction` into `viewport`, in an azimuthal equidistant projection. */
export function layoutSketch(
  {origins, loci, results}: Construction,
  viewport: Viewport,
): Sketch {
  const toPlane = (point: LatLon): SketchPoint =>
    projectToPlane(origins[0], point);
  const circles = loci.filter(locus => locus.kind === 'circle');
  const lines = loci.filter(locus => locus.kind === 'bearing');
  // Without a crossing, each ray stays in view for the distance between the origins.
  const targets =
    results.length > 0
      ? results
      : lines.map(({origin, bearingDeg}) =>
          projectWaypoint(origin, bearingDeg, calculateDistance(...origins)),
        );
  const circleCorners = circles.flatMap(({origin, radiusM}) => {
    const {x, y} = toPlane(origin);
    return [
      {x: x - radiusM, y: y - radiusM},
      {x: x + radiusM, y: y + radiusM},
    ];
  });
  const {scale, offset} = fitPoints(
    [...origins, ...targets].map(toPlane).concat(circleCorners),
    viewport,
  );

  function toViewport(point: LatLon): SketchPoint {
    const {x, y} = toPlane(point);
    return {x: x * scale + offset.x, y: y * scale + offset.y};
  }

  const rays = lines.map(({origin, bearingDeg}) => {
    // Aiming at a result keeps it on the ray where the projection bends the line.
    const target =
      results.find(
        result => calculateDistance(origin, result) > MIN_EXTENT_M,
      ) ?? projectWaypoint(origin, bearingDeg, MIN_EXTENT_M);
    const start = toViewport(origin);
    return {
      start,
      end: extendRay(start, toViewport(target), 2 * viewport.width),
    };
  });
  return {
    origins: origins.map(toViewport),
    results: results.map(toViewport),
    rays,
    circles: circles.map(({origin, radiusM}) => ({
      center: toViewport(origin),
      radius: radiusM * scale,
    })),
  };
}

function projectToPlane(center: LatLon, point: LatLon): SketchPoint {
  const distanceM = calculateDistance(center, point);
  const bearing = convertToRadians(calculateBearing(center, point));
  return {x: distanceM * Math.sin(bearing), y: -distanceM * Math.cos(bearing)};
}

function fitPoints(
  points: SketchPoint[],
  {width, height, padding}: Viewport,
): {scale: number; offset: SketchPoint} {
  const xRange = measureRange(points.map(point => point.x));
  const yRange = measureRange(points.map(point => point.y));
  const scale = Math.min(
    (width - 2 * padding) / xRange.extent,
    (height - 2 * padding) / yRange.extent,
  );
  return {
    scale,
    offset: {
      x: width / 2 - xRange.center * scale,
      y: height / 2 - yRange.center * scale,
    },
  };
}

function measureRange(values: number[]): {center: number; extent: number} {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {center: (min + max) / 2, extent: Math.max(max - min, MIN_EXTENT_M)};
}

function extendRay(
  start: SketchPoint,
  target: SketchPoint,
  length: number,
): SketchPoint {
  const angle = Math.atan2(target.y - start.y, target.x - start.x);
  return {
    x: start.x + length * Math.cos(angle),
    y: start.y + length * Math.sin(angle),
  };
}
