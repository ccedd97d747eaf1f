import Mountain from 'lucide-react-native/icons/mountain';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinate} from '../../domain/coordinates/types';
import {roundDownDuration} from '../../domain/duration';
import {convertFromMetres} from '../../domain/geodesy/units';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useSettings} from '../../hooks/useSettings';
import {MeasurementRow, MeasurementTile} from '../common/MeasurementRow';
import {AccuracyTile} from './AccuracyTile';

export function FixMeasurements({fix}: {fix: Coordinate}): ReactElement {
  return (
    <MeasurementRow>
      <AltitudeTile altitudeM={fix.alt} />
      <AccuracyTile accuracyM={fix.accuracyM} />
      <FixAgeTile timestamp={fix.timestamp} />
    </MeasurementRow>
  );
}

function AltitudeTile({altitudeM}: {altitudeM: number | null}): ReactElement {
  const {t} = useTranslation();
  const {lengthUnit} = useSettings();
  const value =
    altitudeM === null
      ? null
      : `${Math.round(convertFromMetres(altitudeM, lengthUnit))} ${lengthUnit}`;
  return (
    <MeasurementTile
      icon={Mountain}
      label={t('location.altitude')}
      value={value}
    />
  );
}

function FixAgeTile({timestamp}: {timestamp: number}): ReactElement {
  const {t} = useTranslation();
  const {unit, value} = roundDownDuration(useCurrentTime() - timestamp);
  return (
    <MeasurementTile
      icon={Timer}
      label={t('location.lastFix')}
      value={t(`location.age.${unit}`, {value})}
    />
  );
}
