import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {TextField} from '../../components/common/TextField';
import {CipherToolScreen} from '../../components/tools/text/CipherToolScreen';
import {CIPHER_DRAFT_FIELDS} from '../../components/tools/text/draftFields';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {applyVigenere, parseVigenereKey} from '../../domain/ciphers/vigenere';
import {MAX_TEXT_LENGTH} from '../../domain/text/textLimit';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLE_KEY = 'GPS';
const EXAMPLES = {decode: 'Mtgipunt', encode: 'Geocache'};

const draftSchema = z.object({
  ...CIPHER_DRAFT_FIELDS,
  key: z.string().catch(''),
});

function createOutput(
  {text, direction, key}: z.infer<typeof draftSchema>,
  t: TFunction,
): TextOutput {
  const keyShifts = parseVigenereKey(key);
  if (keyShifts.ok) {
    return {text: applyVigenere(text, keyShifts.value, direction)};
  }
  return keyShifts.error.code === 'empty-input'
    ? {warning: t('tools.vigenere.missingKey')}
    : {};
}

function describeKeyError(key: string, t: TFunction): string | null {
  const keyShifts = parseVigenereKey(key);
  return !keyShifts.ok && keyShifts.error.code === 'invalid-key-character'
    ? t('tools.vigenere.invalidKey', {character: keyShifts.error.character})
    : null;
}

export function VigenereScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Vigenere', draftSchema);
  const example = EXAMPLES[draft.direction];
  return (
    <CipherToolScreen
      title={t('tools.vigenere.title')}
      subtitle={t('tools.vigenere.subtitle')}
      help={t('tools.vigenere.help')}
      example={example}
      draft={draft}
      onChangeDraft={updateDraft}
      onTryExample={() => updateDraft({text: example, key: EXAMPLE_KEY})}
      onClear={() => updateDraft({text: '', key: ''})}
      createOutput={createOutput}
      controls={
        <TextField
          label={t('tools.vigenere.key')}
          example={EXAMPLE_KEY}
          maxLength={MAX_TEXT_LENGTH}
          value={draft.key}
          onChangeText={key => updateDraft({key})}
          error={describeKeyError(draft.key, t)}
        />
      }
    />
  );
}
