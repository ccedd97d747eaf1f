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

/**
 * Returns `drawing` with its taps as dots. People also draw a dot as a small
 * ring, scribble or tick: a second interpretation reads those as dots too.
 */
export function listInterpretations(drawing: Drawing): Drawing[] {
  const size = Math.max(measureBounds(drawing.flat()).size, MIN_REFERENCE_SIZE);
  const literalDrawing = drawing.map(stroke =>
    isTap(stroke) ? convertToDot(stroke) : stroke,
  );
  const isAmbiguous = (stroke: Stroke): boolean =>
    stroke.length > 1 && isPossibleDot(stroke, size);
  if (!literalDrawing.some(isAmbiguous)) {
    return [literalDrawing];
  }
  const dottedDrawing = literalDrawing.map(stroke =>
    isAmbiguous(stroke) ? convertToDot(stroke) : stroke,
  );
  return [literalDrawing, dottedDrawing];
}
