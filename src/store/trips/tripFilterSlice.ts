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
        // An empty journal shows no filter controls, so a filter left set would be invisible.
        if (journal.entries.length === 0) {
          return EMPTY_TRIP_FILTER;
        }
        const isSpotDeleted =
          state.spotId !== null && !journal.spots.some((spot) => spot.id === state.spotId);
        return isSpotDeleted ? { ...state, spotId: null } : state;
      }),
});

export const { tripFilterChanged, tripFilterCleared } = tripFilterSlice.actions;
