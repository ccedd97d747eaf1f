import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/common/Card';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {TextField} from '../../components/common/TextField';
import {describeIntegerError} from '../../components/tools/describeIntegerError';
import {ExampleCard} from '../../components/tools/ExampleCard';
import {FactorizationCard} from '../../components/tools/primes/FactorizationCard';
import {ResultCard} from '../../components/tools/ResultCard';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {parseInteger} from '../../domain/numbers/parseInteger';
import {
  factorizeInteger,
  findNextPrime,
  findNthPrime,
  PRIME_INDEX_RANGE,
  PRIME_INPUT_RANGE,
} from '../../domain/numbers/primes';
import {MAX_NUMBER_TEXT_LENGTH} from '../../domain/text/textLimit';
import {useToolDraft} from '../../hooks/useToolDraft';

const MODES = ['factorize', 'next', 'nth'] as const;

const MODE_DEFINITIONS = {
  factorize: {
    range: PRIME_INPUT_RANGE,
    example: '1001',
    findPrimes: factorizeInteger,
  },
  next: {
    range: PRIME_INPUT_RANGE,
    example: '1000',
    findPrimes: (value: number) => [findNextPrime(value)],
  },
  nth: {
    range: PRIME_INDEX_RANGE,
    example: '100',
    findPrimes: (index: number) => [findNthPrime(index)],
  },
};

const draftSchema = z.object({
  text: z.string().catch(''),
  mode: z.enum(MODES).catch('factorize'),
});

export function PrimesScreen(): ReactElement {
  const {t} = useTranslation();
  const [{text, mode}, updateDraft] = useToolDraft('Primes', draftSchema);
  const {range, example, findPrimes} = MODE_DEFINITIONS[mode];
  const input = parseInteger(text, range);
  const value = input.ok ? input.value : null;
  const error = input.ok ? null : describeIntegerError(input.error, t);
  const primes = useMemo(
    () => (value === null ? [] : findPrimes(value)),
    [findPrimes, value],
  );
  const resultText = primes.join(' × ');

  return (
    <ToolScreen
      title={t('tools.primes.title')}
      subtitle={t('tools.primes.subtitle')}
      resultText={resultText}
      onClear={() => updateDraft({text: ''})}>
      <Card>
        <SegmentedControl
          label={t('tools.primes.mode')}
          options={MODES.map(option => ({
            value: option,
            label: t(`tools.primes.${option}.name`),
          }))}
          value={mode}
          onChange={option => updateDraft({mode: option})}
        />
        <TextField
          kind="integer"
          label={t(
            mode === 'nth' ? 'tools.primes.index' : 'tools.shared.number',
          )}
          example={example}
          maxLength={MAX_NUMBER_TEXT_LENGTH}
          value={text}
          onChangeText={changedText => updateDraft({text: changedText})}
          error={error}
        />
      </Card>
      {value === null && !error && (
        <ExampleCard
          help={t(`tools.primes.${mode}.help`)}
          onTryExample={() => updateDraft({text: example})}
        />
      )}
      {value !== null &&
        (mode === 'factorize' ? (
          <FactorizationCard
            value={value}
            factorCount={primes.length}
            text={resultText}
          />
        ) : (
          <ResultCard
            label={t(`tools.primes.${mode}.result`, {value})}
            text={resultText}
          />
        ))}
    </ToolScreen>
  );
}
