import {createFailure} from '../result';
import type {Result} from '../result';
import type {CoordinateError} from './coordinateError';
import {findTextMatches} from './parser/findTextMatches';
import {extractUrlMatches} from './parser/urls/extractUrlMatches';
import {normalizeText} from './parser/normalizeText';
import {selectCoordinate} from './parser/selectCoordinate';
import type {LatLon} from './types';

export const MAX_COORDINATE_TEXT_LENGTH = 50_000;

/**
 * Reads the one coordinate in `text`, in any supported format or map URL, with
 * or without surrounding prose. Text with several readings is an error.
 */
export function parseCoordinate(text: string): Result<LatLon, CoordinateError> {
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
