import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {refineIntersection} from '../../domain/geodesy/ellipsoidIntersection';
import type {IntersectionResult} from '../../domain/geodesy/intersection';
import type {Locus} from '../../domain/geodesy/locus';
import {Card} from '../common/Card';
import {ErrorText} from '../common/ErrorText';
import {ConstructionSketch} from './ConstructionSketch';
import {PointResult} from './PointResult';

interface IntersectionResultsProps {
  first: Locus;
  second: Locus;
  result: IntersectionResult;
}

/** Each crossing of `first` and `second`, or why there is none, with the sketch. */
export function IntersectionResults({
  first,
  second,
  result,
}: IntersectionResultsProps): ReactElement {
  const {t} = useTranslation();
  const sketch = (
    <ConstructionSketch
      origins={[first.origin, second.origin]}
      loci={[first, second]}
      results={result.ok ? result.value : []}
    />
  );
  if (!result.ok) {
    return (
      <Card>
        <ErrorText message={t(`coordinateTools.errors.${result.error.code}`)} />
        {sketch}
      </Card>
    );
  }
  return (
    <>
      {result.value.map((point, index, points) => {
        const name =
          points.length > 1
            ? t('coordinateTools.intersection.numbered', {number: index + 1})
            : t('coordinateTools.intersection.title');
        return (
          <PointResult
            key={index}
            point={point}
            name={name}
            heading={name}
            ellipsoidPoint={refineIntersection(first, second, point)}>
            {index === 0 && sketch}
          </PointResult>
        );
      })}
    </>
  );
}
