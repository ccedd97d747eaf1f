import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {CARD_SHADOW, FONTS, MAX_FONT_SCALE, RADII} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {INPUT_KINDS} from './inputKinds';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={[styles.field, {backgroundColor: colors.card}]}>
      <Icon icon={Search} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, {color: colors.text}]}
        {...INPUT_KINDS.code}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="secondaryText"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.full,
    boxShadow: CARD_SHADOW,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 12,
    paddingVertical: 8,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
