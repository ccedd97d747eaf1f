import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/common/Card';
import {Divider} from '../../components/common/Divider';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {IntersectionResults} from '../../components/coordinateTools/IntersectionResults';
import {LocusFields} from '../../components/coordinateTools/LocusFields';
import {ExampleCard} from '../../components/tools/ExampleCard';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import {intersectLoci} from '../../domain/geodesy/intersection';
import {useLocusInput} from '../../hooks/useLocusInput';
import {useToolDraft} from '../../hooks/useToolDraft';

const MODES = ['bearings', 'circles', 'bearingAndCircle'] as const;

const draftSchema = z.object({mode: z.enum(MODES).catch('bearings')});

const EXAMPLE_UNITS = {angleUnit: 'deg', lengthUnit: 'm'} as const;
const EXAMPLES = [
  {origin: "N 47° 22.327' E 008° 32.561'", bearing: '40', radius: '1100'},
  {origin: "N 47° 22.742' E 008° 33.608'", bearing: '290', radius: '900'},
];

export function IntersectionScreen(): ReactElement {
  const {t} = useTranslation();
  const [{mode}, updateDraft] = useToolDraft('Intersection', draftSchema);
  const first = useLocusInput('A', mode === 'circles' ? 'circle' : 'bearing');
  const second = useLocusInput('B', mode === 'bearings' ? 'bearing' : 'circle');
  const result =
    first.locus && second.locus && intersectLoci(first.locus, second.locus);

  function showExample(): void {
    first.updateDraft({...EXAMPLES[0], ...EXAMPLE_UNITS});
    second.updateDraft({...EXAMPLES[1], ...EXAMPLE_UNITS});
  }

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
      {first.locus && second.locus && result && (
        <IntersectionResults
          first={first.locus}
          second={second.locus}
          result={result}
        />
      )}
      {first.isEmpty && second.isEmpty && (
        <ExampleCard
          help={t('coordinateTools.intersection.hint')}
          onTryExample={showExample}
        />
      )}
    </ToolScreen>
  );
}
