import {
  calculateDigitalRoot,
  calculateDigitSum,
  sumLetterValues,
  type LetterValue,
} from './letterValues';

interface LetterTotals {
  sum: number;
  /** The digit sum of `sum`. */
  digitSum: number;
  digitalRoot: number;
  /** The first value minus the second plus the third, and so on. */
  alternatingSum: number;
  /** The exact product, in decimal digits. */
  product: string;
}

/** Multiplies in safe integers as far as they reach, because a BigInt step costs O(digits). */
function multiplyValues(letterValues: readonly LetterValue[]): bigint {
  let product = BigInt(1);
  let partialProduct = 1;
  for (const {value} of letterValues) {
    if (partialProduct * value > Number.MAX_SAFE_INTEGER) {
      product *= BigInt(partialProduct);
      partialProduct = 1;
    }
    partialProduct *= value;
  }
  return product * BigInt(partialProduct);
}

export function calculateLetterTotals(
  letterValues: readonly LetterValue[],
): LetterTotals {
  const sum = sumLetterValues(letterValues);
  return {
    sum,
    digitSum: calculateDigitSum(sum),
    digitalRoot: calculateDigitalRoot(sum),
    alternatingSum: letterValues.reduce(
      (total, {value}, index) => total + (index % 2 === 0 ? value : -value),
      0,
    ),
    product: multiplyValues(letterValues).toString(),
  };
}
