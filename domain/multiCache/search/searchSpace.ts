import {createFailure, createSuccess} from '../../result';
import type {Result} from '../../result';
import {createOperandFromDigits} from '../expression/evaluateExpression';
import {listMissingVariables} from '../resolveVariables';
import type {ResolvedVariables} from '../resolveVariables';
import {findPositionProblem} from '../template/locatePoint';
import type {ParsedTemplate} from '../template/parseTemplate';
import type {VariableName} from '../variables';
import {
  createAxisTable,
  createDimensions,
  listAxisVariables,
} from './axisTable';
import type {AxisTable, Dimension} from './axisTable';

const MAX_UNKNOWN_COUNT = 6;
export const MAX_UNKNOWN_VALUE = 9999;
/** Bounds the two axis tables at 10 MB per reading. */
export const MAX_COMBINATION_COUNT = 1_000_000;

/** A template that yields a point once its unknowns have values. */
export interface SearchProblem {
  template: ParsedTemplate;
  variables: ResolvedVariables;
  unknownNames: VariableName[];
}

/** The integers to try for an unknown, both ends included. */
interface ValueRange {
  min: number;
  max: number;
}

interface Unknown extends ValueRange {
  name: VariableName;
}

/** All combinations of values for the empty variables of a template. */
export interface SearchSpace {
  template: ParsedTemplate;
  /** Those of both axes, then of the first axis only, then of the second only. */
  dimensions: Dimension[];
  combinationCount: number;
  /** One per axis of `template`. */
  tables: AxisTable[];
}

interface SearchProblemError {
  code: 'no-position' | 'no-unknown' | 'too-many-unknowns' | 'invalid-variable';
}

export type SearchSpaceError =
  {code: 'invalid-range'; name: VariableName} | {code: 'too-many-combinations'};

/** Finds the unknowns of `template`, which is null if it is malformed. */
export function createSearchProblem(
  template: ParsedTemplate | null,
  variables: ResolvedVariables,
): Result<SearchProblem, SearchProblemError> {
  if (!template || findPositionProblem(template)) {
    return createFailure({code: 'no-position'});
  }
  const names = listMissingVariables(template.variableNames, variables);
  if (names.length === 0) {
    return createFailure({code: 'no-unknown'});
  }
  if (names.some(name => variables.errors[name])) {
    return createFailure({code: 'invalid-variable'});
  }
  return names.length > MAX_UNKNOWN_COUNT
    ? createFailure({code: 'too-many-unknowns'})
    : createSuccess({template, variables, unknownNames: names});
}

export function createSearchSpace(
  {template, variables, unknownNames}: SearchProblem,
  getRange: (name: VariableName) => ValueRange,
): Result<SearchSpace, SearchSpaceError> {
  const unknowns = unknownNames.map(name => ({name, ...getRange(name)}));
  const invalidUnknown = unknowns.find(unknown => !hasValidRange(unknown));
  if (invalidUnknown) {
    return createFailure({code: 'invalid-range', name: invalidUnknown.name});
  }
  const combinationCount = unknowns.reduce(
    (count, {min, max}) => count * (max - min + 1),
    1,
  );
  if (combinationCount > MAX_COMBINATION_COUNT) {
    return createFailure({code: 'too-many-combinations'});
  }
  const axisNames = template.axes.map(axis =>
    listAxisVariables(axis, variables),
  );
  const dimensions = createDimensions(
    sortByAxis(unknowns, axisNames).map(({name, min, max}) => ({
      name,
      operands: Array.from({length: max - min + 1}, (_, offset) =>
        createOperandFromDigits(String(min + offset)),
      ),
    })),
  );
  const tables = template.axes.map(axis =>
    createAxisTable(axis, variables, dimensions),
  );
  return createSuccess({template, dimensions, combinationCount, tables});
}

function sortByAxis(
  unknowns: readonly Unknown[],
  [firstNames, secondNames]: VariableName[][],
): Unknown[] {
  const firstAxisUnknowns = unknowns.filter(({name}) =>
    firstNames.includes(name),
  );
  return [
    ...firstAxisUnknowns.filter(({name}) => secondNames.includes(name)),
    ...firstAxisUnknowns.filter(({name}) => !secondNames.includes(name)),
    ...unknowns.filter(({name}) => !firstNames.includes(name)),
  ];
}

function hasValidRange({min, max}: Unknown): boolean {
  return (
    Number.isInteger(min) &&
    Number.isInteger(max) &&
    min >= 0 &&
    min <= max &&
    max <= MAX_UNKNOWN_VALUE
  );
}
