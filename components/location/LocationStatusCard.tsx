import type {LucideIcon} from 'lucide-react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLocationAccessAction} from '../../hooks/useLocationAccessAction';
import {useAppDispatch} from '../../redux/hooks';
import type {
  LocationStatus,
  NoFixStatus,
} from '../../redux/slices/locationSlice';
import {requestLocationPermission} from '../../redux/thunks/locationThunks';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

export const LOCATION_STATUS_ICONS: Record<
  Exclude<LocationStatus, 'live'>,
  LucideIcon
> = {
  'not-requested': MapPin,
  denied: MapPinOff,
  blocked: MapPinOff,
  'services-disabled': LocateOff,
  waiting: Satellite,
  searching: Satellite,
  stale: Satellite,
};

/** Explains why there is no position and offers the next step. */
export function LocationStatusCard({
  status,
  children,
}: PropsWithChildren<{status: NoFixStatus}>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const accessAction = useLocationAccessAction(status);
  const title = t(`location.status.${status}.title`);
  useAnnouncement(title);

  return (
    <EmptyState
      icon={LOCATION_STATUS_ICONS[status]}
      title={title}
      message={t(`location.status.${status}.message`)}>
      {accessAction && <Button variant="primary" {...accessAction} />}
      {status === 'denied' && (
        <Button
          icon={LocateFixed}
          label={t('location.askAgain')}
          onPress={() => dispatch(requestLocationPermission())}
        />
      )}
      {children}
    </EmptyState>
  );
}
