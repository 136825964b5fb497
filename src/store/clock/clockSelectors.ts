import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getLocalDate } from '@/domain/time/localDate';

import type { RootState } from '../rootReducer';

export const selectNowMs = (state: RootState): number => state.clock.nowMs;
export const selectTimeZone = (state: RootState): string => state.clock.timeZone;
export const selectToday = createSelector([selectNowMs, selectTimeZone], getLocalDate, {
  memoize: lruMemoize,
});
