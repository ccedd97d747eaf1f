import {normalizeTypedText} from '../text/normalizeTypedText';
import {DIGITS, LOWERCASE_LETTERS, UPPERCASE_LETTERS} from './alphabets';
import type {Direction} from './direction';
import {
  applySubstitution,
  createSubstitutionTable,
  type SubstitutionTable,
} from './substitution';

export const ROTATION_VARIANTS = [
  'rot13',
  'rot5',
  'rot18',
  'rot47',
  'caesar',
] as const;
export type RotationVariant = (typeof ROTATION_VARIANTS)[number];

export const MIN_CAESAR_SHIFT = 1;
export const MAX_CAESAR_SHIFT = 25;
export const CAESAR_SHIFTS: readonly number[] = Array.from(
  {length: MAX_CAESAR_SHIFT},
  (_, index) => MIN_CAESAR_SHIFT + index,
);

export type Rotation =
  | {variant: Exclude<RotationVariant, 'caesar'>}
  | {variant: 'caesar'; shift: number};

const LETTER_ALPHABETS = [UPPERCASE_LETTERS, LOWERCASE_LETTERS];
/** ASCII 33 to 126. */
const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({length: 94}, (_, index) => 33 + index),
);

const ROTATED_ALPHABETS: Record<RotationVariant, readonly string[]> = {
  rot5: [DIGITS],
  rot13: LETTER_ALPHABETS,
  rot18: [...LETTER_ALPHABETS, DIGITS],
  rot47: [PRINTABLE_ASCII],
  caesar: LETTER_ALPHABETS,
};

export function createRotationTable(
  rotation: Rotation,
  direction: Direction,
): SubstitutionTable {
  const alphabets = ROTATED_ALPHABETS[rotation.variant];
  return createSubstitutionTable(alphabets, alphabet => {
    // Each ROT variant turns its alphabets by half, which makes it its own inverse.
    const shift =
      rotation.variant === 'caesar' ? rotation.shift : alphabet.length / 2;
    const offset = direction === 'encode' ? shift : -shift;
    return alphabet.slice(offset) + alphabet.slice(0, offset);
  });
}

/** Rotates the characters in the alphabets of `rotation`, keeping case and all other characters. */
export function rotateText(
  text: string,
  rotation: Rotation,
  direction: Direction,
): string {
  return applySubstitution(
    normalizeTypedText(text),
    createRotationTable(rotation, direction),
  );
}

export function listCaesarShifts(
  text: string,
  direction: Direction,
): {shift: number; text: string}[] {
  const normalizedText = normalizeTypedText(text);
  return CAESAR_SHIFTS.map(shift => ({
    shift,
    text: applySubstitution(
      normalizedText,
      createRotationTable({variant: 'caesar', shift}, direction),
    ),
  }));
}
