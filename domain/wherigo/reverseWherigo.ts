/** Decodes the three codes of Waldmeister's Reverse Wherigo cartridge. */
import {applySign, MAX_DEGREES} from '../coordinates/axis';
import type {LatLon} from '../coordinates/types';
import {createFailure, createSuccess} from '../result';
import type {Result} from '../result';

export type WherigoCodes = [string, string, string];

interface WherigoPoint extends LatLon {
  isTenYearVariant?: true;
}

interface WherigoError {
  code:
    | 'invalid-code-format'
    | 'check-digit-mismatch'
    | 'invalid-sign-digit'
    | 'coordinate-out-of-range';
}

const WHERIGO_CODE_LENGTH = 6;

// Digits are named by code (a, b, c) and position from the left (1…6).
const EVEN_LAYOUT = {
  lat: 'a3 b5 b2 c4 a1 c5 a6',
  lon: 'a2 c1 c6 b4 b1 a5 c2 b6',
};
const ODD_LAYOUT = {
  lat: 'b1 a6 a3 c1 c4 c5 a1',
  lon: 'b5 c6 a5 a2 b4 b6 c2 b2',
};
const CHECKED_DIGITS = {
  b3: 'a1 a2 a3 a4 a5 a6 b1 b2',
  c3: 'b4 b5 b6 c1 c2 c4 c5 c6',
};
const CHECK_WEIGHTS = [8, 6, 4, 2, 3, 5, 9, 7];
const SIGNS_BY_DIGIT: Record<string, LatLon | undefined> = {
  1: {lat: 1, lon: 1},
  2: {lat: -1, lon: 1},
  3: {lat: 1, lon: -1},
  4: {lat: -1, lon: -1},
};
const UNITS_PER_DEGREE = 100_000;

/** Decodes `codes`; if they are invalid, tries the cartridge's 10-year edition. */
export function decodeReverseWherigo(
  codes: WherigoCodes,
): Result<WherigoPoint, WherigoError> {
  if (!codes.every(isWherigoCode)) {
    return createFailure({code: 'invalid-code-format'});
  }
  const standard = decodeStandardCodes(codes);
  if (standard.ok) {
    return standard;
  }
  const tenYear = decodeStandardCodes(convertTenYearCodes(codes));
  return tenYear.ok
    ? createSuccess({...tenYear.value, isTenYearVariant: true})
    : standard;
}

/** Finds the three codes in pasted `text`, separated or as one run of 18 digits. */
export function findWherigoCodes(text: string): WherigoCodes | null {
  const digits = (text.match(/\d+/g) ?? [])
    .filter(run => run.length % WHERIGO_CODE_LENGTH === 0)
    .join('');
  return digits.length === 3 * WHERIGO_CODE_LENGTH ? splitCodes(digits) : null;
}

export function isWherigoCode(text: string): boolean {
  return /^\d{6}$/.test(text);
}

function decodeStandardCodes(
  codes: WherigoCodes,
): Result<LatLon, WherigoError> {
  const checkDigitsMatch = Object.entries(CHECKED_DIGITS).every(
    ([checkName, names]) =>
      Number(readDigits(codes, checkName)) ===
      calculateCheckDigit(readDigits(codes, names)),
  );
  if (!checkDigitsMatch) {
    return createFailure({code: 'check-digit-mismatch'});
  }
  const signs = SIGNS_BY_DIGIT[readDigits(codes, 'a4')];
  if (!signs) {
    return createFailure({code: 'invalid-sign-digit'});
  }
  const layoutSum =
    Number(readDigits(codes, 'c2')) + Number(readDigits(codes, 'c5'));
  const layout = layoutSum % 2 === 0 ? EVEN_LAYOUT : ODD_LAYOUT;
  const lat = Number(readDigits(codes, layout.lat)) / UNITS_PER_DEGREE;
  const lon = Number(readDigits(codes, layout.lon)) / UNITS_PER_DEGREE;
  if (lat > MAX_DEGREES.lat || lon > MAX_DEGREES.lon) {
    return createFailure({code: 'coordinate-out-of-range'});
  }
  return createSuccess({
    lat: applySign(lat, signs.lat),
    lon: applySign(lon, signs.lon),
  });
}

/** Concatenates the digits that the space-separated `names` identify. */
function readDigits(codes: WherigoCodes, names: string): string {
  return names
    .split(' ')
    .map(name => codes['abc'.indexOf(name[0])][Number(name[1]) - 1])
    .join('');
}

function calculateCheckDigit(digits: string): number {
  const weightedSum = CHECK_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  const remainder = weightedSum % 11;
  return remainder === 0 ? 5 : (11 - remainder) % 10;
}

/** Subtracts each digit's position (1…18) modulo 10 and swaps codes b and c. */
function convertTenYearCodes(codes: WherigoCodes): WherigoCodes {
  const digits = Array.from(
    codes.join(''),
    (digit, index) => (Number(digit) + 20 - (index + 1)) % 10,
  ).join('');
  const [first, second, third] = splitCodes(digits);
  return [first, third, second];
}

function splitCodes(digits: string): WherigoCodes {
  return [digits.slice(0, 6), digits.slice(6, 12), digits.slice(12)];
}
