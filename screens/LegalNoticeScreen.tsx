import MapIcon from 'lucide-react-native/icons/map';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import Mountain from 'lucide-react-native/icons/mountain';
import Package from 'lucide-react-native/icons/package';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadCodeTableCredits} from '../assets/code-tables/loader';
import {ListCard} from '../components/common/ListCard';
import {ListRow} from '../components/common/ListRow';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {LegalSection} from '../components/info/LegalSection';
import {LinkRow} from '../components/info/LinkRow';
import {useLanguage} from '../hooks/useLanguage';
import type {InfoScreenProps} from '../navigation/InfoNavigator';

export function LegalNoticeScreen({
  navigation,
}: InfoScreenProps<'LegalNotice'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {fonts, scripts} = loadCodeTableCredits();

  return (
    <ScrollScreen
      title={t('info.legal.title')}
      subtitle={t('info.legal.subtitle')}
      onBack={navigation.goBack}>
      <LegalSection section="privacy" />
      <LegalSection section="tiles" />
      <LegalSection section="safety" />
      <LegalSection section="maps" />
      <ListCard>
        <LinkRow
          icon={Mountain}
          title={t('info.legal.maps.swisstopoTerms')}
          url="https://www.swisstopo.admin.ch/en/conditions-geodata"
        />
        <LinkRow
          icon={MapIcon}
          title={t('info.legal.maps.osmCopyright')}
          url="https://www.openstreetmap.org/copyright"
        />
        <LinkRow
          icon={MapPinPen}
          title={t('info.legal.maps.osmFix')}
          url="https://www.openstreetmap.org/fixthemap"
        />
        <ListRow
          icon={Package}
          title={t('info.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListCard>
      <LegalSection section="data" />
      <LegalSection
        section="scripts"
        credits={scripts.map(({name, credit}) => ({
          name: name[language],
          credit,
        }))}
      />
      <LegalSection
        section="fonts"
        credits={fonts.map(({family, license, copyright}) => ({
          name: `${family} (${license})`,
          credit: copyright,
        }))}
      />
    </ScrollScreen>
  );
}
