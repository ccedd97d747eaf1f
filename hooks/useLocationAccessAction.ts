import type {LucideIcon} from 'lucide-react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SettingsIcon from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../redux/hooks';
import type {LocationStatus} from '../redux/slices/locationSlice';
import {requestLocationPermission} from '../redux/thunks/locationThunks';
import {useExternalAction} from './useExternalAction';
import {useServices} from './useServices';

interface LocationAccessAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** Returns the action with which the user can resolve `status`, if there is one. */
export function useLocationAccessAction(
  status: LocationStatus | 'approximate',
): LocationAccessAction | undefined {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {linking} = useServices();
  const runExternalAction = useExternalAction();

  function createSettingsAction(
    openSettings: () => Promise<void>,
  ): LocationAccessAction {
    return {
      label: t('location.openSettings'),
      icon: SettingsIcon,
      onPress: () => runExternalAction(openSettings),
    };
  }

  switch (status) {
    case 'not-requested':
      return {
        label: t('location.allow'),
        icon: LocateFixed,
        onPress: () => dispatch(requestLocationPermission()),
      };
    case 'denied':
    case 'blocked':
    case 'approximate':
      return createSettingsAction(() => linking.openAppSettings());
    case 'services-disabled':
      return createSettingsAction(() => linking.openLocationSettings());
    default:
      return undefined;
  }
}
