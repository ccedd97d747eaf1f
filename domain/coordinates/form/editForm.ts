import {applySign} from '../axis';
import type {CoordinateFormatId} from '../coordinateFormat';
import {formatAngle} from '../formatAngle';
import {formatExactCoordinate} from '../formatExactCoordinate';
import {COORDINATE_FORMATS} from '../formatList';
import {formatSwissAxes} from '../formatSwissAxes';
import {parseCoordinate} from '../parseCoordinate';
import type {LatLon} from '../types';
import {coordinateFormSchema, FIELD_AXES} from './coordinateForm';
import type {CoordinateForm, FieldName} from './coordinateForm';
import {evaluateForm, getExactPoint, readField} from './evaluateForm';
import {removeAngleSign} from './parseAxisField';

/** A text field has no paste event; no keystroke inserts this many characters. */
const MIN_PASTE_LENGTH = 5;

export function createEmptyForm(formatId: CoordinateFormatId): CoordinateForm {
  return coordinateFormSchema.parse({formatId});
}

/** Shows `point` in `formatId`, or in degrees and minutes if that cannot express it. */
export function fillForm(
  formatId: CoordinateFormatId,
  point: LatLon,
): CoordinateForm {
  const fields = formatFields(formatId, point);
  if (!fields) {
    return fillForm('dm', point);
  }
  return {
    formatId,
    firstField: fields[0],
    secondField: fields[1],
    latHemisphere: point.lat < 0 ? 'S' : 'N',
    lonHemisphere: point.lon < 0 ? 'W' : 'E',
    exactCoordinate: formatExactCoordinate(point),
  };
}

/** Replaces the content of `form` with `text`, which stays as it is if invalid. */
export function pasteIntoForm(
  form: CoordinateForm,
  text: string,
): CoordinateForm {
  const point = parseCoordinate(text);
  return point.ok
    ? fillForm(form.formatId, point.value)
    : {...createEmptyForm(form.formatId), firstField: text};
}

/**
 * Converts the fields to `formatId`. If that cannot express the point, they are
 * empty, and the point returns with the next format unless they are edited.
 */
export function changeFormat(
  form: CoordinateForm,
  formatId: CoordinateFormatId,
): CoordinateForm {
  const point = getExactPoint(form) ?? evaluateForm(form).point;
  if (!point) {
    return carryOverFields(form, formatId);
  }
  return formatFields(formatId, point)
    ? fillForm(formatId, point)
    : {
        ...createEmptyForm(formatId),
        exactCoordinate: formatExactCoordinate(point),
      };
}

/** Sets the text of a field. A whole coordinate fills the form only if it was pasted. */
export function editField(
  form: CoordinateForm,
  fieldName: FieldName,
  text: string,
): CoordinateForm {
  const editedForm = {...form, [fieldName]: text, exactCoordinate: ''};
  return countInsertedCharacters(form[fieldName], text) >= MIN_PASTE_LENGTH
    ? commitField(editedForm, fieldName)
    : editedForm;
}

/** Spreads a whole coordinate in the field `fieldName` over the form. */
export function commitField(
  form: CoordinateForm,
  fieldName: FieldName,
): CoordinateForm {
  const {wholePoint} = readField(form, fieldName);
  return wholePoint && !form.exactCoordinate
    ? fillForm(form.formatId, wholePoint)
    : form;
}

/** Sets the hemisphere of an angle, and removes any sign typed in its field. */
export function setAngleSign(
  form: CoordinateForm,
  fieldName: FieldName,
  isNegative: boolean,
): CoordinateForm {
  const committedForm = commitField(
    commitField(form, 'firstField'),
    'secondField',
  );
  const exactPoint = getExactPoint(committedForm);
  const axis = FIELD_AXES[fieldName];
  const hemisphere: Partial<CoordinateForm> =
    axis === 'lat'
      ? {latHemisphere: isNegative ? 'S' : 'N'}
      : {lonHemisphere: isNegative ? 'W' : 'E'};
  return {
    ...committedForm,
    ...hemisphere,
    [fieldName]: removeAngleSign(committedForm[fieldName]),
    exactCoordinate: exactPoint
      ? formatExactCoordinate({
          ...exactPoint,
          [axis]: applySign(Math.abs(exactPoint[axis]), isNegative ? -1 : 1),
        })
      : '',
  };
}

/** Keeps unfinished input, which the user may have begun in the wrong format. */
function carryOverFields(
  form: CoordinateForm,
  formatId: CoordinateFormatId,
): CoordinateForm {
  if (COORDINATE_FORMATS[formatId].fieldLayout.kind !== 'text') {
    return {...form, formatId};
  }
  const firstField = [form.firstField, form.secondField]
    .filter(Boolean)
    .join(' / ');
  return {...createEmptyForm(formatId), firstField};
}

export function formatFields(
  formatId: CoordinateFormatId,
  point: LatLon,
): [string, string] | null {
  const {fieldLayout, formatPoint} = COORDINATE_FORMATS[formatId];
  switch (fieldLayout.kind) {
    case 'angles':
      return [
        formatAngle(point.lat, 'lat', fieldLayout.notation).magnitude,
        formatAngle(point.lon, 'lon', fieldLayout.notation).magnitude,
      ];
    case 'swissGrid': {
      const axes = formatSwissAxes(point, fieldLayout.offsetToLv95);
      return axes.ok ? axes.value : null;
    }
    case 'text': {
      const text = formatPoint(point);
      return text.ok ? [text.value, ''] : null;
    }
  }
}

function countInsertedCharacters(oldText: string, newText: string): number {
  const maxKeptLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (
    prefixLength < maxKeptLength &&
    oldText[prefixLength] === newText[prefixLength]
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxKeptLength &&
    oldText[oldText.length - 1 - suffixLength] ===
      newText[newText.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  return newText.length - prefixLength - suffixLength;
}
