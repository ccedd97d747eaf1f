import {fromByteArray, toByteArray} from 'base64-js';
import {createFailure, createSuccess, type Result} from '../result';
import {normalizeTypedText} from '../text/normalizeTypedText';

export type Base64Error =
  | {code: 'invalid-character'; character: string}
  | {code: 'invalid-length'}
  | {code: 'binary-data'};

const BLOCK_LENGTH = 4;
const LONE_SURROGATE_PATTERN =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;
const CONTROL_CHARACTER_PATTERN = /[^\t\n\r -~\u00a0-\uffff]/;

/** Encodes the UTF-8 bytes of `text` as in RFC 4648. */
export function encodeBase64(text: string): string {
  const wellFormedText = normalizeTypedText(text).replace(
    LONE_SURROGATE_PATTERN,
    '\ufffd',
  );
  // Hermes has no TextDecoder, so UTF-8 is converted through percent-encoding in both directions.
  const byteString = unescape(encodeURIComponent(wellFormedText));
  return fromByteArray(Uint8Array.from(byteString, byte => byte.charCodeAt(0)));
}

/** Bytes that are not valid UTF-8 are read as Latin-1, which older web encoders write. */
function convertBytesToText(bytes: Uint8Array): string {
  const byteString = String.fromCharCode(...bytes);
  try {
    return decodeURIComponent(escape(byteString));
  } catch {
    return byteString;
  }
}

/** Accepts the URL-safe alphabet, white space and missing padding. */
export function decodeBase64(base64: string): Result<string, Base64Error> {
  const symbols = normalizeTypedText(base64)
    .replace(/\s/g, '')
    .replace(/[=]{1,2}$/, '');
  const invalidIndex = symbols.search(/[^\w+/-]/);
  if (invalidIndex >= 0) {
    const [character] = symbols.slice(invalidIndex);
    return createFailure({code: 'invalid-character', character});
  }
  if (symbols.length % BLOCK_LENGTH === 1) {
    return createFailure({code: 'invalid-length'});
  }
  const paddedLength = Math.ceil(symbols.length / BLOCK_LENGTH) * BLOCK_LENGTH;
  const text = convertBytesToText(
    toByteArray(symbols.padEnd(paddedLength, '=')),
  );
  return CONTROL_CHARACTER_PATTERN.test(text)
    ? createFailure({code: 'binary-data'})
    : createSuccess(text);
}
