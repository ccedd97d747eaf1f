import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Package from 'lucide-react-native/icons/package';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import licenses from '../assets/generated/licenses.json';
import {AppText} from '../components/common/AppText';
import {ListCard} from '../components/common/ListCard';
import {ListRow} from '../components/common/ListRow';
import {ScrollScreen} from '../components/common/ScrollScreen';
import type {InfoScreenProps} from '../navigation/InfoNavigator';

export function LicensesScreen({
  navigation,
}: InfoScreenProps<'Licenses'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollScreen
      title={t('info.licenses.title')}
      subtitle={t('info.licenses.subtitle')}
      onBack={navigation.goBack}>
      <ListCard>
        {licenses.map(license => (
          <LicenseRow key={license.name} {...license} />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}

function LicenseRow({
  name,
  licenseId,
  text,
}: (typeof licenses)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        icon={Package}
        title={name}
        description={licenseId}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="secondary" color="secondaryText" style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: {paddingBottom: 16},
});
