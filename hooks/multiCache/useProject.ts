import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {MultiCacheProject} from '../../domain/multiCache/project';
import type {ProjectChanges} from '../../domain/multiCache/projectEdits';
import {solveProject} from '../../domain/multiCache/solveProject';
import type {ProjectSolution} from '../../domain/multiCache/solveProject';
import {useAppDispatch} from '../../redux/hooks';
import {selectProject} from '../../redux/slices/projectsSlice';
import {showToast} from '../../redux/slices/toastSlice';
import {editProject} from '../../redux/thunks/projectThunks';
import {useFocusedSelector} from '../useFocusedSelector';

export interface ProjectEditor {
  project: MultiCacheProject;
  solution: ProjectSolution;
  /** Returns false, and tells the user, if the storage limit refuses the edit. */
  updateProject: (
    getChanges: (project: MultiCacheProject) => ProjectChanges,
  ) => boolean;
}

/** Returns null if no project has `projectId`. */
export function useProject(projectId: string): ProjectEditor | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const project = useFocusedSelector(state => selectProject(state, projectId));

  const updateProject = useCallback<ProjectEditor['updateProject']>(
    getChanges => {
      const {ok} = dispatch(editProject(projectId, getChanges));
      if (!ok) {
        dispatch(
          showToast({message: t('multiCache.storageFull'), isError: true}),
        );
      }
      return ok;
    },
    [dispatch, projectId, t],
  );

  return useMemo(
    () =>
      project
        ? {project, solution: solveProject(project), updateProject}
        : null,
    [project, updateProject],
  );
}
