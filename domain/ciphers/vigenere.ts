import {createFailure, createSuccess, type Result} from '../result';
import {foldAccents} from '../text/foldAccents';
import {normalizeTypedText} from '../text/normalizeTypedText';
import {LOWERCASE_LETTERS, UPPERCASE_LETTERS} from './alphabets';
import type {Direction} from './direction';

type VigenereKeyError =
  {code: 'empty-input'} | {code: 'invalid-key-character'; character: string};

/** Returns the shift of each letter of `key`, A = 0. Accents, spaces and punctuation are ignored. */
export function parseVigenereKey(
  key: string,
): Result<number[], VigenereKeyError> {
  const letters = Array.from(
    foldAccents(normalizeTypedText(key))
      .toUpperCase()
      .replace(/[\s'".,!?-]/g, ''),
  );
  const character = letters.find(letter => !UPPERCASE_LETTERS.includes(letter));
  if (character !== undefined) {
    return createFailure({code: 'invalid-key-character', character});
  }
  return letters.length === 0
    ? createFailure({code: 'empty-input'})
    : createSuccess(letters.map(letter => UPPERCASE_LETTERS.indexOf(letter)));
}

/** Shifts each letter A-Z by the next of `keyShifts`. Other characters do not advance the key. */
export function applyVigenere(
  text: string,
  keyShifts: readonly number[],
  direction: Direction,
): string {
  let letterCount = 0;
  return normalizeTypedText(text).replace(/[A-Za-z]/g, letter => {
    const alphabet = letter <= 'Z' ? UPPERCASE_LETTERS : LOWERCASE_LETTERS;
    const shift = keyShifts[letterCount++ % keyShifts.length];
    const offset = direction === 'encode' ? shift : alphabet.length - shift;
    return alphabet[(alphabet.indexOf(letter) + offset) % alphabet.length];
  });
}
