import type {LatLon} from '../coordinates/types';
import {WGS84_ELLIPSOID} from '../geodesy/earthModels';
import {projectWaypoint} from '../geodesy/sphere';
import {convertFromMetres, convertToMetres} from '../geodesy/units';
import type {LengthUnit} from '../geodesy/units';
import {evaluateExpression} from './expression/evaluateExpression';
import type {Expression, VariableValues} from './expression/expression';
import {parseExpression} from './expression/parseExpression';
import type {FormulaError, FormulaErrorCode} from './formulaError';
import type {Stage} from './project';

/** A bearing or distance formula, evaluated. */
export interface QuantitySolution {
  /** Null if the formula is empty or malformed. */
  expression: Expression | null;
  value: number | null;
  /** Null while the formula is empty or waits for a variable. */
  error: FormulaError | null;
}

export interface ProjectionSolution {
  bearing: QuantitySolution;
  distance: QuantitySolution;
  point: LatLon | null;
  /** The same projection on the WGS84 ellipsoid, for comparison. */
  ellipsoidPoint: LatLon | null;
}

const MAX_BEARING_DEG = 360;
const MAX_DISTANCE_M = 20_000_000;

const DEGREE_SUFFIX = /[°º˚]\s*$/;
/** A unit follows a digit, a closing bracket, or an operand and a space. */
const UNIT_SUFFIXES: Record<LengthUnit, RegExp> = {
  m: /([\d)\]}]|[\dA-Za-wyz)\]}]\s+)m\s*$/,
  ft: /([\d)\]}]|[\dA-Za-wyz)\]}]\s+)ft\s*$/,
};

/** Projects `stage` from `origin`, which is null while it is unknown. */
export function solveProjection(
  {bearingFormula, distanceFormula, distanceUnit}: Stage,
  origin: LatLon | null,
  values: VariableValues,
): ProjectionSolution {
  const bearing = solveQuantity(
    bearingFormula.replace(DEGREE_SUFFIX, ''),
    values,
    {maxValue: MAX_BEARING_DEG, code: 'bearing-out-of-range'},
  );
  const distance = solveQuantity(
    distanceFormula.replace(UNIT_SUFFIXES[distanceUnit], '$1'),
    values,
    {
      maxValue: convertFromMetres(MAX_DISTANCE_M, distanceUnit),
      code: 'distance-out-of-range',
    },
  );
  if (!origin || bearing.value === null || distance.value === null) {
    return {bearing, distance, point: null, ellipsoidPoint: null};
  }
  const distanceM = convertToMetres(distance.value, distanceUnit);
  const point = projectWaypoint(origin, bearing.value, distanceM);
  const ellipsoidPoint = WGS84_ELLIPSOID.projectWaypoint(
    origin,
    bearing.value,
    distanceM,
  );
  return {bearing, distance, point, ellipsoidPoint};
}

function solveQuantity(
  formula: string,
  values: VariableValues,
  limit: {maxValue: number; code: FormulaErrorCode},
): QuantitySolution {
  const parsed = parseExpression(formula);
  if (!parsed.ok) {
    const isEmpty = parsed.error.code === 'empty-input';
    return {
      expression: null,
      value: null,
      error: isEmpty ? null : parsed.error,
    };
  }
  const expression = parsed.value;
  const result = evaluateExpression(expression, values);
  if (!result.ok) {
    const isPending = result.error.code === 'missing-variable';
    return {expression, value: null, error: isPending ? null : result.error};
  }
  const value = result.value.valueOf();
  if (value >= 0 && value <= limit.maxValue) {
    return {expression, value, error: null};
  }
  const error = {code: limit.code, range: expression.range};
  return {expression, value: null, error};
}
