import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The payload is true when the app is in the foreground. */
export const foregroundChanged = createAction<boolean>('device/foregroundChanged');

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectivityChanged } = deviceSlice.actions;
export const { selectIsOnline } = deviceSlice.selectors;
