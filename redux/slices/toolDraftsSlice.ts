import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {decodeItems} from '../persistence/decoders';
import {mergeItems} from '../persistence/mergeItems';
import type {PersistedEntry} from '../persistence/PersistedEntry';

const toolInputDraftSchema = z.object({
  toolId: z.string(),
  values: z.record(z.string(), z.string().optional()),
});

type ToolInputDraft = z.infer<typeof toolInputDraftSchema>;

const initialState: ToolInputDraft[] = [];

export const toolDraftsSlice = createSlice({
  name: 'toolDrafts',
  initialState,
  reducers: {
    /** Merges `values` into the draft of `toolId`. */
    updateToolDraft(state, action: PayloadAction<ToolInputDraft>) {
      const draft = state.find(({toolId}) => toolId === action.payload.toolId);
      if (draft) {
        Object.assign(draft.values, action.payload.values);
      } else {
        state.push(action.payload);
      }
    },
    restoreToolDrafts: (state, action: PayloadAction<ToolInputDraft[]>) =>
      mergeItems(action.payload, state, 'toolId'),
  },
  selectors: {
    selectToolDraftValues: (state, toolId: string) =>
      state.find(draft => draft.toolId === toolId)?.values,
  },
});

export const {updateToolDraft} = toolDraftsSlice.actions;
export const {selectToolDraftValues} = toolDraftsSlice.selectors;

export const persistedToolDrafts: PersistedEntry<ToolInputDraft[]> = {
  key: 'toolDrafts:v1',
  selectValue: state => state.toolDrafts,
  decodeValue: json => decodeItems(toolInputDraftSchema, json),
  restoreValue: toolDraftsSlice.actions.restoreToolDrafts,
};
