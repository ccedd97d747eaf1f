import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PickerField} from '../../components/common/PickerField';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {LetterValueDetails} from '../../components/tools/letterValues/LetterValueDetails';
import {createTranscriptionOutput} from '../../components/tools/text/textOutput';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {TextToolScreen} from '../../components/tools/text/TextToolScreen';
import {
  ACCENT_MODES,
  getLetterValues,
  hasGermanLetters,
  sumLetterValues,
} from '../../domain/ciphers/letterValues';
import {
  convertNumbersToLetters,
  NUMBERING_SCHEMES,
} from '../../domain/ciphers/numbersToLetters';
import {useToolDraft} from '../../hooks/useToolDraft';

const MODES = ['toNumbers', 'toLetters'] as const;
const LETTERS_EXAMPLE = 'Geocache';
const NUMBERS_EXAMPLES = {
  a1: '3 1 3 8 5',
  a0: '2 0 2 7 4',
  a26: '24 26 24 19 22',
};

const draftSchema = z.object({
  text: z.string().catch(''),
  mode: z.enum(MODES).catch('toNumbers'),
  scheme: z.enum(NUMBERING_SCHEMES).catch('a1'),
  accentMode: z.enum(ACCENT_MODES).catch('base'),
});

function createOutput(
  {text, mode, scheme, accentMode}: z.infer<typeof draftSchema>,
  t: TFunction,
): TextOutput {
  if (mode === 'toLetters') {
    const transcription = convertNumbersToLetters(text, scheme);
    return createTranscriptionOutput(transcription, 'decode', t);
  }
  const letterValues = getLetterValues(text, accentMode);
  if (letterValues.length === 0) {
    return {warning: t('tools.letterValues.noLetters')};
  }
  return {
    label: t('tools.letterValues.sum'),
    text: String(sumLetterValues(letterValues)),
    details: <LetterValueDetails letterValues={letterValues} />,
  };
}

export function LetterValuesScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('LetterValues', draftSchema);
  const readsNumbers = draft.mode === 'toLetters';
  return (
    <TextToolScreen
      title={t('tools.letterValues.title')}
      subtitle={t('tools.letterValues.subtitle')}
      help={t(`tools.letterValues.help.${draft.mode}`)}
      example={readsNumbers ? NUMBERS_EXAMPLES[draft.scheme] : LETTERS_EXAMPLE}
      inputKind={readsNumbers ? 'numericText' : 'code'}
      draft={draft}
      onChangeText={text => updateDraft({text})}
      createOutput={createOutput}
      controls={
        <>
          <SegmentedControl
            label={t('tools.shared.direction')}
            options={MODES.map(value => ({
              value,
              label: t(`tools.letterValues.modes.${value}`),
            }))}
            value={draft.mode}
            onChange={mode => updateDraft({mode})}
          />
          {readsNumbers && (
            <PickerField
              label={t('tools.letterValues.scheme')}
              options={NUMBERING_SCHEMES.map(value => ({
                value,
                label: t(`tools.letterValues.schemes.${value}`),
              }))}
              value={draft.scheme}
              onChange={scheme => updateDraft({scheme})}
            />
          )}
        </>
      }
      secondaryControls={
        !readsNumbers &&
        hasGermanLetters(draft.text) && (
          <SegmentedControl
            isLabelVisible
            label={t('tools.letterValues.accentMode')}
            options={ACCENT_MODES.map(value => ({
              value,
              label: t(`tools.letterValues.accentModes.${value}`),
            }))}
            value={draft.accentMode}
            onChange={accentMode => updateDraft({accentMode})}
          />
        )
      }
    />
  );
}
