import {useRef} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {CoordinateForm} from '../../domain/coordinates/form/coordinateForm';
import {
  changeFormat,
  pasteIntoForm,
} from '../../domain/coordinates/form/editForm';
import type {FormEvaluation} from '../../domain/coordinates/form/evaluateForm';
import {
  COORDINATE_FORMAT_IDS,
  COORDINATE_FORMATS,
} from '../../domain/coordinates/formatList';
import type {LocationStatus} from '../../redux/slices/locationSlice';
import {Card} from '../common/Card';
import {PickerField} from '../common/PickerField';
import {CoordinateSourceButtons} from '../coordinates/CoordinateSourceButtons';
import {LocationNotice} from '../location/LocationNotice';
import {FormField} from './FormField';

interface CoordinateFormCardProps {
  form: CoordinateForm;
  evaluation: FormEvaluation;
  /** Null unless My location is waiting for a fix. */
  locationStatus: LocationStatus | null;
  onChange: (form: CoordinateForm) => void;
  onUseLocation: () => void;
}

export function CoordinateFormCard({
  form,
  evaluation,
  locationStatus,
  onChange,
  onUseLocation,
}: CoordinateFormCardProps): ReactElement {
  const {t} = useTranslation();
  const secondFieldRef = useRef<TextInput>(null);
  const hasSecondField =
    COORDINATE_FORMATS[form.formatId].fieldLayout.kind !== 'text';
  const needsSecondField = hasSecondField && !evaluation.point;
  const fieldProps = {form, evaluation, onChange};
  return (
    <Card>
      <PickerField
        label={t('convert.format')}
        options={COORDINATE_FORMAT_IDS.map(formatId => ({
          value: formatId,
          label: t(`coordinates.formats.${formatId}`),
        }))}
        value={form.formatId}
        onChange={formatId => onChange(changeFormat(form, formatId))}
      />
      <FormField
        name="firstField"
        onNext={
          needsSecondField ? () => secondFieldRef.current?.focus() : undefined
        }
        {...fieldProps}
      />
      {hasSecondField && (
        <FormField name="secondField" ref={secondFieldRef} {...fieldProps} />
      )}
      {locationStatus && <LocationNotice status={locationStatus} />}
      <CoordinateSourceButtons
        onPaste={text => onChange(pasteIntoForm(form, text))}
        onUseLocation={onUseLocation}
      />
    </Card>
  );
}
