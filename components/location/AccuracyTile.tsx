import Crosshair from 'lucide-react-native/icons/crosshair';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDistance} from '../../domain/geodesy/format';
import {useSettings} from '../../hooks/useSettings';
import {MeasurementTile} from '../common/MeasurementRow';

export function AccuracyTile({
  accuracyM,
}: {
  accuracyM: number | null;
}): ReactElement {
  const {t} = useTranslation();
  const {lengthUnit} = useSettings();
  return (
    <MeasurementTile
      icon={Crosshair}
      label={t('location.accuracy')}
      value={
        accuracyM === null ? null : `±${formatDistance(accuracyM, lengthUnit)}`
      }
    />
  );
}
