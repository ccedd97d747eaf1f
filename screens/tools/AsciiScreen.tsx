import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PickerField} from '../../components/common/PickerField';
import {CipherToolScreen} from '../../components/tools/text/CipherToolScreen';
import {CIPHER_DRAFT_FIELDS} from '../../components/tools/text/draftFields';
import {quoteToken} from '../../components/tools/text/textOutput';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {
  ASCII_BASES,
  decodeAscii,
  encodeAscii,
} from '../../domain/ciphers/ascii';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLE_TEXT = 'Cache';

const draftSchema = z.object({
  ...CIPHER_DRAFT_FIELDS,
  base: z.enum(ASCII_BASES).catch('decimal'),
});

function createOutput(
  {text, direction, base}: z.infer<typeof draftSchema>,
  t: TFunction,
): TextOutput {
  if (direction === 'encode') {
    return {text: encodeAscii(text, base)};
  }
  const result = decodeAscii(text, base);
  if (result.ok) {
    return {text: result.value};
  }
  return {
    error: t(`tools.ascii.errors.${result.error.code}`, {
      token: quoteToken(result.error.token, t),
      digits: t(`tools.ascii.digits.${base}`),
    }),
  };
}

export function AsciiScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Ascii', draftSchema);
  const isDecoding = draft.direction === 'decode';
  return (
    <CipherToolScreen
      title={t('tools.ascii.title')}
      subtitle={t('tools.ascii.subtitle')}
      help={t('tools.ascii.help')}
      example={
        isDecoding ? encodeAscii(EXAMPLE_TEXT, draft.base) : EXAMPLE_TEXT
      }
      inputKind={isDecoding && draft.base !== 'hex' ? 'numericText' : 'ascii'}
      draft={draft}
      onChangeDraft={updateDraft}
      createOutput={createOutput}
      controls={
        <PickerField
          label={t('tools.ascii.base')}
          options={ASCII_BASES.map(value => ({
            value,
            label: t(`tools.shared.bases.${value}`),
          }))}
          value={draft.base}
          onChange={base => updateDraft({base})}
        />
      }
    />
  );
}
