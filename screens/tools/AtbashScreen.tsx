import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {SymbolTable} from '../../components/tools/SymbolTable';
import type {TextOutput} from '../../components/tools/text/textOutput';
import {TextToolScreen} from '../../components/tools/text/TextToolScreen';
import {UPPERCASE_LETTERS} from '../../domain/ciphers/alphabets';
import {applyAtbash} from '../../domain/ciphers/atbash';
import {useToolDraft} from '../../hooks/useToolDraft';

const LETTER_PAIRS = Array.from(
  UPPERCASE_LETTERS,
  letter => [letter, applyAtbash(letter)] as const,
);

const draftSchema = z.object({text: z.string().catch('')});

function createOutput({text}: z.infer<typeof draftSchema>): TextOutput {
  return {text: applyAtbash(text)};
}

export function AtbashScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Atbash', draftSchema);
  return (
    <TextToolScreen
      title={t('tools.atbash.title')}
      subtitle={t('tools.atbash.subtitle')}
      help={t('tools.atbash.help')}
      example="Tvlxzxsv"
      draft={draft}
      onChangeText={text => updateDraft({text})}
      createOutput={createOutput}>
      <SymbolTable
        title={t('tools.shared.alphabet')}
        entries={LETTER_PAIRS}
        columnCount={9}
      />
    </TextToolScreen>
  );
}
