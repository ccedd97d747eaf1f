import {evaluateParsedTemplate} from './evaluateTemplate';
import type {Reading, SolvedTemplate, TemplateResult} from './evaluateTemplate';
import {listVariableReferences} from './expression/expression';
import type {VariableReference} from './expression/expression';
import {findMatches} from './findMatches';
import type {FormulaError} from './formulaError';
import type {ResolvedVariables} from './resolveVariables';
import type {ResultStatus, ResultSummary} from './resultSummary';
import {findPositionProblem} from './template/locatePoint';
import type {PositionProblem} from './template/locatePoint';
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
  /** For a result with a warning, null until the user has picked a reading. */
  reading: Reading | null;
  positionProblem: PositionProblem | null;
  summary: ResultSummary;
}

/** Matches a probable hemisphere, or else captures a letter other than `x`. */
const PROBABLE_VARIABLE = /^ *[NS]|[ ,;/][NSEWO](?= *(?:\d|$))|([A-Za-wyz])/g;

export function solveFormula(
  formula: string,
  variables: ResolvedVariables,
  pickedReading: string | undefined,
): FormulaSolution {
  const parsed = parseTemplate(formula);
  const template = parsed.ok ? parsed.value : null;
  const result: TemplateResult = parsed.ok
    ? evaluateParsedTemplate(parsed.value, variables)
    : {status: 'error', error: parsed.error};
  const reading =
    result.status === 'solved' ? selectReading(result, pickedReading) : null;
  return {
    template,
    references: template
      ? listVariableReferences(template.parts)
      : guessVariableReferences(formula),
    result,
    error: getError(result),
    reading,
    positionProblem: template && findPositionProblem(template),
    summary: {
      status: getStatus(result, reading),
      lines: result.status === 'error' ? [] : (reading ?? result).lines,
      missingVariables:
        result.status === 'pending' ? result.missingVariables : [],
    },
  };
}

function getError(result: TemplateResult): FormulaError | null {
  switch (result.status) {
    case 'solved':
      return null;
    case 'pending':
      return result.earlyError;
    case 'error':
      return result.error.code === 'empty-input' ? null : result.error;
  }
}

function getStatus(
  result: TemplateResult,
  reading: Reading | null,
): ResultStatus {
  if (result.status === 'error') {
    return result.error.code === 'empty-input' ? 'empty' : 'error';
  }
  if (result.status === 'pending') {
    return 'pending';
  }
  if (!reading) {
    return result.readings.length > 1 ? 'ambiguous' : 'flagged';
  }
  return reading.point ? 'solved' : 'incomplete';
}

function selectReading(
  {readings, warning}: SolvedTemplate,
  pickedReading: string | undefined,
): Reading | null {
  return warning
    ? (readings.find(({text}) => text === pickedReading) ?? null)
    : readings[0];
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
