import {expandUmlauts} from '../../domain/text/foldAccents';

const LINE_COUNT = 30_000;
const WORDS_PER_LINE = 8;
const FIELD_WORD_SHARE = 0.15;
/** Many ciphers drop the spaces between words. */
const UNSPACED_LINE_SHARE = 0.25;
const EXPANDED_UMLAUT_SHARE = 0.5;
/** Word frequency is taken as 1 / (rank + offset), after Zipf and Mandelbrot. */
const RANK_OFFSET = 10;

/** The Park-Miller generator. Its fixed seed keeps the generated file reproducible. */
function createRandomSource(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1903;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Draws lines of words from `rankedWords`, which is sorted by frequency, and from `fieldWords`. */
export function createCorpus(
  rankedWords: readonly string[],
  fieldWords: readonly string[],
): string[] {
  const drawRandom = createRandomSource();
  const rankRatio = (rankedWords.length + RANK_OFFSET) / RANK_OFFSET;

  const drawWord = (): string =>
    drawRandom() < FIELD_WORD_SHARE
      ? fieldWords[Math.floor(drawRandom() * fieldWords.length)]
      : rankedWords[Math.floor(RANK_OFFSET * (rankRatio ** drawRandom() - 1))];

  return Array.from({length: LINE_COUNT}, () => {
    const separator = drawRandom() < UNSPACED_LINE_SHARE ? '' : ' ';
    const line = Array.from({length: WORDS_PER_LINE}, drawWord).join(separator);
    return drawRandom() < EXPANDED_UMLAUT_SHARE ? expandUmlauts(line) : line;
  });
}
