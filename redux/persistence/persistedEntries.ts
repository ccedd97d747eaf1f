import {persistedCoordinateBuffer} from '../slices/coordinateBufferSlice';
import {persistedFavourites} from '../slices/favouritesSlice';
import {persistedPermissionRequest} from '../slices/locationSlice';
import {persistedProjects} from '../slices/projectsSlice';
import {persistedSettings} from '../slices/settingsSlice';
import {persistedTarget} from '../slices/targetSlice';
import {persistedToolDrafts} from '../slices/toolDraftsSlice';
import type {PersistedEntry} from './PersistedEntry';

export const PERSISTED_ENTRIES: PersistedEntry<unknown>[] = [
  persistedCoordinateBuffer,
  persistedFavourites,
  persistedPermissionRequest,
  persistedProjects,
  persistedSettings,
  persistedTarget,
  persistedToolDrafts,
];
