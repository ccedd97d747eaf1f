import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {LENGTH_UNITS} from '../../domain/geodesy/units';
import {LANGUAGES} from '../../domain/language';
import {MAP_RESOLUTIONS} from '../../domain/map/mapResolution';
import {decodeFields} from '../persistence/decoders';
import type {PersistedEntry} from '../persistence/PersistedEntry';

const settingsSchema = z.object({
  lengthUnit: z.enum(LENGTH_UNITS),
  mapResolution: z.enum(MAP_RESOLUTIONS),
  language: z.enum(['system', ...LANGUAGES]),
  showTrails: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

interface SettingsState {
  values: Settings;
  /** Changes since launch. They take precedence over a delayed restore. */
  changes: Partial<Settings>;
}

const initialState: SettingsState = {
  values: {
    lengthUnit: 'm',
    mapResolution: 'normal',
    language: 'system',
    showTrails: true,
  },
  changes: {},
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, action.payload);
      Object.assign(state.changes, action.payload);
    },
    restoreSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, action.payload, state.changes);
    },
  },
  selectors: {selectSettings: state => state.values},
});

export const {updateSettings} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;

export const persistedSettings: PersistedEntry<Partial<Settings>> = {
  key: 'settings:v1',
  selectValue: selectSettings,
  decodeValue: json => decodeFields(settingsSchema.partial(), json),
  restoreValue: settingsSlice.actions.restoreSettings,
};
