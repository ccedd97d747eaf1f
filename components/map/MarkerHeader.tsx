import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';

interface MarkerHeaderProps {
  title?: string;
  index: number;
  markerCount: number;
  onSelect: (index: number) => void;
}

/** Names the selected marker and, if there are several, steps through them. */
export function MarkerHeader({
  title,
  index,
  markerCount,
  onSelect,
}: MarkerHeaderProps): ReactElement | null {
  const {t} = useTranslation();
  const heading = title ? (
    <AppText variant="bodyStrong" role="heading" numberOfLines={1}>
      {title}
    </AppText>
  ) : null;

  if (markerCount === 1) {
    return heading;
  }
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        {heading}
        <AppText
          variant={title ? 'secondary' : 'bodyStrong'}
          color={title ? 'secondaryText' : 'text'}>
          {t('map.markerPosition', {position: index + 1, total: markerCount})}
        </AppText>
      </View>
      <IconButton
        variant="tonal"
        icon={ChevronLeft}
        label={t('map.previousMarker')}
        onPress={() => onSelect((index + markerCount - 1) % markerCount)}
      />
      <IconButton
        variant="tonal"
        icon={ChevronRight}
        label={t('map.nextMarker')}
        onPress={() => onSelect((index + 1) % markerCount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  titles: {flex: 1},
});
