import {createFailure, createSuccess} from '../result';
import type {Result} from '../result';
import type {CoordinateError, CoordinateErrorCode} from './coordinateError';
import {formatExactCoordinate} from './formatExactCoordinate';
import {parseCoordinate} from './parseCoordinate';
import type {LatLon} from './types';

interface CopiedCoordinate {
  coordinate: LatLon | null;
  copiedText: string;
}

/** With any other error, the text is a coordinate that the user can correct. */
const UNRELATED_TEXT_CODES: CoordinateErrorCode[] = [
  'empty-input',
  'no-coordinate',
  'url-without-coordinate',
  'missing-latitude',
  'missing-longitude',
  'ambiguous-decimal-comma',
];

/**
 * Returns what Paste inserts: the buffer's `coordinate`, unless `clipboardText`
 * holds another one. It fails if neither has one, so that no input is replaced.
 */
export function selectPasteText(
  {coordinate, copiedText}: CopiedCoordinate,
  clipboardText: string,
): Result<string, CoordinateError> {
  const parsed = parseCoordinate(clipboardText);
  const code = parsed.ok ? null : parsed.error.code;
  const isUnrelated = code !== null && UNRELATED_TEXT_CODES.includes(code);
  if (coordinate && (isUnrelated || clipboardText === copiedText)) {
    return createSuccess(
      parseCoordinate(copiedText).ok
        ? copiedText
        : formatExactCoordinate(coordinate),
    );
  }
  if (isUnrelated || code === 'input-too-long') {
    return createFailure({
      code: code === 'empty-input' ? 'no-coordinate' : code,
    });
  }
  // A single-line field can drop line breaks, which would join two numbers.
  return createSuccess(clipboardText.replace(/[\r\n]+/g, ' '));
}
