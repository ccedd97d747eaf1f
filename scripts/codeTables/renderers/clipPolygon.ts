import type {Point} from '../pathData';

/**
 * Returns the part of `subject` inside `clip` (Sutherland–Hodgman).
 * `clip` must be convex and run clockwise.
 */
export function clipPolygon(subject: Point[], clip: Point[]): Point[] {
  return clip.reduce(
    (polygon, edgeStart, index) =>
      clipToEdge(polygon, edgeStart, clip[(index + 1) % clip.length]),
    subject,
  );
}

function clipToEdge(
  polygon: Point[],
  [startX, startY]: Point,
  [endX, endY]: Point,
): Point[] {
  // Positive inside, and proportional to the distance from the edge.
  const getDepth = ([x, y]: Point): number =>
    (endX - startX) * (y - startY) - (endY - startY) * (x - startX);

  return polygon.flatMap((point, index) => {
    const nextPoint = polygon[(index + 1) % polygon.length];
    const depth = getDepth(point);
    const nextDepth = getDepth(nextPoint);
    const points = depth >= 0 ? [point] : [];
    if (depth * nextDepth < 0) {
      const ratio = depth / (depth - nextDepth);
      points.push([
        point[0] + ratio * (nextPoint[0] - point[0]),
        point[1] + ratio * (nextPoint[1] - point[1]),
      ]);
    }
    return points;
  });
}
