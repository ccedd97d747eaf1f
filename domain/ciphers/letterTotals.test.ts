import {calculateLetterTotals} from './letterTotals';
import {getLetterValues} from './letterValues';

describe('calculateLetterTotals', () => {
  it('calculates every total of a word', () => {
    expect(calculateLetterTotals(getLetterValues('Geocache'))).toEqual({
      sum: 47,
      digitSum: 11,
      digitalRoot: 2,
      alternatingSum: 7 - 5 + 15 - 3 + 1 - 3 + 8 - 5,
      product: '189000',
    });
  });

  it('keeps every digit of a product beyond the safe integers', () => {
    const {product} = calculateLetterTotals(getLetterValues('Z'.repeat(20)));

    expect(product).toBe('19928148895209409152340197376');
  });
});
