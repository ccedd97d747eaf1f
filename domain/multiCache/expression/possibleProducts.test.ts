import {resolveVariables} from '../resolveVariables';
import {parseTemplate} from '../template/parseTemplate';
import {findPossibleProducts} from './possibleProducts';

function findProducts(formula: string) {
  const parsed = parseTemplate(formula);
  const {values} = resolveVariables({A: 3});
  return parsed.ok && findPossibleProducts(formula, parsed.value.parts, values);
}

describe('findPossibleProducts', () => {
  it('offers to multiply a digit before a variable in an expression', () => {
    expect(findProducts('N 46° 12.(2A+100)')).toEqual([
      {
        text: '2A',
        digits: '23',
        productText: '2×A',
        rewrittenFormula: 'N 46° 12.(2×A+100)',
      },
    ]);
  });

  it.each(['N 46° 2A.123', 'N 46° 12.(A00-1)', 'N 46° 12.(2×A+100)'])(
    'finds none in %s',
    formula => {
      expect(findProducts(formula)).toEqual([]);
    },
  );
});
