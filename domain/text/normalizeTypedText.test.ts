import {normalizeTypedText} from './normalizeTypedText';

describe('normalizeTypedText', () => {
  it.each([
    ['curly apostrophes', '‘it’s’', "'it's'"],
    ['English quotation marks', '“cache”', '"cache"'],
    ['German quotation marks', '„Dose“', '"Dose"'],
    ['French quotation marks', '«\u00a0cache\u00a0»', '"cache"'],
    ['the long dash that replaces two hyphens', 'a—b', 'a--b'],
    ['the ellipsis', 'a…', 'a...'],
    ['no-break spaces', 'a\u00a0b', 'a b'],
    ['invisible characters', '\ufeffa\u200bb\u00ad', 'ab'],
    ['decomposed accents', 'u\u0308', 'ü'],
    ['Windows line breaks', 'a\r\nb', 'a\nb'],
  ])('normalizes %s', (_kind, text, expected) => {
    expect(normalizeTypedText(text)).toBe(expected);
  });
});
