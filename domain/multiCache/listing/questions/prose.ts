import {findMatches} from '../../findMatches';
import type {TextRange} from '../../formulaError';

/** Stands where a coordinate was, so that its letters are not read as words. */
export const COORDINATE_MARK = '\ufffc';

const BULLET = /^(?:[-–—*•·▪●◦►▶➤✓>#+]+[ \t]?|o (?=[A-Z]))+/gm;
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff] ?|[\u2600-\u2793] ?/g;
const ARROW = /[-=]{1,2}>|[→⇒➔➜➡]/g;
/** A line break inside a sentence, as mail programs and PDFs put after a long line. */
const HARD_WRAP = /\n(?=[a-zà-ÿ]['’a-zà-ÿ](?!.?.? ?=))(?<=.{50}[a-zà-ÿß,]\n)/g;

const SENTENCE_END = /[.!?]["»”)]? (?=["«„“]?[A-ZÀ-Ý])|[\n\t\ufffc]/g;
/** A point after an abbreviation or a German ordinal ends no sentence. */
const ABBREVIATION =
  /\b(?:Ste?|N[or]|Mrs?|Dr|Hl|ca|bzw|inkl|z(?:\. ?B)?|e\.g)$|(?:\b[Dd](?:ie|e[mnrs]|as)|\b[aiv]o?m|[=:,]) \d\d?$/;

/** Returns the cleaned `text` without coordinates, bullets and hard wraps. */
export function extractProse(
  text: string,
  coordinateRanges: readonly TextRange[],
): string {
  const starts = [0, ...coordinateRanges.map(({end}) => end)];
  return starts
    .map((start, index) => text.slice(start, coordinateRanges[index]?.start))
    .join(COORDINATE_MARK)
    .replace(HARD_WRAP, ' ')
    .replace(ARROW, '=')
    .replace(EMOJI, '')
    .replace(BULLET, '');
}

/** Splits `prose` into sentences, lines and table cells. Some may be empty. */
export function splitSentences(prose: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const {0: mark, index} of findMatches(prose, SENTENCE_END)) {
    if (mark[0] !== '.' || !ABBREVIATION.test(sliceBefore(prose, index, 8))) {
      sentences.push(prose.slice(start, index + mark.length - 1));
      start = index + mark.length;
    }
  }
  return [...sentences, prose.slice(start)];
}

/** Returns up to `length` characters that end at `index`. */
export function sliceBefore(
  text: string,
  index: number,
  length: number,
): string {
  return text.slice(Math.max(index - length, 0), index);
}
