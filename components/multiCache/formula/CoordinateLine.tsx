import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResultSummary} from '../../../domain/multiCache/resultSummary';
import {AppText} from '../../common/AppText';
import {joinAxes} from './joinAxes';

/** A result in small type, for a list row. */
export function CoordinateLine({
  summary,
}: {
  summary: ResultSummary;
}): ReactElement {
  const {t} = useTranslation();
  if (summary.lines.length === 0) {
    return (
      <AppText variant="secondary" color="secondaryText">
        {t('multiCache.result.none')}
      </AppText>
    );
  }
  return (
    <AppText variant="monoSmall" color="secondaryText">
      {joinAxes(summary.lines)}
    </AppText>
  );
}
