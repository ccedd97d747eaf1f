import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {FieldFrame} from './FieldFrame';
import {Icon} from './Icon';
import type {OptionControlProps} from './Option';
import {OptionPicker} from './OptionPicker';

export function PickerField<Value extends string>(
  props: OptionControlProps<Value>,
): ReactElement {
  const selectedOption = props.options.find(
    option => option.value === props.value,
  );
  return (
    <OptionPicker {...props}>
      <FieldFrame label={props.label}>
        <View style={styles.content}>
          <AppText variant="bodyStrong">{selectedOption?.label}</AppText>
          <Icon icon={ChevronDown} color="text" />
        </View>
      </FieldFrame>
    </OptionPicker>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    padding: 14,
    paddingRight: 12,
  },
});
