import {svgPathProperties as SvgPathProperties} from 'svg-path-properties';
import type {Drawing, Point, Stroke} from '../../domain/symbolSearch/drawing';

// Lengths are in the units of the drawings, which are about 100 wide.
const SAMPLE_SPACING = 2;
const MAX_STROKE_OFFSET = 2;
const MAX_WOBBLE_AMPLITUDE = 2;
const MIN_WOBBLE_WAVELENGTH = 40;
const MAX_WOBBLE_WAVELENGTH = 120;
const MAX_JITTER = 0.3;
const TAP_SAMPLE_COUNT = 3;
const MAX_ROTATION_RAD = (7 * Math.PI) / 180;
const MAX_SHEAR = 0.15;
const MAX_STRETCH = 0.2;
const MIN_SCALE = 1;
const MAX_SCALE = 2;
const MAX_TRANSLATION = 100;

/** Returns a uniformly distributed number from `min` to `max`. */
type RandomGenerator = (min: number, max: number) => number;

/** The Park–Miller generator. `seed` is a positive integer. */
export function createRandomGenerator(seed: number): RandomGenerator {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

function sampleSubpath(subpath: string): Stroke {
  const tap = /^M([\d.]+) ([\d.]+)$/.exec(subpath);
  if (tap) {
    return Array(TAP_SAMPLE_COUNT).fill({x: Number(tap[1]), y: Number(tap[2])});
  }
  const path = new SvgPathProperties(subpath);
  const length = path.getTotalLength();
  const stepCount = Math.ceil(length / SAMPLE_SPACING);
  return Array.from({length: stepCount + 1}, (_, index) =>
    path.getPointAtLength((length * index) / stepCount),
  );
}

/** Converts SVG `pathData` to strokes. Each M starts a stroke; an M alone is a tap. */
export function parseDrawing(pathData: string): Drawing {
  return pathData.split(/ (?=M)/).map(sampleSubpath);
}

/** Returns the displacement of one stroke along one axis, by sample index. */
function createDisplacement(
  getRandom: RandomGenerator,
): (index: number) => number {
  const offset = getRandom(-MAX_STROKE_OFFSET, MAX_STROKE_OFFSET);
  const amplitude = getRandom(0, MAX_WOBBLE_AMPLITUDE);
  const wavelength = getRandom(MIN_WOBBLE_WAVELENGTH, MAX_WOBBLE_WAVELENGTH);
  const phaseRad = getRandom(0, 2 * Math.PI);
  const stepRad = (2 * Math.PI * SAMPLE_SPACING) / wavelength;
  return index =>
    offset +
    amplitude * Math.sin(phaseRad + index * stepRad) +
    getRandom(-MAX_JITTER, MAX_JITTER);
}

/** Returns a function that shears, rotates, stretches, scales and translates a point. */
function createTransform(getRandom: RandomGenerator): (point: Point) => Point {
  const rotationRad = getRandom(-MAX_ROTATION_RAD, MAX_ROTATION_RAD);
  const cosine = Math.cos(rotationRad);
  const sine = Math.sin(rotationRad);
  const shear = getRandom(-MAX_SHEAR, MAX_SHEAR);
  const scaleY = getRandom(MIN_SCALE, MAX_SCALE);
  const scaleX = scaleY * getRandom(1 - MAX_STRETCH, 1 + MAX_STRETCH);
  const left = getRandom(0, MAX_TRANSLATION);
  const top = getRandom(0, MAX_TRANSLATION);
  return ({x, y}) => ({
    x: left + scaleX * ((x + shear * y) * cosine - y * sine),
    y: top + scaleY * ((x + shear * y) * sine + y * cosine),
  });
}

/** Displaces each stroke of `drawing` on its own, then transforms all alike. */
export function simulateFinger(
  drawing: Drawing,
  getRandom: RandomGenerator,
): Drawing {
  const transformPoint = createTransform(getRandom);
  return drawing.map(stroke => {
    const getOffsetX = createDisplacement(getRandom);
    const getOffsetY = createDisplacement(getRandom);
    return stroke.map(({x, y}, index) =>
      transformPoint({x: x + getOffsetX(index), y: y + getOffsetY(index)}),
    );
  });
}
