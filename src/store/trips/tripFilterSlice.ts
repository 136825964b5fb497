import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_TRIP_FILTER, type TripFilter } from '@/domain/journal/tripFilter';

import { journalCommitted, journalOpened } from '../journal/journalSlice';

export const tripFilterSlice = createSlice({
  name: 'tripFilter',
  initialState: EMPTY_TRIP_FILTER,
  reducers: {
    tripFilterChanged: (state, action: PayloadAction<Partial<TripFilter>>) => ({
      ...state,
      ...action.payload,
    }),
    tripFilterCleared: () => EMPTY_TRIP_FILTER,
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalOpened, () => EMPTY_TRIP_FILTER)
      .addCase(journalCommitted, (state, { payload: journal }) => {
        if (state.spotId !== null && !journal.spots.some((spot) => spot.id === state.spotId)) {
          state.spotId = null;
        }
      }),
});

export const { tripFilterChanged, tripFilterCleared } = tripFilterSlice.actions;
