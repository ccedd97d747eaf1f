import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ANGLE_UNITS, LENGTH_UNITS} from '../../domain/geodesy/units';
import type {LocusInput} from '../../hooks/useLocusInput';
import {CoordinateField} from '../coordinates/CoordinateField';
import {MeasurementField} from './MeasurementField';

/** The point and the bearing or radius of one half of an intersection. */
export function LocusFields({input}: {input: LocusInput}): ReactElement {
  const {t} = useTranslation();
  const {pointName: name, draft, updateDraft, measurement} = input;
  return (
    <>
      <CoordinateField
        label={t('coordinateTools.point', {name})}
        input={input.origin}
        onChange={origin => updateDraft({origin})}
      />
      {input.kind === 'bearing' ? (
        <MeasurementField
          label={t('coordinateTools.intersection.bearingFrom', {name})}
          example="72"
          text={draft.bearing}
          unit={draft.angleUnit}
          units={ANGLE_UNITS}
          measurement={measurement}
          onChange={(bearing, angleUnit) => updateDraft({bearing, angleUnit})}
        />
      ) : (
        <MeasurementField
          label={t('coordinateTools.intersection.radiusAround', {name})}
          example="250"
          text={draft.radius}
          unit={input.lengthUnit}
          units={LENGTH_UNITS}
          measurement={measurement}
          onChange={(radius, lengthUnit) => updateDraft({radius, lengthUnit})}
        />
      )}
    </>
  );
}
