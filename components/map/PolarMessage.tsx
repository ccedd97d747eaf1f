import Snowflake from 'lucide-react-native/icons/snowflake';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../common/EmptyState';
import {ScrollScreen} from '../common/ScrollScreen';

/** Replaces the map for a latitude beyond the range of the Mercator projection. */
export function PolarMessage({onBack}: {onBack: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollScreen title={t('common.map')} onBack={onBack}>
      <EmptyState
        icon={Snowflake}
        title={t('map.polar.title')}
        message={t('map.polar.message')}
      />
    </ScrollScreen>
  );
}
