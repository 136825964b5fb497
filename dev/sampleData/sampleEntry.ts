import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import moment from 'moment-timezone';

import { getForecast } from '@/domain/forecast/forecastCache';
import { findPeriodAt } from '@/domain/forecast/periods';
import { CLARITY_LEVELS, COMPASS_POINTS, PRESSURE_TRENDS } from '@/domain/journal/choices';
import type { JournalEntry } from '@/domain/journal/journal';
import type { CatchRecord, Spot, Trip } from '@/domain/journal/records';
import { createTrip, getTripDate } from '@/domain/journal/trips';
import { floorToMinute, MS_PER_MINUTE, toIsoString } from '@/domain/time/durations';
import { getTimeOnDate, type LocalDate } from '@/domain/time/localDate';
import { convertToMetric, type Unit } from '@/domain/units/units';

import type { Random } from './random';
import type { SampleSpecies } from './species';

export const SAMPLE_TIME_ZONE = 'America/New_York';

const TRIP_NOTES = [
  'Bait was stacked on the first drop-off. Everything came on a slow retrieve.',
  'Quiet for the first hour, then the wind turned and they switched on.',
  'Worked the rocks on the north side. Lost a good one at the net.',
  'Water was up after the rain. The seam below the bridge held the most fish.',
  null,
];
const CATCH_NOTES = [
  'Hit on the outside weed edge just as the wind picked up.',
  'Followed twice, then took it on the pause.',
  null,
  null,
];
const SKIES = [
  { weather: 'clear', cloudCoverPct: 5 },
  { weather: 'partly_cloudy', cloudCoverPct: 40 },
  { weather: 'overcast', cloudCoverPct: 90 },
] as const;

interface EntryOptions {
  spot: Spot;
  date: LocalDate;
  catchCount: number;
  species: SampleSpecies[];
}

/** Returns the metric value of a reading that is a whole number in `unit`. */
function convertReading(value: number, unit: Unit): number {
  return round(convertToMetric(Math.round(value), unit), 3);
}

function generateConditions(date: LocalDate, random: Random): Partial<Trip> {
  const summerFraction =
    (1 - Math.cos((2 * Math.PI * (moment.utc(date).dayOfYear() - 25)) / 365)) / 2;
  return {
    ...random.pickItem(SKIES),
    airTempC: convertReading(30 + 44 * summerFraction + random.getNumber(-4, 4), 'fahrenheit'),
    waterTempC: convertReading(35 + 38 * summerFraction, 'fahrenheit'),
    clarity: random.pickItem(CLARITY_LEVELS),
    windSpeedKmh: convertReading(random.getNumber(2, 14), 'milePerHour'),
    windDir: random.pickItem(COMPASS_POINTS),
    pressureHpa: random.getInteger(1002, 1026),
    pressureTrend: random.pickItem(PRESSURE_TRENDS),
  };
}

function generateCatch(
  trip: Trip,
  endAtMs: number,
  species: SampleSpecies,
  random: Random,
): CatchRecord {
  const { windows } = getForecast(trip, getTripDate(trip));
  // Keeping the better of two random times makes fish more likely during periods.
  const candidateTimes = times(2, () =>
    floorToMinute(random.getNumber(Date.parse(trip.startAt), endAtMs)),
  );
  const caughtAtMs =
    maxBy(candidateTimes, (timeMs) => findPeriodAt(windows, timeMs)?.rating ?? 0) ?? endAtMs;
  const sizeFactor = random.getNumber(0.75, 1.05) + random.getNumber(0, 0.25);
  return {
    id: random.createId(),
    tripId: trip.id,
    species: species.name,
    weightKg: random.getBoolean(0.9) ? round(species.typicalWeightKg * sizeFactor ** 3, 3) : null,
    lengthCm: convertReading((species.typicalLengthCm * sizeFactor) / 2.54, 'inch'),
    technique: random.pickItem(species.techniques),
    depthM: convertReading(random.getNumber(3, 22), 'foot'),
    caughtAt: toIsoString(caughtAtMs),
    released: random.getBoolean(0.88),
    photoId: null,
    notes: random.pickItem(CATCH_NOTES),
  };
}

/** Generates a trip whose score and periods come from the real forecast engine. */
export function generateEntry(
  { spot, date, catchCount, species }: EntryOptions,
  random: Random,
): JournalEntry {
  const startHour = random.pickItem([5, 6, 6, 7, 9, 13, 15, 16, 18]);
  const startAtMs = getTimeOnDate(date, SAMPLE_TIME_ZONE, startHour, 15 * random.getInteger(0, 3));
  const endAtMs = startAtMs + random.getInteger(18, 38) * 10 * MS_PER_MINUTE;
  const observer = { ...spot, timeZone: SAMPLE_TIME_ZONE };
  const trip: Trip = {
    ...createTrip({
      id: random.createId(),
      spotId: spot.id,
      observer,
      waterType: spot.waterType,
      startAtMs,
      nowMs: endAtMs,
    }),
    ...generateConditions(date, random),
    endAt: toIsoString(endAtMs),
    current: spot.waterType === 'river' ? 'moderate' : null,
    notes: random.pickItem(TRIP_NOTES),
  };
  const catches = times(catchCount, () =>
    generateCatch(trip, endAtMs, random.pickItem(species), random),
  );
  return { trip, catches: sortBy(catches, 'caughtAt'), photos: [] };
}
