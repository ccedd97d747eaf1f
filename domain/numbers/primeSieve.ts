/** Holds every prime up to `limit`. It grows on demand and is never computed at start-up. */
let primeCache = {limit: 2, primes: [2]};

/** Returns the primes in ascending order, up to `limit` at least. */
export function getPrimesUpTo(limit: number): readonly number[] {
  if (limit > primeCache.limit) {
    const {limit: cachedLimit, primes} = primeCache;
    primeCache = {
      limit,
      primes: primes.concat(listOddPrimes(cachedLimit + 1, limit)),
    };
  }
  return primeCache.primes;
}

/** Lists the primes from `start` (3 or more) to `end`, inclusive, by a segmented sieve. */
export function listOddPrimes(start: number, end: number): number[] {
  const firstOdd = start % 2 === 0 ? start + 1 : start;
  const oddCount = Math.floor((end - firstOdd) / 2) + 1;
  // Element `index` stands for the number `firstOdd + 2 * index`.
  const isComposite = new Uint8Array(oddCount);
  const maxDivisor = Math.floor(Math.sqrt(end));
  const divisors = getPrimesUpTo(maxDivisor);

  for (let rank = 1; divisors[rank] <= maxDivisor; rank++) {
    const divisor = divisors[rank];
    // Marking starts at the divisor's square, or at its first multiple inside the segment.
    const squareIndex = (divisor * divisor - firstOdd) / 2;
    const firstIndex =
      squareIndex >= 0
        ? squareIndex
        : ((squareIndex + 1) % divisor) + divisor - 1;
    for (let index = firstIndex; index < oddCount; index += divisor) {
      isComposite[index] = 1;
    }
  }

  const primes: number[] = [];
  for (let index = 0; index < oddCount; index++) {
    if (isComposite[index] === 0) {
      primes.push(firstOdd + 2 * index);
    }
  }
  return primes;
}
