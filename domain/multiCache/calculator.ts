/** What the keys of the calculator keypad do to the text of a field. */
import {
  createOperand,
  evaluateExpression,
} from './expression/evaluateExpression';
import type {VariableValues} from './expression/expression';
import {formatOperand} from './expression/formatOperand';
import {normalizeFormula} from './expression/normalizeFormula';
import {parseExpression} from './expression/parseExpression';
import {findMatches} from './findMatches';
import type {TextRange} from './formulaError';

export interface FieldState {
  text: string;
  selection: TextRange;
}

/** `expression` is one calculation; `template` and `prose` may contain some. */
export type FieldContent = 'expression' | 'template' | 'prose';

/** Matches up to the last equals sign, line break or label such as `Stage 1: `. */
const PROSE_BOUNDARY = /^[^]*(?:[=\n]|\S: )/;
/** The calculation goes on after the cursor, with higher precedence. */
const CONTINUATION = /^(?:\w| *[*/·^²³])/;

export function insertText(
  {text, selection}: FieldState,
  insertion: string,
): FieldState {
  const cursor = selection.start + insertion.length;
  return {
    text:
      text.slice(0, selection.start) + insertion + text.slice(selection.end),
    selection: {start: cursor, end: cursor},
  };
}

/** Deletes the selection, or else the code point before the cursor. */
export function deleteBackward({text, selection}: FieldState): FieldState {
  const {start, end} = selection;
  const lastCodePoint = [...text.slice(Math.max(end - 2, 0), end)].pop() ?? '';
  const deletionStart = start < end ? start : end - lastCodePoint.length;
  return insertText({text, selection: {start: deletionStart, end}}, '');
}

/**
 * Replaces a calculation with its value: the selection, else the whole of an
 * `expression` field, else the longest one that ends at the cursor. Returns
 * null if there is none that can be evaluated.
 */
export function replaceCalculation(
  field: FieldState,
  content: FieldContent,
  values: VariableValues,
): FieldState | null {
  for (const selection of listCandidateRanges(field, content)) {
    const formula = field.text.slice(selection.start, selection.end);
    const valueText = calculateValueText(formula, values);
    if (valueText !== null) {
      // Brackets keep computed decimals subject to the check of their length.
      const needsBrackets =
        content === 'template' &&
        getBracketDepth(field.text, selection.start) === 0;
      return insertText(
        {text: field.text, selection},
        needsBrackets ? `(${valueText})` : valueText,
      );
    }
  }
  return null;
}

function listCandidateRanges(
  {text, selection}: FieldState,
  content: FieldContent,
): TextRange[] {
  if (selection.start < selection.end) {
    return [selection];
  }
  if (content === 'expression') {
    return [{start: 0, end: text.length}];
  }
  const {end} = selection;
  const isAfterGroup = /[)\]}]/.test(text.charAt(end - 1));
  if (!isAfterGroup && CONTINUATION.test(normalizeFormula(text.slice(end)))) {
    return [];
  }
  const offset = findBoundary(text.slice(0, end), content);
  const tail = normalizeFormula(text.slice(offset, end));
  const ranges: TextRange[] = [];
  for (let index = 0; index < tail.length; index++) {
    if (isCalculationStart(tail, index)) {
      ranges.push({start: offset + index, end});
    }
  }
  return ranges;
}

/** Returns the last index of `text` that a calculation cannot reach across. */
function findBoundary(text: string, content: 'template' | 'prose'): number {
  if (content === 'prose') {
    return PROSE_BOUNDARY.exec(text)?.[0].length ?? 0;
  }
  const lastMark = findMatches(normalizeFormula(text), /[°.,'"]/g)
    .filter(({index}) => getBracketDepth(text, index) === 0)
    .pop();
  return lastMark ? lastMark.index + 1 : 0;
}

function getBracketDepth(text: string, index: number): number {
  const head = text.slice(0, index);
  return (
    findMatches(head, /[([{]/g).length - findMatches(head, /[)\]}]/g).length
  );
}

/** After an operator no calculation starts: `A-3+4` is not `A-7`. */
function isCalculationStart(text: string, index: number): boolean {
  const isWordStart =
    !/[\w.,]/.test(text.charAt(index - 1)) || /[([{]/.test(text[index]);
  return (
    isWordStart &&
    /[\w([{]/.test(text[index]) &&
    !/(?:[+*/·^:-]|\bx)$/.test(text.slice(0, index).trimEnd())
  );
}

/** Returns null for a bare numeral, so that `042` keeps its zero. */
function calculateValueText(
  formula: string,
  values: VariableValues,
): string | null {
  const parsed = parseExpression(formula);
  if (!parsed.ok || !['binary', 'group'].includes(parsed.value.kind)) {
    return null;
  }
  const result = evaluateExpression(parsed.value, values);
  return result.ok ? formatOperand(createOperand(result.value)) : null;
}
