import {useRef} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {z} from 'zod';
import {AppText} from '../../components/common/AppText';
import {Card} from '../../components/common/Card';
import {ErrorText} from '../../components/common/ErrorText';
import {PointResult} from '../../components/coordinateTools/PointResult';
import {
  EXAMPLE_CODES,
  WherigoCodeField,
} from '../../components/coordinateTools/WherigoCodeField';
import {ExampleCard} from '../../components/tools/ExampleCard';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import {
  decodeReverseWherigo,
  findWherigoCodes,
  isWherigoCode,
} from '../../domain/wherigo/reverseWherigo';
import type {WherigoCodes} from '../../domain/wherigo/reverseWherigo';
import {useToolDraft} from '../../hooks/useToolDraft';

const draftSchema = z.object({
  first: z.string().catch(''),
  second: z.string().catch(''),
  third: z.string().catch(''),
});

export function ReverseWherigoScreen(): ReactElement {
  const {t} = useTranslation();
  const fieldRefs = useRef<(TextInput | null)[]>([]);
  const [draft, updateDraft] = useToolDraft('ReverseWherigo', draftSchema);
  const codes: WherigoCodes = [draft.first, draft.second, draft.third];
  const result = decodeReverseWherigo(codes);

  function saveCodes([first, second, third]: string[]): void {
    updateDraft({first, second, third});
  }

  function changeCode(index: number, text: string): void {
    const pastedCodes = findWherigoCodes(text);
    const changedCode = text.trim();
    saveCodes(
      pastedCodes ??
        codes.map((code, codeIndex) =>
          codeIndex === index ? changedCode : code,
        ),
    );
    // The number pad of iOS has no Next key.
    if (isWherigoCode(changedCode) && codes[index + 1] === '') {
      fieldRefs.current[index + 1]?.focus();
    }
  }

  function renderResult(): ReactElement | null {
    if (result.ok) {
      return (
        <PointResult
          point={result.value}
          name={t('coordinateTools.reverseWherigo.title')}
          heading={
            result.value.isTenYearVariant &&
            t('coordinateTools.reverseWherigo.tenYearResult')
          }
        />
      );
    }
    if (codes.join('') === '') {
      return (
        <ExampleCard
          help={t('coordinateTools.reverseWherigo.hint')}
          onTryExample={() => saveCodes(EXAMPLE_CODES)}
        />
      );
    }
    if (result.error.code === 'invalid-code-format') {
      return null;
    }
    return (
      <Card>
        <ErrorText
          message={t('coordinateTools.reverseWherigo.invalidCombination')}
        />
        <AppText variant="secondary" color="secondaryText">
          {t('coordinateTools.reverseWherigo.checkCodes')}
        </AppText>
      </Card>
    );
  }

  return (
    <ToolScreen
      title={t('coordinateTools.reverseWherigo.title')}
      subtitle={t('coordinateTools.reverseWherigo.subtitle')}
      resultText={result.ok ? formatDegreesMinutes(result.value) : null}
      onClear={() => saveCodes(['', '', ''])}>
      <Card>
        {codes.map((code, index) => (
          <WherigoCodeField
            key={index}
            ref={field => {
              fieldRefs.current[index] = field;
            }}
            index={index}
            code={code}
            onChangeText={text => changeCode(index, text)}
          />
        ))}
      </Card>
      {renderResult()}
    </ToolScreen>
  );
}
