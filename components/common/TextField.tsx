import {useState} from 'react';
import type {ReactElement, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {MAX_FONT_SCALE, TEXT_VARIANTS} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {ErrorText} from './ErrorText';
import {FieldFrame} from './FieldFrame';
import {INPUT_KINDS} from './inputKinds';
import type {InputKind} from './inputKinds';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  kind?: InputKind;
  /** Becomes the placeholder, marked so that it cannot pass for a value. */
  example?: string;
  /** A longer edit is refused with a message; the text is never truncated. */
  maxLength?: number;
  error?: string | null;
  hint?: string;
  /** Controls that stand before and after the outline. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  onChangeText,
  kind = 'code',
  example,
  placeholder,
  maxLength = Infinity,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [refusal, setRefusal] = useState<{
    keptValue: string;
    length: number;
  } | null>(null);

  function handleChangeText(text: string): void {
    // Deleting stays possible in a value that is already too long.
    if (text.length > maxLength && text.length > value.length) {
      setRefusal({keptValue: value, length: text.length});
    } else {
      setRefusal(null);
      onChangeText(text);
    }
  }

  const errorMessage =
    refusal?.keptValue === value
      ? t('common.textTooLong', {length: refusal.length, maxLength})
      : error;
  const focusTone = isFocused ? 'accent' : undefined;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {leading}
        <View style={styles.frame}>
          <FieldFrame label={label} tone={errorMessage ? 'error' : focusTone}>
            <TextInput
              aria-label={label}
              value={value}
              onChangeText={handleChangeText}
              onFocus={event => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={event => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              placeholder={
                example ? t('common.example', {example}) : placeholder
              }
              placeholderTextColor={colors.placeholder}
              cursorColor={colors.accent}
              style={[
                styles.input,
                kind === 'prose' ? styles.prose : styles.code,
                {color: colors.text},
                style,
              ]}
              {...INPUT_KINDS[kind]}
              {...inputProps}
            />
          </FieldFrame>
        </View>
        {trailing}
      </View>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <AppText variant="secondary" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const {body, mono} = TEXT_VARIANTS;

const styles = StyleSheet.create({
  container: {gap: 6},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  frame: {flex: 1},
  // The margin keeps scrolled text clear of the floating label.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    maxHeight: 168,
    marginTop: 6,
    paddingTop: 8,
    paddingBottom: 14,
    paddingHorizontal: 14,
  },
  // No lineHeight: iOS misaligns a single-line input that has one.
  prose: {fontFamily: body.fontFamily, fontSize: body.fontSize},
  code: {
    fontFamily: mono.fontFamily,
    fontSize: mono.fontSize,
    letterSpacing: mono.letterSpacing,
  },
});
