import { isSunUp } from './altitude';
import { computePhasePart } from './score';
import type { FishingWindow, PeriodKind, SolunarPeriod, SunEventName } from './types';
import type { Coordinates } from '../geo/coordinates';
import { MS_PER_HOUR } from '../time/durations';
import { createCenteredInterval, hasOverlap } from '../time/interval';

export const BASE_RATINGS: Record<PeriodKind, number> = { major: 3, minor: 2 };
export const MAX_RATING = 5;

const TWILIGHT_RADIUS_MS = MS_PER_HOUR;
const MIN_PHASE_PART_FOR_BONUS = 30;

interface RatingContext {
  coordinates: Coordinates;
  phaseAge: number;
  /** Includes the adjacent days' events, whose twilight can reach a period of this day. */
  sunrises: number[];
  sunsets: number[];
}

function findTwilight(period: SolunarPeriod, context: RatingContext): SunEventName | null {
  const isNearPeriod = (timeMs: number): boolean =>
    hasOverlap(period, createCenteredInterval(timeMs, TWILIGHT_RADIUS_MS));
  if (context.sunrises.some(isNearPeriod)) {
    return 'sunrise';
  }
  return context.sunsets.some(isNearPeriod) ? 'sunset' : null;
}

export function ratePeriod(period: SolunarPeriod, context: RatingContext): FishingWindow {
  const twilight = findTwilight(period, context);
  const hasPhaseBonus = computePhasePart(context.phaseAge) >= MIN_PHASE_PART_FOR_BONUS;
  return {
    ...period,
    rating: BASE_RATINGS[period.kind] + (twilight ? 1 : 0) + (hasPhaseBonus ? 1 : 0),
    twilight,
    hasPhaseBonus,
    isInDaylight: isSunUp(period.peak, context.coordinates),
  };
}

export function rankWindows(windows: FishingWindow[]): FishingWindow[] {
  return [...windows].sort(
    (first, second) => second.rating - first.rating || first.start - second.start,
  );
}
