import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../../assets/theme';
import {useTheme} from '../../../hooks/useTheme';

interface ProgressBarProps {
  label: string;
  percent: number;
}

export function ProgressBar({label, percent}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.accentBackground}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors.accent},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 4, borderRadius: RADII.full},
});
