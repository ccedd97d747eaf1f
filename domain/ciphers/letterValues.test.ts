import {
  calculateDigitalRoot,
  calculateDigitSum,
  getLetterValues,
  hasGermanLetters,
  sumLetterValues,
} from './letterValues';

describe('getLetterValues', () => {
  it('lists letters of either case and skips other characters', () => {
    expect(getLetterValues('a-Z 7!')).toEqual([
      {letter: 'A', value: 1},
      {letter: 'Z', value: 26},
    ]);
  });

  it.each([
    ['Brücke', 'base', 60],
    ['Brücke', 'expanded', 65],
    ['Brücke', 'appended', 68],
    ['Bru\u0308cke', 'appended', 68],
    ['ß', 'base', 38],
    ['ß', 'expanded', 38],
    ['ÄÖÜẞ', 'appended', 27 + 28 + 29 + 30],
    ['été', 'appended', 30],
    ['œ', 'base', 20],
  ])('counts %s in mode %s as %d', (text, accentMode, expected) => {
    expect(sumLetterValues(getLetterValues(text, accentMode))).toBe(expected);
  });
});

describe('hasGermanLetters', () => {
  it.each([
    ['Brücke', true],
    ['O\u0308l', true],
    ['Fuß', true],
    ['été', false],
  ])('returns for %s: %s', (text, expected) => {
    expect(hasGermanLetters(text)).toBe(expected);
  });
});

describe('calculateDigitSum', () => {
  it('adds the digits of a number', () => {
    expect(calculateDigitSum(1987)).toBe(25);
  });

  it('skips the separators of a date', () => {
    expect(calculateDigitSum('01.08.1291')).toBe(22);
  });
});

describe('calculateDigitalRoot', () => {
  it.each([
    [0, 0],
    [9, 9],
    [1987, 7],
    [199, 1],
  ])('reduces %d to %d', (value, expected) => {
    expect(calculateDigitalRoot(value)).toBe(expected);
  });
});
