import ScanSearch from 'lucide-react-native/icons/scan-search';
import {useCallback, useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/common/EmptyState';
import {ScrollScreen} from '../../components/common/ScrollScreen';
import {CandidateSearchView} from '../../components/multiCache/search/CandidateSearchView';
import {formatCandidateValues} from '../../components/multiCache/search/formatCandidateValues';
import {setVariableInputs} from '../../domain/multiCache/projectEdits';
import type {Candidate} from '../../domain/multiCache/search/searchCandidates';
import {findSearchTarget} from '../../domain/multiCache/search/searchTarget';
import {useProject} from '../../hooks/multiCache/useProject';
import type {ToolsScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {showToast} from '../../redux/slices/toastSlice';

export function MissingValuesScreen({
  navigation,
  route,
}: ToolsScreenProps<'MissingValues'>): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {projectId, stageId} = route.params;
  const editor = useProject(projectId);
  const target = useMemo(
    () => editor && findSearchTarget(editor.solution, stageId),
    [editor, stageId],
  );
  const pickCandidate = useCallback(
    (candidate: Candidate) => {
      navigation.goBack();
      if (
        editor?.updateProject(project =>
          setVariableInputs(project, candidate.inputs),
        )
      ) {
        const values = formatCandidateValues(candidate);
        dispatch(
          showToast({message: t('multiCache.search.filledIn', {values})}),
        );
      }
    },
    [dispatch, editor, navigation, t],
  );
  if (!editor || !target) {
    return null;
  }
  const {problem, pendingLines, previousPoint} = target;
  const headerProps = {
    title: t('multiCache.search.title'),
    subtitle: editor.project.name,
    onBack: navigation.goBack,
  };

  if (!problem.ok) {
    const {code} = problem.error;
    return (
      <ScrollScreen {...headerProps}>
        <EmptyState
          icon={ScanSearch}
          title={t(`multiCache.search.unavailable.${code}.title`)}
          message={t(`multiCache.search.unavailable.${code}.message`)}>
          <Button
            variant="primary"
            label={t('multiCache.search.backToFormula')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <CandidateSearchView
      {...headerProps}
      targetId={stageId ?? projectId}
      problem={problem.value}
      questions={editor.project.questions}
      pendingLines={pendingLines}
      initialCenter={previousPoint}
      onPick={pickCandidate}
    />
  );
}
