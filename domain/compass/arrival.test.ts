import {detectArrival} from './arrival';

describe('detectArrival', () => {
  it.each([
    [
      'arrives within 10 m',
      {distanceM: 10, accuracyM: 4, hadArrived: false},
      true,
    ],
    [
      'does not arrive beyond 10 m',
      {distanceM: 11, accuracyM: 4, hadArrived: false},
      false,
    ],
    [
      'does not arrive on an inaccurate fix',
      {distanceM: 2, accuracyM: 80, hadArrived: false},
      false,
    ],
    [
      'stays arrived within 20 m',
      {distanceM: 19, accuracyM: 4, hadArrived: true},
      true,
    ],
    [
      'departs beyond 20 m',
      {distanceM: 21, accuracyM: 4, hadArrived: true},
      false,
    ],
  ])('%s', (_title, inputs, expected) => {
    expect(detectArrival(inputs)).toBe(expected);
  });
});
