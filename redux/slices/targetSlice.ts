import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {latLonSchema} from '../../domain/coordinates/schema';
import {decodeWhole} from '../persistence/decoders';
import type {PersistedEntry} from '../persistence/PersistedEntry';

const targetSchema = z.object({
  point: latLonSchema,
  label: z.string().optional(),
});

/** The point to which the compass leads. */
export type Target = z.infer<typeof targetSchema>;

const initialState: {current: Target | null} = {current: null};

export const targetSlice = createSlice({
  name: 'target',
  initialState,
  reducers: {
    setTarget(state, action: PayloadAction<Target | null>) {
      state.current = action.payload;
    },
    restoreTarget(state, action: PayloadAction<Target | null>) {
      state.current = state.current ?? action.payload;
    },
  },
  selectors: {selectTarget: state => state.current},
});

export const {setTarget} = targetSlice.actions;
export const {selectTarget} = targetSlice.selectors;

export const persistedTarget: PersistedEntry<Target | null> = {
  key: 'target:v1',
  selectValue: selectTarget,
  decodeValue: json => decodeWhole(targetSchema.nullable(), json, null),
  restoreValue: targetSlice.actions.restoreTarget,
};
