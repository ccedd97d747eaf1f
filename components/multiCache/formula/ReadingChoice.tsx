import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../../assets/theme';
import {useTheme} from '../../../hooks/useTheme';
import {AppText} from '../../common/AppText';
import {RadioRow} from '../RadioRow';
import {joinAxes} from './joinAxes';

interface ReadingChoiceProps extends PropsWithChildren {
  lines: readonly string[];
  isPicked: boolean;
  onPick: () => void;
}

/** One of several readings, as a radio button above its actions. */
export function ReadingChoice({
  lines,
  isPicked,
  onPick,
  children,
}: ReadingChoiceProps): ReactElement {
  const {colors} = useTheme();
  const borderColor = isPicked ? colors.accent : colors.border;
  return (
    <View style={[styles.choice, {borderColor}]}>
      <RadioRow isChecked={isPicked} onPress={onPick}>
        <AppText variant="mono">{joinAxes(lines)}</AppText>
      </RadioRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    gap: 4,
    padding: 12,
    paddingTop: 4,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
});
