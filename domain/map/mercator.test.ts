import {
  getMetresPerPixel,
  isInMercatorRange,
  unwrapLongitude,
} from './mercator';

describe('isInMercatorRange', () => {
  it.each([
    [85.05, true],
    [-85.05, true],
    [85.06, false],
    [-90, false],
  ])('at latitude %d is %s', (lat, expected) => {
    expect(isInMercatorRange({lat, lon: 0})).toBe(expected);
  });
});

describe('unwrapLongitude', () => {
  it.each([
    [8, 9, 8],
    [-179, 179, 181],
    [179, -179, -181],
    [8, 730, 728],
  ])('moves %d next to %d as %d', (lon, referenceLon, expected) => {
    expect(unwrapLongitude(lon, referenceLon)).toBe(expected);
  });
});

describe('getMetresPerPixel', () => {
  it('is 1.64 m at tile zoom 16 and 46.8° N', () => {
    expect(getMetresPerPixel(46.8, 256 * 2 ** 16)).toBeCloseTo(1.64, 2);
  });
});
