import {formatExactCoordinate} from './formatExactCoordinate';
import {parseCoordinate} from './parseCoordinate';

describe('formatExactCoordinate', () => {
  it.each([
    "N 47° 22.327' E 008° 32.561'",
    '47.37212, 8.54269',
    'E 2 683 386 / N 1 247 395',
    '-33.85678912, 151.21529876',
  ])('keeps every digit of %s', text => {
    expect(formatExactCoordinate(parseCoordinate(text).value)).toBe(text);
  });
});
