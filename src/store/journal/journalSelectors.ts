import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import { countRecords, type Journal, type JournalEntry } from '@/domain/journal/journal';
import type { Settings, Spot } from '@/domain/journal/records';
import { sortNewestFirst } from '@/domain/journal/trips';
import { findEntryInProgress } from '@/domain/journal/tripTimes';

import type { LoadFailure } from './journalSlice';
import { selectNowMs } from '../clock/clockSelectors';
import type { RootState } from '../rootReducer';

const NO_ENTRIES: JournalEntry[] = [];

export const selectJournal = (state: RootState): Journal => state.journal.current;
export const selectLoadFailure = (state: RootState): LoadFailure | null =>
  state.journal.loadFailure;
export const selectSettings = (state: RootState): Settings => selectJournal(state).settings;
export const selectSpots = (state: RootState): Spot[] => selectJournal(state).spots;
export const selectEntries = (state: RootState): JournalEntry[] => selectJournal(state).entries;
export const selectHasTrips = (state: RootState): boolean => selectEntries(state).length > 0;

export const selectRecordCounts = createSelector([selectJournal], countRecords);
export const selectEntriesNewestFirst = createSelector([selectEntries], sortNewestFirst);

export const selectEntryInProgress = createSelector(
  [selectEntriesNewestFirst, selectNowMs],
  findEntryInProgress,
  { memoize: lruMemoize },
);

export const selectSpotsById = createSelector(
  [selectSpots],
  (spots) => new Map<string | null | undefined, Spot>(spots.map((spot) => [spot.id, spot])),
);

export const selectEntriesByTripId = createSelector(
  [selectEntries],
  (entries) =>
    new Map<string | null | undefined, JournalEntry>(
      entries.map((entry) => [entry.trip.id, entry]),
    ),
);

const selectEntriesBySpotId = createSelector([selectEntriesNewestFirst], (entries) =>
  groupBy(entries, (entry) => entry.trip.spotId),
);

export function selectSpot(state: RootState, spotId: string | null | undefined): Spot | null {
  return selectSpotsById(state).get(spotId) ?? null;
}

export function selectEntry(
  state: RootState,
  tripId: string | null | undefined,
): JournalEntry | null {
  return selectEntriesByTripId(state).get(tripId) ?? null;
}

export function selectEntriesAtSpot(state: RootState, spotId: string): JournalEntry[] {
  return selectEntriesBySpotId(state)[spotId] ?? NO_ENTRIES;
}
