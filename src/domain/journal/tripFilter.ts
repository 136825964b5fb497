import type { WaterType } from './choices';
import type { JournalEntry } from './journal';
import type { Spot } from './records';
import { searchEntries } from './search';
import { getTripDate } from './trips';
import { containsDate, type DateRange, isBounded, UNBOUNDED_DATE_RANGE } from '../time/dateRange';

export interface TripFilter {
  query: string;
  dateRange: DateRange;
  waterTypes: WaterType[];
  spotId: string | null;
}

export const EMPTY_TRIP_FILTER: TripFilter = {
  query: '',
  dateRange: UNBOUNDED_DATE_RANGE,
  waterTypes: [],
  spotId: null,
};

export function isFilterActive({ query, dateRange, waterTypes, spotId }: TripFilter): boolean {
  return query.trim() !== '' || isBounded(dateRange) || waterTypes.length > 0 || spotId !== null;
}

export function filterEntries(
  entries: JournalEntry[],
  spots: Spot[],
  { query, dateRange, waterTypes, spotId }: TripFilter,
): JournalEntry[] {
  const hasDateRange = isBounded(dateRange);
  const filteredEntries = entries.filter(
    ({ trip }) =>
      (spotId === null || trip.spotId === spotId) &&
      (waterTypes.length === 0 || waterTypes.includes(trip.waterType)) &&
      (!hasDateRange || containsDate(dateRange, getTripDate(trip))),
  );
  return searchEntries(filteredEntries, spots, query);
}
