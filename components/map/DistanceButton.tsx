import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../assets/theme';
import type {LatLon} from '../../domain/coordinates/types';
import {formatDistance} from '../../domain/geodesy/format';
import {calculateDistance} from '../../domain/geodesy/sphere';
import {useSettings} from '../../hooks/useSettings';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface DistanceButtonProps {
  ownPosition: LatLon;
  point: LatLon;
  onPress: () => void;
}

/** The distance from the user to `point`. A press brings both into view. */
export function DistanceButton({
  ownPosition,
  point,
  onPress,
}: DistanceButtonProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {lengthUnit} = useSettings();
  const distance = formatDistance(
    calculateDistance(ownPosition, point),
    lengthUnit,
  );

  return (
    <Touchable
      aria-label={t('map.distance.label', {distance})}
      onPress={() => onPress()}
      style={[styles.button, {borderColor: colors.border}]}>
      <AppText variant="bodyStrong">{distance}</AppText>
      <View style={styles.caption}>
        <AppText variant="caption" color="accent">
          {t('map.distance.caption')}
        </AppText>
        <Icon icon={Maximize2} size={12} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  caption: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
