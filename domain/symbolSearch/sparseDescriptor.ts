import type {ShapeDescriptor} from './describeDrawing';

const LEVEL_COUNT = 8;

/** The longest run whose character is still printable ASCII. */
const MAX_ZERO_RUN = 10;
const FIRST_CHAR_CODE = '#'.charCodeAt(0);

/** A quantized descriptor. Components that `indices` omits, about three in four, are zero. */
export interface SparseDescriptor {
  indices: Uint8Array;
  levels: Uint8Array;
  /** The Euclidean norm of `levels`. */
  norm: number;
}

/** Quantizes `descriptor` to text. Each character holds a run of zeros and the level after it. */
export function encodeDescriptor(descriptor: ShapeDescriptor): string {
  const levelSize = Math.max(...descriptor) / (LEVEL_COUNT - 1);
  const charCodes = [];
  let zeroCount = 0;
  for (const value of descriptor) {
    const level = Math.round(value / levelSize);
    if (level === 0 && zeroCount < MAX_ZERO_RUN) {
      zeroCount += 1;
    } else {
      charCodes.push(FIRST_CHAR_CODE + zeroCount * LEVEL_COUNT + level);
      zeroCount = 0;
    }
  }
  return String.fromCharCode(...charCodes);
}

export function decodeDescriptor(text: string): SparseDescriptor {
  const componentCount = text.length;
  const indices = new Uint8Array(componentCount);
  const levels = new Uint8Array(componentCount);
  let squareSum = 0;
  let index = -1;
  for (let position = 0; position < componentCount; position++) {
    const code = text.charCodeAt(position) - FIRST_CHAR_CODE;
    const level = code % LEVEL_COUNT;
    index += (code - level) / LEVEL_COUNT + 1;
    indices[position] = index;
    levels[position] = level;
    squareSum += level * level;
  }
  return {indices, levels, norm: Math.sqrt(squareSum)};
}

/** Returns the cosine similarity: 1 for equal shapes, 0 for shapes with no ink in common. */
export function computeSimilarity(
  descriptor: ShapeDescriptor,
  {indices, levels, norm}: SparseDescriptor,
): number {
  const componentCount = indices.length;
  let dotProduct = 0;
  for (let position = 0; position < componentCount; position++) {
    dotProduct += descriptor[indices[position]] * levels[position];
  }
  return dotProduct / norm;
}
