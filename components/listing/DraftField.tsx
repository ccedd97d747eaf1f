import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../common/TextField';
import type {TextFieldProps} from '../common/TextField';

/** A field whose imported `value` may exceed `maxLength` from the start. */
export function DraftField({
  error,
  ...fieldProps
}: TextFieldProps & {maxLength: number}): ReactElement {
  const {t} = useTranslation();
  const {value, maxLength} = fieldProps;
  return (
    <TextField
      multiline
      error={
        value.length > maxLength
          ? t('listing.review.tooLong', {length: value.length, maxLength})
          : error
      }
      {...fieldProps}
    />
  );
}
