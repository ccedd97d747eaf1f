import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../domain/coordinates/types';
import {formatDistance} from '../../domain/geodesy/format';
import {calculateDistance} from '../../domain/geodesy/sphere';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {useSettings} from '../../hooks/useSettings';
import {ListCard} from '../common/ListCard';
import {ValueRow} from '../common/ValueRow';
import {wrapBetweenAxes} from '../coordinates/wrapBetweenAxes';

export function EllipsoidPointCard({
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
