import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {CurrentPosition} from '../components/location/CurrentPosition';
import {TargetCard} from '../components/location/TargetCard';
import {useAppSelector} from '../redux/hooks';
import {selectTarget} from '../redux/slices/targetSlice';

export function LocationScreen(): ReactElement {
  const {t} = useTranslation();
  const target = useAppSelector(selectTarget);
  return (
    <ScrollScreen
      title={t('location.title')}
      subtitle={t('location.subtitle')}
      overlap={156}>
      <CurrentPosition />
      {target && <TargetCard target={target} />}
    </ScrollScreen>
  );
}
