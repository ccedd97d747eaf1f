import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../components/common/ScrollScreen';

export function CodeTableListScreen(): ReactElement {
  const {t} = useTranslation();
  return <ScrollScreen title={t('common.tabs.codeTables')} />;
}
