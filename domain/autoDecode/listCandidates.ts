import {MAX_TEXT_LENGTH} from '../text/textLimit';
import {createDecoders, type Decoder} from './decoders';
import {hasHemispheres} from './findCoordinate';
import {scoreLanguage} from './scoreLanguage';

export interface Candidate {
  /** One or two decoders, in the order in which they were applied. */
  decoders: Decoder[];
  text: string;
}

/** Most candidates are rejected on a sample, before they are decoded in full. */
const SAMPLE_LENGTH = 32;
const MIN_SAMPLE_BITS = -30;

let allDecoders: Decoder[] | undefined;

function acceptsEveryText(decoder: Decoder): boolean {
  return decoder.inputPattern === undefined;
}

function shiftsLetters({step}: Decoder): boolean {
  return (
    step.kind === 'rotation' &&
    ['caesar', 'rot13', 'rot18'].includes(step.rotation.variant)
  );
}

/** Leaves out the chains whose result a single step, or the opposite order, also gives. */
function listFollowers(first: Decoder, decoders: Decoder[]): Decoder[] {
  const isReorderable = (decoder: Decoder): boolean =>
    acceptsEveryText(decoder) && decoder.id !== 'rot47';
  if (!isReorderable(first)) {
    return decoders;
  }
  const firstIndex = decoders.indexOf(first);
  return decoders.filter(
    (second, index) =>
      !isReorderable(second) ||
      (index > firstIndex && !(shiftsLetters(first) && shiftsLetters(second))),
  );
}

function applyDecoder(source: Candidate, decoder: Decoder): Candidate[] {
  const text =
    decoder.inputPattern?.test(source.text) === false
      ? null
      : decoder.decode(source.text);
  return text && text !== source.text
    ? [{decoders: [...source.decoders, decoder], text}]
    : [];
}

function hasPromisingStart(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return (
    scoreLanguage(sample, MIN_SAMPLE_BITS) >= MIN_SAMPLE_BITS ||
    hasHemispheres(sample)
  );
}

function listChains(source: Candidate, decoders: Decoder[]): Candidate[] {
  const sample = source.text.slice(0, SAMPLE_LENGTH);
  const hasLetters = /[A-Za-z]/.test(source.text);
  return listFollowers(source.decoders[0], decoders)
    .filter(decoder => hasLetters || !shiftsLetters(decoder))
    .filter(
      decoder =>
        !acceptsEveryText(decoder) ||
        hasPromisingStart(decoder.decode(sample) ?? ''),
    )
    .flatMap(decoder => applyDecoder(source, decoder));
}

/** Applies every decoder and every chain of two to `text`, and drops obvious gibberish. */
export function listCandidates(text: string): Candidate[] {
  if (text.length > MAX_TEXT_LENGTH) {
    return [];
  }
  const decoders = (allDecoders ??= createDecoders());
  const singleSteps = decoders.flatMap(decoder =>
    applyDecoder({decoders: [], text}, decoder),
  );
  const chains = singleSteps.flatMap(source => listChains(source, decoders));
  return [...singleSteps, ...chains].filter(candidate =>
    hasPromisingStart(candidate.text),
  );
}
