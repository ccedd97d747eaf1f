import {useMemo, useState} from 'react';
import {measureDisplacements} from '../../domain/multiCache/search/measureDisplacements';
import {searchCandidates} from '../../domain/multiCache/search/searchCandidates';
import type {
  SearchFilters,
  SearchProgress,
} from '../../domain/multiCache/search/searchCandidates';
import {createSearchSpace} from '../../domain/multiCache/search/searchSpace';
import type {
  SearchProblem,
  SearchSpaceError,
} from '../../domain/multiCache/search/searchSpace';
import type {
  VariableMap,
  VariableName,
} from '../../domain/multiCache/variables';
import {useIncrementalTask} from './useIncrementalTask';
import type {TaskRun} from './useIncrementalTask';

/** The typed ends of a range. An empty end stands for `DEFAULT_RANGE`'s. */
interface RangeInput {
  min?: string;
  max?: string;
}

export const DEFAULT_RANGE = {min: '0', max: '9'};

export interface CandidateSearch {
  ranges: VariableMap<RangeInput>;
  setRange: (name: VariableName, range: RangeInput) => void;
  rangeError: SearchSpaceError | null;
  combinationCount: number;
  displacementsM: VariableMap<number> | null;
  /** Null while a range or a filter is invalid. */
  run: TaskRun<SearchProgress> | null;
}

/** Searches again whenever `problem`, `filters` or a range changes. */
export function useCandidateSearch(
  problem: SearchProblem,
  filters: SearchFilters | null,
): CandidateSearch {
  const [ranges, setRanges] = useState<VariableMap<RangeInput>>({});
  const spaceResult = useMemo(
    () =>
      createSearchSpace(problem, name => ({
        min: Number(ranges[name]?.min || DEFAULT_RANGE.min),
        max: Number(ranges[name]?.max || DEFAULT_RANGE.max),
      })),
    [problem, ranges],
  );
  const space = spaceResult.ok ? spaceResult.value : null;
  const searchTask = useMemo(
    () => space && filters && (() => searchCandidates(space, filters)),
    [filters, space],
  );
  const displacementTask = useMemo(
    () => space && (() => measureDisplacements(space)),
    [space],
  );
  const run = useIncrementalTask(searchTask);
  const displacementRun = useIncrementalTask(
    displacementTask,
    run.status !== 'cancelled',
  );

  return {
    ranges,
    setRange: (name, range) => setRanges({...ranges, [name]: range}),
    rangeError: spaceResult.ok ? null : spaceResult.error,
    combinationCount: space?.combinationCount ?? 0,
    displacementsM: displacementRun.progress,
    run: searchTask && run,
  };
}
