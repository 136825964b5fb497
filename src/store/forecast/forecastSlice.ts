import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getLocalDate, type LocalDate } from '@/domain/time/localDate';

import { clockTicked } from '../clock/clockSlice';

interface ForecastState {
  /** `null` follows today, so the screen moves to the new day at midnight. */
  pinnedDate: LocalDate | null;
  /** The time under the finger while the timeline is dragged. */
  cursorMs: number | null;
}

const initialState: ForecastState = { pinnedDate: null, cursorMs: null };

export const forecastSlice = createSlice({
  name: 'forecast',
  initialState,
  reducers: {
    pinnedDateChanged: (_state, action: PayloadAction<LocalDate | null>) => ({
      pinnedDate: action.payload,
      cursorMs: null,
    }),
    cursorMoved(state, action: PayloadAction<number | null>) {
      state.cursorMs = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clockTicked, (state, { payload: { nowMs, timeZone } }) => {
      if (state.pinnedDate === getLocalDate(nowMs, timeZone)) {
        state.pinnedDate = null;
      }
    }),
});

export const { pinnedDateChanged, cursorMoved } = forecastSlice.actions;
