import { findMoonRisesAndSets } from './moonRiseSet';
import { findMoonTransits } from './moonTransits';
import type { MoonEvent, PeriodKind, SolunarPeriod } from './types';
import type { Coordinates } from '../geo/coordinates';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/durations';
import {
  containsTime,
  createCenteredInterval,
  expandInterval,
  hasOverlap,
  type Interval,
} from '../time/interval';

export const PERIOD_RADIUS_MS: Record<PeriodKind, number> = {
  major: MS_PER_HOUR,
  minor: 30 * MS_PER_MINUTE,
};

function createPeriod(kind: PeriodKind, { cause, timeMs }: MoonEvent): SolunarPeriod {
  return { kind, cause, peak: timeMs, ...createCenteredInterval(timeMs, PERIOD_RADIUS_MS[kind]) };
}

/** Returns the periods whose peak is in `interval`, at their full length and in time order. */
export function findPeriodsPeakingIn(
  interval: Interval,
  coordinates: Coordinates,
): SolunarPeriod[] {
  const transits = findMoonTransits(interval, coordinates);
  const risesAndSets = findMoonRisesAndSets(interval, transits, coordinates);
  return [
    ...transits.map((event) => createPeriod('major', event)),
    ...risesAndSets.map((event) => createPeriod('minor', event)),
  ].sort((first, second) => first.start - second.start);
}

export function findPeriodsOverlapping(
  interval: Interval,
  coordinates: Coordinates,
): SolunarPeriod[] {
  return findPeriodsPeakingIn(expandInterval(interval, PERIOD_RADIUS_MS.major), coordinates).filter(
    (period) => hasOverlap(period, interval),
  );
}

/** Where a major and a minor period overlap at `timeMs`, returns the major one. */
export function findPeriodAt<Period extends SolunarPeriod>(
  periods: Period[],
  timeMs: number,
): Period | null {
  const activePeriods = periods.filter((period) => containsTime(period, timeMs));
  return activePeriods.find((period) => period.kind === 'major') ?? activePeriods[0] ?? null;
}
