import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {MAX_SINGLE_LINE_FONT_SCALE} from './fontScale';

/** A short `label` on an opaque background, after the graphic in `children`. */
export function MapPill({
  label,
  children,
}: PropsWithChildren<{label: string}>): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.pill,
        {backgroundColor: colors.card, borderColor: colors.border},
      ]}>
      {children}
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
        color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
});
