import type {LatLon} from '../coordinates/types';
import {normalizeTypedText} from '../text/normalizeTypedText';
import type {DecodingStep} from './decoders';
import {findCoordinate, hasHemispheres} from './findCoordinate';
import {listCandidates, type Candidate} from './listCandidates';
import {scoreLanguage} from './scoreLanguage';

export interface Decoding {
  decoderIds: string[];
  steps: DecodingStep[];
  text: string;
  coordinate: LatLon | null;
  /** The evidence for `text` less the cost of the steps, as log2 of a likelihood ratio. */
  scoreBits: number;
}

const HEMISPHERES_BITS = 24;
const COORDINATE_BITS = 24;
const CHAIN_COST_BITS = 4;
const MIN_SCORE_BITS = 0;
/** A result this far below the best one is not worth reading. */
const MAX_SCORE_GAP_BITS = 16;
const MAX_RESULT_COUNT = 5;

const ALPHANUMERIC_PATTERN = /^[a-z\d][a-z\d\s.,°'/-]+$/i;
/** These decoders rarely give such output by chance, so it is listed even if it is no language. */
const CLEAN_OUTPUT_PATTERNS: Partial<Record<DecodingStep['kind'], RegExp>> = {
  ascii: ALPHANUMERIC_PATTERN,
  base64: ALPHANUMERIC_PATTERN,
  morse: ALPHANUMERIC_PATTERN,
  roman: /^[^a-z]+$/i,
};

function scoreText(text: string, coordinate: LatLon | null): number {
  return (
    scoreLanguage(text) +
    (hasHemispheres(text) ? HEMISPHERES_BITS : 0) +
    (coordinate ? COORDINATE_BITS : 0)
  );
}

function scoreCandidate({decoders, text}: Candidate): Decoding {
  const steps = decoders.map(decoder => decoder.step);
  const coordinate = findCoordinate(text);
  const costBits = decoders.reduce(
    (sum, decoder) => sum + decoder.costBits,
    steps.length > 1 ? CHAIN_COST_BITS : 0,
  );
  const scoreBits = scoreText(text, coordinate) - costBits;
  const isCleanOutput =
    steps.length === 1 && CLEAN_OUTPUT_PATTERNS[steps[0].kind]?.test(text);
  return {
    decoderIds: decoders.map(decoder => decoder.id),
    steps,
    text,
    coordinate,
    scoreBits: isCleanOutput ? Math.max(scoreBits, MIN_SCORE_BITS) : scoreBits,
  };
}

/** Returns whether `text` reads as a language or a coordinate without any decoding. */
export function isPlaintext(text: string): boolean {
  const input = normalizeTypedText(text);
  return scoreText(input, findCoordinate(input)) > MAX_SCORE_GAP_BITS;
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
    scoreText(input, findCoordinate(input)),
    ...decodings.map(decoding => decoding.scoreBits),
  );
  return decodings
    .filter(({scoreBits}) => scoreBits >= bestScoreBits - MAX_SCORE_GAP_BITS)
    .filter(
      (decoding, index) => !isRedundant(decoding, decodings.slice(0, index)),
    )
    .slice(0, MAX_RESULT_COUNT);
}

/** A text is listed once, and a chain only if it beats every single step. */
function isRedundant(
  decoding: Decoding,
  betterDecodings: readonly Decoding[],
): boolean {
  return betterDecodings.some(
    better =>
      better.text === decoding.text ||
      better.steps.length < decoding.steps.length,
  );
}
