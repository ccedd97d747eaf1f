import {useMemo} from 'react';
import {measureDisplacements} from '../../domain/multiCache/search/measureDisplacements';
import type {Displacements} from '../../domain/multiCache/search/measureDisplacements';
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
import type {VariableName} from '../../domain/multiCache/variables';
import {useIncrementalTask} from './useIncrementalTask';
import type {TaskRun} from './useIncrementalTask';
import type {SearchDraft} from './useSearchDraft';

type RangeEnd = 'min' | 'max';

/** Applies where an end of a range is empty. */
export const DEFAULT_RANGE = {min: '0', max: '9'};

export interface CandidateSearch {
  getRangeText: (name: VariableName, end: RangeEnd) => string;
  setRangeText: (name: VariableName, end: RangeEnd, text: string) => void;
  rangeError: SearchSpaceError | null;
  combinationCount: number;
  displacements: Displacements | null;
  /** Null while a range or a filter is invalid. */
  run: TaskRun<SearchProgress> | null;
}

/** Searches again whenever `problem`, `filters` or a range changes. */
export function useCandidateSearch(
  problem: SearchProblem,
  {inputs, updateInputs}: SearchDraft,
  filters: SearchFilters | null,
): CandidateSearch {
  const rangeTexts = useMemo(
    () => parseRangeTexts(inputs.ranges),
    [inputs.ranges],
  );
  const spaceResult = useMemo(
    () =>
      createSearchSpace(problem, name => ({
        min: Number(rangeTexts[`${name}.min`] || DEFAULT_RANGE.min),
        max: Number(rangeTexts[`${name}.max`] || DEFAULT_RANGE.max),
      })),
    [problem, rangeTexts],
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
    getRangeText: (name, end) =>
      rangeTexts[`${name}.${end}`] ?? DEFAULT_RANGE[end],
    setRangeText(name, end, text) {
      const key = `${name}.${end}`;
      updateInputs({ranges: formatRangeTexts({...rangeTexts, [key]: text})});
    },
    rangeError: spaceResult.ok ? null : spaceResult.error,
    combinationCount: space?.combinationCount ?? 0,
    displacements: displacementRun.progress,
    run: searchTask && run,
  };
}

function parseRangeTexts(ranges: string): Partial<Record<string, string>> {
  return Object.fromEntries(
    ranges
      .split(';')
      .filter(Boolean)
      .map(entry => entry.split('=')),
  );
}

function formatRangeTexts(rangeTexts: Partial<Record<string, string>>): string {
  return Object.entries(rangeTexts)
    .map(entry => entry.join('='))
    .join(';');
}
