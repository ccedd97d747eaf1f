import {createFailure, createSuccess} from '../result';
import type {Result} from '../result';
import type {CoordinateError} from './coordinateError';
import {findTextMatches} from './parser/findTextMatches';
import {extractUrlMatches} from './parser/urls/extractUrlMatches';
import {normalizeText} from './parser/normalizeText';
import {selectCoordinate} from './parser/selectCoordinate';
import type {DetectedCoordinate} from './parser/selectCoordinate';
import type {LatLon} from './types';

export const MAX_COORDINATE_TEXT_LENGTH = 50_000;

/**
 * Reads the one coordinate in `text`, in any supported format or map URL, with
 * or without surrounding prose. Text with several readings is an error.
 */
export function parseCoordinate(text: string): Result<LatLon, CoordinateError> {
  const detected = detectCoordinate(text);
  return detected.ok ? createSuccess(detected.value.point) : detected;
}

/** Like `parseCoordinate`, and also names the format that `text` uses. */
export function detectCoordinate(
  text: string,
): Result<DetectedCoordinate, CoordinateError> {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) {
    return createFailure({code: 'input-too-long'});
  }
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return createFailure({code: 'empty-input'});
  }
  const {urlMatches, remainingText} = extractUrlMatches(normalizedText);
  return selectCoordinate(urlMatches.concat(findTextMatches(remainingText)));
}
