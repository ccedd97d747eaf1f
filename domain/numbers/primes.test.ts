import fc from 'fast-check';
import {factorizeInteger, findNextPrime, findNthPrime} from './primes';

/** A reference that shares no code with the sieve. */
function isPrime(value) {
  for (let divisor = 2; divisor * divisor <= value; divisor++) {
    if (value % divisor === 0) {
      return false;
    }
  }
  return value > 1;
}

describe('factorizeInteger', () => {
  it.each([
    [0, []],
    [1, []],
    [2, [2]],
    [360, [2, 2, 2, 3, 3, 5]],
    [600851475143, [71, 839, 1471, 6857]],
    [999966000289, [999983, 999983]],
    [999999999989, [999999999989]],
  ])('factorizes %d', (value, expected) => {
    expect(factorizeInteger(value)).toEqual(expected);
  });

  it('returns primes whose product is the value', () => {
    fc.assert(
      fc.property(fc.integer({min: 2, max: 1e12}), value => {
        const factors = factorizeInteger(value);

        expect(factors.filter(isPrime).reduce((a, b) => a * b)).toBe(value);
      }),
    );
  });

  it.each([-1, 1.5, 1e12 + 1])('throws for %d', value => {
    expect(() => factorizeInteger(value)).toThrow(RangeError);
  });
});

describe('findNextPrime', () => {
  it.each([
    [0, 2],
    [2, 3],
    [113, 127],
    [738832927927, 738832928467],
    [1e12, 1000000000039],
  ])('follows %d with %d', (value, expected) => {
    expect(findNextPrime(value)).toBe(expected);
  });
});

describe('findNthPrime', () => {
  it.each([
    [1, 2],
    [2, 3],
    [1000, 7919],
    [1001, 7927],
    [10001, 104743],
    [78499, 1000003],
    [1000000, 15485863],
  ])('finds prime number %d', (index, expected) => {
    expect(findNthPrime(index)).toBe(expected);
  });

  it('returns consecutive primes for consecutive indices', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 999999}), index => {
        expect(findNthPrime(index + 1)).toBe(
          findNextPrime(findNthPrime(index)),
        );
      }),
    );
  });

  it.each([0, 1000001])('throws for %d', index => {
    expect(() => findNthPrime(index)).toThrow(RangeError);
  });
});
