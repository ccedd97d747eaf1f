import type {LatLon} from '../../coordinates/types';
import type {ProjectSolution} from '../solveProject';
import {createSearchProblem} from './searchSpace';

interface SearchTarget {
  problem: ReturnType<typeof createSearchProblem>;
  pendingLines: readonly string[];
  /** The point of the last solved stage before the target. */
  previousPoint: LatLon | null;
}

/** Prepares the search for the formula of `stageId`, or else for the final. */
export function findSearchTarget(
  {stages, final, variables}: ProjectSolution,
  stageId: string | undefined,
): SearchTarget {
  const target = stages.find(({stage}) => stage.id === stageId);
  const formula = target?.kind === 'template' ? target.formula : final;
  const earlierStages = target
    ? stages.slice(0, stages.indexOf(target))
    : stages;
  return {
    problem: createSearchProblem(formula.template, variables),
    pendingLines: formula.summary.lines,
    previousPoint:
      earlierStages.filter(({point}) => point).pop()?.point ?? null,
  };
}
