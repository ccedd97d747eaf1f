import fc from 'fast-check';
import {formatInBase, NUMBER_BASES, parseInBase} from './numberSystems';

describe('parseInBase', () => {
  it.each([
    ['zz', 36, '1295'],
    ['Zz', 36, '1295'],
    ['1010 1100', 2, '172'],
    ['0xFF', 16, '255'],
    ['0b1', 16, '177'],
    ['\u221217', 8, '-15'],
  ])('reads %s in base %d', (text, base, expected) => {
    expect(String(parseInBase(text, base).value)).toBe(expected);
  });

  it('keeps all 64 digits exact', () => {
    const {value} = parseInBase('F'.repeat(64), 16);

    expect(formatInBase(value, 2)).toBe('1'.repeat(256));
  });

  it('rejects 65 digits', () => {
    expect(parseInBase('1'.repeat(65), 10).error).toEqual({
      code: 'too-many-digits',
      digitCount: 65,
      maxDigitCount: 64,
    });
  });

  it('names the first digit that the base lacks', () => {
    expect(parseInBase('1G', 16).error).toEqual({
      code: 'invalid-digit',
      digit: 'G',
      base: 16,
      highestDigit: 'F',
    });
  });

  it('rejects a fraction', () => {
    expect(parseInBase('1.5', 10).error.digit).toBe('.');
  });

  it('reads back what formatInBase writes in any base', () => {
    fc.assert(
      fc.property(
        fc.bigInt({min: -(2n ** 63n), max: 2n ** 63n}),
        fc.constantFrom(...NUMBER_BASES),
        (value, base) => {
          const result = parseInBase(formatInBase(value, base), base);

          expect(String(result.value)).toBe(String(value));
        },
      ),
    );
  });
});
