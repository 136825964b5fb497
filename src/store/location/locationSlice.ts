import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PositionFailure } from './readPosition';
import { journalOpened } from '../journal/journalSlice';

interface LocationState {
  /** `null`, or the id of a deleted spot, selects the last saved coordinates. */
  activeSpotId: string | null;
  /** The read in progress. A result with any other id is obsolete. */
  requestId: string | null;
  lastRequestAtMs: number | null;
  failure: PositionFailure | null;
}

const initialState: LocationState = {
  activeSpotId: null,
  requestId: null,
  lastRequestAtMs: null,
  failure: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    activeSpotChanged(state, action: PayloadAction<string | null>) {
      state.activeSpotId = action.payload;
    },
    positionRequested(state, action: PayloadAction<{ requestId: string; nowMs: number }>) {
      state.requestId = action.payload.requestId;
      state.lastRequestAtMs = action.payload.nowMs;
      state.failure = null;
    },
    positionRequestEnded(state, action: PayloadAction<PositionFailure | null>) {
      state.requestId = null;
      state.failure = action.payload;
    },
    positionFailureDismissed(state) {
      state.failure = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(journalOpened, (state, { payload: journal }) => {
      state.activeSpotId = journal.settings.defaultSpotId;
      state.failure = null;
    }),
});

export const {
  activeSpotChanged,
  positionRequested,
  positionRequestEnded,
  positionFailureDismissed,
} = locationSlice.actions;
