import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/common/Card';
import {CoordinateField} from '../../components/coordinates/CoordinateField';
import {BearingDial} from '../../components/coordinateTools/BearingDial';
import {MeasurementField} from '../../components/coordinateTools/MeasurementField';
import {PointResult} from '../../components/coordinateTools/PointResult';
import {ExampleCard} from '../../components/tools/ExampleCard';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../domain/coordinates/types';
import {SPHERE, WGS84_ELLIPSOID} from '../../domain/geodesy/earthModels';
import type {EarthModel} from '../../domain/geodesy/earthModels';
import {
  parseBearing,
  parseDistance,
} from '../../domain/geodesy/parseMeasurement';
import {ANGLE_UNITS, LENGTH_UNITS} from '../../domain/geodesy/units';
import {
  CURRENT_LOCATION,
  useCoordinateInput,
} from '../../hooks/useCoordinateInput';
import {useSettings} from '../../hooks/useSettings';
import {useToolDraft} from '../../hooks/useToolDraft';

const draftSchema = z.object({
  start: z.string().catch(CURRENT_LOCATION),
  bearing: z.string().catch(''),
  angleUnit: z.enum(ANGLE_UNITS).catch('deg'),
  distance: z.string().catch(''),
  /** Empty follows the setting; a typed distance keeps the unit it was typed in. */
  lengthUnit: z.enum(['', ...LENGTH_UNITS]).catch(''),
});

const EXAMPLE = {
  start: "N 47° 22.327' E 008° 32.561'",
  bearing: '72',
  distance: '250',
};

export function ProjectionScreen(): ReactElement {
  const {t} = useTranslation();
  const settings = useSettings();
  const [draft, updateDraft] = useToolDraft('Projection', draftSchema);
  const lengthUnit = draft.lengthUnit || settings.lengthUnit;
  const start = useCoordinateInput(draft.start);
  const bearing = parseBearing(draft.bearing, draft.angleUnit);
  const distance = parseDistance(draft.distance, lengthUnit);

  function projectPoint(model: EarthModel): LatLon | null {
    return start.point && bearing.ok && distance.ok
      ? model.projectWaypoint(start.point, bearing.value, distance.value)
      : null;
  }

  const point = projectPoint(SPHERE);
  return (
    <ToolScreen
      title={t('coordinateTools.projection.title')}
      subtitle={t('coordinateTools.projection.subtitle')}
      resultText={point && formatDegreesMinutes(point)}
      onClear={() =>
        updateDraft(draftSchema.parse({angleUnit: draft.angleUnit}))
      }>
      <Card>
        <CoordinateField
          label={t('coordinateTools.start')}
          input={start}
          onChange={value => updateDraft({start: value})}
        />
        <MeasurementField
          label={t('coordinateTools.bearing')}
          example="72"
          text={draft.bearing}
          unit={draft.angleUnit}
          units={ANGLE_UNITS}
          measurement={bearing}
          onChange={(text, unit) =>
            updateDraft({bearing: text, angleUnit: unit})
          }
        />
        <MeasurementField
          label={t('coordinateTools.distance')}
          example="250"
          text={draft.distance}
          unit={lengthUnit}
          units={LENGTH_UNITS}
          measurement={distance}
          onChange={(text, unit) =>
            updateDraft({distance: text, lengthUnit: unit})
          }
        />
      </Card>
      {point && bearing.ok && (
        <PointResult
          point={point}
          name={t('coordinateTools.projection.title')}
          ellipsoidPoint={projectPoint(WGS84_ELLIPSOID)}
          accessory={<BearingDial bearingDeg={bearing.value} />}
        />
      )}
      {!draft.bearing && !draft.distance && !start.error && (
        <ExampleCard
          help={t('coordinateTools.projection.hint')}
          onTryExample={() =>
            updateDraft({
              ...EXAMPLE,
              start: start.point ? draft.start : EXAMPLE.start,
            })
          }
        />
      )}
    </ToolScreen>
  );
}
