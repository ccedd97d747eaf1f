import type {CoordinateMatch} from '../coordinateFormat';
import {COORDINATE_FORMATS} from '../formatList';

// The three angle notations share one finder, which must run once.
const MATCH_FINDERS = Array.from(
  new Set(Object.values(COORDINATE_FORMATS).map(format => format.findMatches)),
);

/** Returns the matches of every format in `normalizedText`, which has no URLs. */
export function findTextMatches(normalizedText: string): CoordinateMatch[] {
  return MATCH_FINDERS.flatMap(findMatches => findMatches(normalizedText));
}
