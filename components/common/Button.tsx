import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CARD_SHADOW, RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {BUTTON_VARIANTS} from './buttonVariants';
import type {ButtonVariant} from './buttonVariants';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Distinguishes buttons that share a `label` on one screen. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'tonal',
  isDisabled = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'elevated' && styles.elevated,
        {backgroundColor: colors[background]},
      ]}>
      {icon && <Icon icon={icon} color={foreground} size={18} />}
      <AppText variant="bodyStrong" color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.sheet,
  },
  elevated: {paddingHorizontal: 16, boxShadow: CARD_SHADOW},
});
