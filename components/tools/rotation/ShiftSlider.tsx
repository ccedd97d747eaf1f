import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../../assets/theme';
import {
  MAX_CAESAR_SHIFT,
  MIN_CAESAR_SHIFT,
} from '../../../domain/ciphers/rotation';
import {useTheme} from '../../../hooks/useTheme';
import {AppText} from '../../common/AppText';
import {CardHeader} from '../../common/CardHeader';
import {IconButton} from '../../common/IconButton';

interface ShiftSliderProps {
  shift: number;
  onChange: (shift: number) => void;
}

/** A slider between two step buttons, which are easier to hit with cold fingers. */
export function ShiftSlider({shift, onChange}: ShiftSliderProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <CardHeader label={t('tools.rotation.shift')}>
        <AppText variant="bodyStrong" isCentered style={styles.value}>
          {shift}
        </AppText>
      </CardHeader>
      <View style={styles.row}>
        <IconButton
          variant="tonal"
          icon={Minus}
          label={t('tools.rotation.decreaseShift')}
          isDisabled={shift === MIN_CAESAR_SHIFT}
          onPress={() => onChange(shift - 1)}
        />
        <Slider
          // The library passes its props to a native view, which ignores aria-label.
          accessibilityLabel={t('tools.rotation.shift')}
          aria-valuemin={MIN_CAESAR_SHIFT}
          aria-valuemax={MAX_CAESAR_SHIFT}
          aria-valuenow={shift}
          minimumValue={MIN_CAESAR_SHIFT}
          maximumValue={MAX_CAESAR_SHIFT}
          step={1}
          value={shift}
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          variant="tonal"
          icon={Plus}
          label={t('tools.rotation.increaseShift')}
          isDisabled={shift === MAX_CAESAR_SHIFT}
          onPress={() => onChange(shift + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 4},
  value: {minWidth: MIN_TOUCH_SIZE},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  slider: {flex: 1, height: MIN_TOUCH_SIZE},
});
