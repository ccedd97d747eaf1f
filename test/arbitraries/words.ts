import fc from 'fast-check';

/** Generates words over `alphabet`, separated by single spaces. */
export function createWordsArbitrary(alphabet: string) {
  const word = fc.string({unit: fc.constantFrom(...alphabet), minLength: 1});
  return fc.array(word).map(words => words.join(' '));
}
