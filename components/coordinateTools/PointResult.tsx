import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDecimalDegrees} from '../../domain/coordinates/formats/decimalDegrees';
import {
  formatDegreesMinutes,
  formatDegreesMinutesAxes,
} from '../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../domain/coordinates/types';
import {formatDistance} from '../../domain/geodesy/format';
import {calculateDistance} from '../../domain/geodesy/sphere';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {useSettings} from '../../hooks/useSettings';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {ListCard} from '../common/ListCard';
import {ValueRow} from '../common/ValueRow';
import {CoordinateActions} from '../coordinates/CoordinateActions';
import {wrapBetweenAxes} from '../coordinates/wrapBetweenAxes';
import {ResultRow} from './ResultRow';

interface PointResultProps extends PropsWithChildren {
  point: LatLon;
  /** Names the point on the map and the compass. */
  name: string;
  heading?: string;
  /** The same result on the WGS84 ellipsoid; shown where its digits differ. */
  ellipsoidPoint?: LatLon | null;
  /** Stands beside the coordinate; `children` stand below it. */
  accessory?: ReactNode;
}

/** A calculated point with Copy, Go and Map. */
export function PointResult({
  point,
  name,
  heading,
  ellipsoidPoint,
  accessory,
  children,
}: PointResultProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Card>
        <ResultRow accessory={accessory}>
          <AppText variant="label" color="secondaryText">
            {heading ?? t('common.result')}
          </AppText>
          <AppText variant="monoMedium">
            {formatDegreesMinutesAxes(point).join('\n')}
          </AppText>
          <AppText variant="mono" color="secondaryText">
            {formatDecimalDegrees(point)}
          </AppText>
        </ResultRow>
        {children}
        <CoordinateActions point={point} label={name} />
      </Card>
      {ellipsoidPoint && (
        <EllipsoidPointCard point={ellipsoidPoint} spherePoint={point} />
      )}
    </>
  );
}

function EllipsoidPointCard({
  point,
  spherePoint,
}: {
  point: LatLon;
  spherePoint: LatLon;
}): ReactElement | null {
  const {t} = useTranslation();
  const {lengthUnit} = useSettings();
  const {copyCoordinate} = useCoordinateActions();
  const text = formatDegreesMinutes(point);
  if (text === formatDegreesMinutes(spherePoint)) {
    return null;
  }
  const offsetM = calculateDistance(spherePoint, point);
  const distance =
    offsetM < 1
      ? `< ${formatDistance(1, lengthUnit)}`
      : formatDistance(offsetM, lengthUnit);
  return (
    <ListCard>
      <ValueRow
        label={t('coordinateTools.ellipsoidPoint', {distance})}
        value={wrapBetweenAxes(text)}
        onCopy={() => copyCoordinate(point)}
      />
    </ListCard>
  );
}
