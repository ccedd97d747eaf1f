import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResultSummary} from '../../../domain/multiCache/resultSummary';
import type {ProjectionSolution} from '../../../domain/multiCache/solveProjection';
import {CoordinateActions} from '../../coordinates/CoordinateActions';
import {EllipsoidPointCard} from '../../coordinateTools/EllipsoidPointCard';
import {ResultCard} from '../formula/ResultCard';

interface ProjectionResultProps {
  name: string;
  projection: ProjectionSolution;
  summary: ResultSummary;
}

export function ProjectionResult({
  name,
  projection: {point, ellipsoidPoint},
  summary,
}: ProjectionResultProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <ResultCard
        label={t('common.result')}
        summary={summary}
        hint={t('multiCache.projection.hint')}>
        {point && <CoordinateActions point={point} label={name} />}
      </ResultCard>
      {point && ellipsoidPoint && (
        <EllipsoidPointCard point={ellipsoidPoint} spherePoint={point} />
      )}
    </>
  );
}
