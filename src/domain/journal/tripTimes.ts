import clamp from 'lodash/clamp';

import type { JournalEntry } from './journal';
import { MAX_TRIP_DURATION_MS, validateTripEnd } from './limits';
import type { Trip } from './records';
import { MS_PER_HOUR, toIsoString } from '../time/durations';
import type { Interval } from '../time/interval';
import { countDaysBetween, getLocalDate, shiftByDays } from '../time/localDate';

const OPEN_TRIP_TIMEOUT_MS = 6 * MS_PER_HOUR;

export interface TripTimes {
  startAtMs: number;
  endAtMs: number | null;
}

/** A valid end follows the start to its new date. An invalid end stays for the user to correct. */
export function moveTripStart(times: TripTimes, startAtMs: number, timeZone: string): TripTimes {
  const { endAtMs } = times;
  if (endAtMs === null || validateTripEnd(times.startAtMs, endAtMs) !== null) {
    return { startAtMs, endAtMs };
  }
  const dayCount = countDaysBetween(
    getLocalDate(times.startAtMs, timeZone),
    getLocalDate(startAtMs, timeZone),
  );
  return { startAtMs, endAtMs: shiftByDays(endAtMs, dayCount, timeZone) };
}

/**
 * Returns the first entry whose range contains `nowMs`, or that has no end and whose start or
 * last catch was within 6 hours.
 */
export function findEntryInProgress(entries: JournalEntry[], nowMs: number): JournalEntry | null {
  const now = toIsoString(nowMs);
  const timeoutStart = toIsoString(nowMs - OPEN_TRIP_TIMEOUT_MS);
  const isRecent = (datetime: string): boolean => timeoutStart <= datetime && datetime <= now;
  const entry = entries.find(({ trip, catches }) =>
    trip.endAt === null
      ? isRecent(trip.startAt) || catches.some(({ caughtAt }) => isRecent(caughtAt))
      : trip.startAt <= now && now < trip.endAt,
  );
  return entry ?? null;
}

export function isInProgress(entry: JournalEntry, nowMs: number): boolean {
  return findEntryInProgress([entry], nowMs) !== null;
}

function getLastActivityMs({ trip, catches }: JournalEntry): number {
  return Date.parse(catches.at(-1)?.caughtAt ?? trip.startAt);
}

export function getDefaultCatchTime(entry: JournalEntry, nowMs: number): number {
  return isInProgress(entry, nowMs) ? nowMs : getLastActivityMs(entry);
}

/** Returns the valid end nearest `timeMs`. */
export function clampTripEnd(trip: Trip, timeMs: number): number {
  const startAtMs = Date.parse(trip.startAt);
  return clamp(timeMs, startAtMs + 1, startAtMs + MAX_TRIP_DURATION_MS);
}

/** A trip without an end runs to now while it is in progress, and otherwise to its last catch. */
export function getTripInterval(entry: JournalEntry, nowMs: number): Interval {
  const { trip } = entry;
  const endMs = trip.endAt === null ? getDefaultCatchTime(entry, nowMs) : Date.parse(trip.endAt);
  return { start: Date.parse(trip.startAt), end: clampTripEnd(trip, endMs) };
}

/** Both ends count as inside. A trip without an end extends to the duration limit. */
export function isWithinTrip(trip: Trip, timeMs: number): boolean {
  const startAtMs = Date.parse(trip.startAt);
  const endAtMs = trip.endAt === null ? startAtMs + MAX_TRIP_DURATION_MS : Date.parse(trip.endAt);
  return startAtMs <= timeMs && timeMs <= endAtMs;
}

/** Moves a time of day to the adjacent date when only that date puts it inside the trip. */
export function alignTimeWithTrip(trip: Trip, timeMs: number): number {
  if (trip.endAt === null) {
    return timeMs;
  }
  const candidates = [0, 1, -1].map((dayCount) => shiftByDays(timeMs, dayCount, trip.timeZone));
  return candidates.find((candidateMs) => isWithinTrip(trip, candidateMs)) ?? timeMs;
}

/** Returns false only when the whole trip and `caughtAtMs` are known to share one date. */
export function needsCatchDate(entry: JournalEntry, caughtAtMs: number, nowMs: number): boolean {
  const hasUnknownEnd = entry.trip.endAt === null && !isInProgress(entry, nowMs);
  const { start, end } = getTripInterval(entry, nowMs);
  const dates = [start, end, caughtAtMs].map((timeMs) => getLocalDate(timeMs, entry.trip.timeZone));
  return hasUnknownEnd || new Set(dates).size > 1;
}
