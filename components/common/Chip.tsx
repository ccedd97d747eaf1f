import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  /** 'radio' for one of several choices, 'switch' for an independent toggle. */
  role?: 'radio' | 'switch';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'secondaryText';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.primary : colors.card,
            borderColor: isSelected ? colors.primary : colors.border,
          },
        ]}>
        {icon && <Icon icon={icon} color={foreground} size={16} />}
        <AppText variant="label" color={foreground}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {maxWidth: '100%', justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
});
