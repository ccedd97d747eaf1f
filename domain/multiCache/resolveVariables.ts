import {Fraction} from 'fraction.js';
import {createSuccess} from '../result';
import {
  createOperand,
  createOperandFromDigits,
  evaluateDigits,
  evaluateExpression,
  isTooLarge,
} from './expression/evaluateExpression';
import {
  listVariableNames,
  listVariableReferences,
} from './expression/expression';
import type {
  Expression,
  Operand,
  VariableValues,
} from './expression/expression';
import {parseExpression} from './expression/parseExpression';
import {createFormulaFailure} from './formulaError';
import type {FormulaError, FormulaResult} from './formulaError';
import {isVariableName, sortVariableNames} from './variables';
import type {VariableMap, VariableName} from './variables';

/** A string is typed text: `042`, `12×3+4` or `A+B`. */
export type VariableInputs = VariableMap<number | string | null>;

export interface ResolvedVariables {
  values: VariableValues;
  errors: VariableMap<FormulaError>;
  /** The variables typed as text, each after those that it refers to. */
  definitions: Map<VariableName, Expression>;
}

/** Evaluates `inputs`, which may refer to each other. */
export function resolveVariables(inputs: VariableInputs): ResolvedVariables {
  const resolved: ResolvedVariables = {
    values: {},
    errors: {},
    definitions: new Map(),
  };
  const visitedNames = new Set<VariableName>();

  /** `path` lists the variables whose evaluation is waiting for `name`. */
  function resolveVariable(name: VariableName, path: VariableName[]): void {
    const input = inputs[name] ?? '';
    if (input === '' || visitedNames.has(name)) {
      return;
    }
    visitedNames.add(name);
    if (typeof input === 'string') {
      recordResult(name, resolveText(input, [...path, name]));
    } else if (Number.isFinite(input)) {
      resolved.values[name] = createOperand(new Fraction(input));
    }
  }

  function resolveText(
    text: string,
    path: VariableName[],
  ): FormulaResult<Operand> {
    const expression = parseExpression(text);
    if (!expression.ok) {
      return expression;
    }
    for (const {name, range} of listVariableReferences([expression.value])) {
      if (path.includes(name)) {
        return createFormulaFailure('circular-reference', range);
      }
      resolveVariable(name, path);
    }
    resolved.definitions.set(path[path.length - 1], expression.value);
    return evaluateDefinition(expression.value, resolved.values);
  }

  function recordResult(
    name: VariableName,
    result: FormulaResult<Operand>,
  ): void {
    if (result.ok) {
      resolved.values[name] = result.value;
    } else if (
      result.error.code !== 'missing-variable' &&
      result.error.code !== 'empty-input'
    ) {
      resolved.errors[name] = result.error;
    }
  }

  Object.keys(inputs)
    .filter(isVariableName)
    .sort()
    .forEach(name => resolveVariable(name, []));
  return resolved;
}

/** Evaluates the text of a variable. The value must fit into a `number`. */
export function evaluateDefinition(
  definition: Expression,
  values: VariableValues,
): FormulaResult<Operand> {
  const result = evaluateExpression(definition, values);
  if (!result.ok) {
    return result;
  }
  if (isTooLarge(result.value)) {
    return createFormulaFailure('number-too-large', definition.range);
  }
  const digits = evaluateDigits(definition, values);
  return createSuccess(
    digits.ok
      ? createOperandFromDigits(digits.value)
      : createOperand(result.value),
  );
}

/** Returns `names` and every variable that their definitions refer to. */
export function includeDependencies(
  names: readonly VariableName[],
  {definitions}: ResolvedVariables,
): VariableName[] {
  const allNames = new Set(names);
  // A Set also visits the entries that are added during the iteration.
  allNames.forEach(name => {
    const definition = definitions.get(name);
    if (definition) {
      listVariableNames([definition]).forEach(other => allNames.add(other));
    }
  });
  return sortVariableNames([...allNames]);
}

/**
 * Returns the variables that the user must fill in or correct before all of
 * `names` have a value. With C = A + B, these are A and B, not C.
 */
export function listMissingVariables(
  names: readonly VariableName[],
  resolved: ResolvedVariables,
): VariableName[] {
  const {values, errors, definitions} = resolved;
  const emptyNames = names.filter(name => !values[name]);
  return includeDependencies(emptyNames, resolved).filter(
    name => errors[name] || (!values[name] && !definitions.has(name)),
  );
}
