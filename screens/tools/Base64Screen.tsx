import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {CipherToolScreen} from '../../components/tools/text/CipherToolScreen';
import {CIPHER_DRAFT_FIELDS} from '../../components/tools/text/draftFields';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {decodeBase64, encodeBase64} from '../../domain/ciphers/base64';
import type {Base64Error} from '../../domain/ciphers/base64';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLES = {decode: 'R2VvY2FjaGU=', encode: 'Geocache'};

const draftSchema = z.object(CIPHER_DRAFT_FIELDS);

function describeError(error: Base64Error, t: TFunction): string {
  return error.code === 'invalid-character'
    ? t(`tools.base64.errors.${error.code}`, error)
    : t(`tools.base64.errors.${error.code}`);
}

function createOutput(
  {text, direction}: z.infer<typeof draftSchema>,
  t: TFunction,
): TextOutput {
  if (direction === 'encode') {
    return {text: encodeBase64(text)};
  }
  const result = decodeBase64(text);
  return result.ok
    ? {text: result.value}
    : {error: describeError(result.error, t)};
}

export function Base64Screen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Base64', draftSchema);
  return (
    <CipherToolScreen
      title={t('tools.base64.title')}
      subtitle={t('tools.base64.subtitle')}
      help={t('tools.base64.help')}
      example={EXAMPLES[draft.direction]}
      inputKind="ascii"
      draft={draft}
      onChangeDraft={updateDraft}
      createOutput={createOutput}
    />
  );
}
