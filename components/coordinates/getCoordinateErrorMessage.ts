import type {TFunction} from 'i18next';
import type {FieldError} from '../../domain/coordinates/form/parseAxisField';
import {MAX_COORDINATE_TEXT_LENGTH} from '../../domain/coordinates/parseCoordinate';

export function getCoordinateErrorMessage(
  t: TFunction,
  {code}: FieldError,
): string {
  return t(`coordinates.errors.${code}`, {
    maxLength: MAX_COORDINATE_TEXT_LENGTH,
  });
}
