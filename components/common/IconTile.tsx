import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  isRound?: boolean;
  isPrimary?: boolean;
}

/** An icon on a tinted square or circle. */
export function IconTile({
  icon,
  size = 44,
  isRound = false,
  isPrimary = false,
}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? RADII.full : RADII.field,
          backgroundColor: isPrimary ? colors.primary : colors.accentBackground,
        },
      ]}>
      <Icon
        icon={icon}
        size={Math.max(20, size / 2)}
        color={isPrimary ? 'onPrimary' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
