import Blend from 'lucide-react-native/icons/blend';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/common/Card';
import {Divider} from '../../components/common/Divider';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {HintCard} from '../../components/coordinates/HintCard';
import {IntersectionResults} from '../../components/coordinateTools/IntersectionResults';
import {LocusFields} from '../../components/coordinateTools/LocusFields';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import {intersectLoci} from '../../domain/geodesy/intersection';
import {useLocusInput} from '../../hooks/useLocusInput';
import {useToolDraft} from '../../hooks/useToolDraft';

const MODES = ['bearings', 'circles', 'bearingAndCircle'] as const;

const draftSchema = z.object({mode: z.enum(MODES).catch('bearings')});

export function IntersectionScreen(): ReactElement {
  const {t} = useTranslation();
  const [{mode}, updateDraft] = useToolDraft('Intersection', draftSchema);
  const first = useLocusInput('A', mode === 'circles' ? 'circle' : 'bearing');
  const second = useLocusInput('B', mode === 'bearings' ? 'bearing' : 'circle');
  const result =
    first.locus && second.locus && intersectLoci(first.locus, second.locus);

  function clearInputs(): void {
    first.clearDraft();
    second.clearDraft();
  }

  return (
    <ToolScreen
      title={t('coordinateTools.intersection.title')}
      subtitle={t('coordinateTools.intersection.subtitle')}
      resultText={
        result?.ok ? result.value.map(formatDegreesMinutes).join('\n') : null
      }
      onClear={clearInputs}>
      <Card>
        <SegmentedControl
          label={t('coordinateTools.intersection.mode')}
          options={MODES.map(value => ({
            value,
            label: t(`coordinateTools.intersection.modes.${value}`),
          }))}
          value={mode}
          onChange={value => updateDraft({mode: value})}
        />
        <LocusFields input={first} />
        <Divider />
        <LocusFields input={second} />
      </Card>
      {first.locus && second.locus && result ? (
        <IntersectionResults
          first={first.locus}
          second={second.locus}
          result={result}
        />
      ) : (
        <HintCard
          icon={Blend}
          message={t('coordinateTools.intersection.hint')}
        />
      )}
    </ToolScreen>
  );
}
