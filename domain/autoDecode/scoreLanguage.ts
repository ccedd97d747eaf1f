import letterStatistics from '../../assets/generated/letterStatistics.json';
import {
  COST_STEPS_PER_BIT,
  listTrigramIndices,
  SYMBOL_COUNT,
  ZERO_COST_CODE,
} from './trigrams';

/** The cost of naming one symbol of a reduced alphabet. */
const ALPHABET_SYMBOL_BITS = 3;

/** What each match costs, for the features of a text that its letter trigrams do not show. */
const PENALTIES: readonly {pattern: RegExp; bits: number}[] = [
  // Symbols that prose rarely has.
  {pattern: /[^A-Za-z\d\s.,;:!?'"()°À-ÿŒœ-]/g, bits: 8},
  {pattern: /[;:?"()]/g, bits: 2},
  // Punctuation, a capital or a digit inside a word.
  {pattern: /[.,;:!?)\d][A-Za-z]|[a-z][A-Z]|[A-Za-z]\d/g, bits: 4},
  // Numbers start with a low digit and end in 0 more often than not. This tells ROT13 from ROT18.
  {pattern: /\b(?:[5-9]|0\d?\b)/g, bits: 2},
  {pattern: /\d[1-9]\b/g, bits: 1},
];

/**
 * Returns the cost of the text as random symbols. A text with few distinct symbols is drawn from
 * those alone; otherwise shifted Bacon groups such as "DEEDE" would pass for French.
 */
function calculateRandomBits(indices: readonly number[]): number {
  const alphabetSize = new Set(indices.map(index => index % SYMBOL_COUNT)).size;
  return Math.min(
    indices.length * Math.log2(SYMBOL_COUNT),
    indices.length * Math.log2(Math.max(alphabetSize, 1)) +
      alphabetSize * ALPHABET_SYMBOL_BITS,
  );
}

function sumTrigramBits(indices: readonly number[], table: string): number {
  let codeSum = 0;
  for (let position = 0; position < indices.length; position++) {
    codeSum += table.charCodeAt(indices[position]);
  }
  return (codeSum - indices.length * ZERO_COST_CODE) / COST_STEPS_PER_BIT;
}

/**
 * Returns log2 of how much likelier `text` is in English, German or French than as random letters.
 * Prose gains about 1.5 bits per letter; a wrong decoding loses about 3.
 */
export function scoreLanguage(text: string): number {
  const indices = listTrigramIndices(text);
  const languageBits = Math.min(
    ...Object.values(letterStatistics).map(table =>
      sumTrigramBits(indices, table),
    ),
  );
  const penaltyBits = PENALTIES.reduce(
    (sum, {pattern, bits}) => sum + bits * (text.match(pattern)?.length ?? 0),
    0,
  );
  return calculateRandomBits(indices) - languageBits - penaltyBits;
}
