import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
}

const initialState: { current?: Toast } = {};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, action: PayloadAction<Toast>) => ({ current: action.payload }),
    toastDismissed: () => initialState,
  },
  selectors: { selectToast: (state) => state.current },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
