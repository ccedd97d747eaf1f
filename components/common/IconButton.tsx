import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../assets/palette';
import {CARD_SHADOW, RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {BUTTON_VARIANTS} from './buttonVariants';
import type {ButtonVariant} from './buttonVariants';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Without a variant the button has no background. */
  variant?: ButtonVariant;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  color,
  iconSize,
  isFilled,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const {colors} = useTheme();
  const variantColors = variant && BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'elevated' && styles.elevated,
        variantColors && {backgroundColor: colors[variantColors.background]},
      ]}>
      <Icon
        icon={icon}
        color={color ?? variantColors?.foreground}
        size={iconSize}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  elevated: {
    width: 48,
    height: 48,
    borderRadius: RADII.full,
    boxShadow: CARD_SHADOW,
  },
});
