import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LENGTH_UNITS} from '../../../domain/geodesy/units';
import type {VariableName} from '../../../domain/multiCache/variables';
import type {FilterForm} from '../../../hooks/multiCache/useSearchFilters';
import {Card} from '../../common/Card';
import {CardHeader} from '../../common/CardHeader';
import {SegmentedControl} from '../../common/SegmentedControl';
import {TextField} from '../../common/TextField';
import {CoordinateField} from '../../coordinates/CoordinateField';
import {MeasurementField} from '../../coordinateTools/MeasurementField';

interface FiltersCardProps {
  names: readonly VariableName[];
  form: FilterForm;
}

/** Each filter shows its options once it has a value. */
export function FiltersCard({
  names,
  form: {inputs, updateInputs, hasInvalidChecksum, radius, center},
}: FiltersCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <CardHeader label={t('multiCache.search.filters')} />
      <TextField
        kind="integer"
        label={t('multiCache.search.checksum')}
        placeholder={t('multiCache.search.noFilter')}
        value={inputs.checksum}
        error={
          hasInvalidChecksum ? t('multiCache.search.invalidChecksum') : null
        }
        onChangeText={checksum => updateInputs({checksum})}
      />
      {inputs.checksum !== '' && (
        <SegmentedControl
          isLabelVisible
          label={t('multiCache.search.checksumKind')}
          options={[
            {value: 'digitSum', label: t('multiCache.search.allDigits')},
            {value: 'unknownSum', label: names.join('+')},
          ]}
          value={inputs.checksumKind}
          onChange={checksumKind => updateInputs({checksumKind})}
        />
      )}
      <MeasurementField
        label={t('multiCache.search.radius')}
        placeholder={t('multiCache.search.noFilter')}
        text={inputs.radius}
        unit={inputs.radiusUnit}
        units={LENGTH_UNITS}
        measurement={radius}
        onChange={(text, radiusUnit) =>
          updateInputs({radius: text, radiusUnit})
        }
      />
      {inputs.radius !== '' && (
        <CoordinateField
          label={t('multiCache.search.center')}
          input={center}
          onChange={text => updateInputs({center: text})}
        />
      )}
    </Card>
  );
}
