import type { SagaIterator } from 'redux-saga';
import { put, select, take } from 'redux-saga/effects';

import type { JournalEntry } from '@/domain/journal/journal';
import {
  computePersonalBest,
  listChangedSpeciesKeys,
  type PersonalBest,
} from '@/domain/journal/personalBests';

import { selectCatchesBySpecies, selectPersonalBest } from './catchSelectors';
import { personalBestsRecomputed } from './personalBestsSlice';
import { selectEntries } from '../journal/journalSelectors';
import { isJournalChange, journalOpened } from '../journal/journalSlice';
import type { RootState } from '../rootReducer';

function recomputeAllSpecies(state: RootState): PersonalBest[] {
  return [...selectCatchesBySpecies(state).values()].map(computePersonalBest);
}

function recomputeSpecies(state: RootState, speciesKeys: string[]): PersonalBest[] {
  return [...selectCatchesBySpecies(state)].map(([speciesKey, catches]) => {
    const previousBest = selectPersonalBest(state, speciesKey);
    return previousBest && !speciesKeys.includes(speciesKey)
      ? previousBest
      : computePersonalBest(catches);
  });
}

/** Recomputes every species when a journal opens, and the affected species after a commit. */
export function* watchPersonalBests(): SagaIterator {
  while (true) {
    const previousEntries: JournalEntry[] = yield select(selectEntries);
    const action: unknown = yield take(isJournalChange);
    const state: RootState = yield select();
    if (journalOpened.match(action)) {
      yield put(personalBestsRecomputed(recomputeAllSpecies(state)));
      continue;
    }
    const speciesKeys = listChangedSpeciesKeys(previousEntries, selectEntries(state));
    if (speciesKeys.length > 0) {
      yield put(personalBestsRecomputed(recomputeSpecies(state, speciesKeys)));
    }
  }
}
