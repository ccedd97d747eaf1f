import Copy from 'lucide-react-native/icons/copy';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLon} from '../../domain/coordinates/types';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';

interface CoordinateActionsProps {
  point: LatLon;
  /** Names the point on the map and the compass. */
  label?: string;
  /** What Copy writes; by default `point` in degrees and minutes. */
  copyText?: string;
}

/** Copy, Go and Map for a resulting coordinate. */
export function CoordinateActions({
  point,
  label,
  copyText,
}: CoordinateActionsProps): ReactElement {
  const {t} = useTranslation();
  const {copyCoordinate, openCompass, openMap} = useCoordinateActions();
  return (
    <ButtonRow>
      <Button
        icon={Copy}
        label={t('common.copy')}
        onPress={() => copyCoordinate(point, copyText)}
      />
      <Button
        icon={Navigation}
        label={t('common.go')}
        onPress={() => openCompass(point, label)}
      />
      <Button
        variant="primary"
        icon={MapIcon}
        label={t('common.map')}
        onPress={() => openMap(point, label)}
      />
    </ButtonRow>
  );
}
