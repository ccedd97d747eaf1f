import Calculator from 'lucide-react-native/icons/calculator';
import {useId} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldContent} from '../../domain/multiCache/calculator';
import {useKeypadField} from '../../hooks/keypad/useKeypadField';
import {IconButton} from '../common/IconButton';
import {TextField} from '../common/TextField';
import type {TextFieldProps} from '../common/TextField';

interface KeypadTextFieldProps extends TextFieldProps {
  content: FieldContent;
  maxLength: number;
}

/** A `TextField` that can switch between the keypad and the system keyboard. */
export function KeypadTextField({
  content,
  value,
  maxLength,
  onChangeText,
  trailing,
  ...fieldProps
}: KeypadTextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {activeMethod, openKeypad, inputProps} = useKeypadField({
    id: useId(),
    isMultiline: fieldProps.multiline,
    content,
    value,
    maxLength,
    onChangeText,
  });
  return (
    <TextField
      kind={content === 'prose' ? 'prose' : 'ascii'}
      maxLength={maxLength}
      trailing={
        <>
          {activeMethod === 'keyboard' && (
            <IconButton
              variant="tonal"
              icon={Calculator}
              label={t('multiCache.keypad.open')}
              onPress={openKeypad}
            />
          )}
          {trailing}
        </>
      }
      {...fieldProps}
      {...inputProps}
    />
  );
}
