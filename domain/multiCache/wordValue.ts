import {
  calculateDigitSum,
  calculateDigitalRoot,
  getLetterValues,
  sumLetterValues,
} from '../ciphers/letterValues';
import type {WordSource} from './project';

/**
 * Returns null if `text` has nothing for `method` to count. The digit sum and
 * digital root use the digits of `text`, or its letter sum if it has none.
 */
export function calculateWordValue({
  text,
  method,
  accentMode,
}: WordSource): number | null {
  const digits = text.replace(/\D/g, '');
  const letterValues = getLetterValues(text, accentMode);
  if (digits === '' && letterValues.length === 0) {
    return null;
  }
  const letterSum = sumLetterValues(letterValues);
  switch (method) {
    case 'letterSum':
      return letterValues.length > 0 ? letterSum : null;
    case 'digitSum':
      return calculateDigitSum(digits || letterSum);
    case 'digitalRoot':
      return calculateDigitalRoot(digits || letterSum);
    case 'length': {
      // Only the `appended` mode keeps ß as one letter.
      const countingMode = accentMode === 'expanded' ? 'expanded' : 'appended';
      return getLetterValues(text, countingMode).length + digits.length;
    }
  }
}
