import {applySign} from '../axis';
import {COORDINATE_FORMATS} from '../formatList';
import {parseCoordinate} from '../parseCoordinate';
import {convertFromSwissGrid} from '../swissGrid';
import type {LatLon} from '../types';
import {FIELD_AXES} from './coordinateForm';
import type {CoordinateForm, FieldName} from './coordinateForm';
import {parseAngleField, parseSwissField} from './parseAxisField';
import type {AxisResult, AxisValue, FieldError} from './parseAxisField';

/** What one field holds. An empty field has none of these. */
interface FieldContent {
  axisValue?: AxisValue;
  wholePoint?: LatLon;
  error?: FieldError;
}

export interface FormEvaluation {
  point: LatLon | null;
  errors: Record<FieldName, FieldError | undefined>;
  /** Whether each angle is south or west. A typed sign overrides the form's hemisphere. */
  isNegative: Record<FieldName, boolean>;
}

/** Nothing, or only what precedes the first digit. */
const PENDING_TEXT = /^\s*(?:[NSEWO+-]\s*)?$/i;
/** Longer text is not a single value, and need not be scanned twice. */
const MAX_AXIS_TEXT_LENGTH = 100;

export function evaluateForm(form: CoordinateForm): FormEvaluation {
  const evaluation = evaluateFields(form);
  const exactPoint = evaluation.point && getExactPoint(form);
  return exactPoint ? {...evaluation, point: exactPoint} : evaluation;
}

export function getExactPoint(form: CoordinateForm): LatLon | null {
  const point = parseCoordinate(form.exactCoordinate);
  return point.ok ? point.value : null;
}

function evaluateFields(form: CoordinateForm): FormEvaluation {
  const first = readField(form, 'firstField');
  const second = readField(form, 'secondField');
  const errors = {firstField: first.error, secondField: second.error};
  const wholePoint = first.wholePoint ?? second.wholePoint;
  if (wholePoint) {
    return {
      point: wholePoint,
      errors: {firstField: undefined, secondField: undefined},
      isNegative: {
        firstField: wholePoint.lat < 0,
        secondField: wholePoint.lon < 0,
      },
    };
  }
  const signs = {
    lat: first.axisValue?.sign ?? (form.latHemisphere === 'S' ? -1 : 1),
    lon: second.axisValue?.sign ?? (form.lonHemisphere === 'W' ? -1 : 1),
  };
  return {
    point:
      first.axisValue && second.axisValue
        ? combineAxes(
            form,
            first.axisValue.magnitude,
            second.axisValue.magnitude,
            signs,
          )
        : null,
    errors,
    isNegative: {firstField: signs.lat < 0, secondField: signs.lon < 0},
  };
}

/** Reads a field as its own axis if possible, and else as a whole coordinate. */
export function readField(
  form: CoordinateForm,
  fieldName: FieldName,
): FieldContent {
  const text = form[fieldName];
  if (PENDING_TEXT.test(text)) {
    return {};
  }
  const axisResult =
    text.length <= MAX_AXIS_TEXT_LENGTH ? parseAxis(form, fieldName) : null;
  if (axisResult) {
    return axisResult.ok
      ? {axisValue: axisResult.value}
      : {error: axisResult.error};
  }
  const coordinate = parseCoordinate(text);
  return coordinate.ok
    ? {wholePoint: coordinate.value}
    : {error: coordinate.error};
}

function parseAxis(form: CoordinateForm, fieldName: FieldName): AxisResult {
  const {fieldLayout} = COORDINATE_FORMATS[form.formatId];
  switch (fieldLayout.kind) {
    case 'angles':
      return parseAngleField(form[fieldName], FIELD_AXES[fieldName]);
    case 'swissGrid':
      return parseSwissField(
        form[fieldName],
        fieldName === 'firstField' ? 'easting' : 'northing',
        fieldLayout.offsetToLv95,
      );
    case 'text':
      return null;
  }
}

function combineAxes(
  form: CoordinateForm,
  firstMagnitude: number,
  secondMagnitude: number,
  signs: LatLon,
): LatLon | null {
  if (COORDINATE_FORMATS[form.formatId].fieldLayout.kind === 'angles') {
    return {
      lat: applySign(firstMagnitude, signs.lat),
      lon: applySign(secondMagnitude, signs.lon),
    };
  }
  const point = convertFromSwissGrid({
    easting: firstMagnitude,
    northing: secondMagnitude,
  });
  return point.ok ? point.value : null;
}
