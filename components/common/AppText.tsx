import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import type {ColorName} from '../../assets/palette';
import {MAX_FONT_SCALE, TEXT_VARIANTS} from '../../assets/theme';
import type {TextVariant} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** These variants are large already; growing less keeps each axis of a coordinate on one line. */
const REDUCED_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  monoLarge: 1.25,
  monoMedium: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={REDUCED_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        isCentered && styles.centered,
        {color: colors[color]},
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  // Lets text wrap inside a row instead of overflowing it.
  text: {flexShrink: 1, maxWidth: '100%'},
  centered: {textAlign: 'center'},
});
