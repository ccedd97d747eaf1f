import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import type {OptionControlProps} from './Option';
import {Touchable} from './Touchable';

interface SegmentedControlProps<
  Value extends string,
> extends OptionControlProps<Value> {
  /** Screen readers get the label either way. */
  isLabelVisible?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isLabelVisible = false,
}: SegmentedControlProps<Value>): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      {isLabelVisible && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, {backgroundColor: colors.background}]}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                isSelected && {backgroundColor: colors.primary},
              ]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                isCentered>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 8},
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: RADII.field,
  },
  segment: {
    flexGrow: 1,
    minWidth: 52,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.field - 2,
  },
});
