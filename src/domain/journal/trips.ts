import type { WaterType } from './choices';
import type { Journal, JournalEntry } from './journal';
import { listCatchPhotos } from './photos';
import type { CatchRecord, DraftPhoto, Trip } from './records';
import { memoizeByReference } from '../cache/memoizeByReference';
import { getForecast } from '../forecast/forecastCache';
import type { Observer } from '../forecast/types';
import { toIsoString } from '../time/durations';
import { countDaysBetween, getLocalDate, shiftByDays } from '../time/localDate';

export type TripForecastFields = Pick<Trip, 'moonPhaseName' | 'moonIllumPct' | 'biteScore'>;

interface NewTripOptions {
  id: string;
  spotId: string | null;
  observer: Observer;
  waterType: WaterType;
  startAtMs: number;
  nowMs: number;
}

/** Returns the date on which the trip started, in its own time zone. */
export const getTripDate = memoizeByReference((trip: Trip) =>
  getLocalDate(Date.parse(trip.startAt), trip.timeZone),
);

export function computeTripForecastFields(
  observer: Observer,
  startAtMs: number,
): TripForecastFields {
  const forecast = getForecast(observer, getLocalDate(startAtMs, observer.timeZone));
  return {
    moonPhaseName: forecast.phaseName,
    moonIllumPct: Math.round(forecast.illumPct),
    biteScore: forecast.score,
  };
}

export function createTrip({ observer, startAtMs, nowMs, ...fields }: NewTripOptions): Trip {
  return {
    ...fields,
    lat: observer.lat,
    lon: observer.lon,
    timeZone: observer.timeZone,
    startAt: toIsoString(startAtMs),
    endAt: null,
    weather: null,
    airTempC: null,
    waterTempC: null,
    clarity: null,
    windSpeedKmh: null,
    windDir: null,
    tide: null,
    current: null,
    pressureHpa: null,
    pressureTrend: null,
    cloudCoverPct: null,
    ...computeTripForecastFields(observer, startAtMs),
    notes: null,
    createdAt: toIsoString(nowMs),
    updatedAt: toIsoString(nowMs),
  };
}

function findEntry(journal: Journal, tripId: string): JournalEntry | undefined {
  return journal.entries.find((entry) => entry.trip.id === tripId);
}

export function updateEntry(
  journal: Journal,
  tripId: string,
  buildEntry: (entry: JournalEntry) => JournalEntry,
): Journal {
  const target = findEntry(journal, tripId);
  if (target === undefined) {
    throw new Error(`tripId "${tripId}" is not in the journal`);
  }
  const entries = journal.entries.map((entry) => (entry === target ? buildEntry(entry) : entry));
  return { ...journal, entries };
}

/** Moves the catches by as many calendar days as the trip's start moved. */
function shiftCatches(entry: JournalEntry, editedTrip: Trip): CatchRecord[] {
  const dayCount = countDaysBetween(getTripDate(entry.trip), getTripDate(editedTrip));
  if (dayCount === 0) {
    return entry.catches;
  }
  return entry.catches.map((catchRecord) => {
    const caughtAtMs = shiftByDays(Date.parse(catchRecord.caughtAt), dayCount, editedTrip.timeZone);
    return { ...catchRecord, caughtAt: toIsoString(caughtAtMs) };
  });
}

/** Adds or replaces `trip` and its own photos. Its catches and their photos stay. */
export function putTrip(journal: Journal, trip: Trip, draftPhotos: DraftPhoto[]): Journal {
  const photos = draftPhotos.map((photo) => ({ ...photo, tripId: trip.id }));
  if (findEntry(journal, trip.id) === undefined) {
    return { ...journal, entries: journal.entries.concat({ trip, catches: [], photos }) };
  }
  return updateEntry(journal, trip.id, (entry) => ({
    trip,
    catches: shiftCatches(entry, trip),
    photos: [...photos, ...listCatchPhotos(entry)],
  }));
}

export function removeTrip(journal: Journal, tripId: string): Journal {
  return { ...journal, entries: journal.entries.filter((entry) => entry.trip.id !== tripId) };
}

export function sortNewestFirst(entries: JournalEntry[]): JournalEntry[] {
  return [...entries].sort(({ trip: first }, { trip: second }) => {
    const isFirstNewer =
      first.startAt === second.startAt ? first.id > second.id : first.startAt > second.startAt;
    return isFirstNewer ? -1 : 1;
  });
}
