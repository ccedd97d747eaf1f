import {measureBounds, measureStrokeLength, PAD_HEIGHT} from './drawing';
import type {Drawing, Stroke} from './drawing';

/** In pad units: how far a fingertip slides during a tap. */
const MAX_TAP_SIZE = 8;

/** Stands in for the size of a smaller drawing, so that a single small ring can be a dot. */
const MIN_REFERENCE_SIZE = PAD_HEIGHT / 2;

// Relative to the size of the drawing.
const MAX_TICK_SIZE = 0.12;
const MAX_RING_SIZE = 0.35;

/** Stroke length over stroke size: 1 for a line, π for a circle, more for a scribble. */
const MIN_RING_LENGTH_RATIO = 2.2;
const MIN_RING_ASPECT_RATIO = 0.5;

/** A narrower drawing may be a row or a column that was drawn at a slant. */
const MAX_ROW_ASPECT_RATIO = 0.2;

export function isTap(stroke: Stroke): boolean {
  return measureBounds(stroke).size < MAX_TAP_SIZE;
}

function isPossibleDot(stroke: Stroke, drawingSize: number): boolean {
  const {width, height, size} = measureBounds(stroke);
  const isRound =
    Math.min(width, height) > MIN_RING_ASPECT_RATIO * size &&
    measureStrokeLength(stroke) > MIN_RING_LENGTH_RATIO * size;
  return size < drawingSize * (isRound ? MAX_RING_SIZE : MAX_TICK_SIZE);
}

function convertToDot(stroke: Stroke): Stroke {
  return [measureBounds(stroke).center];
}

/** Projects a narrow `drawing` onto its horizontal or vertical axis. */
function alignToAxis(drawing: Drawing): Drawing {
  const {center, width, height, size} = measureBounds(drawing.flat());
  if (Math.min(width, height) >= MAX_ROW_ASPECT_RATIO * size) {
    return drawing;
  }
  return drawing.map(stroke =>
    stroke.map(({x, y}) =>
      width > height ? {x, y: center.y} : {x: center.x, y},
    ),
  );
}

/**
 * Returns `drawing` with its taps as dots and, if it differs, an idealized
 * copy: small rings, scribbles and ticks are dots too, and a row is level.
 */
export function listInterpretations(drawing: Drawing): Drawing[] {
  const size = Math.max(measureBounds(drawing.flat()).size, MIN_REFERENCE_SIZE);
  const literal = drawing.map(stroke =>
    isTap(stroke) ? convertToDot(stroke) : stroke,
  );
  const idealized = alignToAxis(
    literal.map(stroke =>
      !isTap(stroke) && isPossibleDot(stroke, size)
        ? convertToDot(stroke)
        : stroke,
    ),
  );
  const isUnchanged = idealized.every(
    (stroke, index) => stroke === literal[index],
  );
  return isUnchanged ? [literal] : [literal, idealized];
}
