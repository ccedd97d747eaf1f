import {listNodes} from '../expression/expression';
import {parseExpression} from '../expression/parseExpression';

/** `Haus-Nr` and `AGE - 70` also parse as arithmetic on variables. */
const WORD = /[a-wyz]{2}|[A-Z][a-wyz]|[A-Z]{3}/;

/** Returns whether `text` is arithmetic on variables, such as `A + 2×B`. */
export function isCalculation(text: string): boolean {
  if (WORD.test(text)) {
    return false;
  }
  const expression = parseExpression(text);
  const nodes = expression.ok ? listNodes([expression.value]) : [];
  return (
    nodes.some(({kind}) => kind === 'binary') &&
    nodes.some(({kind}) => kind === 'variable')
  );
}
