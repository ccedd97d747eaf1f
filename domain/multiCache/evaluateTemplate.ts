import type {LatLon} from '../coordinates/types';
import {joinRanges} from './formulaError';
import type {FormulaError} from './formulaError';
import {listMissingVariables, resolveVariables} from './resolveVariables';
import type {ResolvedVariables, VariableInputs} from './resolveVariables';
import {checkDecimals, listAxisReadings} from './template/decimals';
import type {DecimalsWarning} from './template/decimals';
import {calculateAxisValue, evaluateAxis} from './template/evaluateAxis';
import {findPositionProblem, locatePoint} from './template/locatePoint';
import {parseTemplate} from './template/parseTemplate';
import type {ParsedTemplate} from './template/parseTemplate';
import {renderTemplate} from './template/renderTemplate';
import type {RenderedTemplate} from './template/renderTemplate';
import type {VariableName} from './variables';

/** One interpretation of a solved template. */
export interface Reading extends RenderedTemplate {
  /** Null if the template has a `PositionProblem`. */
  point: LatLon | null;
}

export interface SolvedTemplate extends RenderedTemplate {
  status: 'solved';
  /** With a warning there may be several: 12.42 is 12.420 or 12.042. */
  readings: Reading[];
  warning: DecimalsWarning | null;
}

/** `text` has a `?` for each variable or group without digits. */
interface PendingTemplate extends RenderedTemplate {
  status: 'pending';
  missingVariables: VariableName[];
  /** An error that the values found so far already cause. */
  earlyError: FormulaError | null;
}

export type TemplateResult =
  SolvedTemplate | PendingTemplate | {status: 'error'; error: FormulaError};

/** Fills `variables` into a coordinate formula. See docs/multi-cache.md. */
export function evaluateTemplate(
  template: string,
  variables: VariableInputs,
): TemplateResult {
  const parsed = parseTemplate(template);
  return parsed.ok
    ? evaluateParsedTemplate(parsed.value, resolveVariables(variables))
    : {status: 'error', error: parsed.error};
}

export function evaluateParsedTemplate(
  template: ParsedTemplate,
  variables: ResolvedVariables,
): TemplateResult {
  const evaluations = template.axes.map(axis =>
    evaluateAxis(axis, variables.values),
  );
  const axisDigits = evaluations.map(({fieldDigits}) => fieldDigits);
  const error = evaluations[0].error ?? evaluations[1]?.error ?? null;
  if (template.variableNames.some(name => !variables.values[name])) {
    return {
      status: 'pending',
      ...renderTemplate(template, axisDigits),
      missingVariables: listMissingVariables(template.variableNames, variables),
      earlyError: error,
    };
  }
  return error ? {status: 'error', error} : solveTemplate(template, axisDigits);
}

function createReading(
  template: ParsedTemplate,
  axisDigits: readonly string[][],
): Reading {
  const {text, lines} = renderTemplate(template, axisDigits);
  const point = findPositionProblem(template)
    ? null
    : locatePoint(
        template,
        calculateAxisValue(template.axes[0], axisDigits[0]),
        calculateAxisValue(template.axes[1], axisDigits[1]),
      );
  return {text, lines, point};
}

function solveTemplate(
  template: ParsedTemplate,
  axisDigits: string[][],
): TemplateResult {
  const {axes, utmZone} = template;
  const literalReading = createReading(template, axisDigits);
  if (axes[0].format === 'grid' && !literalReading.point) {
    const code = utmZone ? 'outside-utm-zone' : 'outside-swiss-grid';
    const range = joinRanges(axes[0].range, axes[1].range);
    return {status: 'error', error: {code, range}};
  }
  const warnings = axes
    .map((axis, index) => checkDecimals(axis, axisDigits[index]))
    .filter(warning => warning !== null);
  return {
    status: 'solved',
    text: literalReading.text,
    lines: literalReading.lines,
    readings:
      warnings.length > 0
        ? listReadings(template, axisDigits)
        : [literalReading],
    warning: warnings[0] ?? null,
  };
}

/** Combines each reading of one axis with each reading of the other. */
function listReadings(
  template: ParsedTemplate,
  axisDigits: string[][],
): Reading[] {
  const [firstReadings, secondReadings = [[]]] = template.axes.map(
    (axis, index) => listAxisReadings(axis, axisDigits[index]),
  );
  return firstReadings.flatMap(first =>
    secondReadings.map(second => createReading(template, [first, second])),
  );
}
