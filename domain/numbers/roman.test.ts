import {formatRomanNumeral, parseRomanNumeral} from './roman';

describe('formatRomanNumeral', () => {
  it.each([
    [1, 'I'],
    [444, 'CDXLIV'],
    [1994, 'MCMXCIV'],
    [3888, 'MMMDCCCLXXXVIII'],
    [3999, 'MMMCMXCIX'],
  ])('writes %d as %s', (value, expected) => {
    expect(formatRomanNumeral(value)).toBe(expected);
  });
});

describe('parseRomanNumeral', () => {
  it.each([
    ['mcmxciv', 1994],
    ['M.DCC.XII', 1712],
    ['Ⅻ', 12],
  ])('reads %s as %d', (text, expected) => {
    expect(parseRomanNumeral(text).value).toBe(expected);
  });

  it.each([
    ['IIII', 4, 'IV'],
    ['IC', 99, 'XCIX'],
    ['VV', 10, 'X'],
    ['IIX', 8, 'VIII'],
  ])('rejects %s and offers the strict form', (text, value, numeral) => {
    expect(parseRomanNumeral(text).error).toEqual({
      code: 'nonstandard-form',
      value,
      numeral,
    });
  });

  it('names a character that is not a Roman symbol', () => {
    expect(parseRomanNumeral('X1V').error).toEqual({
      code: 'invalid-symbol',
      symbol: '1',
    });
  });

  it('rejects a numeral above 3999', () => {
    expect(parseRomanNumeral('MMMM').error.code).toBe('numeral-out-of-range');
  });

  it('reads back every number from 1 to 3999', () => {
    const values = Array.from({length: 3999}, (_, index) => index + 1);

    expect(
      values.map(value => parseRomanNumeral(formatRomanNumeral(value)).value),
    ).toEqual(values);
  });
});
