import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/common/Card';
import {TextField} from '../../components/common/TextField';
import {ExampleCard} from '../../components/tools/ExampleCard';
import {BasePickers} from '../../components/tools/numberSystems/BasePickers';
import {ResultCard} from '../../components/tools/ResultCard';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {ValueListCard} from '../../components/tools/ValueListCard';
import {
  formatInBase,
  NUMBER_BASES,
  parseInBase,
} from '../../domain/numbers/numberSystems';
import type {NumberSystemError} from '../../domain/numbers/numberSystems';
import {MAX_NUMBER_TEXT_LENGTH} from '../../domain/text/textLimit';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLE_VALUE = 1903;
const COMMON_BASES = [
  {name: 'binary', base: 2},
  {name: 'octal', base: 8},
  {name: 'decimal', base: 10},
  {name: 'hex', base: 16},
] as const;

const baseSchema = z.enum(NUMBER_BASES.map(String));
const draftSchema = z.object({
  text: z.string().catch(''),
  sourceBase: baseSchema.catch('2'),
  targetBase: baseSchema.catch('10'),
});

function describeError(error: NumberSystemError, t: TFunction): string | null {
  switch (error.code) {
    case 'empty-input':
      return null;
    case 'invalid-digit':
      return t('tools.numberSystems.errors.invalid-digit', error);
    case 'too-many-digits':
      return t('tools.numberSystems.errors.too-many-digits', error);
  }
}

export function NumberSystemsScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('NumberSystems', draftSchema);
  const sourceBase = Number(draft.sourceBase);
  const targetBase = Number(draft.targetBase);
  const example = formatInBase(BigInt(EXAMPLE_VALUE), sourceBase);
  const input = parseInBase(draft.text, sourceBase);
  const resultText = input.ok ? formatInBase(input.value, targetBase) : '';
  const error = input.ok ? null : describeError(input.error, t);

  function swapBases(): void {
    updateDraft({
      sourceBase: draft.targetBase,
      targetBase: draft.sourceBase,
      // A result with too many digits could not be swapped back, so the input stays.
      text: parseInBase(resultText, targetBase).ok ? resultText : draft.text,
    });
  }

  return (
    <ToolScreen
      title={t('tools.numberSystems.title')}
      subtitle={t('tools.numberSystems.subtitle')}
      resultText={resultText}
      onClear={() => updateDraft({text: ''})}>
      <Card>
        <BasePickers bases={draft} onChange={updateDraft} onSwap={swapBases} />
        <TextField
          kind={sourceBase > 10 ? 'ascii' : 'signedDecimal'}
          label={t('tools.shared.number')}
          example={example}
          maxLength={MAX_NUMBER_TEXT_LENGTH}
          value={draft.text}
          onChangeText={text => updateDraft({text})}
          error={error}
        />
      </Card>
      {input.ok && (
        <>
          <ResultCard
            label={t('tools.numberSystems.result', {base: targetBase})}
            text={resultText}
          />
          <ValueListCard
            rows={COMMON_BASES.map(({name, base}) => ({
              label: t(`tools.shared.bases.${name}`),
              value: formatInBase(input.value, base),
            }))}
          />
        </>
      )}
      {!input.ok && !error && (
        <ExampleCard
          help={t('tools.numberSystems.help')}
          onTryExample={() => updateDraft({text: example})}
        />
      )}
    </ToolScreen>
  );
}
