import {formatBearing, formatDistance} from './format';

describe('formatDistance', () => {
  it.each([
    [0, '0 m'],
    [250.4, '250 m'],
    [999.4, '999 m'],
    [999.5, '1.00 km'],
    [1534, '1.53 km'],
    [15_340, '15.3 km'],
    [99_990, '100 km'],
    [16_568_400, '16568 km'],
  ])('formats %d m as %s', (distanceM, expected) => {
    expect(formatDistance(distanceM, 'm')).toBe(expected);
  });

  it.each([
    [100, '328 ft'],
    [1609, '5279 ft'],
    [1609.344, '1.00 mi'],
    [42_195, '26.2 mi'],
  ])('formats %d m as %s', (distanceM, expected) => {
    expect(formatDistance(distanceM, 'ft')).toBe(expected);
  });
});

describe('formatBearing', () => {
  it('shows one decimal', () => {
    expect(formatBearing(4.86)).toBe('4.9°');
  });

  it('shows a bearing that rounds to 360° as 0.0°', () => {
    expect(formatBearing(359.96)).toBe('0.0°');
  });
});
