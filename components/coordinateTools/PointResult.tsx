import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDecimalDegrees} from '../../domain/coordinates/formats/decimalDegrees';
import {formatDegreesMinutesAxes} from '../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../domain/coordinates/types';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {CoordinateActions} from '../coordinates/CoordinateActions';
import {EllipsoidPointCard} from './EllipsoidPointCard';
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
