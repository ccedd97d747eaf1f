/** Reads a field that holds one axis of a coordinate. */
import {parseDecimalNumber} from '../../numbers/parseDecimalNumber';
import {createFailure, createSuccess} from '../../result';
import type {Result} from '../../result';
import type {Axis} from '../axis';
import type {CoordinateError} from '../coordinateError';
import {
  createAngle,
  evaluateMagnitude,
  evaluateSign,
} from '../parser/angles/evaluateAngle';
import {isFormula} from '../parser/angles/formula';
import {filterMarkers, isWholeInput} from '../parser/angles/readGap';
import {scanNumbers} from '../parser/angles/scanNumbers';
import {normalizeText} from '../parser/normalizeText';
import {isWithinSwissLimits} from '../swissGrid';
import type {GridPoint} from '../swissGrid';

export type FieldError = CoordinateError | {code: 'wrong-axis'};

export interface AxisValue {
  /** Unsigned degrees, or LV95 metres. */
  magnitude: number;
  /** 1 or −1 if the text has a sign or hemisphere of its own. */
  sign?: number;
}

/** Null stands for text that is not a single value, such as a whole coordinate. */
export type AxisResult = Result<AxisValue, FieldError> | null;

export function parseAngleField(text: string, axis: Axis): AxisResult {
  const normalizedText = normalizeText(text);
  const number = scanNumbers(normalizedText)[0];
  if (!number || number.before.hasProse || number.after.precedesNumber) {
    return null;
  }
  const suffixes = number.after.leadingMarkers;
  if (suffixes.length === 0 && isFormula(normalizedText, number.magnitude)) {
    return createFailure({code: 'contains-variables'});
  }
  const markers = number.before.trailingMarkers.concat(suffixes);
  const hemispheres = filterMarkers(markers, 'hemisphere');
  const angle = createAngle(number, hemispheres[0]);
  if (!angle || hemispheres.length > 1 || number.after.hasProse) {
    return null;
  }
  if (markers.some(marker => marker.axis !== axis)) {
    return createFailure({code: 'wrong-axis'});
  }
  const magnitude = evaluateMagnitude(angle.magnitude, axis);
  if (!magnitude.ok) {
    return magnitude;
  }
  const {signs, ambiguity} = evaluateSign(angle);
  if (ambiguity) {
    return createFailure({code: ambiguity});
  }
  const hasOwnSign = angle.hemisphere || angle.signSymbol !== 'none';
  return createSuccess({
    magnitude: magnitude.value,
    sign: hasOwnSign ? signs[0] : undefined,
  });
}

/** Removes the sign and the hemisphere from `text` if it is a single angle. */
export function removeAngleSign(text: string): string {
  const normalizedText = normalizeText(text);
  const number = scanNumbers(normalizedText)[0];
  return number && isWholeInput(number.before, number.after)
    ? normalizedText.slice(number.magnitude.start, number.magnitude.end)
    : text;
}

export function parseSwissField(
  text: string,
  axis: keyof GridPoint,
  offsetToLv95: GridPoint,
): AxisResult {
  const metres = parseMetres(
    normalizeText(text).replace(/^[ENXY][ :=]*| ?m$/gi, ''),
  );
  if (metres === null) {
    return null;
  }
  const magnitude = metres + offsetToLv95[axis];
  return isWithinSwissLimits(magnitude, axis)
    ? createSuccess({magnitude})
    : createFailure({code: 'outside-swiss-grid'});
}

/** No grid value is below 1,000 m, so the point in "683.386" groups thousands. */
function parseMetres(text: string): number | null {
  const metres = parseDecimalNumber(text);
  if (metres.ok) {
    return metres.value;
  }
  return metres.error.code === 'ambiguous-separator'
    ? metres.error.groupedValue
    : null;
}
