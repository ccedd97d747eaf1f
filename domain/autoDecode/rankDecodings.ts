import type {LatLon} from '../coordinates/types';
import {normalizeTypedText} from '../text/normalizeTypedText';
import type {DecodingStep} from './decoders';
import {findCoordinate, hasHemispheres} from './findCoordinate';
import {listCandidates, type Candidate} from './listCandidates';
import {scoreLanguage} from './scoreLanguage';

interface ScoredText {
  decoderIds: string[];
  steps: DecodingStep[];
  text: string;
  /** The evidence for `text` less the cost of the steps, as log2 of a likelihood ratio. */
  scoreBits: number;
}

export interface Decoding extends ScoredText {
  coordinate: LatLon | null;
}

const HEMISPHERES_BITS = 24;
const COORDINATE_BITS = 24;
const CHAIN_COST_BITS = 4;
const MIN_SCORE_BITS = 0;
/** A result this far below the best one is not worth reading. */
const MAX_SCORE_GAP_BITS = 16;
const CLEAR_LEAD_BITS = 6;
const MAX_RESULT_COUNT = 5;

const ALPHANUMERIC_PATTERN = /^[a-z\d][a-z\d\s.,°'/-]+$/i;
/** These decoders rarely give such output by chance, so it is listed even if it is no language. */
const CLEAN_OUTPUT_PATTERNS: Partial<Record<DecodingStep['kind'], RegExp>> = {
  ascii: ALPHANUMERIC_PATTERN,
  base64: ALPHANUMERIC_PATTERN,
  morse: ALPHANUMERIC_PATTERN,
  roman: /^[^a-z]+$/i,
};

function scoreText(text: string): number {
  const minLanguageBits = MIN_SCORE_BITS - HEMISPHERES_BITS - COORDINATE_BITS;
  const languageBits = scoreLanguage(text, minLanguageBits);
  // Not even a coordinate could make such a text plausible, so none is searched for.
  if (languageBits < minLanguageBits) {
    return -Infinity;
  }
  return (
    languageBits +
    (hasHemispheres(text) ? HEMISPHERES_BITS : 0) +
    (findCoordinate(text) ? COORDINATE_BITS : 0)
  );
}

function scoreCandidate({decoders, text}: Candidate): ScoredText {
  const steps = decoders.map(decoder => decoder.step);
  const costBits = decoders.reduce(
    (sum, decoder) => sum + decoder.costBits,
    steps.length > 1 ? CHAIN_COST_BITS : 0,
  );
  const scoreBits = scoreText(text) - costBits;
  const isCleanOutput =
    steps.length === 1 && CLEAN_OUTPUT_PATTERNS[steps[0].kind]?.test(text);
  return {
    decoderIds: decoders.map(decoder => decoder.id),
    steps,
    text,
    scoreBits: isCleanOutput ? Math.max(scoreBits, MIN_SCORE_BITS) : scoreBits,
  };
}

/** Returns whether `text` reads as a language or a coordinate without any decoding. */
export function isPlaintext(text: string): boolean {
  return scoreText(normalizeTypedText(text)) > MAX_SCORE_GAP_BITS;
}

/**
 * Returns the plausible decodings of `text`, best first. The list is empty if nothing reads as
 * English, German, French or a coordinate, or if `text` is longer than `MAX_TEXT_LENGTH`.
 */
export function rankDecodings(text: string): Decoding[] {
  const input = normalizeTypedText(text).trim();
  const decodings = listCandidates(input)
    .filter(candidate => candidate.text !== input)
    .map(scoreCandidate)
    .filter(decoding => decoding.scoreBits >= MIN_SCORE_BITS)
    .sort((left, right) => right.scoreBits - left.scoreBits);

  const bestScoreBits = Math.max(
    scoreText(input),
    ...decodings.map(decoding => decoding.scoreBits),
  );
  return decodings
    .filter(({scoreBits}) => scoreBits >= bestScoreBits - MAX_SCORE_GAP_BITS)
    .filter(
      (decoding, index) => !isRedundant(decoding, decodings.slice(0, index)),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(decoding => ({
      ...decoding,
      coordinate: findCoordinate(decoding.text),
    }));
}

/** A text is listed once, and a chain only if it beats every single step. */
function isRedundant(
  decoding: ScoredText,
  betterDecodings: readonly ScoredText[],
): boolean {
  return betterDecodings.some(
    better =>
      better.text === decoding.text ||
      better.steps.length < decoding.steps.length,
  );
}

/** Returns false if the runner-up of the ranked `decodings` is about as likely as the first. */
export function hasClearBestMatch(decodings: readonly Decoding[]): boolean {
  return (
    decodings.length < 2 ||
    decodings[0].scoreBits - decodings[1].scoreBits >= CLEAR_LEAD_BITS
  );
}
