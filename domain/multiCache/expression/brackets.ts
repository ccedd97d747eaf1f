import {createSuccess} from '../../result';

import {createFormulaFailure} from '../formulaError';
import type {FormulaResult, TextRange} from '../formulaError';

const OPENING_PARTNERS = {')': '(', ']': '[', '}': '{'};

/**
 * Returns the ranges of the outermost bracket groups of `text`. Fails at a
 * bracket that has no partner of its own kind.
 */
export function findOutermostGroups(text: string): FormulaResult<TextRange[]> {
  const groups: TextRange[] = [];
  const openIndices: number[] = [];
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '(' || character === '[' || character === '{') {
      openIndices.push(index);
    } else if (character === ')' || character === ']' || character === '}') {
      const range = {start: openIndices.pop() ?? index, end: index + 1};
      if (text[range.start] !== OPENING_PARTNERS[character]) {
        return createFormulaFailure('unbalanced-brackets', range);
      }
      if (openIndices.length === 0) {
        groups.push(range);
      }
    }
  }
  const start = openIndices.pop();
  return start === undefined
    ? createSuccess(groups)
    : createFormulaFailure('unbalanced-brackets', {start, end: start + 1});
}
