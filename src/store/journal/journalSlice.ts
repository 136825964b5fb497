import { createSlice, freeze, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { createEmptyJournal, type Journal } from '@/domain/journal/journal';

export type LoadFailure = 'unreadable' | 'newerVersion';

interface JournalState {
  current: Journal;
  loadFailure: LoadFailure | null;
}

const initialState: JournalState = {
  current: createEmptyJournal({ units: 'metric', clock: 'h24' }),
  loadFailure: null,
};

// Immer skips a frozen object, so this shallow freeze saves it a walk over every record.
function setJournal(_state: unknown, action: PayloadAction<Journal>): JournalState {
  return freeze({ current: freeze(action.payload), loadFailure: null });
}

export const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    /** A whole journal arrived, from storage or from a backup. */
    journalOpened: setJournal,
    journalCommitted: setJournal,
    journalLoadFailed(state, action: PayloadAction<LoadFailure>) {
      state.loadFailure = action.payload;
    },
  },
});

export const { journalOpened, journalCommitted, journalLoadFailed } = journalSlice.actions;
export const isJournalChange = isAnyOf(journalOpened, journalCommitted);
