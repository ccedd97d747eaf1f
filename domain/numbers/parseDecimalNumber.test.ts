import fc from 'fast-check';
import {parseDecimalNumber} from './parseDecimalNumber';

describe('parseDecimalNumber', () => {
  it.each([
    ['12', 12],
    [' 12.5 ', 12.5],
    ['12,5', 12.5],
    ['.5', 0.5],
    ['12,', 12],
    ['+3', 3],
    ['-40', -40],
    ['\u221240', -40],
    ['– 40', -40],
    ['-0', 0],
    ['007', 7],
    ['0,125', 0.125],
    ['1234.567', 1234.567],
    ['1.2500', 1.25],
    ['1 250', 1250],
    ['1\u202f250,5', 1250.5],
    ['1’250.5', 1250.5],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1.250.000', 1250000],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimalNumber(text)).toEqual({ok: true, value: expected});
  });

  it.each(['', '  ', '-', '-,', '.'])('reports "%s" as empty', text => {
    expect(parseDecimalNumber(text).error).toEqual({code: 'empty-input'});
  });

  it.each(['abc', '1e5', '0x10', '1.2.3', '1.250.5', '12 34', '--1', '1-'])(
    'rejects "%s"',
    text => {
      expect(parseDecimalNumber(text).error).toEqual({code: 'invalid-number'});
    },
  );

  it('rejects a number that overflows', () => {
    expect(parseDecimalNumber('9'.repeat(400)).ok).toBe(false);
  });

  it.each(['1,250', '1.250'])('names both readings of "%s"', text => {
    expect(parseDecimalNumber(text).error).toEqual({
      code: 'ambiguous-separator',
      decimalValue: 1.25,
      groupedValue: 1250,
    });
  });

  it('reads a decimal separator where grouping exceeds maxGroupedValue', () => {
    const result = parseDecimalNumber('123.456', {maxGroupedValue: 360});

    expect(result.value).toBe(123.456);
  });

  it.each(['en-GB', 'de-DE', 'de-CH', 'fr-FR'])(
    'reads numbers formatted for %s',
    locale => {
      const formatter = new Intl.NumberFormat(locale, {
        minimumFractionDigits: 2,
      });

      fc.assert(
        fc.property(fc.integer(), hundredths => {
          const text = formatter.format(hundredths / 100);

          expect(parseDecimalNumber(text).value).toBe(hundredths / 100);
        }),
      );
    },
  );
});
