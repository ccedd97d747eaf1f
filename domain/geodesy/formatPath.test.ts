import {SPHERE} from './earthModels';
import {formatPath} from './formatPath';

const START = {lat: 47, lon: 8};

describe('formatPath', () => {
  // One arc-minute of the sphere is 1853.25 m.
  it.each([
    ['m', '1853.3 m', '1.853 km'],
    ['ft', '6080.2 ft', '1.152 mi'],
  ])(
    'gives a long distance in %s and the larger unit',
    (unit, distance, longDistance) => {
      expect(
        formatPath(START, {lat: 47 + 1 / 60, lon: 8}, SPHERE, unit),
      ).toMatchObject({distance, longDistance});
    },
  );

  it('gives a short distance in metres only', () => {
    expect(
      formatPath(START, {lat: 47.001, lon: 8}, SPHERE, 'm').longDistance,
    ).toBeNull();
  });

  it.each([START, {lat: -47, lon: -172}])('has no bearing to %j', end => {
    expect(formatPath(START, end, SPHERE, 'm').bearing).toBeNull();
  });
});
