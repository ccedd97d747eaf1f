import {useState} from 'react';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {isWherigoCode} from '../../domain/wherigo/reverseWherigo';
import {TextField} from '../common/TextField';

interface WherigoCodeFieldProps {
  /** 0, 1 or 2. */
  index: number;
  code: string;
  onChangeText: (text: string) => void;
  ref: Ref<TextInput>;
}

export const EXAMPLE_CODES = ['253187', '489402', '768210'];
/** Leaves room to paste all three codes with the text around them. */
const MAX_TEXT_LENGTH = 1000;

export function WherigoCodeField({
  index,
  code,
  onChangeText,
  ref,
}: WherigoCodeFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isPending = code === '' || (isFocused && /^\d{1,5}$/.test(code));
  return (
    <TextField
      ref={ref}
      kind="integer"
      label={t('coordinateTools.reverseWherigo.code', {number: index + 1})}
      value={code}
      example={EXAMPLE_CODES[index]}
      maxLength={MAX_TEXT_LENGTH}
      error={
        isPending || isWherigoCode(code)
          ? null
          : t('coordinateTools.reverseWherigo.invalidCode')
      }
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
