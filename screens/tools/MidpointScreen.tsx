import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/common/Card';
import {ErrorText} from '../../components/common/ErrorText';
import {CoordinateField} from '../../components/coordinates/CoordinateField';
import {ConstructionSketch} from '../../components/coordinateTools/ConstructionSketch';
import {PointResult} from '../../components/coordinateTools/PointResult';
import {ExampleCard} from '../../components/tools/ExampleCard';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../domain/coordinates/types';
import {SPHERE, WGS84_ELLIPSOID} from '../../domain/geodesy/earthModels';
import {formatDistance} from '../../domain/geodesy/format';
import {calculateMidpoint} from '../../domain/geodesy/midpoint';
import {calculateDistance} from '../../domain/geodesy/sphere';
import {useCoordinateInput} from '../../hooks/useCoordinateInput';
import {useSettings} from '../../hooks/useSettings';
import {useToolDraft} from '../../hooks/useToolDraft';

const draftSchema = z.object({
  pointA: z.string().catch(''),
  pointB: z.string().catch(''),
});

const EXAMPLE = {
  pointA: "N 47° 22.327' E 008° 32.561'",
  pointB: "N 47° 22.742' E 008° 33.608'",
};

export function MidpointScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Midpoint', draftSchema);
  const first = useCoordinateInput(draft.pointA);
  const second = useCoordinateInput(draft.pointB);
  const origins: [LatLon, LatLon] | null = first.point &&
    second.point && [first.point, second.point];
  const midpoint = origins && calculateMidpoint(...origins, SPHERE);
  return (
    <ToolScreen
      title={t('coordinateTools.midpoint.title')}
      subtitle={t('coordinateTools.midpoint.subtitle')}
      resultText={midpoint?.ok ? formatDegreesMinutes(midpoint.value) : null}
      onClear={() => updateDraft({pointA: '', pointB: ''})}>
      <Card>
        <CoordinateField
          label={t('coordinateTools.point', {name: 'A'})}
          input={first}
          onChange={pointA => updateDraft({pointA})}
        />
        <CoordinateField
          label={t('coordinateTools.point', {name: 'B'})}
          input={second}
          onChange={pointB => updateDraft({pointB})}
        />
        {midpoint && !midpoint.ok && (
          <ErrorText
            message={t(`coordinateTools.errors.${midpoint.error.code}`)}
          />
        )}
      </Card>
      {!draft.pointA && !draft.pointB && (
        <ExampleCard
          help={t('coordinateTools.midpoint.hint')}
          onTryExample={() => updateDraft(EXAMPLE)}
        />
      )}
      {origins && midpoint?.ok && (
        <MidpointResult origins={origins} midpoint={midpoint.value} />
      )}
    </ToolScreen>
  );
}

function MidpointResult({
  origins,
  midpoint,
}: {
  origins: [LatLon, LatLon];
  midpoint: LatLon;
}): ReactElement {
  const {t} = useTranslation();
  const {lengthUnit} = useSettings();
  const ellipsoidPoint = calculateMidpoint(...origins, WGS84_ELLIPSOID);
  const distance = formatDistance(
    calculateDistance(origins[0], midpoint),
    lengthUnit,
  );
  return (
    <PointResult
      point={midpoint}
      name={t('coordinateTools.midpoint.title')}
      heading={t('coordinateTools.midpoint.heading', {distance})}
      ellipsoidPoint={ellipsoidPoint.ok ? ellipsoidPoint.value : null}>
      <ConstructionSketch origins={origins} loci={[]} results={[midpoint]} />
    </PointResult>
  );
}
