import { createSelector } from '@reduxjs/toolkit';

import type { WaterType } from '@/domain/journal/choices';
import { buildJournalRows } from '@/domain/journal/journalRows';
import { filterEntries, type TripFilter } from '@/domain/journal/tripFilter';

import { selectEntriesNewestFirst, selectSpots } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

export const selectTripFilter = (state: RootState): TripFilter => state.tripFilter;

export const selectFilteredEntries = createSelector(
  [selectEntriesNewestFirst, selectSpots, selectTripFilter],
  filterEntries,
);

export const selectJournalRows = createSelector([selectFilteredEntries], buildJournalRows);

/** The water type of a new trip or spot that has nothing else to take one from. */
export function selectLatestWaterType(state: RootState): WaterType {
  return selectEntriesNewestFirst(state)[0]?.trip.waterType ?? 'lake';
}
