import Eraser from 'lucide-react-native/icons/eraser';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderButton} from '../components/common/HeaderButton';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {ConversionResults} from '../components/convert/ConversionResults';
import {ConvertHintCard} from '../components/convert/ConvertHintCard';
import {CoordinateFormCard} from '../components/convert/CoordinateFormCard';
import {coordinateFormSchema} from '../domain/coordinates/form/coordinateForm';
import type {CoordinateForm} from '../domain/coordinates/form/coordinateForm';
import {createEmptyForm, fillForm} from '../domain/coordinates/form/editForm';
import {evaluateForm} from '../domain/coordinates/form/evaluateForm';
import {formatDecimalDegrees} from '../domain/coordinates/formats/decimalDegrees';
import {formatDegreesMinutes} from '../domain/coordinates/formats/degreesMinutes';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useSingleFix} from '../hooks/useSingleFix';
import {useToolDraft} from '../hooks/useToolDraft';

export function ConvertScreen(): ReactElement {
  const {t} = useTranslation();
  const [form, saveForm] = useToolDraft('Convert', coordinateFormSchema);
  const {locationStatus, requestFix, cancelRequest} = useSingleFix(fix =>
    saveForm(fillForm(form.formatId, fix)),
  );
  const evaluation = useMemo(() => evaluateForm(form), [form]);
  const {point, errors} = evaluation;
  const formatResult =
    form.formatId === 'dm' ? formatDecimalDegrees : formatDegreesMinutes;
  const resultText = point && formatResult(point);
  useAnnouncement(resultText);

  function changeForm(changedForm: CoordinateForm): void {
    // A fix that arrives late must not overwrite what the user has entered since.
    cancelRequest();
    saveForm(changedForm);
  }

  return (
    <ScrollScreen
      title={t('common.tabs.convert')}
      subtitle={t('convert.subtitle')}
      actions={
        <HeaderButton
          icon={Eraser}
          label={t('common.clear')}
          onPress={() => changeForm(createEmptyForm(form.formatId))}
        />
      }
      keyboardResult={resultText}>
      <CoordinateFormCard
        form={form}
        evaluation={evaluation}
        locationStatus={locationStatus}
        onChange={changeForm}
        onUseLocation={requestFix}
      />
      {point && (
        <ConversionResults point={point} inputFormatId={form.formatId} />
      )}
      {!point && !errors.firstField && !errors.secondField && (
        <ConvertHintCard />
      )}
    </ScrollScreen>
  );
}
