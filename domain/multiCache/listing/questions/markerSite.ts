import {MAX_QUESTION_LENGTH} from '../../limits';
import type {Marker} from './findMarkers';
import {sliceBefore, splitSentences} from './prose';

/** A marker with what surrounds it. */
export interface MarkerSite {
  prose: string;
  marker: Marker;
  /** From the previous leading or trailing marker. */
  textBefore: string;
  /** Up to the next leading or trailing marker. */
  textAfter: string;
  /** The nearest markers that follow. */
  laterMarkers: Marker[];
}

/** The sentence of a marker is `head`, the marker and `tail`. */
interface SentenceParts {
  earlierSentences: string[];
  head: string;
  tail: string;
}

/**
 * Bounds the work per marker. It exceeds `MAX_QUESTION_LENGTH`, so a question
 * that reaches it is reported as too long and never passes for complete.
 */
const WINDOW_LENGTH = 2 * MAX_QUESTION_LENGTH;
const NEIGHBOUR_COUNT = 12;

export function createMarkerSite(
  prose: string,
  markers: readonly Marker[],
  index: number,
): MarkerSite {
  const marker = markers[index];
  const windowEnd = marker.end + WINDOW_LENGTH;
  const laterMarkers = markers
    .slice(index + 1, index + 1 + NEIGHBOUR_COUNT)
    .filter(({start}) => start < windowEnd);
  const previousDelimiter = markers
    .slice(Math.max(index - NEIGHBOUR_COUNT, 0), index)
    .filter(isDelimiter)
    .pop();
  const start = Math.max(
    previousDelimiter?.end ?? 0,
    marker.start - WINDOW_LENGTH,
  );
  const end = laterMarkers.find(isDelimiter)?.start ?? windowEnd;
  return {
    prose,
    marker,
    textBefore: prose.slice(start, marker.start),
    textAfter: prose.slice(marker.end, end),
    laterMarkers,
  };
}

export function splitAroundMarker(
  prose: string,
  marker: Marker,
): SentenceParts {
  // The first character of the marker shows whether it begins a sentence.
  const earlierSentences = splitSentences(
    sliceBefore(prose, marker.start + 1, WINDOW_LENGTH),
  );
  const head = (earlierSentences.pop() ?? '').slice(0, -1);
  const [tail] = splitSentences(
    prose.slice(marker.end, marker.end + WINDOW_LENGTH),
  );
  return {earlierSentences, head, tail};
}

function isDelimiter({role}: Marker): boolean {
  return role === 'leading' || role === 'trailing';
}
