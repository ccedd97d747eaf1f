import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {CurrentPosition} from '../components/location/CurrentPosition';

export function LocationScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollScreen
      title={t('location.title')}
      subtitle={t('location.subtitle')}
      overlap={156}>
      <CurrentPosition />
    </ScrollScreen>
  );
}
