import type {TFunction} from 'i18next';
import type {IntegerError} from '../../domain/numbers/parseInteger';

/** Groups the digits of a long number by no-break spaces, which every language reads alike. */
function groupDigits(value: number): string {
  return value < 10_000
    ? String(value)
    : String(value).replace(/\B(?=(\d{3})+$)/g, '\u00a0');
}

/** Returns null for an empty field, which is not an error to show. */
export function describeIntegerError(
  error: IntegerError,
  t: TFunction,
): string | null {
  switch (error.code) {
    case 'empty-input':
      return null;
    case 'not-an-integer':
      return t('tools.shared.notAnInteger');
    case 'out-of-range':
      return t('tools.shared.outOfRange', {
        min: groupDigits(error.min),
        max: groupDigits(error.max),
      });
  }
}
