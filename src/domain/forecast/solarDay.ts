import { getTimes } from 'suncalc';

import { getSunAltitude } from './altitude';
import type { SolarDay } from './types';
import type { Coordinates } from '../geo/coordinates';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/durations';
import type { Interval } from '../time/interval';

// Golden hour ends at a geometric altitude of 6°, to which suncalc adds 0.14° of refraction.
const GOLDEN_HOUR_ALTITUDE_DEGREES = 6.14;

// A sun event affects periods that peak up to 2 hours away, and below this latitude it moves by
// less than another hour from one day to the next.
const MAX_STEADY_LATITUDE = 80;
const MIN_MIDNIGHT_DISTANCE_MS = 3 * MS_PER_HOUR;

function createInterval(start: number | null, end: number | null): Interval | null {
  return start === null || end === null ? null : { start, end };
}

/** Returns the solar day whose noon is nearest `timeMs`. */
export function computeSolarDay(timeMs: number, coordinates: Coordinates): SolarDay {
  const times = getTimes(new Date(timeMs), coordinates.lat, coordinates.lon);
  const noon = times.solarNoon.getTime();
  const sunrise = times.sunrise?.getTime() ?? null;
  const sunset = times.sunset?.getTime() ?? null;
  if (times.alwaysDown) {
    const intervals = { daylight: null, goldenMorning: null, goldenEvening: null };
    return { state: 'polarNight', noon, sunrise, sunset, ...intervals };
  }

  const daylight = {
    start: sunrise ?? noon - MS_PER_DAY / 2,
    end: sunset ?? noon + MS_PER_DAY / 2,
  };
  // When the sun never reaches 6°, the two golden hours meet at noon and cover all of daylight.
  const goldenBoundary =
    getSunAltitude(noon, coordinates) < GOLDEN_HOUR_ALTITUDE_DEGREES ? noon : null;
  return {
    state: times.alwaysUp ? 'polarDay' : 'normal',
    noon,
    sunrise,
    sunset,
    daylight,
    goldenMorning: createInterval(daylight.start, times.goldenHourEnd?.getTime() ?? goldenBoundary),
    goldenEvening: createInterval(times.goldenHour?.getTime() ?? goldenBoundary, daylight.end),
  };
}

/** Returns `solarDay`, between its neighbors whenever their sunrise or sunset could affect `day`. */
export function listSolarDaysNear(
  day: Interval,
  solarDay: SolarDay,
  coordinates: Coordinates,
): SolarDay[] {
  const { daylight, noon } = solarDay;
  const midnightDistanceMs = daylight
    ? Math.min(daylight.start - day.start, day.end - daylight.end)
    : 0;
  if (
    midnightDistanceMs > MIN_MIDNIGHT_DISTANCE_MS &&
    Math.abs(coordinates.lat) < MAX_STEADY_LATITUDE
  ) {
    return [solarDay];
  }
  return [
    computeSolarDay(noon - MS_PER_DAY, coordinates),
    solarDay,
    computeSolarDay(noon + MS_PER_DAY, coordinates),
  ];
}
