import { getMoonIllumination } from 'suncalc';

import type { MoonPhase, MoonPhaseName } from './types';
import { MS_PER_DAY } from '../time/durations';
import type { Interval } from '../time/interval';

export const SYNODIC_MONTH_DAYS = 29.53;

// Each iteration divides the error by at least 5, which ends below one second.
const SYZYGY_ITERATION_COUNT = 8;

/** A new or a full moon. */
export interface Syzygy {
  phaseName: 'new_moon' | 'full_moon';
  timeMs: number;
}

interface Quarter {
  /** The name of the day on which the quarter begins. */
  firstDayName: MoonPhaseName;
  laterDayName: MoonPhaseName;
}

/** Returns the fraction of the lunar cycle: 0 at new moon and 0.5 at full moon. */
function getCycleFraction(timeMs: number): number {
  return getMoonIllumination(new Date(timeMs)).phase;
}

function getQuarter(timeMs: number): Quarter {
  const cycleFraction = getCycleFraction(timeMs);
  if (cycleFraction < 0.25) {
    return { firstDayName: 'new_moon', laterDayName: 'waxing_crescent' };
  }
  if (cycleFraction < 0.5) {
    return { firstDayName: 'first_quarter', laterDayName: 'waxing_gibbous' };
  }
  if (cycleFraction < 0.75) {
    return { firstDayName: 'full_moon', laterDayName: 'waning_gibbous' };
  }
  return { firstDayName: 'last_quarter', laterDayName: 'waning_crescent' };
}

function getPhaseName(day: Interval): MoonPhaseName {
  const quarter = getQuarter(day.end);
  const beginsOnDay = getQuarter(day.start).firstDayName !== quarter.firstDayName;
  return beginsOnDay ? quarter.firstDayName : quarter.laterDayName;
}

export function computeMoonPhase(day: Interval, localNoonMs: number): MoonPhase {
  const { phase, fraction } = getMoonIllumination(new Date(localNoonMs));
  return {
    phaseAge: phase * SYNODIC_MONTH_DAYS,
    phaseName: getPhaseName(day),
    illumPct: fraction * 100,
  };
}

/** `halfCycleCount` counts from the new moon before `fromMs`: 1 is full, 0 and 2 are new. */
function findSyzygy(fromMs: number, halfCycleCount: number): Syzygy {
  let timeMs = fromMs;
  for (let iteration = 0; iteration < SYZYGY_ITERATION_COUNT; iteration += 1) {
    const difference = halfCycleCount / 2 - getCycleFraction(timeMs);
    timeMs += (difference - Math.round(difference)) * SYNODIC_MONTH_DAYS * MS_PER_DAY;
  }
  return { phaseName: halfCycleCount === 1 ? 'full_moon' : 'new_moon', timeMs: Math.round(timeMs) };
}

export function findNextSyzygy(fromMs: number): Syzygy {
  return findSyzygy(fromMs, Math.ceil(2 * getCycleFraction(fromMs)));
}

export function findNearestSyzygy(timeMs: number): Syzygy {
  return findSyzygy(timeMs, Math.round(2 * getCycleFraction(timeMs)));
}

export function isWaxing(phaseName: MoonPhaseName): boolean {
  return ['new_moon', 'waxing_crescent', 'first_quarter', 'waxing_gibbous'].includes(phaseName);
}
