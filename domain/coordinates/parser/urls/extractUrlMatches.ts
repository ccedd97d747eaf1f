import {createFailure} from '../../../result';
import type {CoordinateMatch} from '../../coordinateFormat';
import {findTextMatches} from '../findTextMatches';
import {normalizeText} from '../normalizeText';
import {listLocationTexts} from './listLocationTexts';

const SCHEME = /[a-z]{2,16}:\/\/|geo:(?=[\d+-])|google\.navigation:/;
const HOST = /(?:[a-z]{2,24}\.){1,3}(?:com|org|ch|de|fr|gl|cz|codes)\//;
const URL_PATTERN = new RegExp(
  `\\b(?:${SCHEME.source}|${HOST.source})[^\\s<>]+`,
  'gi',
);
const URL_HINT = /[a-z:]\/|geo:|navigation:/i;
const SENTENCE_PUNCTUATION = /[.,;:!?)\]"']{1,4}$/;
/** Counts as prose, so that the numbers on both sides of a URL form no pair. */
const MASK_CHARACTER = '§';

/**
 * Reads the map URLs in `text`. In `remainingText` they are masked, because
 * their zoom levels and identifiers would read as angles.
 */
export function extractUrlMatches(text: string): {
  urlMatches: CoordinateMatch[];
  remainingText: string;
} {
  const urlMatches: CoordinateMatch[] = [];
  if (!URL_HINT.test(text)) {
    return {urlMatches, remainingText: text};
  }
  const remainingText = text.replace(URL_PATTERN, (url, start: number) => {
    for (const match of matchUrl(url.replace(SENTENCE_PUNCTUATION, ''))) {
      urlMatches.push({...match, start, end: start + url.length});
    }
    return MASK_CHARACTER.repeat(url.length);
  });
  return {urlMatches, remainingText};
}

function matchUrl(url: string): Omit<CoordinateMatch, 'start' | 'end'>[] {
  for (const locationText of listLocationTexts(url)) {
    const matches = findTextMatches(normalizeText(locationText));
    if (matches.some(isPointOrRangeError)) {
      return matches;
    }
  }
  const result = createFailure({code: 'url-without-coordinate'});
  return [{formatId: 'dd', result, isTentative: true}];
}

/** Other errors come from the house numbers and names in a search parameter. */
function isPointOrRangeError({result, isTentative}: CoordinateMatch): boolean {
  return result.ok || !isTentative || /range|grid/.test(result.error.code);
}
