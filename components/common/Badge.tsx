import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../assets/palette';
import {RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function Badge({label, tone, hasDot = false}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.badge, {backgroundColor: colors[`${tone}Background`]}]}>
      {hasDot && <View style={[styles.dot, {backgroundColor: colors[tone]}]} />}
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.card,
  },
  dot: {width: 6, height: 6, borderRadius: RADII.full},
});
