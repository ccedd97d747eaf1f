import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {AboutFooter} from '../components/info/AboutFooter';
import {AboutLinks} from '../components/info/AboutLinks';
import {SettingsCards} from '../components/info/SettingsCards';
import type {InfoScreenProps} from '../navigation/InfoNavigator';

export function InfoScreen({
  navigation,
}: InfoScreenProps<'InfoOverview'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollScreen title={t('info.title')} subtitle={t('info.subtitle')}>
      <SettingsCards />
      <AboutLinks
        onOpenLegalNotice={() => navigation.navigate('LegalNotice')}
      />
      <AboutFooter />
    </ScrollScreen>
  );
}
