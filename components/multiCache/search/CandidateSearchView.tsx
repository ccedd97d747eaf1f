import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLon} from '../../../domain/coordinates/types';
import type {Candidate} from '../../../domain/multiCache/search/searchCandidates';
import type {SearchProblem} from '../../../domain/multiCache/search/searchSpace';
import type {VariableMap} from '../../../domain/multiCache/variables';
import {useCandidateSearch} from '../../../hooks/multiCache/useCandidateSearch';
import {useSearchDraft} from '../../../hooks/multiCache/useSearchDraft';
import {useSearchFilters} from '../../../hooks/multiCache/useSearchFilters';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import type {ScreenHeaderProps} from '../../common/ScreenHeader';
import {ScrollScreen} from '../../common/ScrollScreen';
import {CandidateList} from './CandidateList';
import {FiltersCard} from './FiltersCard';
import {SearchStatusCard} from './SearchStatusCard';
import {UnknownsCard} from './UnknownsCard';

interface CandidateSearchViewProps extends ScreenHeaderProps {
  /** The id of the project or stage that is searched. */
  targetId: string;
  problem: SearchProblem;
  questions: VariableMap<string> | undefined;
  /** The result so far, with its unknown digits. */
  pendingLines: readonly string[];
  initialCenter: LatLon | null;
  onPick: (candidate: Candidate) => void;
}

export function CandidateSearchView({
  targetId,
  problem,
  questions,
  pendingLines,
  initialCenter,
  onPick,
  ...headerProps
}: CandidateSearchViewProps): ReactElement {
  const {t} = useTranslation();
  const draft = useSearchDraft(targetId, initialCenter);
  const filterForm = useSearchFilters(draft);
  const search = useCandidateSearch(problem, draft, filterForm.filters);
  const progress = search.run?.progress;
  const countText = progress
    ? t('multiCache.search.count', {count: progress.matchCount})
    : null;
  useAnnouncement(countText);

  return (
    <ScrollScreen {...headerProps} keyboardResult={countText}>
      <SearchStatusCard
        search={search}
        pendingLines={pendingLines}
        countText={countText}
      />
      <UnknownsCard
        questions={questions}
        names={problem.unknownNames}
        search={search}
      />
      <FiltersCard names={problem.unknownNames} form={filterForm} />
      {progress && progress.matchCount > 0 && (
        <CandidateList
          candidates={progress.candidates}
          isTruncated={progress.matchCount > progress.candidates.length}
          center={filterForm.filters?.area?.center}
          onPick={onPick}
        />
      )}
    </ScrollScreen>
  );
}
