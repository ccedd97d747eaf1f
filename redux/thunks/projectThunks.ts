import {
  EDIT_RESERVE_BYTE_COUNT,
  MAX_PROJECTS_BYTE_COUNT,
} from '../../domain/multiCache/limits';
import type {MultiCacheProject} from '../../domain/multiCache/project';
import type {ProjectChanges} from '../../domain/multiCache/projectEdits';
import {countProjectBytes} from '../../domain/multiCache/serializeProjects';
import {createFailure, createSuccess} from '../../domain/result';
import type {Result} from '../../domain/result';
import type {AppThunk} from '../createStore';
import {
  replaceProject,
  selectProjects,
  setProjects,
} from '../slices/projectsSlice';

type SaveResult = Result<null, {code: 'storage-full'}>;

/** Adds all of `newProjects`, whose ids must be unused, or none of them. */
export function addProjects(
  newProjects: readonly MultiCacheProject[],
): AppThunk<SaveResult> {
  return (dispatch, getState) => {
    const projects = [...selectProjects(getState()), ...newProjects];
    const maxByteCount = MAX_PROJECTS_BYTE_COUNT - EDIT_RESERVE_BYTE_COUNT;
    if (countProjectBytes(projects) > maxByteCount) {
      return createFailure({code: 'storage-full'});
    }
    dispatch(setProjects(projects));
    return createSuccess(null);
  };
}

/** Applies `getChanges` to a project. An edit that frees space always succeeds. */
export function editProject(
  projectId: string,
  getChanges: (project: MultiCacheProject) => ProjectChanges,
): AppThunk<SaveResult> {
  return (dispatch, getState) => {
    const projects = selectProjects(getState());
    const index = projects.findIndex(({id}) => id === projectId);
    if (index < 0) {
      return createSuccess(null);
    }
    const previous = projects[index];
    const project = {
      ...previous,
      ...getChanges(previous),
      updatedAt: Date.now(),
    };
    const growth = countProjectBytes([project]) - countProjectBytes([previous]);
    if (
      growth > 0 &&
      countProjectBytes(projects) + growth > MAX_PROJECTS_BYTE_COUNT
    ) {
      return createFailure({code: 'storage-full'});
    }
    dispatch(replaceProject({index, project}));
    return createSuccess(null);
  };
}

export function deleteProject(projectId: string): AppThunk {
  return (dispatch, getState) => {
    const projects = selectProjects(getState());
    dispatch(setProjects(projects.filter(({id}) => id !== projectId)));
  };
}
