import Copy from 'lucide-react-native/icons/copy';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLon} from '../../domain/coordinates/types';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {useAppDispatch} from '../../redux/hooks';
import {setTarget} from '../../redux/slices/targetSlice';
import {MenuSheet} from '../common/MenuSheet';

interface TargetMenuProps {
  title: string;
  point: LatLon;
  onClose: () => void;
  onRemoved: () => void;
}

export function TargetMenu({
  title,
  point,
  onClose,
  onRemoved,
}: TargetMenuProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {copyCoordinate, shareCoordinate} = useCoordinateActions();

  function removeTarget(): void {
    dispatch(setTarget(null));
    onRemoved();
  }

  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        {
          icon: Copy,
          title: t('common.copy'),
          onPress: () => copyCoordinate(point),
        },
        {
          icon: Share2,
          title: t('common.share'),
          onPress: () => shareCoordinate(point),
        },
        {
          icon: NavigationOff,
          title: t('compass.removeTarget'),
          isDestructive: true,
          onPress: removeTarget,
        },
      ]}
    />
  );
}
