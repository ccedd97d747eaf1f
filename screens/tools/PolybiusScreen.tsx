import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PickerField} from '../../components/common/PickerField';
import {TextField} from '../../components/common/TextField';
import {PolybiusGrid} from '../../components/tools/polybius/PolybiusGrid';
import {CipherToolScreen} from '../../components/tools/text/CipherToolScreen';
import {CIPHER_DRAFT_FIELDS} from '../../components/tools/text/draftFields';
import {createTranscriptionOutput} from '../../components/tools/text/textOutput';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {
  createPolybiusSquare,
  decodePolybius,
  encodePolybius,
  POLYBIUS_SIZES,
} from '../../domain/ciphers/polybius';
import {MAX_TEXT_LENGTH} from '../../domain/text/textLimit';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLE_TEXT = 'Cache';

const draftSchema = z.object({
  ...CIPHER_DRAFT_FIELDS,
  size: z.enum(POLYBIUS_SIZES).catch('5'),
  keyword: z.string().catch(''),
});

function createOutput(
  {text, direction, size, keyword}: z.infer<typeof draftSchema>,
  t: TFunction,
): TextOutput {
  const convertText = direction === 'encode' ? encodePolybius : decodePolybius;
  const transcription = convertText(text, createPolybiusSquare(size, keyword));
  return createTranscriptionOutput(transcription, direction, t);
}

export function PolybiusScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Polybius', draftSchema);
  const isDecoding = draft.direction === 'decode';
  const square = useMemo(
    () => createPolybiusSquare(draft.size, draft.keyword),
    [draft.size, draft.keyword],
  );
  return (
    <CipherToolScreen
      title={t('tools.polybius.title')}
      subtitle={t('tools.polybius.subtitle')}
      help={t('tools.polybius.help')}
      example={
        isDecoding ? encodePolybius(EXAMPLE_TEXT, square).text : EXAMPLE_TEXT
      }
      inputKind={isDecoding ? 'numericText' : 'code'}
      draft={draft}
      onChangeDraft={updateDraft}
      onClear={() => updateDraft({text: '', keyword: ''})}
      createOutput={createOutput}
      controls={
        <>
          <PickerField
            label={t('tools.shared.alphabet')}
            options={POLYBIUS_SIZES.map(value => ({
              value,
              label: t(`tools.polybius.sizes.${value}`),
            }))}
            value={draft.size}
            onChange={size => updateDraft({size})}
          />
          <TextField
            label={t('tools.polybius.keyword')}
            maxLength={MAX_TEXT_LENGTH}
            value={draft.keyword}
            onChangeText={keyword => updateDraft({keyword})}
          />
        </>
      }>
      <PolybiusGrid rows={square.rows} />
    </CipherToolScreen>
  );
}
