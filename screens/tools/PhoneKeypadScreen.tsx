import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {SymbolTable} from '../../components/tools/SymbolTable';
import {CipherToolScreen} from '../../components/tools/text/CipherToolScreen';
import {CIPHER_DRAFT_FIELDS} from '../../components/tools/text/draftFields';
import {createTranscriptionOutput} from '../../components/tools/text/textOutput';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {ValueListCard} from '../../components/tools/ValueListCard';
import {
  decodeMultiTap,
  encodeMultiTap,
  encodeSingleTap,
  PHONE_KEYS,
} from '../../domain/ciphers/phoneKeypad';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLES = {decode: '222 2 222 44 33', encode: 'Cache'};
const KEY_ENTRIES = PHONE_KEYS.map(
  ({digit, letters}) => [digit, letters] as const,
);

const draftSchema = z.object(CIPHER_DRAFT_FIELDS);

function createOutput(
  {text, direction}: z.infer<typeof draftSchema>,
  t: TFunction,
): TextOutput {
  if (direction === 'decode') {
    return createTranscriptionOutput(decodeMultiTap(text), direction, t);
  }
  const singleTapRow = {
    label: t('tools.phoneKeypad.singleTap'),
    value: encodeSingleTap(text),
  };
  return {
    ...createTranscriptionOutput(encodeMultiTap(text), direction, t),
    details: singleTapRow.value !== '' && (
      <ValueListCard rows={[singleTapRow]} />
    ),
  };
}

export function PhoneKeypadScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('PhoneKeypad', draftSchema);
  return (
    <CipherToolScreen
      title={t('tools.phoneKeypad.title')}
      subtitle={t('tools.phoneKeypad.subtitle')}
      help={t('tools.phoneKeypad.help')}
      example={EXAMPLES[draft.direction]}
      inputKind={draft.direction === 'decode' ? 'numericText' : 'code'}
      draft={draft}
      onChangeDraft={updateDraft}
      createOutput={createOutput}>
      <SymbolTable
        title={t('tools.phoneKeypad.keys')}
        entries={KEY_ENTRIES}
        columnCount={3}
      />
    </CipherToolScreen>
  );
}
