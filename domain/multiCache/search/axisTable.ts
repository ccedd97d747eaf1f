import {calculateDigitSum} from '../../ciphers/letterValues';
import type {Expression, Operand} from '../expression/expression';
import {listVariableNames} from '../expression/expression';
import {evaluateDefinition, includeDependencies} from '../resolveVariables';
import type {ResolvedVariables} from '../resolveVariables';
import {
  getMaxReadingCount,
  hasSurplusDecimals,
  listAxisReadings,
} from '../template/decimals';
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

/**
 * The results of one axis. Each combination of its own empty variables has
 * `readingCount` consecutive entries, one per possible reading.
 */
export interface AxisTable {
  axis: TemplateAxis;
  dimensions: Dimension[];
  combinationCount: number;
  readingCount: number;

  /** Returns `calculateAxisValue`, or NaN. Evaluates each combination only once. */
  getValue: (entryIndex: number) => number;
  /** Both require that `getValue(entryIndex)` is not NaN. */
  getFieldDigits: (entryIndex: number) => string[];
  getDigitSum: (entryIndex: number) => number;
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
  const combinationCount = countCombinations(dimensions);
  const readingCount = getMaxReadingCount(axis);
  const entryCount = combinationCount * readingCount;
  const axisValues = new Float64Array(entryCount).fill(NOT_EVALUATED);
  const digitSums = new Uint16Array(entryCount);
  const values = {...variables.values};

  function listReadings(combinationIndex: number): string[][] {
    for (const dimension of dimensions) {
      values[dimension.name] =
        dimension.operands[getOffset(dimension, combinationIndex)];
    }
    for (const [name, definition] of pendingDefinitions) {
      const operand = evaluateDefinition(definition, values);
      if (!operand.ok) {
        return [];
      }
      values[name] = operand.value;
    }
    const {fieldDigits, error} = evaluateAxis(axis, values);
    const readings = error ? [] : listAxisReadings(axis, fieldDigits);
    return readings.filter(reading => !hasSurplusDecimals(axis, reading));
  }

  function getValue(entryIndex: number): number {
    if (axisValues[entryIndex] === NOT_EVALUATED) {
      const combinationIndex = Math.floor(entryIndex / readingCount);
      const readings = listReadings(combinationIndex);
      for (let index = 0; index < readingCount; index++) {
        axisValues[combinationIndex * readingCount + index] =
          index < readings.length
            ? calculateAxisValue(axis, readings[index])
            : NaN;
      }
    }
    return axisValues[entryIndex];
  }

  function getFieldDigits(entryIndex: number): string[] {
    const readings = listReadings(Math.floor(entryIndex / readingCount));
    return readings[entryIndex % readingCount];
  }

  function getDigitSum(entryIndex: number): number {
    digitSums[entryIndex] ||= calculateDigitSum(
      getFieldDigits(entryIndex).join(''),
    );
    return digitSums[entryIndex];
  }

  return {
    axis,
    dimensions,
    combinationCount,
    readingCount,
    getValue,
    getFieldDigits,
    getDigitSum,
  };
}
