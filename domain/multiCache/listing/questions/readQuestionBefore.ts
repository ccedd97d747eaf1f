import {splitAroundMarker} from './markerSite';
import type {MarkerSite} from './markerSite';
import {splitSentences} from './prose';
import {trimQuestion} from './trimQuestion';
import {
  asksForNumber,
  hasOnlyFillers,
  hasSubject,
  hasWords,
} from './vocabulary';

/** Reads the question of a trailing marker: `How many windows? (A)`. */
export function readQuestionBefore(site: MarkerSite): string {
  const sentences = splitSentences(site.textBefore);
  const ownText = sentences[sentences.length - 1];
  const [remainder] = splitSentences(site.textAfter);
  if (isInsideSentence(site, ownText, remainder)) {
    return readQuestionAround(site);
  }
  const remark = /^ ?\((.+)\)/.exec(remainder)?.[1];
  // `A = ___ (number of windows)` and `Stage 1 (A): number of windows`
  const lineStart = site.textBefore.lastIndexOf('\n') + 1;
  if (
    hasOnlyFillers(site.textBefore.slice(lineStart)) &&
    !hasOnlyFillers(remainder)
  ) {
    return trimQuestion(remark ?? remainder);
  }
  const question = joinLastSentences(sentences);
  if (question === '' || (isInAnswerForm(site) && !asksForNumber(question))) {
    return '';
  }
  return remark ? `${question} (${remark})` : question;
}

/** Reads the question of an embedded marker: `The church was built in 1ABC.` */
export function readQuestionAround({prose, marker}: MarkerSite): string {
  const {earlierSentences, head, tail} = splitAroundMarker(prose, marker);
  if (hasOnlyFillers(`${head} ${tail}`)) {
    return joinLastSentences(earlierSentences);
  }
  const sentence = trimQuestion(
    head + prose.slice(marker.start, marker.end) + tail,
  );
  return hasSubject(`${head} ${tail}`)
    ? sentence
    : `${joinLastSentences(earlierSentences)} ${sentence}`.trim();
}

/** Returns the last of `sentences`, with the one before it if it needs that. */
export function joinLastSentences(sentences: readonly string[]): string {
  const [last = '', previous = ''] = sentences
    .slice(-5)
    .map(trimQuestion)
    .filter(sentence => !hasOnlyFillers(sentence))
    .reverse();
  const isHint = previous.endsWith('?') && !last.includes('?');
  return isHint || !hasSubject(last) ? `${previous} ${last}`.trim() : last;
}

/** True for both markers of `the first (A) and the second (B) name`. */
function isInsideSentence(
  {prose, marker}: MarkerSite,
  ownText: string,
  remainder: string,
): boolean {
  if (!/[([{]/.test(prose[marker.start])) {
    return false;
  }
  const followsOtherMarker =
    splitAroundMarker(prose, marker).head.length > ownText.length;
  const isWholeQuestion = asksForNumber(ownText) && hasSubject(ownText);
  return (
    /^ [a-zà-ÿ]/.test(remainder) ||
    (!isWholeQuestion && (followsOtherMarker || /^, /.test(remainder)))
  );
}

/** `A = ___ B = ___` leaves room for the answers and asks nothing. */
function isInAnswerForm({
  prose,
  marker,
  laterMarkers,
  textAfter,
}: MarkerSite): boolean {
  return (
    /[=:_]/.test(prose.slice(marker.mention.end, marker.end)) &&
    laterMarkers.length > 0 &&
    !hasWords(textAfter)
  );
}
