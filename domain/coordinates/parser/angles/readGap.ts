import {CONNECTORS, KEYWORDS} from './keywords';
import type {Keyword} from './keywords';

/** One occurrence of a keyword. */
export interface Marker extends Keyword {
  isLetter: boolean;
}

interface GapPosition {
  followsNumber: boolean;
  precedesNumber: boolean;
}

/** The text between two numbers, or between a number and an end of the input. */
export interface Gap extends GapPosition {
  text: string;
  /** Whether it has anything but keywords and connectors. */
  hasProse: boolean;
  /** The markers before any prose; they can belong to the previous number. */
  leadingMarkers: Marker[];
  /** The markers after all prose; they can belong to the next number. */
  trailingMarkers: Marker[];
}

// "it's", "e.g" and "E-Mail" are single words, so their letters are no markers.
const TOKEN = /[a-zß-ÿ]+(?:['.-][a-zß-ÿ]+)*|\S/g;
/** Markers further than this many characters from a number do not belong to it. */
const MARKER_RANGE = 40;

export function readGap(
  fullText: string,
  {followsNumber, precedesNumber}: GapPosition,
): Gap {
  const text =
    fullText.length > 2 * MARKER_RANGE
      ? `${fullText.slice(0, MARKER_RANGE)}…${fullText.slice(-MARKER_RANGE)}`
      : fullText;
  const leadingMarkers: Marker[] = [];
  let trailingMarkers = leadingMarkers;
  for (const token of text.toLowerCase().match(TOKEN) ?? []) {
    const keyword = KEYWORDS.get(token);
    if (keyword) {
      const {kind, axis, signs} = keyword;
      trailingMarkers.push({kind, axis, signs, isLetter: token.length === 1});
    } else if (!CONNECTORS.has(token)) {
      trailingMarkers = [];
    }
  }
  const hasProse = trailingMarkers !== leadingMarkers;
  return {
    text,
    hasProse,
    leadingMarkers,
    trailingMarkers,
    followsNumber,
    precedesNumber,
  };
}

export function filterMarkers(
  markers: Marker[],
  kind: Marker['kind'],
): Marker[] {
  return markers.filter(marker => marker.kind === kind);
}

/** Whether `before` and `after` are the ends of the input and have no prose. */
export function isWholeInput(before: Gap, after: Gap): boolean {
  return (
    !before.followsNumber &&
    !before.hasProse &&
    !after.precedesNumber &&
    !after.hasProse
  );
}
