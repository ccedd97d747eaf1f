import {calculateDistance} from '../../geodesy/sphere';
import {createFailure, createSuccess} from '../../result';
import type {Result} from '../../result';
import type {CoordinateError} from '../coordinateError';
import type {CoordinateFormatId, CoordinateMatch} from '../coordinateFormat';
import type {LatLon} from '../types';

interface DetectedCoordinate {
  /** One point, or several if a sign is ambiguous. */
  readings: LatLon[];
  formatId: CoordinateFormatId;
}

const MAX_CANDIDATE_COUNT = 6;
/** One point, rounded to two formats, differs by less than this. */
const ROUNDING_TOLERANCE_M = 3;

/** Returns the one point on which all `matches` agree, or why there is none. */
export function selectCoordinate(
  matches: CoordinateMatch[],
): Result<LatLon, CoordinateError> {
  if (matches.length === 1) {
    return matches[0].result;
  }
  const definiteMatches = removeNestedMatches(
    matches.filter(match => !match.isTentative),
  );
  const coordinates = listDistinctCoordinates(definiteMatches);
  const candidates = coordinates
    .flatMap(({readings}) => readings)
    .slice(0, MAX_CANDIDATE_COUNT);
  if (coordinates.length > 1) {
    return createFailure({code: 'multiple-coordinates', candidates});
  }
  const error = findLongestError(definiteMatches);
  if (coordinates.length === 0) {
    return createFailure(
      error ?? findLongestError(matches) ?? {code: 'no-coordinate'},
    );
  }
  return error
    ? createFailure({candidates, ...error})
    : createSuccess(candidates[0]);
}

/**
 * Sorts `matches` by position and keeps, where formats compete for the same
 * digits, the one that explains more of them.
 */
function removeNestedMatches(matches: CoordinateMatch[]): CoordinateMatch[] {
  const outerMatches: CoordinateMatch[] = [];
  for (const match of matches.sort(compareMatches)) {
    const previous = outerMatches[outerMatches.length - 1];
    const isNested =
      previous &&
      match.end <= previous.end &&
      match.formatId !== previous.formatId;
    if (!isNested) {
      outerMatches.push(match);
    }
  }
  return outerMatches;
}

function compareMatches(left: CoordinateMatch, right: CoordinateMatch): number {
  return (
    left.start - right.start ||
    right.end - left.end ||
    Number(right.result.ok) - Number(left.result.ok)
  );
}

function listDistinctCoordinates(
  matches: CoordinateMatch[],
): DetectedCoordinate[] {
  const coordinates: DetectedCoordinate[] = [];
  for (const {result, formatId} of matches) {
    const readings = result.ok ? [result.value] : result.error.candidates;
    if (readings && coordinates.length < MAX_CANDIDATE_COUNT) {
      const coordinate = {readings, formatId};
      if (!coordinates.some(other => isSameCoordinate(coordinate, other))) {
        coordinates.push(coordinate);
      }
    }
  }
  return coordinates;
}

function isSameCoordinate(
  left: DetectedCoordinate,
  right: DetectedCoordinate,
): boolean {
  const toleranceM =
    left.formatId === right.formatId ? 1 : ROUNDING_TOLERANCE_M;
  return calculateDistance(left.readings[0], right.readings[0]) < toleranceM;
}

function findLongestError(
  matches: CoordinateMatch[],
): CoordinateError | undefined {
  let error;
  let maxLength = 0;
  for (const {result, start, end} of matches) {
    if (!result.ok && end - start >= maxLength) {
      error = result.error;
      maxLength = end - start;
    }
  }
  return error;
}
