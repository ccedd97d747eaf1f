import MapIcon from 'lucide-react-native/icons/map';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import Mountain from 'lucide-react-native/icons/mountain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/common/AppText';
import {Card} from '../components/common/Card';
import {ListCard} from '../components/common/ListCard';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {LinkRow} from '../components/info/LinkRow';
import type {InfoScreenProps} from '../navigation/InfoNavigator';

const SECTIONS = ['privacy', 'tiles', 'safety', 'maps'] as const;

export function LegalNoticeScreen({
  navigation,
}: InfoScreenProps<'LegalNotice'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollScreen
      title={t('info.legal.title')}
      subtitle={t('info.legal.subtitle')}
      onBack={navigation.goBack}>
      {SECTIONS.map(section => (
        <Card key={section}>
          <AppText variant="bodyStrong" role="heading">
            {t(`info.legal.${section}.title`)}
          </AppText>
          <AppText color="secondaryText">
            {t(`info.legal.${section}.text`)}
          </AppText>
        </Card>
      ))}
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
      </ListCard>
    </ScrollScreen>
  );
}
