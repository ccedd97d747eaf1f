/** Prints how often auto-decode ranks the right plaintext first. The argument is a sentence file. */
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {rankDecodings} from '../domain/autoDecode/rankDecodings';
import {applyVigenere} from '../domain/ciphers/vigenere';
import {foldAccents} from '../domain/text/foldAccents';
import {ENCODERS, type Encoder} from './autoDecodeAccuracy/encoders';

const DEFAULT_SENTENCE_FILE = path.join(
  __dirname,
  'autoDecodeAccuracy/heldOutSentences.txt',
);
const MIN_PLAINTEXT_LENGTH = 20;
const SHORT_PLAINTEXT_LENGTH = 10;
const VIGENERE_KEY_SHIFTS = [11, 4, 19, 14, 7, 22];

/** The names of two encoders, in the order in which they are applied. */
const CHAINS = [
  ['Caesar', 'Reversed'],
  ['Caesar', 'Morse'],
  ['ROT13', 'Base64'],
  ['Base64', 'Reversed'],
  ['Atbash', 'ASCII'],
  ['Reversed', 'Polybius'],
  ['ASCII', 'ROT5'],
  ['Letter numbers', 'Roman'],
];

/** Removes what some codes cannot carry: case, accents, punctuation, and J and V. */
function normalizePlaintext(text: string): string {
  return foldAccents(text)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/J/g, 'I')
    .replace(/V/g, 'U');
}

/** Returns the 0-based rank of each sentence that `encoders` change, or -1 if it is not listed. */
function measureRanks(
  sentences: readonly string[],
  encoders: readonly Encoder[],
): number[] {
  const dropsDigits = encoders.some(encoder => encoder.dropsDigits);
  return sentences.flatMap((sentence, caseIndex) => {
    const ciphertext = encoders.reduce(
      (text, encoder) => encoder.encode(text, caseIndex),
      sentence,
    );
    if (ciphertext === sentence || (dropsDigits && /\d/.test(sentence))) {
      return [];
    }
    const expected = normalizePlaintext(sentence);
    const rank = rankDecodings(ciphertext).findIndex(
      ({text}) => normalizePlaintext(text) === expected,
    );
    return [rank];
  });
}

function formatShare(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}%`;
}

function printRow(label: string, ranks: readonly number[]): void {
  const shares = [
    ranks.filter(rank => rank === 0),
    ranks.filter(rank => rank >= 0),
  ].map(hits => formatShare(hits.length, ranks.length));
  console.log(`| ${label} | ${ranks.length} | ${shares.join(' | ')} |`);
}

function measureSingleSteps(sentences: readonly string[]): number[][] {
  return ENCODERS.map(encoder => measureRanks(sentences, [encoder]));
}

function measureChains(sentences: readonly string[]): number[] {
  return CHAINS.flatMap(names =>
    measureRanks(
      sentences,
      names.flatMap(name => ENCODERS.filter(encoder => encoder.name === name)),
    ),
  );
}

function printReport(sentences: readonly string[]): void {
  console.log('| Input | Cases | Ranked first | Listed |\n|---|--:|--:|--:|');
  const ranksByEncoder = measureSingleSteps(sentences);
  ENCODERS.forEach(({name}, index) => printRow(name, ranksByEncoder[index]));
  printRow('All single steps', ranksByEncoder.flat());

  const prose = sentences.filter(sentence => !/\d/.test(sentence));
  const unspacedProse = prose.map(sentence =>
    foldAccents(sentence).toUpperCase().replace(/\W/g, ''),
  );
  const shortProse = prose.map(sentence =>
    sentence.slice(0, SHORT_PLAINTEXT_LENGTH),
  );
  printRow('Single steps, no spaces', measureSingleSteps(unspacedProse).flat());
  printRow(
    `Single steps, ${SHORT_PLAINTEXT_LENGTH} characters`,
    measureSingleSteps(shortProse).flat(),
  );
  printRow('Chains of two', measureChains(sentences));

  const falseAlarms = prose
    .map(sentence => applyVigenere(sentence, VIGENERE_KEY_SHIFTS, 'encode'))
    .filter(ciphertext => rankDecodings(ciphertext).length > 0);
  console.log(
    `\nVigenère texts with a false result: ${falseAlarms.length} of ${prose.length}`,
  );
}

printReport(
  readFileSync(process.argv[2] ?? DEFAULT_SENTENCE_FILE, 'utf8')
    .split('\n')
    .filter(line => !line.startsWith('#'))
    .filter(line => line.length >= MIN_PLAINTEXT_LENGTH),
);
