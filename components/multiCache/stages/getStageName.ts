import type {TFunction} from 'i18next';
import type {Stage} from '../../../domain/multiCache/project';

/** Returns the name of the stage at `index`, or else "Stage 3". */
export function getStageName(
  t: TFunction,
  stage: Stage,
  index: number,
): string {
  return (
    stage.name.trim() || t('multiCache.stages.numbered', {number: index + 1})
  );
}
