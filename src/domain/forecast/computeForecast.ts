import { computeMoonPhase } from './moonPhase';
import { findPeriodsPeakingIn } from './periods';
import { rankWindows, ratePeriod } from './ratings';
import { computeScoreParts, getScoreLabel, sumScoreParts } from './score';
import { computeSolarDay, listSolarDaysNear } from './solarDay';
import type { Forecast, ForecastInput, PeriodCause, SolunarPeriod } from './types';
import { MS_PER_HOUR } from '../time/durations';
import { containsTime } from '../time/interval';
import { getDayInterval, getTimeOnDate } from '../time/localDate';

const MAX_LOCAL_NOON_OFFSET_MS = 3 * MS_PER_HOUR;

function listPeaks(periods: SolunarPeriod[], cause: PeriodCause): number[] {
  return periods.filter((period) => period.cause === cause).map((period) => period.peak);
}

export function computeForecast({ lat, lon, date, timeZone }: ForecastInput): Forecast {
  const coordinates = { lat, lon };
  const day = getDayInterval(date, timeZone);
  const localNoonMs = getTimeOnDate(date, timeZone, 12);

  const solarDay = computeSolarDay(localNoonMs, coordinates);
  const solarDays = listSolarDaysNear(day, solarDay, coordinates);
  const sunrises = solarDays.flatMap(({ sunrise }) => sunrise ?? []);
  const sunsets = solarDays.flatMap(({ sunset }) => sunset ?? []);

  const moonPhase = computeMoonPhase(day, localNoonMs);
  const periods = findPeriodsPeakingIn(day, coordinates);
  const ratingContext = { coordinates, phaseAge: moonPhase.phaseAge, sunrises, sunsets };
  const windows = rankWindows(periods.map((period) => ratePeriod(period, ratingContext)));
  const scoreParts = computeScoreParts(moonPhase.phaseAge, windows);
  const score = sumScoreParts(scoreParts);

  return {
    lat,
    lon,
    date,
    timeZone,
    day,
    solarDay,
    isDistantLocation: Math.abs(solarDay.noon - localNoonMs) > MAX_LOCAL_NOON_OFFSET_MS,
    sunrises: sunrises.filter((timeMs) => containsTime(day, timeMs)),
    sunsets: sunsets.filter((timeMs) => containsTime(day, timeMs)),
    moonrises: listPeaks(periods, 'moonrise'),
    moonsets: listPeaks(periods, 'moonset'),
    ...moonPhase,
    scoreParts,
    score,
    label: getScoreLabel(score),
    windows,
  };
}
