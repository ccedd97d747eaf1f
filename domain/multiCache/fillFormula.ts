import type {
  Operand,
  VariableReference,
  VariableValues,
} from './expression/expression';
import {formatOperand} from './expression/formatOperand';
import type {TextRange} from './formulaError';

interface FormulaSegment {
  text: string;
  kind: 'literal' | 'value' | 'missing';
  isMarked: boolean;
}

/**
 * Returns `formula` on one line, with values in place of its variables and the
 * arithmetic left undone. Segments within `markedRange` are marked.
 */
export function fillFormula(
  formula: string,
  references: readonly VariableReference[],
  values: VariableValues,
  markedRange: TextRange = {start: 0, end: 0},
): FormulaSegment[] {
  const segments: FormulaSegment[] = [];
  for (let index = 0; index < formula.length; index++) {
    const name = references.find(({range}) => range.start === index)?.name;
    const operand = name && values[name];
    const text = operand ? formatValue(operand) : formula[index];
    const variableKind = operand ? 'value' : 'missing';
    appendSegment(segments, {
      text: text.replace(/\s/, ' '),
      kind: name ? variableKind : 'literal',
      isMarked: index >= markedRange.start && index < markedRange.end,
    });
  }
  return segments;
}

function formatValue(operand: Operand): string {
  return operand.digits ?? `(${formatOperand(operand)})`;
}

function appendSegment(segments: FormulaSegment[], next: FormulaSegment): void {
  const last = segments[segments.length - 1];
  if (last?.kind === next.kind && last.isMarked === next.isMarked) {
    last.text += next.text;
  } else {
    segments.push(next);
  }
}
