import {
  interpolatePoint,
  measureBounds,
  measureDistance,
  measureStrokeLength,
  resampleStroke,
} from './drawing';
import type {Drawing, Point, Stroke} from './drawing';

// After a change to this file, run `npm run generate`: glyphs are described by it too.

const GRID_SIZE = 7;

/** Horizontal, falling, vertical and rising lines. */
const ORIENTATION_COUNT = 4;
const DOT_CHANNEL = ORIENTATION_COUNT;
const CHANNEL_COUNT = ORIENTATION_COUNT + 1;
const DESCRIPTOR_LENGTH = GRID_SIZE * GRID_SIZE * CHANNEL_COUNT;

// Relative to the size of the drawing.
const SAMPLE_SPACING = 0.05;
const DOT_WEIGHT = 0.35;

/** The grid extends this many standard deviations of the ink from its centroid. */
const GRID_RADIUS = 1.4;

/** 0 keeps the aspect ratio of a drawing; 1 stretches every drawing to a square. */
const ASPECT_CORRECTION = 0.65;

/** Narrower drawings are stretched no further, or a wobble would fill the grid. */
const MIN_ASPECT_RATIO = 0.2;

/** Below 1, so that the presence of ink counts for more than its amount. */
const DENSITY_EXPONENT = 0.6;

/** A unit vector: the ink at each grid node, for each line orientation and for dots. */
export type ShapeDescriptor = readonly number[];

interface InkSample extends Point {
  /** The length of line that the sample stands for. */
  weight: number;
  /** The share of `weight` in each channel. */
  channelShares: number[];
}

/** Splits a line between its two nearest orientations, favouring the nearer one. */
function computeOrientationShares(start: Point, end: Point): number[] {
  const halfTurns = Math.atan2(end.y - start.y, end.x - start.x) / Math.PI + 1;
  const orientation = (halfTurns * ORIENTATION_COUNT) % ORIENTATION_COUNT;
  const lowerChannel = Math.floor(orientation);
  const fraction = orientation - lowerChannel;
  const upperShare = fraction ** 2 / (fraction ** 2 + (1 - fraction) ** 2);
  const shares = Array<number>(CHANNEL_COUNT).fill(0);
  shares[lowerChannel] = 1 - upperShare;
  shares[(lowerChannel + 1) % ORIENTATION_COUNT] = upperShare;
  return shares;
}

function sampleStroke(stroke: Stroke, drawingSize: number): InkSample[] {
  const points = resampleStroke(stroke, SAMPLE_SPACING * drawingSize);
  if (measureStrokeLength(points) === 0) {
    const channelShares = Array<number>(CHANNEL_COUNT).fill(0);
    channelShares[DOT_CHANNEL] = 1;
    return [{...points[0], weight: DOT_WEIGHT * drawingSize, channelShares}];
  }
  return points.slice(1).map((end, index) => ({
    ...interpolatePoint(points[index], end, 0.5),
    weight: measureDistance(points[index], end),
    channelShares: computeOrientationShares(points[index], end),
  }));
}

function computeWeightedMean(
  samples: InkSample[],
  getValue: (sample: InkSample) => number,
): number {
  let sum = 0;
  let totalWeight = 0;
  for (const sample of samples) {
    sum += getValue(sample) * sample.weight;
    totalWeight += sample.weight;
  }
  return sum / totalWeight;
}

/** Centres and scales `samples` by their moments, to coordinates from 0 to GRID_SIZE − 1. */
function fitToGrid(samples: InkSample[]): InkSample[] {
  const meanX = computeWeightedMean(samples, ({x}) => x);
  const meanY = computeWeightedMean(samples, ({y}) => y);
  const deviationX = Math.sqrt(
    computeWeightedMean(samples, ({x}) => (x - meanX) ** 2),
  );
  const deviationY = Math.sqrt(
    computeWeightedMean(samples, ({y}) => (y - meanY) ** 2),
  );
  const maxDeviation = Math.max(deviationX, deviationY, 1);

  function fitCoordinate(offset: number, deviation: number): number {
    const aspectRatio = Math.max(deviation / maxDeviation, MIN_ASPECT_RATIO);
    const radius =
      GRID_RADIUS * maxDeviation * aspectRatio ** ASPECT_CORRECTION;
    const unitOffset = Math.min(Math.max(offset / radius, -1), 1);
    return ((unitOffset + 1) / 2) * (GRID_SIZE - 1);
  }

  return samples.map(sample => ({
    ...sample,
    x: fitCoordinate(sample.x - meanX, deviationX),
    y: fitCoordinate(sample.y - meanY, deviationY),
  }));
}

/** Adds `sample` to the four grid nodes around it, with bilinear weights. */
function accumulateSample(densities: number[], sample: InkSample): void {
  const {x, y, weight, channelShares} = sample;
  for (let row = Math.floor(y); row <= Math.ceil(y); row++) {
    for (let column = Math.floor(x); column <= Math.ceil(x); column++) {
      const nodeWeight =
        weight * (1 - Math.abs(row - y)) * (1 - Math.abs(column - x));
      const nodeOffset = (row * GRID_SIZE + column) * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        densities[nodeOffset + channel] += nodeWeight * channelShares[channel];
      }
    }
  }
}

/**
 * Describes the shape of `drawing`, which must have a stroke. The dot product
 * of two descriptors is their similarity, from 0 to 1.
 */
export function describeDrawing(drawing: Drawing): ShapeDescriptor {
  const size = Math.max(measureBounds(drawing.flat()).size, 1);
  const samples = drawing.flatMap(stroke => sampleStroke(stroke, size));
  const densities = Array<number>(DESCRIPTOR_LENGTH).fill(0);
  for (const sample of fitToGrid(samples)) {
    accumulateSample(densities, sample);
  }
  const values = densities.map(density => density ** DENSITY_EXPONENT);
  const norm = Math.hypot(...values);
  return values.map(value => value / norm);
}
