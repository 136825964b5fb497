import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NewRecord } from '@/domain/journal/newRecord';
import type { PersonalBest } from '@/domain/journal/personalBests';

interface PersonalBestsState {
  bests: PersonalBest[];
  /** The record that the banner announces. */
  newRecord: NewRecord | null;
}

const initialState: PersonalBestsState = { bests: [], newRecord: null };

export const personalBestsSlice = createSlice({
  name: 'personalBests',
  initialState,
  reducers: {
    /** Also withdraws the banner, whose catch may have been edited or deleted. */
    personalBestsRecomputed: (_state, action: PayloadAction<PersonalBest[]>) => ({
      bests: action.payload,
      newRecord: null,
    }),
    newRecordChanged(state, action: PayloadAction<NewRecord | null>) {
      state.newRecord = action.payload;
    },
  },
});

export const { personalBestsRecomputed, newRecordChanged } = personalBestsSlice.actions;
