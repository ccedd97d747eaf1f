import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/common/Card';
import {CoordinateField} from '../../components/coordinates/CoordinateField';
import {PathResult} from '../../components/coordinateTools/PathResult';
import {ExampleCard} from '../../components/tools/ExampleCard';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {SPHERE} from '../../domain/geodesy/earthModels';
import {formatPath} from '../../domain/geodesy/formatPath';
import {useCoordinateInput} from '../../hooks/useCoordinateInput';
import {useSettings} from '../../hooks/useSettings';
import {useToolDraft} from '../../hooks/useToolDraft';

const draftSchema = z.object({
  start: z.string().catch(''),
  end: z.string().catch(''),
});

const EXAMPLE = {
  start: "N 47° 22.327' E 008° 32.561'",
  end: "N 47° 22.742' E 008° 33.608'",
};

export function DistanceBearingScreen(): ReactElement {
  const {t} = useTranslation();
  const {lengthUnit} = useSettings();
  const [draft, updateDraft] = useToolDraft('DistanceBearing', draftSchema);
  const start = useCoordinateInput(draft.start);
  const end = useCoordinateInput(draft.end);
  return (
    <ToolScreen
      title={t('coordinateTools.distanceBearing.title')}
      subtitle={t('coordinateTools.distanceBearing.subtitle')}
      resultText={
        start.point &&
        end.point &&
        formatPath(start.point, end.point, SPHERE, lengthUnit).summary
      }
      onClear={() => updateDraft({start: '', end: ''})}>
      <Card>
        <CoordinateField
          label={t('coordinateTools.start')}
          input={start}
          onChange={value => updateDraft({start: value})}
        />
        <CoordinateField
          label={t('coordinateTools.destination')}
          input={end}
          onChange={value => updateDraft({end: value})}
        />
      </Card>
      {start.point && end.point && (
        <PathResult start={start.point} end={end.point} />
      )}
      {!draft.start && !draft.end && (
        <ExampleCard
          help={t('coordinateTools.distanceBearing.hint')}
          onTryExample={() => updateDraft(EXAMPLE)}
        />
      )}
    </ToolScreen>
  );
}
