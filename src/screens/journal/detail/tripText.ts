import compact from 'lodash/compact';

import type { JournalEntry } from '@/domain/journal/journal';
import type { Trip } from '@/domain/journal/records';
import { getTripDate } from '@/domain/journal/trips';
import { getLocalDate } from '@/domain/time/localDate';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { formatClockTime, type TimeFormat } from '@/i18n/formatTime';

/** Adds the weekday to a time that is not on the trip's first day. */
export function formatTimeInTrip(datetime: string, trip: Trip, timeFormat: TimeFormat): string {
  const timeMs = Date.parse(datetime);
  const date = getLocalDate(timeMs, trip.timeZone);
  const time = formatClockTime(timeMs, timeFormat);
  return date === getTripDate(trip) ? time : `${formatDate(date, 'weekday')} ${time}`;
}

export function formatTripTimes(trip: Trip, timeFormat: TimeFormat): string {
  const start = formatTimeInTrip(trip.startAt, trip, timeFormat);
  return trip.endAt === null
    ? t('trip.since', { time: start })
    : t('time.range', { start, end: formatTimeInTrip(trip.endAt, trip, timeFormat) });
}

export function formatDeleteMessage({ catches, photos }: JournalEntry): string {
  const [first, second] = compact([
    catches.length > 0 && t('counts.catches', { count: catches.length }),
    photos.length > 0 && t('counts.photos', { count: photos.length }),
  ]);
  if (first === undefined) {
    return t('editor.cannotUndo');
  }
  return t('trip.deleteMessage', { contents: second ? t('pair', { first, second }) : first });
}
