import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {BUTTON_VARIANTS} from '../common/buttonVariants';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {MAX_KEYPAD_FONT_SCALE} from './keyLayouts';

interface KeypadKeyProps {
  label?: string;
  icon?: LucideIcon;
  spokenLabel?: string;
  variant: 'plain' | 'tonal' | 'primary';
  /** A pill with a word, in the bottom row. */
  isCommand?: boolean;
  onPress: () => void;
}

const PLAIN_COLORS = {background: 'background', foreground: 'text'} as const;

/** The gap around a key belongs to its touch target. */
export function KeypadKey({
  label,
  icon,
  spokenLabel,
  variant,
  isCommand = false,
  onPress,
}: KeypadKeyProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} =
    variant === 'plain' ? PLAIN_COLORS : BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={isCommand ? styles.commandTarget : styles.target}>
      <View
        style={[
          styles.key,
          isCommand && styles.command,
          {backgroundColor: colors[background]},
        ]}>
        {icon && <Icon icon={icon} color={foreground} />}
        {label ? (
          <AppText
            variant={isCommand ? 'bodyStrong' : 'monoMedium'}
            color={foreground}
            maxFontSizeMultiplier={MAX_KEYPAD_FONT_SCALE}>
            {label}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {flex: 1, padding: 3},
  // A command starts at the width of its label, which varies by language.
  commandTarget: {flexGrow: 1, flexShrink: 1, padding: 3},
  key: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADII.field,
  },
  command: {borderRadius: RADII.sheet},
});
