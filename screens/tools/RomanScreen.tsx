import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/common/Card';
import {TextField} from '../../components/common/TextField';
import type {TextFieldProps} from '../../components/common/TextField';
import {describeIntegerError} from '../../components/tools/describeIntegerError';
import {ResultCard} from '../../components/tools/ResultCard';
import {SymbolTable} from '../../components/tools/SymbolTable';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {parseInteger} from '../../domain/numbers/parseInteger';
import {
  formatRomanNumeral,
  parseRomanNumeral,
  ROMAN_RANGE,
  ROMAN_SYMBOL_VALUES,
} from '../../domain/numbers/roman';
import {MAX_NUMBER_TEXT_LENGTH} from '../../domain/text/textLimit';
import {useToolDraft} from '../../hooks/useToolDraft';

const EXAMPLES = {numeral: 'XLVII', number: '47'};
const SYMBOL_ENTRIES = Object.entries(ROMAN_SYMBOL_VALUES);

const draftSchema = z.object({
  text: z.string().catch(''),
  /** The field that holds `text`. The other one shows the result. */
  source: z.enum(['numeral', 'number']).catch('numeral'),
});

type Draft = z.infer<typeof draftSchema>;

interface Output {
  text?: string;
  error?: string | null;
}

function convertNumeral(text: string, t: TFunction): Output {
  const result = parseRomanNumeral(text);
  if (result.ok) {
    return {text: String(result.value)};
  }
  const {error} = result;
  switch (error.code) {
    case 'empty-input':
      return {};
    case 'invalid-symbol':
      return {error: t('tools.roman.errors.invalid-symbol', error)};
    case 'nonstandard-form':
      return {error: t('tools.roman.errors.nonstandard-form', error)};
    case 'numeral-out-of-range':
      return {error: t('tools.roman.errors.numeral-out-of-range')};
  }
}

function convertNumber(text: string, t: TFunction): Output {
  const result = parseInteger(text, ROMAN_RANGE);
  return result.ok
    ? {text: formatRomanNumeral(result.value)}
    : {error: describeIntegerError(result.error, t)};
}

export function RomanScreen(): ReactElement {
  const {t} = useTranslation();
  const [draft, updateDraft] = useToolDraft('Roman', draftSchema);
  const convertText =
    draft.source === 'numeral' ? convertNumeral : convertNumber;
  const output = convertText(draft.text, t);

  function getFieldProps(
    source: Draft['source'],
  ): Omit<TextFieldProps, 'label'> {
    const isSource = source === draft.source;
    return {
      value: isSource ? draft.text : (output.text ?? ''),
      error: isSource ? output.error : null,
      example: draft.text === '' ? EXAMPLES[source] : undefined,
      placeholder: '—',
      maxLength: MAX_NUMBER_TEXT_LENGTH,
      onChangeText: text => updateDraft({text, source}),
    };
  }

  return (
    <ToolScreen
      title={t('tools.roman.title')}
      subtitle={t('tools.roman.subtitle')}
      resultText={output.text ?? null}
      onClear={() => updateDraft({text: ''})}>
      <Card>
        <TextField
          kind="ascii"
          autoCapitalize="characters"
          label={t('tools.roman.numeral')}
          {...getFieldProps('numeral')}
        />
        <TextField
          kind="integer"
          label={t('tools.shared.number')}
          {...getFieldProps('number')}
        />
      </Card>
      {output.text ? <ResultCard text={output.text} /> : null}
      <SymbolTable
        title={t('tools.roman.symbols')}
        entries={SYMBOL_ENTRIES}
        columnCount={SYMBOL_ENTRIES.length}
      />
    </ToolScreen>
  );
}
