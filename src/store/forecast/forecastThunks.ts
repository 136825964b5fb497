import { findPeriodAt } from '@/domain/forecast/periods';
import type { SolunarPeriod } from '@/domain/forecast/types';
import type { LocalDate } from '@/domain/time/localDate';

import { selectCursorMs } from './forecastSelectors';
import { cursorMoved, pinnedDateChanged } from './forecastSlice';
import type { AppThunk } from '../AppThunk';
import { selectToday } from '../clock/clockSelectors';

export function showForecastDate(date: LocalDate): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(pinnedDateChanged(date === selectToday(getState()) ? null : date));
  };
}

/** Moves the timeline's cursor, with a haptic when it enters one of `periods`. */
export function moveCursor(cursorMs: number | null, periods: SolunarPeriod[]): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const [previousPeriod, period] = [selectCursorMs(getState()), cursorMs].map((timeMs) =>
      timeMs === null ? null : findPeriodAt(periods, timeMs),
    );
    if (period && period !== previousPeriod) {
      services.haptics.playSelection();
    }
    dispatch(cursorMoved(cursorMs));
  };
}
