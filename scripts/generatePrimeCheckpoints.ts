/** Writes every 1,000th prime, so that `findNthPrime` sieves only one short segment. */
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {getPrimesUpTo} from '../domain/numbers/primeSieve';
import {PROJECT_ROOT} from './lib/paths';

const CHECKPOINT_INTERVAL = 1000;
/** The prime with index 1,000,001, which closes the last segment. */
const LAST_CHECKPOINT = 15_485_867;
const OUTPUT_FILE = path.join(
  PROJECT_ROOT,
  'assets/generated/primeCheckpoints.json',
);

const primes = getPrimesUpTo(LAST_CHECKPOINT).filter(
  (_, index) => index % CHECKPOINT_INTERVAL === 0,
);
mkdirSync(path.dirname(OUTPUT_FILE), {recursive: true});
writeFileSync(
  OUTPUT_FILE,
  `${JSON.stringify({interval: CHECKPOINT_INTERVAL, primes})}\n`,
);
