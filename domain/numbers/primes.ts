import primeCheckpoints from '../../assets/generated/primeCheckpoints.json';
import type {IntegerRange} from './parseInteger';
import {getPrimesUpTo, listOddPrimes} from './primeSieve';

export const PRIME_INPUT_RANGE: IntegerRange = {min: 0, max: 1e12};
export const PRIME_INDEX_RANGE: IntegerRange = {min: 1, max: 1_000_000};

/** The widest gap between two primes in `PRIME_INPUT_RANGE`; it follows 738,832,927,927. */
const MAX_PRIME_GAP = 540;

function assertInRange(name: string, value: number, range: IntegerRange): void {
  if (!Number.isInteger(value) || value < range.min || value > range.max) {
    throw new RangeError(
      `${name} must be an integer from ${range.min} to ${range.max}; received ${value}`,
    );
  }
}

/** Trial division by the primes up to the square root of `value`, which is 2 or more. */
function findSmallestFactor(value: number): number {
  const maxDivisor = Math.floor(Math.sqrt(value));
  const divisors = getPrimesUpTo(maxDivisor);
  for (let index = 0; divisors[index] <= maxDivisor; index++) {
    if (value % divisors[index] === 0) {
      return divisors[index];
    }
  }
  return value;
}

/** Returns the prime factors of `value` in ascending order, with repeats. 0 and 1 have none. */
export function factorizeInteger(value: number): number[] {
  assertInRange('value', value, PRIME_INPUT_RANGE);
  const factors: number[] = [];
  let quotient = value;
  while (quotient > 1) {
    const factor = findSmallestFactor(quotient);
    factors.push(factor);
    quotient /= factor;
  }
  return factors;
}

/** Returns the smallest prime greater than `value`. */
export function findNextPrime(value: number): number {
  assertInRange('value', value, PRIME_INPUT_RANGE);
  return value < 2 ? 2 : listOddPrimes(value + 1, value + MAX_PRIME_GAP)[0];
}

/** Returns the prime with the 1-based `index`, by sieving between two generated checkpoints. */
export function findNthPrime(index: number): number {
  assertInRange('index', index, PRIME_INDEX_RANGE);
  const {interval, primes} = primeCheckpoints;
  const checkpointIndex = Math.floor((index - 1) / interval);
  const checkpoint = primes[checkpointIndex];
  const segment = [checkpoint].concat(
    listOddPrimes(checkpoint + 1, primes[checkpointIndex + 1]),
  );
  return segment[(index - 1) % interval];
}
