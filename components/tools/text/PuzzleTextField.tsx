import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_TEXT_LENGTH} from '../../../domain/text/textLimit';
import {usePasteText} from '../../../hooks/usePasteText';
import {IconButton} from '../../common/IconButton';
import {TextField} from '../../common/TextField';
import type {TextFieldProps} from '../../common/TextField';

/** The multiline input of a text tool. It offers Paste while it is empty. */
export function PuzzleTextField(props: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const pasteText = usePasteText(MAX_TEXT_LENGTH, props.onChangeText);
  return (
    <TextField
      multiline
      maxLength={MAX_TEXT_LENGTH}
      textAlignVertical="top"
      style={styles.input}
      trailing={
        props.value === '' && (
          <IconButton
            variant="tonal"
            icon={ClipboardPaste}
            label={t('common.paste')}
            onPress={pasteText}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 92},
});
