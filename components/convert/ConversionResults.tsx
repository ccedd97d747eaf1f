import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoordinateFormatId} from '../../domain/coordinates/coordinateFormat';
import {
  COORDINATE_FORMAT_IDS,
  COORDINATE_FORMATS,
} from '../../domain/coordinates/formatList';
import type {LatLon} from '../../domain/coordinates/types';
import {SectionTitle} from '../common/SectionTitle';
import {CoordinateActions} from '../coordinates/CoordinateActions';
import {FormatListCard} from './FormatListCard';
import {UseAsStartButton} from './UseAsStartButton';

interface ConversionResultsProps {
  point: LatLon;
  /** The format of the form: Copy uses it, and the lists omit it. */
  inputFormatId: CoordinateFormatId;
}

const MAIN_FORMAT_IDS: CoordinateFormatId[] = ['dd', 'dm', 'dms', 'lv95'];

export function ConversionResults({
  point,
  inputFormatId,
}: ConversionResultsProps): ReactElement {
  const {t} = useTranslation();
  const formatIds = COORDINATE_FORMAT_IDS.filter(
    formatId => formatId !== inputFormatId,
  );
  const inputText = COORDINATE_FORMATS[inputFormatId].formatPoint(point);
  return (
    <>
      <FormatListCard
        point={point}
        formatIds={formatIds.filter(formatId =>
          MAIN_FORMAT_IDS.includes(formatId),
        )}
      />
      <CoordinateActions
        point={point}
        copyText={inputText.ok ? inputText.value : undefined}
      />
      <UseAsStartButton point={point} />
      <SectionTitle>{t('convert.moreFormats')}</SectionTitle>
      <FormatListCard
        point={point}
        formatIds={formatIds.filter(
          formatId => !MAIN_FORMAT_IDS.includes(formatId),
        )}
      />
    </>
  );
}
