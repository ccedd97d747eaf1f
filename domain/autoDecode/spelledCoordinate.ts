import {
  findSpelledAxes,
  type CoordinateToken,
  type SpelledAxis,
} from './coordinateWords';

const MAX_DEGREE_DIGIT_COUNT = 3;
const MINUTE_DIGIT_COUNT = 2;
const DECIMAL_COUNT = 3;

function isDigit(token: CoordinateToken | undefined): token is number {
  return typeof token === 'number' && token < 10;
}

/** Reads "one two three", "zero forty-five" and "two hundred five" alike as three decimals. */
function formatDecimals(tokens: readonly CoordinateToken[]): string | null {
  const hundredIndex = tokens.indexOf(100);
  if (hundredIndex < 0) {
    return tokens.join('');
  }
  const multiplier = tokens.slice(0, hundredIndex).join('') || '1';
  const remainder = tokens.slice(hundredIndex + 1).join('');
  const decimals = multiplier + remainder.padStart(2, '0');
  return decimals.length === DECIMAL_COUNT ? decimals : null;
}

/** Formats the degrees, and the minutes if there are any, that precede the decimal point. */
function formatIntegerPart(
  tokens: readonly CoordinateToken[],
  decimalCount: number,
): string {
  if (tokens.includes('°')) {
    return tokens.join('').replace('°', ' ');
  }
  if (!tokens.every(isDigit)) {
    // Each number stands alone; a spoken leading zero belongs to the next one.
    return tokens.join(' ').replace(/\b0 /g, '0');
  }
  const digits = tokens.join('');
  return digits.length > MINUTE_DIGIT_COUNT && decimalCount === DECIMAL_COUNT
    ? `${digits.slice(0, -MINUTE_DIGIT_COUNT)} ${digits.slice(-MINUTE_DIGIT_COUNT)}`
    : digits;
}

/** Puzzles often leave out the point of "DD MM.mmm". That is unambiguous only digit by digit. */
function insertMissingPoint(
  tokens: readonly CoordinateToken[],
  mayBeTruncated = false,
): readonly CoordinateToken[] {
  const minuteTokens = tokens.slice(-MINUTE_DIGIT_COUNT - DECIMAL_COUNT);
  const degreeTokenCount = tokens.length - minuteTokens.length;
  // A lost last digit would shift all the others, unless the degrees already have all of theirs.
  const minDegreeTokenCount = mayBeTruncated ? MAX_DEGREE_DIGIT_COUNT : 1;
  return !tokens.includes('.') &&
    degreeTokenCount >= minDegreeTokenCount &&
    minuteTokens.every(isDigit)
    ? [...tokens.slice(0, -DECIMAL_COUNT), '.', ...tokens.slice(-DECIMAL_COUNT)]
    : tokens;
}

function formatAngle(axis: SpelledAxis): string | null {
  const minuteMarkIndex = axis.tokens.indexOf("'");
  const hasSeconds =
    minuteMarkIndex >= 0 && minuteMarkIndex < axis.tokens.length - 1;
  const tokens = insertMissingPoint(
    axis.tokens.filter(token => token !== "'"),
    axis.mayBeTruncated,
  );
  const pointIndex = tokens.indexOf('.');
  if (hasSeconds || pointIndex < 1) {
    return null;
  }
  const decimals = formatDecimals(tokens.slice(pointIndex + 1));
  // Fewer decimals mean that a misspelled word has cut the number short.
  if (decimals === null || decimals.length < DECIMAL_COUNT) {
    return null;
  }
  return `${formatIntegerPart(tokens.slice(0, pointIndex), decimals.length)}.${decimals}`;
}

/**
 * Rewrites the spelled-out coordinate in `text` with digits, such as "N 47 22.123 E 8 32.456".
 * Returns null if there is none. The result is not checked for range.
 */
export function transcribeSpelledCoordinate(text: string): string | null {
  const axes = findSpelledAxes(text)?.map(axis => {
    const angle = formatAngle(axis);
    return angle === null ? null : `${axis.hemisphere} ${angle}`;
  });
  return axes === undefined || axes.includes(null) ? null : axes.join(' ');
}
