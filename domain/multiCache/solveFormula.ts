import {evaluateParsedTemplate} from './evaluateTemplate';
import type {Reading, TemplateResult} from './evaluateTemplate';
import {listVariableReferences} from './expression/expression';
import type {VariableReference} from './expression/expression';
import {findMatches} from './findMatches';
import type {FormulaError} from './formulaError';
import type {ResolvedVariables} from './resolveVariables';
import {normalizeTemplate} from './template/maskTemplate';
import {parseTemplate} from './template/parseTemplate';
import type {ParsedTemplate} from './template/parseTemplate';
import {isVariableName} from './variables';

/** Everything that the screens show about one coordinate formula. */
export interface FormulaSolution {
  /** Null if the formula is malformed. */
  template: ParsedTemplate | null;
  references: VariableReference[];
  result: TemplateResult;
  /** Null for an empty formula. */
  error: FormulaError | null;
  /** Null unless the result has one reading or the user has picked one. */
  reading: Reading | null;
}

/** Matches a probable hemisphere, or else captures a letter other than `x`. */
const PROBABLE_VARIABLE = /^ *[NS]|[ ,;/][NSEWO](?= *(?:\d|$))|([A-Za-wyz])/g;

export function solveFormula(
  formula: string,
  variables: ResolvedVariables,
  pickedReading: string | undefined,
): FormulaSolution {
  const parsed = parseTemplate(formula);
  if (!parsed.ok) {
    const {error} = parsed;
    return {
      template: null,
      references: guessVariableReferences(formula),
      result: {status: 'error', error},
      error: error.code === 'empty-input' ? null : error,
      reading: null,
    };
  }
  const result = evaluateParsedTemplate(parsed.value, variables);
  return {
    template: parsed.value,
    references: listVariableReferences(parsed.value.parts),
    result,
    error: getError(result),
    reading:
      result.status === 'solved'
        ? selectReading(result.readings, pickedReading)
        : null,
  };
}

function getError(result: TemplateResult): FormulaError | null {
  if (result.status === 'solved') {
    return null;
  }
  return result.status === 'pending' ? result.earlyError : result.error;
}

function selectReading(
  readings: readonly Reading[],
  pickedReading: string | undefined,
): Reading | null {
  return readings.length === 1
    ? readings[0]
    : (readings.find(({text}) => text === pickedReading) ?? null);
}

/** Keeps the variable fields on screen while a formula is half typed. */
function guessVariableReferences(formula: string): VariableReference[] {
  const references: VariableReference[] = [];
  const matches = findMatches(normalizeTemplate(formula), PROBABLE_VARIABLE);
  for (const {1: letter = '', index: start} of matches) {
    const name = letter.toUpperCase();
    if (isVariableName(name)) {
      references.push({kind: 'variable', name, range: {start, end: start + 1}});
    }
  }
  return references;
}
