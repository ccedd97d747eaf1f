/** The trigram representation that the scorer and the generator of its statistics share. */
import {foldAccents} from '../text/foldAccents';

/** A word boundary (0) and the letters a (1) to z (26). */
export const SYMBOL_COUNT = 27;
const CONTEXT_COUNT = SYMBOL_COUNT ** 2;
export const TRIGRAM_COUNT = SYMBOL_COUNT ** 3;

/**
 * A language's table has one character per trigram. Its code is `ZERO_COST_CODE` plus the cost,
 * -log2 P(third symbol | first two), in steps of 1 / `COST_STEPS_PER_BIT`.
 */
export const ZERO_COST_CODE = 40;
export const COST_STEPS_PER_BIT = 4;

const CODE_BEFORE_A = 'a'.charCodeAt(0) - 1;

/** Returns the table index of the trigram that ends at each letter and word end of `text`. */
export function listTrigramIndices(text: string): number[] {
  const letters = `${foldAccents(text).toLowerCase()} `;
  const indices: number[] = [];
  let trigramIndex = 0;
  for (let position = 0; position < letters.length; position++) {
    const letterNumber = letters.charCodeAt(position) - CODE_BEFORE_A;
    const isLetter = letterNumber > 0 && letterNumber < SYMBOL_COUNT;
    const followsLetter = trigramIndex % SYMBOL_COUNT !== 0;
    if (isLetter || followsLetter) {
      const context = trigramIndex % CONTEXT_COUNT;
      trigramIndex = context * SYMBOL_COUNT + (isLetter ? letterNumber : 0);
      indices.push(trigramIndex);
    }
  }
  return indices;
}
