/** The icon's geometry, on the 108 dp canvas of an Android adaptive icon. */

export const CANVAS_SIZE = 108;

/** The centred square that a launcher shows; the margin serves its parallax. */
export const VISIBLE_SIZE = 72;
export const VISIBLE_OFFSET = (CANVAS_SIZE - VISIBLE_SIZE) / 2;

export const BACKGROUND_PATH = `M0,0H${CANVAS_SIZE}V${CANVAS_SIZE}H0Z`;

export const GRADIENT = {
  start: {x: 36, y: 20, color: '#028391'},
  end: {x: 72, y: 88, color: '#055083'},
};

export const FOREGROUND_COLOR = '#FFFFFF';

/** The background repaints this area, so that no contour shows through the pin. */
export const PIN_HOLE_PATH =
  'M54,41.4A6.6,6.6 0 0 0 54,54.6A6.6,6.6 0 0 0 54,41.4Z';

/** The pin's outline and its hole, for the even-odd fill rule. */
export const PIN_PATH =
  'M54,31A17,17 0 0 1 71,48C71,58.2 61.2,68 55.6,73.3A2.3,2.3 0 0 1 52.4,73.3' +
  'C46.8,68 37,58.2 37,48A17,17 0 0 1 54,31Z' +
  PIN_HOLE_PATH;

export const CONTOUR_STROKE = {width: 0.7, opacity: 0.24};

/** The contours enclose the tip of the pin. */
const CONTOUR_CENTER = {x: 54, y: 73};
const CONTOUR_COUNT = 10;
const CONTOUR_SPACING = 7.2;
const CONTOUR_ASPECT_RATIO = 1.3;
const CONTOUR_SEGMENT_COUNT = 24;

interface Point {
  x: number;
  y: number;
}

export function createContourPaths(): string[] {
  return Array.from({length: CONTOUR_COUNT}, (_, index) =>
    createSmoothPath(createContourPoints(index + 1)),
  );
}

/** An ellipse distorted by two harmonics whose phase shifts with `level`. */
function createContourPoints(level: number): Point[] {
  return Array.from({length: CONTOUR_SEGMENT_COUNT}, (_, index) => {
    const angleRad = (2 * Math.PI * index) / CONTOUR_SEGMENT_COUNT;
    const distortion =
      0.11 * Math.sin(3 * angleRad + 0.25 * level + 2) +
      0.06 * Math.sin(5 * angleRad - 0.4 * level);
    const radius = level * CONTOUR_SPACING * (1 + distortion);
    return {
      x: CONTOUR_CENTER.x + radius * Math.cos(angleRad) * CONTOUR_ASPECT_RATIO,
      y: CONTOUR_CENTER.y + radius * Math.sin(angleRad),
    };
  });
}

/** A closed quadratic B-spline over `controlPoints`. */
function createSmoothPath(controlPoints: Point[]): string {
  const midpoints = controlPoints.map((point, index) => {
    const nextPoint = controlPoints[(index + 1) % controlPoints.length];
    return {x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2};
  });
  const segments = controlPoints.map(
    (point, index) => `Q${formatPoint(point)} ${formatPoint(midpoints[index])}`,
  );
  return `M${formatPoint(midpoints[midpoints.length - 1])}${segments.join('')}Z`;
}

function formatPoint({x, y}: Point): string {
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}
