import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoordinateFormatId} from '../../domain/coordinates/coordinateFormat';
import {COORDINATE_FORMATS} from '../../domain/coordinates/formatList';
import type {LatLon} from '../../domain/coordinates/types';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {ListCard} from '../common/ListCard';
import {ValueRow} from '../common/ValueRow';
import {wrapBetweenAxes} from '../coordinates/wrapBetweenAxes';

interface FormatListCardProps {
  point: LatLon;
  formatIds: CoordinateFormatId[];
}

export function FormatListCard({
  point,
  formatIds,
}: FormatListCardProps): ReactElement {
  const {t} = useTranslation();
  const {copyCoordinate} = useCoordinateActions();
  return (
    <ListCard>
      {formatIds.map(formatId => {
        const result = COORDINATE_FORMATS[formatId].formatPoint(point);
        const text = result.ok ? result.value : undefined;
        return (
          <ValueRow
            key={formatId}
            label={t(`coordinates.formats.${formatId}`)}
            value={text ? wrapBetweenAxes(text) : null}
            placeholder={
              result.ok
                ? undefined
                : t(`coordinates.errors.${result.error.code}`)
            }
            onCopy={() => copyCoordinate(point, text)}
          />
        );
      })}
    </ListCard>
  );
}
