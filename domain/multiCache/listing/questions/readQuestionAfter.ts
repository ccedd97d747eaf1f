import {MAX_QUESTION_LENGTH} from '../../limits';
import {isCalculation} from '../isCalculation';
import type {MarkerSite} from './markerSite';
import {sliceBefore, splitSentences} from './prose';
import {joinLastSentences} from './readQuestionBefore';
import {trimQuestion} from './trimQuestion';
import {
  asksForNumber,
  hasOnlyFillers,
  hasSubject,
  hasWords,
} from './vocabulary';

/** The first line or table cell with content. It ends at a coordinate. */
const FIRST_CELL = /[^\s\ufffc,:–-][^\n\t\ufffc]*/;
const ITEM_START = /(?:^|[\n\t])(?:\d\d?[.)] )?[([]?$/;

/** Reads the question of a leading marker: `A = number of windows`. */
export function readQuestionAfter(site: MarkerSite): string {
  const question = trimQuestion(
    selectSentences(site).join(' ').replace(/\. ?$/, ''),
  );
  if (isCalculation(question)) {
    return question;
  }
  if (!hasWords(question)) {
    return '';
  }
  const {prose, marker} = site;
  const textBefore =
    site.textBefore + prose.slice(marker.start, marker.mention.start);
  // `How many steps? A = your answer`
  if (hasOnlyFillers(question)) {
    return joinLastSentences(splitSentences(textBefore)) || question;
  }
  // `Find the year on the plaque. A = its last digit`
  const lineBefore = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
  return hasSubject(question) || !/[.!?] $/.test(lineBefore)
    ? question
    : `${joinLastSentences(splitSentences(lineBefore))} ${prose.slice(marker.mention.start, marker.end)}${question}`;
}

function selectSentences({
  prose,
  marker,
  textAfter,
  laterMarkers,
}: MarkerSite): string[] {
  const match = FIRST_CELL.exec(textAfter);
  if (!match) {
    return [];
  }
  const cell = cutAtUnopenedBracket(match[0]);
  const start = marker.end + match.index;
  const end = start + cell.length;
  const sentences = splitSentences(cell);
  const isFollowedByOtherQuestion = laterMarkers.some(
    later =>
      (later.role === 'trailing' || later.role === 'embedded') &&
      later.start > start + sentences[0].length &&
      later.start <= end,
  );
  if (isFollowedByOtherQuestion) {
    return sentences.slice(0, 1);
  }
  const isListItem =
    ITEM_START.test(sliceBefore(prose, marker.mention.start, 6)) &&
    /^[\n\t]?$/.test(prose.charAt(end));
  if (isListItem && cell.length <= MAX_QUESTION_LENGTH) {
    return sentences;
  }
  // In a paragraph, directions follow the question.
  const lastIndex = sentences.slice(0, 3).map(asksForNumber).indexOf(true);
  return sentences.slice(0, Math.max(lastIndex, 0) + 1);
}

/** Ends the question of `(A = number of windows) and …` at its bracket, but not at `a)` or `:)`. */
function cutAtUnopenedBracket(text: string): string {
  return /^[^()]*(?<! \w|[:;-])(?=\))/.exec(text)?.[0] ?? text;
}
