import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDecimalDegrees} from '../../domain/coordinates/formats/decimalDegrees';
import {formatSwissLv95} from '../../domain/coordinates/formats/swissLv95';
import type {Coordinate} from '../../domain/coordinates/types';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {ListCard} from '../common/ListCard';
import {ValueRow} from '../common/ValueRow';

export function OtherFormatsCard({fix}: {fix: Coordinate}): ReactElement {
  const {t} = useTranslation();
  const {copyCoordinate} = useCoordinateActions();
  const swissGridText = formatSwissLv95(fix);
  return (
    <ListCard>
      <ValueRow
        label={t('location.decimalDegrees')}
        value={formatDecimalDegrees(fix)}
        onCopy={text => copyCoordinate(fix, text)}
      />
      <ValueRow
        label={t('location.swissGrid')}
        value={swissGridText.ok ? swissGridText.value : null}
        onCopy={text => copyCoordinate(fix, text)}
      />
    </ListCard>
  );
}
