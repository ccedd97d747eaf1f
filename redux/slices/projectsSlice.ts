import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {projectSchema} from '../../domain/multiCache/project';
import type {MultiCacheProject} from '../../domain/multiCache/project';
import {
  countProjectBytes,
  serializeProjects,
} from '../../domain/multiCache/serializeProjects';
import {decodeItems} from '../persistence/decoders';
import {mergeItems} from '../persistence/mergeItems';
import type {PersistedEntry} from '../persistence/PersistedEntry';

const initialState: MultiCacheProject[] = [];

/** Change projects through redux/thunks/projectThunks.ts, which limits their size. */
export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    setProjects: (_state, action: PayloadAction<MultiCacheProject[]>) =>
      action.payload,
    replaceProject(
      state,
      action: PayloadAction<{index: number; project: MultiCacheProject}>,
    ) {
      state[action.payload.index] = action.payload.project;
    },
    restoreProjects: (state, action: PayloadAction<MultiCacheProject[]>) =>
      mergeItems(action.payload, state, 'id'),
  },
  selectors: {
    selectProjects: state => state,
    selectProject: (state, projectId: string) =>
      state.find(project => project.id === projectId),
    selectProjectCount: state => state.length,
    selectLatestProjectName: state =>
      state.reduce<MultiCacheProject | undefined>(
        (latest, project) =>
          latest && latest.updatedAt >= project.updatedAt ? latest : project,
        undefined,
      )?.name,
  },
});

export const {setProjects, replaceProject} = projectsSlice.actions;
export const {
  selectProjects,
  selectProject,
  selectProjectCount,
  selectLatestProjectName,
} = projectsSlice.selectors;

export const persistedProjects: PersistedEntry<MultiCacheProject[]> = {
  key: 'projects:v1',
  selectValue: selectProjects,
  decodeValue(json) {
    const decoded = decodeItems(projectSchema, json);
    // Fills the serialization cache, which would otherwise delay the first keystroke.
    countProjectBytes(decoded.value);
    return decoded;
  },
  restoreValue: projectsSlice.actions.restoreProjects,
  serializeValue: serializeProjects,
};
