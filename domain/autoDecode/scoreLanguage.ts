import letterStatistics from '../../assets/generated/letterStatistics.json';
import {
  COST_STEPS_PER_BIT,
  listTrigramIndices,
  SYMBOL_COUNT,
  ZERO_COST_CODE,
} from './trigrams';

/** The cost of naming one symbol of a reduced alphabet. */
const ALPHABET_SYMBOL_BITS = 3;

/** A link is a likely solution, although its symbols and letters look random. */
const URL_PATTERN = /https?:\/\/\S+/g;
const URL_BITS = 24;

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

function calculateLanguageBits(indices: readonly number[]): number {
  return Math.min(
    sumTrigramBits(indices, letterStatistics.en),
    sumTrigramBits(indices, letterStatistics.de),
    sumTrigramBits(indices, letterStatistics.fr),
  );
}

function calculatePenaltyBits(text: string): number {
  return PENALTIES.reduce(
    (sum, {pattern, bits}) => sum + bits * (text.match(pattern)?.length ?? 0),
    0,
  );
}

/**
 * Returns log2 of how much likelier `text` is in English, German or French than as random letters:
 * positive for prose, negative for a wrong decoding. A score that cannot reach `minBits` is not
 * worked out but returned as -Infinity.
 */
export function scoreLanguage(text: string, minBits = -Infinity): number {
  const prose = text.replace(URL_PATTERN, '');
  if (prose !== text) {
    return URL_BITS + scoreLanguage(prose, minBits - URL_BITS);
  }
  const indices = listTrigramIndices(text);
  const languageBits = calculateLanguageBits(indices);
  if (indices.length * Math.log2(SYMBOL_COUNT) - languageBits < minBits) {
    return -Infinity;
  }
  return (
    calculateRandomBits(indices) - languageBits - calculatePenaltyBits(text)
  );
}
