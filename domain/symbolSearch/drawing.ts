/** The pad's size in pad units. A unit is about one point on a phone. */
export const PAD_WIDTH = 270;
export const PAD_HEIGHT = 216;

/** `y` grows downwards. */
export interface Point {
  x: number;
  y: number;
}

/** The points from touch-down to lift-off. A single point is a dot. */
export type Stroke = readonly Point[];

/** The strokes of one symbol. Their order and direction do not affect matching. */
export type Drawing = readonly Stroke[];

export interface Bounds {
  center: Point;
  width: number;
  height: number;
  /** The larger of `width` and `height`. */
  size: number;
}

export function hasStrokes(drawing: Drawing): boolean {
  return drawing.length > 0;
}

/** Scales `touch` from a view of `viewWidth` to pad units, and clamps it to the pad. */
export function convertToPadPoint(touch: Point, viewWidth: number): Point {
  const scale = PAD_WIDTH / viewWidth;
  return {
    x: Math.min(Math.max(touch.x * scale, 0), PAD_WIDTH),
    y: Math.min(Math.max(touch.y * scale, 0), PAD_HEIGHT),
  };
}

/** `points` must not be empty. */
export function measureBounds(points: readonly Point[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const {x, y} of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  const width = maxX - minX;
  const height = maxY - minY;
  return {
    center: {x: minX + width / 2, y: minY + height / 2},
    width,
    height,
    size: Math.max(width, height),
  };
}

export function measureDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function measureStrokeLength(stroke: Stroke): number {
  let length = 0;
  for (let index = 1; index < stroke.length; index++) {
    length += measureDistance(stroke[index - 1], stroke[index]);
  }
  return length;
}

export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

/**
 * Returns the ends of `stroke` and points `spacing` apart between them, which
 * removes smaller jitter. `spacing` must be positive.
 */
export function resampleStroke(stroke: Stroke, spacing: number): Stroke {
  let sample = stroke[0];
  const samples = [sample];
  for (const point of stroke) {
    let distance = measureDistance(sample, point);
    for (; distance > spacing; distance -= spacing) {
      sample = interpolatePoint(sample, point, spacing / distance);
      samples.push(sample);
    }
  }
  return stroke.length > 1 ? [...samples, stroke[stroke.length - 1]] : samples;
}
