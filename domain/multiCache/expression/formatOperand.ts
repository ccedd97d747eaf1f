import type {Operand} from './expression';

const MAX_DECIMAL_COUNT = 10;

/**
 * Formats `operand` so that the text parses back to the same value: `042`,
 * `-3`, `2.5` or `1/3`.
 */
export function formatOperand({value, digits}: Operand): string {
  if (digits !== null) {
    return digits;
  }
  if (!value.round(MAX_DECIMAL_COUNT).equals(value)) {
    return value.toFraction();
  }
  // A fourth decimal keeps 1.125 from looking like a grouped 1125.
  return value.toString().replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0');
}
