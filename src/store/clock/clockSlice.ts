import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Clock } from '@/services/system';

interface ClockState {
  nowMs: number;
  timeZone: string;
}

export function readClock(clock: Clock): ClockState {
  return { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
}

const initialState: ClockState = { nowMs: 0, timeZone: 'UTC' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockTicked: (_state, action: PayloadAction<ClockState>) => action.payload,
  },
});

export const { clockTicked } = clockSlice.actions;
