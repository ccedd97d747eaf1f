/**
 * A recursive-descent parser for this grammar:
 *
 *   sum     = product {("+" | "-") product}
 *   product = signed {("*" | "/") signed}
 *   signed  = ["-"] power
 *   power   = (group | numeral) ["^" signed | "²" | "³"]
 *   group   = openingBracket sum closingBracket
 *   numeral = (number | variable) {number | variable}   (without spaces)
 */
import {Fraction} from 'fraction.js';
import {parseDecimalNumber} from '../../numbers/parseDecimalNumber';
import {createSuccess} from '../../result';
import {createFormulaFailure, joinRanges} from '../formulaError';
import type {FormulaResult, TextRange} from '../formulaError';
import {MAX_TEMPLATE_LENGTH} from '../limits';
import {findOutermostGroups} from './brackets';
import type {Expression} from './expression';
import {normalizeFormula} from './normalizeFormula';
import {tokenize} from './tokenize';
import type {Operator, Token} from './tokenize';

type ParseResult = FormulaResult<Expression>;

interface TokenCursor {
  tokens: Token[];
  index: number;
}

const INTEGER = /^\d+$/;

/** Parses `formula` as one arithmetic expression. */
export function parseExpression(formula: string): ParseResult {
  const range = {start: 0, end: formula.length};
  if (formula.length > MAX_TEMPLATE_LENGTH) {
    return createFormulaFailure('too-long', range);
  }
  const text = normalizeFormula(formula);
  const groups = findOutermostGroups(text);
  return groups.ok ? parseExpressionInRange(text, range) : groups;
}

/** Parses `range` of the normalized `text`, whose brackets are balanced. */
export function parseExpressionInRange(
  text: string,
  range: TextRange,
): ParseResult {
  const tokens = tokenize(text, range);
  if (!tokens.ok) {
    return tokens;
  }
  return tokens.value.length === 0
    ? createFormulaFailure('empty-input', range)
    : parseSum({tokens: tokens.value, index: 0});
}

function peekToken(cursor: TokenCursor): Token | undefined {
  return cursor.tokens[cursor.index];
}

function getPreviousRange(cursor: TokenCursor): TextRange {
  return cursor.tokens[Math.max(cursor.index - 1, 0)].range;
}

/** Stops only at a closing bracket or after the last token. */
function parseSum(cursor: TokenCursor): ParseResult {
  const sum = parseOperatorChain(cursor, ['+', '-'], parseProduct);
  const nextToken = peekToken(cursor);
  if (sum.ok && nextToken && nextToken.kind !== 'closingBracket') {
    const range = joinRanges(getPreviousRange(cursor), nextToken.range);
    return createFormulaFailure('missing-operator', range);
  }
  return sum;
}

function parseProduct(cursor: TokenCursor): ParseResult {
  return parseOperatorChain(cursor, ['*', '/'], parseSigned);
}

/** Parses operands that are joined by the left-associative `operators`. */
function parseOperatorChain(
  cursor: TokenCursor,
  operators: readonly Operator[],
  parseOperand: (cursor: TokenCursor) => ParseResult,
): ParseResult {
  let left = parseOperand(cursor);
  while (left.ok) {
    const token = peekToken(cursor);
    if (token?.kind !== 'operator' || !operators.includes(token.operator)) {
      break;
    }
    cursor.index++;
    const right = parseOperand(cursor);
    if (!right.ok) {
      return right;
    }
    left = createBinary(token.operator, left.value, right.value);
  }
  return left;
}

function parseSigned(cursor: TokenCursor): ParseResult {
  const token = peekToken(cursor);
  if (token?.kind !== 'operator' || token.operator !== '-') {
    return parsePower(cursor);
  }
  cursor.index++;
  const operand = parsePower(cursor);
  if (!operand.ok) {
    return operand;
  }
  const range = joinRanges(token.range, operand.value.range);
  return createSuccess({kind: 'negation', operand: operand.value, range});
}

function parsePower(cursor: TokenCursor): ParseResult {
  const base =
    peekToken(cursor)?.kind === 'openingBracket'
      ? parseGroup(cursor)
      : parseNumeral(cursor);
  const exponent = base.ok ? parseExponent(cursor) : null;
  if (!base.ok || !exponent) {
    return base;
  }
  return exponent.ok ? createBinary('^', base.value, exponent.value) : exponent;
}

/** Returns null if no exponent follows. */
function parseExponent(cursor: TokenCursor): ParseResult | null {
  const token = peekToken(cursor);
  if (token?.kind === 'superscript') {
    cursor.index++;
    return createSuccess({...token, kind: 'integer'});
  }
  if (token?.kind === 'operator' && token.operator === '^') {
    cursor.index++;
    return parseSigned(cursor);
  }
  return null;
}

function createBinary(
  operator: Operator,
  left: Expression,
  right: Expression,
): ParseResult {
  const range = joinRanges(left.range, right.range);
  return createSuccess({kind: 'binary', range, operator, left, right});
}

function parseGroup(cursor: TokenCursor): ParseResult {
  const openingRange = cursor.tokens[cursor.index++].range;
  const firstToken = cursor.tokens[cursor.index];
  if (firstToken.kind === 'closingBracket') {
    const range = joinRanges(openingRange, firstToken.range);
    return createFormulaFailure('empty-expression', range);
  }
  const operand = parseSum(cursor);
  if (!operand.ok) {
    return operand;
  }
  const range = joinRanges(openingRange, cursor.tokens[cursor.index++].range);
  return createSuccess({kind: 'group', operand: operand.value, range});
}

function parseNumeral(cursor: TokenCursor): ParseResult {
  const operands: Expression[] = [];
  let token = peekToken(cursor);
  while (token?.kind === 'number' || token?.kind === 'variable') {
    const operand =
      token.kind === 'number'
        ? parseNumber(token.text, token.range)
        : createSuccess(token);
    if (!operand.ok) {
      return operand;
    }
    operands.push(operand.value);
    cursor.index++;
    const nextToken = peekToken(cursor);
    token = nextToken?.range.start === token.range.end ? nextToken : undefined;
  }
  if (operands.length === 0) {
    const range =
      token?.kind === 'operator' ? token.range : getPreviousRange(cursor);
    return createFormulaFailure('missing-operand', range);
  }
  if (operands.length === 1) {
    return createSuccess(operands[0]);
  }
  const range = joinRanges(operands[0].range, getPreviousRange(cursor));
  return createSuccess({kind: 'concatenation', operands, range});
}

function parseNumber(text: string, range: TextRange): ParseResult {
  if (INTEGER.test(text)) {
    return createSuccess({kind: 'integer', digits: text, range});
  }
  if (!parseDecimalNumber(text).ok) {
    return createFormulaFailure('ambiguous-separator', range);
  }
  const value = new Fraction(text.replace(',', '.'));
  return createSuccess({kind: 'decimal', value, range});
}
