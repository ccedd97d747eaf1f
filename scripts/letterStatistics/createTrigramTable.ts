import {
  COST_STEPS_PER_BIT,
  listTrigramIndices,
  SYMBOL_COUNT,
  TRIGRAM_COUNT,
  ZERO_COST_CODE,
} from '../../domain/autoDecode/trigrams';

/** The weight of the estimates from n-grams of length 1, 2 and 3. */
const NGRAM_WEIGHTS = [0.03, 0.17, 0.79];
/** Bounds the cost of a name or typing error to about 11 bits per letter. */
const UNIFORM_WEIGHT = 0.01;

/** Estimates P(last symbol | the others) for every n-gram of `length` symbols. */
function estimateProbabilities(
  trigramIndices: readonly number[],
  length: number,
): number[] {
  const counts = new Array<number>(SYMBOL_COUNT ** length).fill(0);
  const contextCounts = new Array<number>(counts.length / SYMBOL_COUNT).fill(0);
  for (const trigramIndex of trigramIndices) {
    const index = trigramIndex % counts.length;
    counts[index]++;
    contextCounts[Math.floor(index / SYMBOL_COUNT)]++;
  }
  // The added `SYMBOL_COUNT` keeps a context that was seen once from predicting with certainty.
  return counts.map(
    (count, index) =>
      count / (contextCounts[Math.floor(index / SYMBOL_COUNT)] + SYMBOL_COUNT),
  );
}

/** Counts the n-grams of `lines` and returns a table in the format of `ZERO_COST_CODE`. */
export function createTrigramTable(lines: readonly string[]): string {
  const trigramIndices = lines.flatMap(listTrigramIndices);
  const estimates = NGRAM_WEIGHTS.map((weight, index) => ({
    weight,
    probabilities: estimateProbabilities(trigramIndices, index + 1),
  }));
  return Array.from({length: TRIGRAM_COUNT}, (_, trigramIndex) => {
    const probability = estimates.reduce(
      (sum, {weight, probabilities}) =>
        sum + weight * probabilities[trigramIndex % probabilities.length],
      UNIFORM_WEIGHT / SYMBOL_COUNT,
    );
    const costSteps = Math.round(-Math.log2(probability) * COST_STEPS_PER_BIT);
    return String.fromCharCode(ZERO_COST_CODE + costSteps);
  }).join('');
}
