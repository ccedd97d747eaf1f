import WholeWord from 'lucide-react-native/icons/whole-word';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import type {Tone} from '../../../assets/palette';
import {FONTS, MAX_FONT_SCALE} from '../../../assets/theme';
import {MAX_EXPRESSION_LENGTH} from '../../../domain/multiCache/limits';
import type {VariableName} from '../../../domain/multiCache/variables';
import {useKeypadField} from '../../../hooks/keypad/useKeypadField';
import {useTheme} from '../../../hooks/useTheme';
import {AppText} from '../../common/AppText';
import {FieldFrame} from '../../common/FieldFrame';
import {INPUT_KINDS} from '../../common/inputKinds';

interface VariableFieldProps {
  name: VariableName;
  text: string;
  /** What `text` evaluates to. */
  valueText: string | null;
  isMissing: boolean;
  hasError: boolean;
  onChange: (name: VariableName, text: string) => void;
  onOpenDetails: (name: VariableName) => void;
}

export const VariableField = memo(function VariableInput({
  name,
  text,
  valueText,
  isMissing,
  hasError,
  onChange,
  onOpenDetails,
}: VariableFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {activeMethod, inputProps} = useKeypadField({
    id: name,
    content: 'expression',
    value: text,
    maxLength: MAX_EXPRESSION_LENGTH,
    onChangeText: changedText => onChange(name, changedText),
    action: {
      labelKey: 'multiCache.word.open',
      icon: WholeWord,
      onPress: () => onOpenDetails(name),
    },
  });
  const showsAsMissing = isMissing && !activeMethod && !hasError;

  function getTone(): Tone | undefined {
    if (hasError) {
      return 'error';
    }
    if (activeMethod) {
      return 'accent';
    }
    return isMissing ? 'warning' : undefined;
  }

  return (
    <>
      <FieldFrame label={name} tone={getTone()} isDashed={showsAsMissing}>
        <TextInput
          aria-label={t('multiCache.variables.valueOf', {name})}
          placeholder={showsAsMissing ? '?' : undefined}
          placeholderTextColor={colors.warning}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, {color: colors.text}]}
          {...INPUT_KINDS.code}
          {...inputProps}
        />
      </FieldFrame>
      {valueText !== null && valueText !== text.trim() && (
        <AppText variant="mono" color="accent" isCentered style={styles.value}>
          {`= ${valueText}`}
        </AppText>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 2,
    paddingVertical: 13,
    fontFamily: FONTS.mono,
    fontSize: 18,
    textAlign: 'center',
  },
  value: {marginTop: 4},
});
