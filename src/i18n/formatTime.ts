import moment from 'moment-timezone';

import type { ClockFormat } from '@/domain/journal/choices';
import { MS_PER_MINUTE, roundToMinute } from '@/domain/time/durations';
import type { Interval } from '@/domain/time/interval';

import { t } from '.';
import { joinParts, type ValuePart } from './formatText';

export interface TimeFormat {
  clock: ClockFormat;
  timeZone: string;
}

const MINUTES_PER_HOUR = 60;

function getClockTimePart(timeMs: number, { clock, timeZone }: TimeFormat): ValuePart {
  const time = moment.tz(timeMs, timeZone);
  return clock === 'h24'
    ? { value: time.format('HH:mm'), unit: '' }
    : { value: time.format('h:mm'), unit: time.format('A') };
}

/** Formats a recorded time as the phone's clock showed it, without its seconds. */
export function formatClockTime(timeMs: number, format: TimeFormat): string {
  return joinParts([getClockTimePart(timeMs, format)]);
}

/** Rounds an astronomical event to the nearest minute. */
export function getEventTimePart(timeMs: number, format: TimeFormat): ValuePart {
  return getClockTimePart(roundToMinute(timeMs), format);
}

export function formatEventTime(timeMs: number, format: TimeFormat): string {
  return joinParts([getEventTimePart(timeMs, format)]);
}

/** Writes AM or PM once when both ends share it. */
export function formatEventRange(interval: Interval, format: TimeFormat): string {
  const start = getEventTimePart(interval.start, format);
  const end = getEventTimePart(interval.end, format);
  return t('time.range', {
    start: start.unit === end.unit ? start.value : joinParts([start]),
    end: joinParts([end]),
  });
}

export function formatHour(hourOfDay: number, clock: ClockFormat): string {
  return moment
    .utc(0)
    .hour(hourOfDay)
    .format(clock === 'h24' ? 'HH:mm' : 'h A');
}

export function getDurationParts(durationMs: number): ValuePart[] {
  const totalMinutes = Math.round(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const hourPart = { value: String(hours), unit: t('time.hourUnit') };
  const minutePart = { value: String(minutes), unit: t('time.minuteUnit') };
  if (hours === 0) {
    return [minutePart];
  }
  return minutes === 0 ? [hourPart] : [hourPart, minutePart];
}

export function formatDuration(durationMs: number): string {
  return joinParts(getDurationParts(durationMs));
}

/** Returns, for example, "New York (EDT)". */
export function formatTimeZone(timeZone: string, timeMs: number): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${city} (${moment.tz(timeMs, timeZone).zoneAbbr()})`;
}
