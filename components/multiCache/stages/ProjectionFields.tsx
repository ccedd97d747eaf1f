import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LENGTH_UNITS} from '../../../domain/geodesy/units';
import type {VariableValues} from '../../../domain/multiCache/expression/expression';
import type {Stage} from '../../../domain/multiCache/project';
import type {ProjectionSolution} from '../../../domain/multiCache/solveProjection';
import {Banner} from '../../common/Banner';
import {PickerField} from '../../common/PickerField';
import {SegmentedControl} from '../../common/SegmentedControl';
import {getStageName} from './getStageName';
import {QuantityField} from './QuantityField';

interface ProjectionFieldsProps {
  stage: Stage;
  earlierStages: readonly Stage[];
  projection: ProjectionSolution;
  values: VariableValues;
  onChange: (changes: Partial<Stage>) => void;
}

/** The start, bearing and distance of a stage. Its parts are children of a `Card`. */
export function ProjectionFields({
  stage,
  earlierStages,
  projection,
  values,
  onChange,
}: ProjectionFieldsProps): ReactElement {
  const {t} = useTranslation();
  const originOptions = earlierStages.map((earlier, index) => ({
    value: earlier.id,
    label: getStageName(t, earlier, index),
  }));
  const origin = originOptions.find(({value}) => value === stage.originStageId);
  const emptyOption = {value: '', label: t('multiCache.projection.noOrigin')};

  return (
    <>
      {earlierStages.length === 0 ? (
        <Banner message={t('multiCache.projection.needsEarlierStage')} />
      ) : (
        <PickerField
          label={t('multiCache.projection.origin')}
          options={origin ? originOptions : [emptyOption, ...originOptions]}
          value={origin?.value ?? ''}
          onChange={id => onChange({originStageId: id || null})}
        />
      )}
      <QuantityField
        label={t('multiCache.projection.bearing')}
        example="A×10+B"
        text={stage.bearingFormula}
        unitSuffix="°"
        quantity={projection.bearing}
        values={values}
        onChangeText={bearingFormula => onChange({bearingFormula})}
      />
      <QuantityField
        label={t('multiCache.projection.distance')}
        example="C×25"
        text={stage.distanceFormula}
        unitSuffix={` ${stage.distanceUnit}`}
        quantity={projection.distance}
        values={values}
        onChangeText={distanceFormula => onChange({distanceFormula})}
        trailing={
          <SegmentedControl
            label={t('multiCache.projection.unit')}
            options={LENGTH_UNITS.map(value => ({value, label: value}))}
            value={stage.distanceUnit}
            onChange={distanceUnit => onChange({distanceUnit})}
          />
        }
      />
    </>
  );
}
