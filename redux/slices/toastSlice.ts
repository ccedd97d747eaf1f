import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

interface Toast {
  message: string;
  isError?: boolean;
}

const initialState: {current: Toast | null} = {current: null};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast(state, action: PayloadAction<Toast>) {
      state.current = action.payload;
    },
    hideToast(state) {
      state.current = null;
    },
  },
  selectors: {selectToast: state => state.current},
});

export const {showToast, hideToast} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
