import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../../assets/palette';
import type {
  ResultStatus,
  ResultSummary,
} from '../../../domain/multiCache/resultSummary';
import {Badge} from '../../common/Badge';

const STATUS_TONES: Partial<Record<ResultStatus, Tone>> = {
  solved: 'success',
  error: 'error',
};

export function StatusBadge({
  summary: {status, missingVariables},
}: {
  summary: ResultSummary;
}): ReactElement | null {
  const {t} = useTranslation();
  if (status === 'empty') {
    return null;
  }
  return (
    <Badge
      tone={STATUS_TONES[status] ?? 'warning'}
      label={t(`multiCache.status.${status}`, {
        names: missingVariables.join(', '),
      })}
    />
  );
}
