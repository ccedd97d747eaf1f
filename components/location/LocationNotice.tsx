import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocationAccessAction} from '../../hooks/useLocationAccessAction';
import {useAppSelector} from '../../redux/hooks';
import {selectIsLocationApproximate} from '../../redux/slices/locationSlice';
import type {LocationStatus} from '../../redux/slices/locationSlice';
import {Banner} from '../common/Banner';
import {LOCATION_STATUS_ICONS} from './LocationStatusCard';

/** A banner for every state but a live, precise position, with the action that resolves it. */
export const LocationNotice = memo(function LocationBanner({
  status,
}: {
  status: LocationStatus;
}): ReactElement | null {
  const {t} = useTranslation();
  const isApproximate =
    useAppSelector(selectIsLocationApproximate) &&
    status !== 'services-disabled';
  const action = useLocationAccessAction(
    isApproximate ? 'approximate' : status,
  );

  if (isApproximate) {
    return <Banner message={t('location.approximate')} action={action} />;
  }
  if (status === 'live') {
    return null;
  }
  return (
    <Banner
      tone={status === 'waiting' ? 'accent' : 'warning'}
      icon={LOCATION_STATUS_ICONS[status]}
      message={t(`location.notice.${status}`)}
      action={action}
    />
  );
});
