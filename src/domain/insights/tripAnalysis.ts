import clamp from 'lodash/clamp';

import { findPeriodAt, findPeriodsOverlapping } from '../forecast/periods';
import type { SolunarPeriod } from '../forecast/types';
import type { JournalEntry } from '../journal/journal';
import { getNameKey } from '../journal/names';
import type { Trip } from '../journal/records';
import { getTripDate } from '../journal/trips';
import { MS_PER_HOUR } from '../time/durations';
import type { Interval } from '../time/interval';
import { getLocalHour, getYear } from '../time/localDate';

export const TIME_CATEGORIES = ['major', 'minor', 'other'] as const;
export type TimeCategory = (typeof TIME_CATEGORIES)[number];

export interface CatchAnalysis {
  speciesKey: string;
  hourOfDay: number;
  /** `null` when the catch counts toward no rate: its trip has no end, or it is outside the trip. */
  category: TimeCategory | null;
}

/** Everything that Insights needs from one trip, independent of any filter. */
export interface TripAnalysis {
  trip: Trip;
  year: number;
  /** `null` for a trip without an end. */
  hoursByCategory: Record<TimeCategory, number> | null;
  catches: CatchAnalysis[];
}

function getCategoryAt(periods: SolunarPeriod[], timeMs: number): TimeCategory {
  return findPeriodAt(periods, timeMs)?.kind ?? 'other';
}

function getClosedInterval({ startAt, endAt }: Trip): Interval | null {
  return endAt === null ? null : { start: Date.parse(startAt), end: Date.parse(endAt) };
}

/** Cuts `interval` at every period boundary, and adds each segment to the category at its start. */
function sumHoursByCategory(
  { start, end }: Interval,
  periods: SolunarPeriod[],
): Record<TimeCategory, number> {
  const boundaries = periods
    .flatMap((period) => [clamp(period.start, start, end), clamp(period.end, start, end)])
    .sort((first, second) => first - second);
  const hours = { major: 0, minor: 0, other: 0 };
  let segmentStart = start;
  for (const segmentEnd of [...boundaries, end]) {
    hours[getCategoryAt(periods, segmentStart)] += (segmentEnd - segmentStart) / MS_PER_HOUR;
    segmentStart = segmentEnd;
  }
  return hours;
}

export function analyzeTrip(
  { trip, catches }: JournalEntry,
  periods: SolunarPeriod[],
): TripAnalysis {
  const interval = getClosedInterval(trip);
  return {
    trip,
    year: getYear(getTripDate(trip)),
    hoursByCategory: interval && sumHoursByCategory(interval, periods),
    catches: catches.map(({ species, caughtAt }) => {
      const timeMs = Date.parse(caughtAt);
      const isRated = interval !== null && interval.start <= timeMs && timeMs <= interval.end;
      return {
        speciesKey: getNameKey(species),
        hourOfDay: getLocalHour(timeMs, trip.timeZone),
        category: isRated ? getCategoryAt(periods, timeMs) : null,
      };
    }),
  };
}

export function findTripPeriods(trip: Trip): SolunarPeriod[] {
  const interval = getClosedInterval(trip);
  return interval ? findPeriodsOverlapping(interval, trip) : [];
}
