import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastMessage {
  tone: 'success' | 'error';
  text: string;
}

const initialState: { message: ToastMessage | null } = { message: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, action: PayloadAction<ToastMessage>) => ({ message: action.payload }),
    toastDismissed: () => initialState,
  },
  selectors: { selectToastMessage: (state) => state.message },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToastMessage } = toastSlice.selectors;
