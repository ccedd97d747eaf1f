import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FormulaSolution} from '../../../domain/multiCache/solveFormula';
import {Banner} from '../../common/Banner';
import {ReadingActions} from './ReadingActions';
import {ReadingChoice} from './ReadingChoice';
import {ResultCard} from './ResultCard';

interface FormulaResultCardProps {
  label: string;
  /** Names the point on the map and the compass. */
  pointLabel: string;
  formula: FormulaSolution;
  onPickReading: (readingText: string) => void;
}

export function FormulaResultCard({
  label,
  pointLabel,
  formula,
  onPickReading,
}: FormulaResultCardProps): ReactElement {
  const {t} = useTranslation();
  const {result, reading, summary, positionProblem} = formula;
  const readings = result.status === 'solved' ? result.readings : [];
  const warning = result.status === 'solved' ? result.warning : null;
  const hint =
    summary.status === 'empty'
      ? t('multiCache.result.emptyHint')
      : t('multiCache.result.errorHint');

  return (
    <ResultCard label={label} summary={summary} hint={hint}>
      {warning && !reading && (
        <Banner
          message={t(
            `multiCache.result.${readings.length > 1 ? 'pick' : 'confirm'}.${warning.code}`,
          )}
        />
      )}
      {!warning && reading && (
        <ReadingActions
          reading={reading}
          pointLabel={pointLabel}
          positionProblem={positionProblem}
          isPicked
        />
      )}
      {warning &&
        readings.map(option => (
          <ReadingChoice
            key={option.text}
            lines={option.lines}
            isPicked={option === reading}
            onPick={() => onPickReading(option.text)}>
            <ReadingActions
              reading={option}
              pointLabel={pointLabel}
              positionProblem={positionProblem}
              isPicked={option === reading}
            />
          </ReadingChoice>
        ))}
    </ResultCard>
  );
}
