import {createSuccess} from '../../result';
import {createFormulaFailure} from '../formulaError';
import type {FormulaResult, TextRange} from '../formulaError';
import {isVariableName} from '../variables';
import type {VariableName} from '../variables';

export type Operator = '+' | '-' | '*' | '/' | '^';

export type Token = {range: TextRange} & (
  | {kind: 'number'; text: string}
  | {kind: 'variable'; name: VariableName}
  | {kind: 'operator'; operator: Operator}
  | {kind: 'superscript'; digits: string}
  | {kind: 'openingBracket'}
  | {kind: 'closingBracket'}
);

const OPERAND_START = /^ *[\da-z([{]/i;

export function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

/** Splits `range` of the normalized `text` into tokens. */
export function tokenize(
  text: string,
  range: TextRange,
): FormulaResult<Token[]> {
  const boundedText = text.slice(0, range.end);
  const tokens: Token[] = [];
  let token: Token | null = null;
  let start = range.start;
  while (start < range.end) {
    if (text[start] === ' ') {
      start++;
      continue;
    }
    token = readToken(boundedText, start, token);
    if (token === null) {
      const [codePoint] = text.slice(start);
      const end = start + codePoint.length;
      return createFormulaFailure('unexpected-character', {start, end});
    }
    tokens.push(token);
    start = token.range.end;
  }
  return createSuccess(tokens);
}

function readToken(
  text: string,
  start: number,
  previousToken: Token | null,
): Token | null {
  const character = text[start];
  const range = {start, end: start + 1};
  switch (character) {
    case '(':
    case '[':
    case '{':
      return {kind: 'openingBracket', range};
    case ')':
    case ']':
    case '}':
      return {kind: 'closingBracket', range};
    case '+':
    case '-':
    case '^':
      return {kind: 'operator', range, operator: character};
    case '*':
    case '·':
      return {kind: 'operator', range, operator: '*'};
    case '/':
    case ':':
      return {kind: 'operator', range, operator: '/'};
    case '²':
      return {kind: 'superscript', range, digits: '2'};
    case '³':
      return {kind: 'superscript', range, digits: '3'};
  }
  if (isDigit(character)) {
    return readNumber(text, start);
  }
  if (character === 'x' && isBetweenOperands(text, start, previousToken)) {
    return {kind: 'operator', range, operator: '*'};
  }
  const name = character.toUpperCase();
  return isVariableName(name) ? {kind: 'variable', range, name} : null;
}

function readNumber(text: string, start: number): Token {
  let end = skipDigits(text, start);
  const separator = text.charAt(end);
  if (
    (separator === '.' || separator === ',') &&
    isDigit(text.charAt(end + 1))
  ) {
    end = skipDigits(text, end + 1);
  }
  return {kind: 'number', range: {start, end}, text: text.slice(start, end)};
}

export function skipDigits(text: string, start: number): number {
  let index = start;
  while (isDigit(text.charAt(index))) {
    index++;
  }
  return index;
}

function isBetweenOperands(
  text: string,
  index: number,
  previousToken: Token | null,
): boolean {
  return (
    previousToken !== null &&
    previousToken.kind !== 'operator' &&
    previousToken.kind !== 'openingBracket' &&
    OPERAND_START.test(text.slice(index + 1))
  );
}
