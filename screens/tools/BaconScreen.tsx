import type {TFunction} from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Chip} from '../../components/common/Chip';
import {PickerField} from '../../components/common/PickerField';
import {CipherToolScreen} from '../../components/tools/text/CipherToolScreen';
import {CIPHER_DRAFT_FIELDS} from '../../components/tools/text/draftFields';
import {createTranscriptionOutput} from '../../components/tools/text/textOutput';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {
  BACON_ALPHABETS,
  decodeBacon,
  encodeBacon,
} from '../../domain/ciphers/bacon';
import type {BaconOptions} from '../../domain/ciphers/bacon';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLE_TEXT = 'Stone';

const draftSchema = z.object({
  ...CIPHER_DRAFT_FIELDS,
  alphabet: z.enum(BACON_ALPHABETS).catch('24'),
  symbolOrder: z.enum(['AB', 'BA']).catch('AB'),
});

type Draft = z.infer<typeof draftSchema>;

function getOptions({alphabet, symbolOrder}: Draft): BaconOptions {
  return {alphabet, isInverted: symbolOrder === 'BA'};
}

function createOutput(draft: Draft, t: TFunction): TextOutput {
  const convertText = draft.direction === 'encode' ? encodeBacon : decodeBacon;
  const transcription = convertText(draft.text, getOptions(draft));
  return createTranscriptionOutput(transcription, draft.direction, t);
}

export function BaconScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Bacon', draftSchema);
  const options = getOptions(draft);
  return (
    <CipherToolScreen
      title={t('tools.bacon.title')}
      subtitle={t('tools.bacon.subtitle')}
      help={t('tools.bacon.help')}
      example={
        draft.direction === 'decode'
          ? encodeBacon(EXAMPLE_TEXT, options).text
          : EXAMPLE_TEXT
      }
      draft={draft}
      onChangeDraft={updateDraft}
      createOutput={createOutput}
      controls={
        <PickerField
          label={t('tools.shared.alphabet')}
          options={BACON_ALPHABETS.map(value => ({
            value,
            label: t(`tools.bacon.alphabets.${value}`),
          }))}
          value={draft.alphabet}
          onChange={alphabet => updateDraft({alphabet})}
        />
      }
      secondaryControls={
        <Chip
          role="switch"
          icon={ArrowLeftRight}
          label={t('tools.bacon.inverted')}
          isSelected={options.isInverted}
          onPress={() =>
            updateDraft({symbolOrder: options.isInverted ? 'AB' : 'BA'})
          }
        />
      }
    />
  );
}
