import {calculateDeclination, selectHeading, unwrapAngle} from './heading';

const WALKING_EAST = {
  magneticHeadingDeg: null,
  declinationDeg: 3,
  speedMps: 1.4,
  courseDeg: 90,
};

describe('selectHeading', () => {
  it('corrects the compass to true north', () => {
    expect(selectHeading({...WALKING_EAST, magneticHeadingDeg: 359})).toEqual({
      source: 'compass',
      headingDeg: 2,
    });
  });

  it('uses the uncorrected GPS course while walking without a compass', () => {
    expect(selectHeading(WALKING_EAST)).toEqual({
      source: 'course',
      headingDeg: 90,
    });
  });

  it.each([
    {speedMps: 0.3},
    {speedMps: null},
    {courseDeg: null},
    {courseDeg: 0},
  ])('is north-up with %j', overrides => {
    expect(selectHeading({...WALKING_EAST, ...overrides})).toEqual({
      source: 'north-up',
      headingDeg: 0,
    });
  });
});

describe('calculateDeclination', () => {
  it.each([
    ['Sydney', {lat: -33.86, lon: 151.21}, 13],
    ['Boston', {lat: 42.36, lon: -71.06}, -14],
  ])('has the known sign and size in %s', (_name, point, expectedDeg) => {
    expect(
      Math.round(calculateDeclination(point, new Date('2025-06-01'))),
    ).toBe(expectedDeg);
  });
});

describe('unwrapAngle', () => {
  it.each([
    [10, 350, 370],
    [350, 10, -10],
    [90, 725, 810],
  ])('maps %d° near %d° to %d°', (angleDeg, referenceDeg, expectedDeg) => {
    expect(unwrapAngle(angleDeg, referenceDeg)).toBe(expectedDeg);
  });
});
