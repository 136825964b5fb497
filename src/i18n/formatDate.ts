import moment from 'moment-timezone';

import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { type DateRange, findMatchingPreset } from '@/domain/time/dateRange';
import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { getYear, type LocalDate } from '@/domain/time/localDate';

import { t } from '.';

const DATE_PATTERNS = {
  weekday: 'ddd',
  weekdayAndDay: 'ddd D',
  monthAndDay: 'MMM D',
  short: 'ddd, MMM D',
  withYear: 'MMM D, YYYY',
  spoken: 'dddd, MMMM D',
  monthName: 'MMMM',
  monthAndYear: 'MMMM YYYY',
  shortMonthAndYear: 'MMM YYYY',
};

export function formatDate(
  date: LocalDate | CalendarMonth,
  style: keyof typeof DATE_PATTERNS,
): string {
  return moment.utc(date).format(DATE_PATTERNS[style]);
}

/** Shows the weekday within the current year, and the year outside it. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'short' : 'withYear');
}

export function listWeekdayInitials(firstWeekday: number): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    moment.weekdays((firstWeekday + index) % DAYS_PER_WEEK).charAt(0),
  );
}

/** Returns `null` for a range that is open at both ends. */
export function formatDateRange(range: DateRange, today: LocalDate): string | null {
  const preset = findMatchingPreset(range, today);
  if (preset) {
    return t(`journal.filter.presets.${preset}`);
  }
  const [from, to] = [range.fromDate, range.toDate].map(
    (date) =>
      date && formatDate(date, getYear(date) === getYear(today) ? 'monthAndDay' : 'withYear'),
  );
  if (from && to) {
    return from === to ? from : t('time.range', { start: from, end: to });
  }
  if (from) {
    return t('journal.filter.since', { date: from });
  }
  return to ? t('journal.filter.until', { date: to }) : null;
}
