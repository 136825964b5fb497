import orderBy from 'lodash/orderBy';

import { getForecast } from './forecastCache';
import type { Forecast, Observer } from './types';
import { type CalendarMonth, getMonth, listDatesInMonth } from '../time/calendarMonth';
import type { LocalDate } from '../time/localDate';

const BEST_DAY_COUNT = 3;

/** Returns the days of `month`, starting at `today` when it is the current month. */
export function listPlanningDays(
  observer: Observer,
  month: CalendarMonth,
  today: LocalDate,
): Forecast[] {
  return listDatesInMonth(month)
    .filter((date) => month !== getMonth(today) || date >= today)
    .map((date) => getForecast(observer, date));
}

/** Returns the highest scores first. Of two equal days, the earlier ranks higher. */
export function rankBestDays(forecasts: Forecast[]): Forecast[] {
  return orderBy(forecasts, ['score', 'date'], ['desc', 'asc']).slice(0, BEST_DAY_COUNT);
}
