import {expandUmlauts, foldAccents} from '../text/foldAccents';

/**
 * How Ä, Ö, Ü and ß count: as A, O, U and SS (`base`), as AE, OE, UE and SS (`expanded`), or as
 * 27 to 30 (`appended`). Every other accented letter counts as its base letter.
 */
export const ACCENT_MODES = ['base', 'expanded', 'appended'] as const;
type AccentMode = (typeof ACCENT_MODES)[number];

export interface LetterValue {
  letter: string;
  value: number;
}

const COUNTED_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÜß';

/** Returns whether the letter values of `text` depend on the `AccentMode`. */
export function hasGermanLetters(text: string): boolean {
  return /[äöüßẞ]/i.test(text.normalize('NFC'));
}

function spellInCapitals(text: string, accentMode: AccentMode): string {
  switch (accentMode) {
    case 'base':
      return foldAccents(text).toUpperCase();
    case 'expanded':
      return foldAccents(expandUmlauts(text)).toUpperCase();
    case 'appended':
      // ß is excluded from `toUpperCase`, which would turn it into SS.
      return text
        .normalize('NFC')
        .toLowerCase()
        .replace(/[^äöüß]+/g, foldAccents)
        .replace(/[^ß]+/g, letters => letters.toUpperCase());
  }
}

/** Lists the letters of `text` with their values, A = 1 to Z = 26. Other characters are skipped. */
export function getLetterValues(
  text: string,
  accentMode: AccentMode = 'base',
): LetterValue[] {
  const letterValues: LetterValue[] = [];
  for (const letter of spellInCapitals(text, accentMode)) {
    const value = COUNTED_LETTERS.indexOf(letter) + 1;
    if (value > 0) {
      letterValues.push({letter, value});
    }
  }
  return letterValues;
}

export function sumLetterValues(letterValues: readonly LetterValue[]): number {
  return letterValues.reduce((sum, {value}) => sum + value, 0);
}

/** Adds the decimal digits of `value`. Any other character is skipped. */
export function calculateDigitSum(value: number | string): number {
  const digits: string[] = String(value).match(/\d/g) ?? [];
  return digits.reduce((sum, digit) => sum + Number(digit), 0);
}

/** Repeats the digit sum of `value` until one digit remains. */
export function calculateDigitalRoot(value: number | string): number {
  const digitSum = calculateDigitSum(value);
  return digitSum < 10 ? digitSum : calculateDigitalRoot(digitSum);
}
