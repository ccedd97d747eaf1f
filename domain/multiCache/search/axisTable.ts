import {calculateDigitSum} from '../../ciphers/letterValues';
import type {Expression, Operand} from '../expression/expression';
import {listVariableNames} from '../expression/expression';
import {evaluateDefinition, includeDependencies} from '../resolveVariables';
import type {ResolvedVariables} from '../resolveVariables';
import {hasOverflowingDecimals, padDecimals} from '../template/decimals';
import {calculateAxisValue, evaluateAxis} from '../template/evaluateAxis';
import type {TemplateAxis} from '../template/parseTemplate';
import type {VariableName} from '../variables';

/**
 * An empty variable as one digit of a mixed-radix index: at `index` it has the
 * value `operands[getOffset(dimension, index)]`.
 */
export interface Dimension {
  name: VariableName;
  operands: Operand[];
  stride: number;
}

/** The results of one axis per combination of its own empty variables. */
export interface AxisTable {
  axis: TemplateAxis;
  dimensions: Dimension[];
  size: number;
  /** Returns null if the combination yields no valid axis. */
  evaluateFieldDigits: (index: number) => string[] | null;
  /** Returns `calculateAxisValue`, or NaN. Evaluates each index only once. */
  getValue: (index: number) => number;
  /** Returns the sum of the digits of a valid combination. */
  getDigitSum: (index: number) => number;
}

const NOT_EVALUATED = Infinity;

export function getOffset(
  {operands, stride}: Dimension,
  index: number,
): number {
  return Math.floor(index / stride) % operands.length;
}

function countCombinations(
  dimensions: readonly Pick<Dimension, 'operands'>[],
): number {
  return dimensions.reduce((count, {operands}) => count * operands.length, 1);
}

/** Assigns strides so that the last of `unknowns` varies fastest. */
export function createDimensions(
  unknowns: readonly Omit<Dimension, 'stride'>[],
): Dimension[] {
  return unknowns.map(({name, operands}, index) => ({
    name,
    operands,
    stride: countCombinations(unknowns.slice(index + 1)),
  }));
}

export function listAxisVariables(
  axis: TemplateAxis,
  variables: ResolvedVariables,
): VariableName[] {
  const parts = axis.fields.flatMap(field => field.parts);
  return includeDependencies(listVariableNames(parts), variables);
}

export function createAxisTable(
  axis: TemplateAxis,
  variables: ResolvedVariables,
  allDimensions: readonly Dimension[],
): AxisTable {
  const names = listAxisVariables(axis, variables);
  const dimensions = createDimensions(
    allDimensions.filter(({name}) => names.includes(name)),
  );
  const pendingDefinitions: [VariableName, Expression][] = [
    ...variables.definitions,
  ].filter(([name]) => names.includes(name) && !variables.values[name]);
  const size = countCombinations(dimensions);
  const axisValues = new Float64Array(size).fill(NOT_EVALUATED);
  const digitSums = new Float32Array(size).fill(NOT_EVALUATED);
  const values = {...variables.values};

  function evaluateFieldDigits(index: number): string[] | null {
    for (const dimension of dimensions) {
      values[dimension.name] = dimension.operands[getOffset(dimension, index)];
    }
    for (const [name, definition] of pendingDefinitions) {
      const operand = evaluateDefinition(definition, values);
      if (!operand.ok) {
        return null;
      }
      values[name] = operand.value;
    }
    const {fieldDigits, error} = evaluateAxis(axis, values);
    return error || hasOverflowingDecimals(axis, fieldDigits)
      ? null
      : padDecimals(axis, fieldDigits, 'beforeLastGroup');
  }

  function getValue(index: number): number {
    if (axisValues[index] === NOT_EVALUATED) {
      const digits = evaluateFieldDigits(index);
      axisValues[index] = digits ? calculateAxisValue(axis, digits) : NaN;
    }
    return axisValues[index];
  }

  function getDigitSum(index: number): number {
    if (digitSums[index] === NOT_EVALUATED) {
      const digits = evaluateFieldDigits(index) ?? [];
      digitSums[index] = calculateDigitSum(digits.join(''));
    }
    return digitSums[index];
  }

  return {axis, dimensions, size, evaluateFieldDigits, getValue, getDigitSum};
}
