import {combineSlices} from '@reduxjs/toolkit';
import {coordinateBufferSlice} from './slices/coordinateBufferSlice';
import {favouritesSlice} from './slices/favouritesSlice';
import {locationSlice} from './slices/locationSlice';
import {projectsSlice} from './slices/projectsSlice';
import {settingsSlice} from './slices/settingsSlice';
import {storageStatusSlice} from './slices/storageStatusSlice';
import {targetSlice} from './slices/targetSlice';
import {toastSlice} from './slices/toastSlice';
import {toolDraftsSlice} from './slices/toolDraftsSlice';

export const rootReducer = combineSlices(
  coordinateBufferSlice,
  favouritesSlice,
  locationSlice,
  projectsSlice,
  settingsSlice,
  storageStatusSlice,
  targetSlice,
  toastSlice,
  toolDraftsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
