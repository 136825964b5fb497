import moment from 'moment-timezone';

import { MS_PER_MINUTE } from './durations';
import type { Interval } from './interval';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/**
 * Returns a Date whose UTC fields are the wall clock of `timeZone`. Journal-wide scans call this
 * once per record, where constructing a moment would dominate the cost.
 */
function shiftToWallClock(timeMs: number, timeZone: string): Date {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) {
    throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
  }
  return new Date(timeMs - zone.utcOffset(timeMs) * MS_PER_MINUTE);
}

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return shiftToWallClock(timeMs, timeZone).toISOString().slice(0, LOCAL_DATE_FORMAT.length);
}

export function getLocalHour(timeMs: number, timeZone: string): number {
  return shiftToWallClock(timeMs, timeZone).getUTCHours();
}

export function getLocalMinute(timeMs: number, timeZone: string): number {
  return shiftToWallClock(timeMs, timeZone).getUTCMinutes();
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Returns moment's array form of `date`, which skips its string parser. */
function getDateParts(date: LocalDate): [year: number, monthIndex: number, dayOfMonth: number] {
  return [getYear(date), Number(date.slice(5, 7)) - 1, getDayOfMonth(date)];
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(getDateParts(date)).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return moment.utc(getDateParts(toDate)).diff(moment.utc(getDateParts(fromDate)), 'days');
}

/** A wall-clock time that a clock change skips resolves to the instant after the gap. */
export function getTimeOnDate(date: LocalDate, timeZone: string, hour: number, minute = 0): number {
  return moment.tz([...getDateParts(date), hour, minute], timeZone).valueOf();
}

/** Returns local midnight to the next local midnight: 23 to 25 hours. */
export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  return {
    start: getTimeOnDate(date, timeZone, 0),
    end: getTimeOnDate(addDays(date, 1), timeZone, 0),
  };
}

/** Moves `timeMs` by calendar days, keeping its wall-clock time across clock changes. */
export function shiftByDays(timeMs: number, dayCount: number, timeZone: string): number {
  return moment.tz(timeMs, timeZone).add(dayCount, 'days').valueOf();
}

export function replaceDate(timeMs: number, date: LocalDate, timeZone: string): number {
  return shiftByDays(timeMs, countDaysBetween(getLocalDate(timeMs, timeZone), date), timeZone);
}

/** Returns the date of `timeMs` at the hour and minute of `sourceTimeMs`. */
export function replaceTimeOfDay(timeMs: number, sourceTimeMs: number, timeZone: string): number {
  const source = moment.tz(sourceTimeMs, timeZone);
  return getTimeOnDate(getLocalDate(timeMs, timeZone), timeZone, source.hour(), source.minute());
}

export function listDatesInInterval(interval: Interval, timeZone: string): LocalDate[] {
  const firstDate = getLocalDate(interval.start, timeZone);
  const dayCount = countDaysBetween(firstDate, getLocalDate(interval.end - 1, timeZone)) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex));
}
