import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {coordinateSchema} from '../../domain/coordinates/schema';
import {decodeWhole} from '../persistence/decoders';
import type {PersistedEntry} from '../persistence/PersistedEntry';

const coordinateBufferSchema = z.object({
  coordinate: coordinateSchema.nullable(),
  copiedAt: z.number(),
  /** The text that Copy wrote to the system clipboard for `coordinate`. */
  copiedText: z.string().default(''),
});

type CoordinateBuffer = z.infer<typeof coordinateBufferSchema>;

const initialState: CoordinateBuffer = {
  coordinate: null,
  copiedAt: 0,
  copiedText: '',
};

export const coordinateBufferSlice = createSlice({
  name: 'coordinateBuffer',
  initialState,
  reducers: {
    setCoordinateBuffer: (_state, action: PayloadAction<CoordinateBuffer>) =>
      action.payload,
    restoreCoordinateBuffer: (
      state,
      action: PayloadAction<CoordinateBuffer>,
    ) => (state.coordinate === null ? action.payload : state),
  },
  selectors: {selectCoordinateBuffer: state => state},
});

export const {setCoordinateBuffer} = coordinateBufferSlice.actions;
export const {selectCoordinateBuffer} = coordinateBufferSlice.selectors;

export const persistedCoordinateBuffer: PersistedEntry<CoordinateBuffer> = {
  key: 'coordinateBuffer:v1',
  selectValue: selectCoordinateBuffer,
  decodeValue: json => decodeWhole(coordinateBufferSchema, json, initialState),
  restoreValue: coordinateBufferSlice.actions.restoreCoordinateBuffer,
};
