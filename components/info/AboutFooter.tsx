import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import appConfig from '../../app.json';
import AppIcon from '../../assets/generated/appIcon.svg';
import packageManifest from '../../package.json';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

export function AboutFooter(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.privacy}>
        <Icon icon={ShieldCheck} color="secondaryText" size={28} />
        <AppText variant="secondary" color="secondaryText">
          {t('info.privacySummary')}
        </AppText>
      </View>
      <View style={styles.identity}>
        <View aria-hidden style={styles.icon}>
          <AppIcon width={56} height={56} />
        </View>
        <AppText variant="bodyStrong">{appConfig.displayName}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {t('info.version', {version: packageManifest.version})}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingTop: 4,
  },
  icon: {marginBottom: 8},
  identity: {alignItems: 'center', paddingTop: 8},
});
