import type {TFunction} from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/common/Card';
import {IconButton} from '../../components/common/IconButton';
import {TextField} from '../../components/common/TextField';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {parseDecimalNumber} from '../../domain/numbers/parseDecimalNumber';
import {
  convertTemperature,
  TEMPERATURE_SCALES,
} from '../../domain/numbers/temperature';
import type {Temperatures} from '../../domain/numbers/temperature';
import {MAX_NUMBER_TEXT_LENGTH} from '../../domain/text/textLimit';
import {useCopyText} from '../../hooks/useCopyText';
import {useToolDraft} from '../../hooks/useToolDraft';

const FIELDS = {
  celsius: {unit: '°C', example: '20'},
  fahrenheit: {unit: '°F', example: '68'},
  kelvin: {unit: 'K', example: '293.15'},
  rankine: {unit: '°Ra', example: '527.67'},
  reaumur: {unit: '°Ré', example: '16'},
};

const draftSchema = z.object({
  text: z.string().catch(''),
  /** The field that holds `text`. The others show the results. */
  scale: z.enum(TEMPERATURE_SCALES).catch('celsius'),
});

function createOutput(
  {text, scale}: z.infer<typeof draftSchema>,
  t: TFunction,
): {temperatures?: Temperatures; error?: string} {
  const input = parseDecimalNumber(text);
  const result = input.ok ? convertTemperature(input.value, scale) : input;
  if (result.ok) {
    return {temperatures: result.value};
  }
  const {error} = result;
  switch (error.code) {
    case 'empty-input':
      return {};
    case 'invalid-number':
      return {error: t('tools.temperature.errors.invalid-number')};
    case 'ambiguous-separator':
      return {error: t('tools.temperature.errors.ambiguous-separator', error)};
    default: {
      const values = {limit: error.limit, unit: FIELDS[scale].unit};
      return {error: t(`tools.temperature.errors.${error.code}`, values)};
    }
  }
}

export function TemperatureScreen(): ReactElement {
  const {t} = useTranslation();
  const copyText = useCopyText();
  const [draft, updateDraft] = useToolDraft('Temperature', draftSchema);
  const {temperatures, error} = createOutput(draft, t);
  const resultText = temperatures
    ? TEMPERATURE_SCALES.filter(scale => scale !== draft.scale)
        .map(scale => `${temperatures[scale]}\u00a0${FIELDS[scale].unit}`)
        .join(' · ')
    : null;

  return (
    <ToolScreen
      title={t('tools.temperature.title')}
      subtitle={t('tools.temperature.subtitle')}
      resultText={resultText}
      onClear={() => updateDraft({text: ''})}>
      <Card>
        {TEMPERATURE_SCALES.map(scale => {
          const isSource = scale === draft.scale;
          const label = `${t(`tools.temperature.scales.${scale}`)} (${FIELDS[scale].unit})`;
          const value = isSource
            ? draft.text
            : String(temperatures?.[scale] ?? '');
          return (
            <TextField
              key={scale}
              kind="signedDecimal"
              selectTextOnFocus
              label={label}
              example={draft.text === '' ? FIELDS[scale].example : undefined}
              placeholder="—"
              maxLength={MAX_NUMBER_TEXT_LENGTH}
              value={value}
              onChangeText={text => updateDraft({text, scale})}
              error={isSource ? error : null}
              trailing={
                <IconButton
                  icon={Copy}
                  label={t('common.copyValue', {label})}
                  isDisabled={!temperatures}
                  onPress={() => copyText(value)}
                />
              }
            />
          );
        })}
      </Card>
    </ToolScreen>
  );
}
