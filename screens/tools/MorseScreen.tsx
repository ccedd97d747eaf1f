import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {MorseKeypad} from '../../components/tools/morse/MorseKeypad';
import {SymbolTable} from '../../components/tools/SymbolTable';
import {CipherToolScreen} from '../../components/tools/text/CipherToolScreen';
import {CIPHER_DRAFT_FIELDS} from '../../components/tools/text/draftFields';
import {createTranscriptionOutput} from '../../components/tools/text/textOutput';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {
  applyMorseKey,
  decodeMorse,
  encodeMorse,
} from '../../domain/ciphers/morse';
import {MORSE_ALPHABET} from '../../domain/ciphers/morseAlphabet';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLES = {decode: '--. -.-. / ....- --...', encode: 'GC 47'};

function isLetter(character: string): boolean {
  return character !== character.toLowerCase();
}

// `Object.entries` lists the digits first. Centred dots line up with the dashes.
const ALPHABET_ENTRIES = Object.entries(MORSE_ALPHABET)
  .sort(([left], [right]) => Number(isLetter(right)) - Number(isLetter(left)))
  .map(
    ([character, code]) =>
      [character, code.replace(/\./g, '•').replace(/-/g, '−')] as const,
  );

const draftSchema = z.object(CIPHER_DRAFT_FIELDS);

function createOutput(
  {text, direction}: z.infer<typeof draftSchema>,
  t: TFunction,
): TextOutput {
  const convertText = direction === 'encode' ? encodeMorse : decodeMorse;
  return createTranscriptionOutput(convertText(text), direction, t);
}

export function MorseScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Morse', draftSchema);
  const isDecoding = draft.direction === 'decode';
  return (
    <CipherToolScreen
      title={t('tools.morse.title')}
      subtitle={t('tools.morse.subtitle')}
      help={t('tools.morse.help')}
      example={EXAMPLES[draft.direction]}
      inputKind={isDecoding ? 'numericText' : 'code'}
      draft={draft}
      onChangeDraft={updateDraft}
      createOutput={createOutput}
      footer={
        isDecoding && (
          <MorseKeypad
            onPressKey={key =>
              updateDraft({text: applyMorseKey(draft.text, key)})
            }
          />
        )
      }>
      <SymbolTable
        title={t('tools.shared.alphabet')}
        entries={ALPHABET_ENTRIES}
        columnCount={3}
        meaningVariant="monoMedium"
      />
    </CipherToolScreen>
  );
}
