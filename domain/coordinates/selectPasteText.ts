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

/** A tool's result, which the parser would take for half a coordinate. */
const PLAIN_NUMBER = /^\s*-?[\d.,]+\s*$/;
const UNRELATED_TEXT_CODES: CoordinateErrorCode[] = [
  'empty-input',
  'no-coordinate',
  'ambiguous-decimal-comma',
];

/**
 * The user meant to paste such a text, so the older point of the buffer must not
 * replace it. With any other error, it is a coordinate that the user can correct.
 */
const UNUSABLE_TEXT_CODES: CoordinateErrorCode[] = [
  'input-too-long',
  'url-without-coordinate',
  'missing-latitude',
  'missing-longitude',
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
  const isUnrelated =
    code !== null &&
    (UNRELATED_TEXT_CODES.includes(code) || PLAIN_NUMBER.test(clipboardText));
  if (coordinate && (isUnrelated || clipboardText === copiedText)) {
    return createSuccess(
      parseCoordinate(copiedText).ok
        ? copiedText
        : formatExactCoordinate(coordinate),
    );
  }
  if (isUnrelated || (code !== null && UNUSABLE_TEXT_CODES.includes(code))) {
    return createFailure({
      code: code === 'empty-input' ? 'no-coordinate' : code,
    });
  }
  // A single-line field can drop line breaks, which would join two numbers.
  return createSuccess(clipboardText.replace(/[\r\n]+/g, ' '));
}
