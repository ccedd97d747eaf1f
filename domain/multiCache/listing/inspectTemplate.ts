import type {FormulaError} from '../formulaError';
import {resolveVariables} from '../resolveVariables';
import {solveFormula} from '../solveFormula';
import {sortVariableNames} from '../variables';
import type {VariableName} from '../variables';

/** What is known about a template before any variable has a value. */
export interface TemplateFacts {
  /** False for a coordinate that is written out in full. */
  isFormula: boolean;
  variableNames: VariableName[];
  error: FormulaError | null;
}

export function inspectTemplate(
  template: string,
): TemplateFacts & {hasPoint: boolean} {
  const solution = solveFormula(template, resolveVariables({}), undefined);
  const variableNames = sortVariableNames(
    solution.references.map(({name}) => name),
  );
  return {
    isFormula: solution.template
      ? solution.template.parts.some(({kind}) => kind !== 'integer')
      : variableNames.length > 0 || /[([{]/.test(template),
    variableNames,
    error: solution.error,
    hasPoint: Boolean(solution.reading?.point),
  };
}
