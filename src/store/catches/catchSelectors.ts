import { createSelector } from '@reduxjs/toolkit';
import findLast from 'lodash/findLast';

import { groupCatchesByName } from '@/domain/journal/catches';
import { getNameKey } from '@/domain/journal/names';
import type { NewRecord } from '@/domain/journal/newRecord';
import { listRecordCatches } from '@/domain/journal/personalBestOrder';
import type { PersonalBest } from '@/domain/journal/personalBests';
import { findCatchPhoto } from '@/domain/journal/photos';
import type { CatchRecord } from '@/domain/journal/records';
import { listTechniqueUsages } from '@/domain/journal/suggestions';

import { selectEntries, selectEntriesByTripId } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

const NO_CATCHES: CatchRecord[] = [];

export const selectPersonalBests = (state: RootState): PersonalBest[] => state.personalBests.bests;
export const selectNewRecord = (state: RootState): NewRecord | null =>
  state.personalBests.newRecord;

export const selectCatchesBySpecies = createSelector([selectEntries], (entries) =>
  groupCatchesByName(entries, 'species'),
);

export const selectTechniqueUsages = createSelector([selectEntries], listTechniqueUsages);

const selectPersonalBestsByKey = createSelector(
  [selectPersonalBests],
  (bests) => new Map(bests.map((best) => [best.speciesKey, best])),
);

const selectRecordCatches = createSelector([selectPersonalBests], listRecordCatches);

export const selectRecordCatchIds = createSelector(
  [selectRecordCatches],
  (catches) => new Set(catches.map((catchRecord) => catchRecord.id)),
);

export const selectRecordTripIds = createSelector(
  [selectRecordCatches],
  (catches) => new Set(catches.map((catchRecord) => catchRecord.tripId)),
);

export function selectPersonalBest(state: RootState, speciesKey: string): PersonalBest | null {
  return selectPersonalBestsByKey(state).get(speciesKey) ?? null;
}

/** Returns the catch's species in the spelling of that species' earliest catch. */
export function selectSpeciesName(state: RootState, { species }: CatchRecord): string {
  return selectPersonalBest(state, getNameKey(species))?.name ?? species;
}

export function selectSpeciesCatches(state: RootState, speciesKey: string): CatchRecord[] {
  return selectCatchesBySpecies(state).get(speciesKey) ?? NO_CATCHES;
}

/** Prefers the photo of a record catch to that of any other catch of the species. */
export const selectSpeciesPhoto = createSelector(
  [selectEntriesByTripId, selectPersonalBest, selectSpeciesCatches],
  (entriesByTripId, personalBest, catches) => {
    const hasPhoto = (catchRecord: CatchRecord): boolean => catchRecord.photoId !== null;
    const recordCatches = personalBest ? listRecordCatches([personalBest]) : [];
    const photoCatch = recordCatches.find(hasPhoto) ?? findLast(catches, hasPhoto);
    const entry = entriesByTripId.get(photoCatch?.tripId);
    return entry && photoCatch ? findCatchPhoto(entry, photoCatch) : null;
  },
);
