import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

type StorageOperation = 'read' | 'write';

interface StorageStatusState {
  /** The operation that last failed, by storage key. */
  failures: Record<string, StorageOperation>;
  hasCorruptData: boolean;
  /** Each increment makes the persistence layer synchronize every key. */
  retryCount: number;
}

const initialState: StorageStatusState = {
  failures: {},
  hasCorruptData: false,
  retryCount: 0,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    reportStorageFailure(
      state,
      action: PayloadAction<{key: string; operation: StorageOperation}>,
    ) {
      state.failures[action.payload.key] = action.payload.operation;
    },
    clearStorageFailure(state, action: PayloadAction<{key: string}>) {
      delete state.failures[action.payload.key];
    },
    setHasCorruptData(state, action: PayloadAction<boolean>) {
      state.hasCorruptData = action.payload;
    },
    retryStorage(state) {
      state.retryCount += 1;
    },
  },
  selectors: {
    selectHasStorageFailure: (state, operation: StorageOperation) =>
      Object.values(state.failures).includes(operation),
    selectHasCorruptData: state => state.hasCorruptData,
    selectStorageRetryCount: state => state.retryCount,
  },
});

export const {
  reportStorageFailure,
  clearStorageFailure,
  setHasCorruptData,
  retryStorage,
} = storageStatusSlice.actions;
export const {
  selectHasStorageFailure,
  selectHasCorruptData,
  selectStorageRetryCount,
} = storageStatusSlice.selectors;
