import {MAX_DEGREES} from '../../coordinates/axis';
import {evaluateDigits} from '../expression/evaluateExpression';
import type {VariableValues} from '../expression/expression';
import type {FormulaError} from '../formulaError';
import type {TemplateAxis, TemplateField} from './parseTemplate';

/** Stands for a variable or group that has no digits yet. */
export const UNKNOWN_DIGITS = '?';

interface AxisEvaluation {
  /** The digits of each field. */
  fieldDigits: string[];
  /** The first error that does not depend on a missing variable. */
  error: FormulaError | null;
}

const SUBDIVISIONS_PER_UNIT = 60;

/** Evaluates every part of `axis` that `values` determine. */
export function evaluateAxis(
  axis: TemplateAxis,
  values: VariableValues,
): AxisEvaluation {
  const fieldDigits: string[] = [];
  let error: FormulaError | null = null;
  for (const field of axis.fields) {
    let digits = '';
    for (const part of field.parts) {
      const result = evaluateDigits(part, values);
      digits += result.ok ? result.value : UNKNOWN_DIGITS;
      if (!result.ok && result.error.code !== 'missing-variable') {
        error ??= result.error;
      }
    }
    error ??= checkSubdivision(field, digits);
    fieldDigits.push(digits);
  }
  return {fieldDigits, error: error ?? checkDegrees(axis, fieldDigits)};
}

/**
 * Returns signed degrees for an angle and metres for a grid axis. The result is
 * NaN while `fieldDigits` contains `UNKNOWN_DIGITS`.
 */
export function calculateAxisValue(
  axis: TemplateAxis,
  fieldDigits: readonly string[],
): number {
  let magnitude = 0;
  let unitSize = 1;
  axis.fields.forEach(({role}, index) => {
    const digits = fieldDigits[index];
    if (role === 'digits') {
      magnitude *= 10 ** digits.length;
    } else if (role === 'decimals') {
      unitSize /= 10 ** digits.length;
    } else if (role !== 'degrees') {
      unitSize /= SUBDIVISIONS_PER_UNIT;
    }
    magnitude += Number(digits) * unitSize;
  });
  return axis.isNegative ? -magnitude : magnitude;
}

function checkSubdivision(
  {role, range}: TemplateField,
  digits: string,
): FormulaError | null {
  if (role !== 'minutes' && role !== 'seconds') {
    return null;
  }
  return digits.length > 2 || Number(digits) >= SUBDIVISIONS_PER_UNIT
    ? {code: `${role}-out-of-range`, range}
    : null;
}

function checkDegrees(
  axis: TemplateAxis,
  fieldDigits: readonly string[],
): FormulaError | null {
  const {role, range} = axis.fields[0];
  const isOutOfRange =
    role === 'degrees' &&
    (fieldDigits[0].length > 3 ||
      Math.abs(calculateAxisValue(axis, fieldDigits)) > MAX_DEGREES[axis.axis]);
  if (!isOutOfRange) {
    return null;
  }
  return axis.axis === 'lat'
    ? {code: 'latitude-out-of-range', range}
    : {code: 'longitude-out-of-range', range};
}
