import {evaluateDigits} from './evaluateExpression';
import {listNodes} from './expression';
import type {Expression, VariableValues} from './expression';

/** A numeral such as `2A`: read as digits, but algebra would multiply. */
interface PossibleProduct {
  /** As written: `2A`. */
  text: string;
  /** As read: `23`. Null while a variable has no digits. */
  digits: string | null;
  /** As a product: `2×A`. */
  productText: string;
  /** The whole formula with `productText` in place of `text`. */
  rewrittenFormula: string;
}

/** Finds the possible products in `expressions`, parsed from `formula`. */
export function findPossibleProducts(
  formula: string,
  expressions: readonly Expression[],
  values: VariableValues,
): PossibleProduct[] {
  return listNodes(expressions)
    .filter(node => node.kind === 'concatenation')
    .filter(({operands}) => operands[0].kind !== 'variable')
    .map(node => {
      const {start, end} = node.range;
      const factorEnd = node.operands[0].range.end;
      const rewrittenFormula = `${formula.slice(0, factorEnd)}×${formula.slice(factorEnd)}`;
      const digits = evaluateDigits(node, values);
      return {
        text: formula.slice(start, end),
        digits: digits.ok ? digits.value : null,
        productText: rewrittenFormula.slice(start, end + 1),
        rewrittenFormula,
      };
    });
}
