import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  Measurement,
  MeasurementError,
} from '../../domain/geodesy/parseMeasurement';
import type {AngleUnit, LengthUnit} from '../../domain/geodesy/units';
import {SegmentedControl} from '../common/SegmentedControl';
import {TextField} from '../common/TextField';
import type {TextFieldProps} from '../common/TextField';

interface MeasurementFieldProps<Unit> extends Pick<
  TextFieldProps,
  'example' | 'placeholder'
> {
  label: string;
  text: string;
  unit: Unit;
  units: readonly Unit[];
  /** `text` as parsed in `unit`. */
  measurement: Measurement;
  onChange: (text: string, unit: Unit) => void;
}

const UNIT_SYMBOLS: Record<AngleUnit | LengthUnit, string> = {
  deg: '°',
  mil: 'mil',
  m: 'm',
  ft: 'ft',
};
const MAX_TEXT_LENGTH = 32;

/** A bearing or a distance, with the switch for its unit. */
export function MeasurementField<Unit extends AngleUnit | LengthUnit>({
  label,
  example,
  placeholder,
  text,
  unit,
  units,
  measurement,
  onChange,
}: MeasurementFieldProps<Unit>): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      kind="decimal"
      label={label}
      value={text}
      example={example}
      placeholder={placeholder}
      maxLength={MAX_TEXT_LENGTH}
      error={measurement.ok ? null : getErrorMessage(t, measurement.error)}
      onChangeText={changedText => onChange(changedText, unit)}
      trailing={
        <SegmentedControl
          label={t('coordinateTools.unitOf', {label})}
          options={units.map(value => ({value, label: UNIT_SYMBOLS[value]}))}
          value={unit}
          onChange={changedUnit => onChange(text, changedUnit)}
        />
      }
    />
  );
}

function getErrorMessage(t: TFunction, error: MeasurementError): string | null {
  switch (error.code) {
    case 'empty-input':
      return null;
    case 'ambiguous-separator':
      return t('coordinateTools.errors.ambiguous-separator', {
        grouped: error.groupedValue,
        // A fourth decimal rules out a thousands group.
        decimal: error.decimalValue.toFixed(4),
      });
    default:
      return t(`coordinateTools.errors.${error.code}`);
  }
}
