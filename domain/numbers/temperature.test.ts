import fc from 'fast-check';
import {convertTemperature, TEMPERATURE_SCALES} from './temperature';

const ABSOLUTE_ZERO = {
  celsius: -273.15,
  fahrenheit: -459.67,
  kelvin: 0,
  rankine: 0,
  reaumur: -218.52,
};

describe('convertTemperature', () => {
  it('converts the boiling point of water', () => {
    expect(convertTemperature(100, 'celsius').value).toEqual({
      celsius: 100,
      fahrenheit: 212,
      kelvin: 373.15,
      rankine: 671.67,
      reaumur: 80,
    });
  });

  it('returns 0 without a sign or rounding error', () => {
    expect(convertTemperature(32, 'fahrenheit').value.reaumur).toBe(0);
  });

  it.each(TEMPERATURE_SCALES)('accepts absolute zero in %s', scale => {
    const result = convertTemperature(ABSOLUTE_ZERO[scale], scale);

    expect(result.value).toEqual(ABSOLUTE_ZERO);
  });

  it.each(TEMPERATURE_SCALES)('rejects anything colder in %s', scale => {
    const result = convertTemperature(ABSOLUTE_ZERO[scale] - 0.001, scale);

    expect(result.error).toEqual({
      code: 'below-absolute-zero',
      limit: ABSOLUTE_ZERO[scale],
    });
  });

  it('rejects a value whose decimals would be inexact', () => {
    const result = convertTemperature(1e15, 'kelvin');

    expect(result.error.code).toBe('temperature-too-high');
  });

  it.each(TEMPERATURE_SCALES)('converts to %s and back', scale => {
    fc.assert(
      fc.property(fc.integer({min: -27315, max: 1e8}), hundredths => {
        const celsius = hundredths / 100;
        const converted = convertTemperature(celsius, 'celsius').value[scale];

        expect(convertTemperature(converted, scale).value.celsius).toBe(
          celsius,
        );
      }),
    );
  });
});
