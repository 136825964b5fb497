import chunk from 'lodash/chunk';
import moment from 'moment-timezone';

import { DAYS_PER_WEEK } from './durations';
import { addDays, countDaysBetween, type LocalDate } from './localDate';

/** A month as `YYYY-MM`. String order is month order. */
export type CalendarMonth = string;

const MONTH_FORMAT = 'YYYY-MM';

export function getMonth(date: LocalDate): CalendarMonth {
  return date.slice(0, MONTH_FORMAT.length);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return moment.utc(month, MONTH_FORMAT).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function listDatesInMonth(month: CalendarMonth): LocalDate[] {
  const dayCount = moment.utc(month, MONTH_FORMAT).daysInMonth();
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(`${month}-01`, dayIndex));
}

/** Returns rows of seven cells, `null` outside `month`. `firstWeekday` is 0 for Sunday. */
export function buildMonthGrid(month: CalendarMonth, firstWeekday: number): (LocalDate | null)[][] {
  const dates = listDatesInMonth(month);
  const weekday = moment.utc(month, MONTH_FORMAT).day();
  const leadingCellCount = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const rowCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);
  const cells = Array.from(
    { length: rowCount * DAYS_PER_WEEK },
    (_, cellIndex) => dates[cellIndex - leadingCellCount] ?? null,
  );
  return chunk(cells, DAYS_PER_WEEK);
}

/** Returns the seven-day page that contains `date`, with pages counted from `today`. */
export function listOutlookDates(date: LocalDate, today: LocalDate): LocalDate[] {
  const pageIndex = Math.floor(countDaysBetween(today, date) / DAYS_PER_WEEK);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    addDays(today, pageIndex * DAYS_PER_WEEK + dayIndex),
  );
}
