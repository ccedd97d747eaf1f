import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {FONTS} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {Button} from './Button';
import type {OptionControlProps} from './Option';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

/**
 * Makes `children`, which show the current value, open the platform's list: a wheel in
 * a sheet on iOS, and elsewhere the list of an invisible picker that covers them.
 */
export function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: PropsWithChildren<OptionControlProps<Value>>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const usesWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      itemStyle={[styles.wheelItem, {color: colors.text}]}
      style={usesWheel ? undefined : styles.overlay}>
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  if (!usesWheel) {
    return (
      <View>
        <View aria-hidden>{children}</View>
        {picker}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}>
        {children}
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={label}
          onClose={() => setIsSheetOpen(false)}
          isContentDraggable={false}>
          {picker}
          <Button
            variant="primary"
            label={t('common.done')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', width: '100%', height: '100%', opacity: 0},
  wheelItem: {fontFamily: FONTS.semiBold, fontSize: 20},
});
