import type { LocalDate } from '@/domain/time/localDate';

import { selectNowMs, selectToday } from '../clock/clockSelectors';
import type { RootState } from '../rootReducer';

export function selectViewedDate(state: RootState): LocalDate {
  return state.forecast.pinnedDate ?? selectToday(state);
}

export function selectCursorMs(state: RootState): number | null {
  return state.forecast.cursorMs;
}

/** The current time while the forecast shows today, and otherwise `null`. */
export function selectViewedNowMs(state: RootState): number | null {
  return selectViewedDate(state) === selectToday(state) ? selectNowMs(state) : null;
}

/** The time that the sky and the sun arc show. */
export function selectFocusedTimeMs(state: RootState): number | null {
  return selectCursorMs(state) ?? selectViewedNowMs(state);
}
