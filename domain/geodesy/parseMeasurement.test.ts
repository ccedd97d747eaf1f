import {parseBearing, parseDistance} from './parseMeasurement';

describe('parseBearing', () => {
  it.each([
    ['72,5°', 'deg', 72.5],
    ['123.456', 'deg', 123.456],
    ['360', 'deg', 360],
    ['1600', 'mil', 90],
  ])('reads %s %s as %d degrees', (text, unit, expected) => {
    expect(parseBearing(text, unit).value).toBe(expected);
  });

  it.each([
    ['360.1', 'deg'],
    ['-1', 'deg'],
    ['6401', 'mil'],
  ])('rejects %s %s', (text, unit) => {
    expect(parseBearing(text, unit).error.code).toBe('bearing-out-of-range');
  });
});

describe('parseDistance', () => {
  it.each([
    ['0', 'm', 0],
    ['250 m', 'm', 250],
    ['1000', 'ft', 304.8],
    ["20'000'000", 'm', 20_000_000],
  ])('reads %s %s as %d metres', (text, unit, expected) => {
    expect(parseDistance(text, unit).value).toBe(expected);
  });

  it.each([
    ['20000001', 'distance-out-of-range'],
    ['-5', 'distance-out-of-range'],
    ['2 km', 'invalid-number'],
    ['1.250', 'ambiguous-separator'],
  ])('rejects %s metres with %s', (text, code) => {
    expect(parseDistance(text, 'm').error.code).toBe(code);
  });
});
