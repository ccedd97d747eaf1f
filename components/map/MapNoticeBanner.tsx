import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_SHADOW, RADII} from '../../assets/theme';
import {selectMapNotice} from '../../domain/map/mapNotice';
import type {MapStatus} from '../../domain/map/messages';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSettings} from '../../hooks/useSettings';
import {Banner} from '../common/Banner';
import {LoadingIndicator} from './LoadingIndicator';

interface MapNoticeBannerProps {
  status: MapStatus | null;
  onRetry: () => void;
}

/** Says why tiles are missing: a problem with Retry, or that they are loading. */
export function MapNoticeBanner({
  status,
  onRetry,
}: MapNoticeBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const {showTrails} = useSettings();
  const isOnline = useIsOnline();
  const notice = selectMapNotice(status, {isOnline, showTrails});

  if (notice === null) {
    return null;
  }
  if (notice === 'loading') {
    return <LoadingIndicator />;
  }
  return (
    <View style={styles.shadow}>
      <Banner
        icon={notice === 'offline' ? WifiOff : CloudOff}
        message={t(`map.notices.${notice}`)}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: {borderRadius: RADII.card, boxShadow: CARD_SHADOW},
});
