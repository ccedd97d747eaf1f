import {Fraction} from 'fraction.js';
import {createSuccess} from '../../result';
import {createFormulaFailure} from '../formulaError';
import type {FormulaResult, TextRange} from '../formulaError';
import type {Expression, Operand, VariableValues} from './expression';

const MAX_EXPONENT = 32n;
const MAX_MAGNITUDE = BigInt(Number.MAX_SAFE_INTEGER);

/** Returns whether a `number` cannot hold the numerator or the denominator. */
export function isTooLarge(value: Fraction): boolean {
  return value.n > MAX_MAGNITUDE || value.d > MAX_MAGNITUDE;
}

export function createOperand(value: Fraction): Operand {
  const isNonNegativeInteger = value.s > 0n && value.d === 1n;
  return {value, digits: isNonNegativeInteger ? String(value.n) : null};
}

export function createOperandFromDigits(digits: string): Operand {
  return {value: parseDigits(digits), digits};
}

/** Returns the exact value of `expression`. */
export function evaluateExpression(
  expression: Expression,
  values: VariableValues,
): FormulaResult<Fraction> {
  switch (expression.kind) {
    case 'decimal':
      return createSuccess(expression.value);
    case 'variable': {
      const operand = values[expression.name];
      return operand
        ? createSuccess(operand.value)
        : createFormulaFailure('missing-variable', expression.range);
    }
    case 'integer':
    case 'concatenation': {
      const digits = evaluateDigits(expression, values);
      return digits.ok ? createSuccess(parseDigits(digits.value)) : digits;
    }
    case 'group':
      return evaluateExpression(expression.operand, values);
    case 'negation': {
      const operand = evaluateExpression(expression.operand, values);
      return operand.ok ? createSuccess(operand.value.neg()) : operand;
    }
    case 'binary':
      return evaluateBinary(expression, values);
  }
}

/**
 * Returns the digits of `expression`, which must be a non-negative integer.
 * Leading zeros survive only where no arithmetic or bracket is involved.
 */
export function evaluateDigits(
  expression: Expression,
  values: VariableValues,
): FormulaResult<string> {
  if (expression.kind === 'integer') {
    return createSuccess(expression.digits);
  }
  if (expression.kind === 'concatenation') {
    return concatenateDigits(expression.operands, values);
  }
  const typedDigits =
    expression.kind === 'variable' && values[expression.name]?.digits;
  if (typedDigits) {
    return createSuccess(typedDigits);
  }
  const result = evaluateExpression(expression, values);
  if (!result.ok) {
    return result;
  }
  const {value, digits} = createOperand(result.value);
  if (digits === null) {
    const code = value.s < 0n ? 'negative-result' : 'fractional-result';
    return createFormulaFailure(code, expression.range);
  }
  return createSuccess(digits);
}

function parseDigits(digits: string): Fraction {
  return new Fraction(BigInt(digits));
}

function concatenateDigits(
  operands: readonly Expression[],
  values: VariableValues,
): FormulaResult<string> {
  let digits = '';
  for (const operand of operands) {
    const operandDigits = evaluateDigits(operand, values);
    if (!operandDigits.ok) {
      return operandDigits;
    }
    digits += operandDigits.value;
  }
  return createSuccess(digits);
}

function evaluateBinary(
  expression: Extract<Expression, {kind: 'binary'}>,
  values: VariableValues,
): FormulaResult<Fraction> {
  const left = evaluateExpression(expression.left, values);
  if (!left.ok) {
    return left;
  }
  const right = evaluateExpression(expression.right, values);
  if (!right.ok) {
    return right;
  }
  switch (expression.operator) {
    case '+':
      return createSuccess(left.value.add(right.value));
    case '-':
      return createSuccess(left.value.sub(right.value));
    case '*':
      return createSuccess(left.value.mul(right.value));
    case '/':
      return right.value.n === 0n
        ? createFormulaFailure('division-by-zero', expression.range)
        : createSuccess(left.value.div(right.value));
    case '^':
      return raiseToPower(left.value, right.value, expression.range);
  }
}

/** Both limits keep nested powers from growing without bound. */
function raiseToPower(
  base: Fraction,
  exponent: Fraction,
  range: TextRange,
): FormulaResult<Fraction> {
  if (exponent.s < 0n || exponent.d !== 1n || exponent.n > MAX_EXPONENT) {
    return createFormulaFailure('exponent-out-of-range', range);
  }
  return isTooLarge(base)
    ? createFormulaFailure('number-too-large', range)
    : createSuccess(base.pow(exponent) as Fraction);
}
