import QuickLRU from 'quick-lru';

import { computeForecast } from './computeForecast';
import { findPeriodAt, PERIOD_RADIUS_MS } from './periods';
import { rankWindows } from './ratings';
import type { FishingWindow, Forecast, Observer, PeriodKind } from './types';
import { expandInterval, hasOverlap, type Interval } from '../time/interval';
import { listDatesInInterval, type LocalDate } from '../time/localDate';

const MAX_CACHED_DAY_COUNT = 500;

const forecastsByKey = new QuickLRU<string, Forecast>({ maxSize: MAX_CACHED_DAY_COUNT });

/** Returns the same object for the same arguments while it stays in the cache. */
export function getForecast({ lat, lon, timeZone }: Observer, date: LocalDate): Forecast {
  const key = `${lat}|${lon}|${timeZone}|${date}`;
  let forecast = forecastsByKey.get(key);
  if (forecast === undefined) {
    forecast = computeForecast({ lat, lon, timeZone, date });
    forecastsByKey.set(key, forecast);
  }
  return forecast;
}

export function listForecastsInInterval(observer: Observer, interval: Interval): Forecast[] {
  return listDatesInInterval(interval, observer.timeZone).map((date) =>
    getForecast(observer, date),
  );
}

/** Returns every window that touches `interval`, those of adjacent days included, best first. */
export function listWindowsInInterval(observer: Observer, interval: Interval): FishingWindow[] {
  const peakInterval = expandInterval(interval, PERIOD_RADIUS_MS.major);
  const windows = listForecastsInInterval(observer, peakInterval)
    .flatMap((forecast) => forecast.windows)
    .filter((window) => hasOverlap(window, interval));
  return rankWindows(windows);
}

export function getPeriodKindAt(observer: Observer, timeMs: number): PeriodKind | null {
  const windows = listWindowsInInterval(observer, { start: timeMs, end: timeMs + 1 });
  return findPeriodAt(windows, timeMs)?.kind ?? null;
}
