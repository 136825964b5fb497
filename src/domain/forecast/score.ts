import clamp from 'lodash/clamp';

import { SYNODIC_MONTH_DAYS } from './moonPhase';
import type { FishingWindow, PeriodKind, ScoreLabel, ScoreParts } from './types';

export const MAX_SCORE = 100;
export const MAX_SCORE_PARTS: ScoreParts = {
  phase: 40,
  majorOverlap: 30,
  minorOverlap: 15,
  daylight: 15,
};
export const MIN_SCORES: Record<ScoreLabel, number> = {
  poor: 0,
  fair: 30,
  good: 55,
  excellent: 75,
};
export const NOMINAL_PERIOD_COUNT = 4;

export function computePhasePart(phaseAge: number): number {
  return MAX_SCORE_PARTS.phase * Math.abs(Math.cos((2 * Math.PI * phaseAge) / SYNODIC_MONTH_DAYS));
}

export function findTwilightWindow(
  windows: FishingWindow[],
  kind: PeriodKind,
): FishingWindow | undefined {
  return windows.find((window) => window.kind === kind && window.twilight !== null);
}

export function countDaylightWindows(windows: FishingWindow[]): number {
  return Math.min(windows.filter((window) => window.isInDaylight).length, NOMINAL_PERIOD_COUNT);
}

export function computeScoreParts(phaseAge: number, windows: FishingWindow[]): ScoreParts {
  return {
    phase: computePhasePart(phaseAge),
    majorOverlap: findTwilightWindow(windows, 'major') ? MAX_SCORE_PARTS.majorOverlap : 0,
    minorOverlap: findTwilightWindow(windows, 'minor') ? MAX_SCORE_PARTS.minorOverlap : 0,
    daylight: (MAX_SCORE_PARTS.daylight * countDaylightWindows(windows)) / NOMINAL_PERIOD_COUNT,
  };
}

export function sumScoreParts(parts: ScoreParts): number {
  const total = parts.phase + parts.majorOverlap + parts.minorOverlap + parts.daylight;
  return clamp(Math.round(total), 0, MAX_SCORE);
}

/** Returns whole numbers that add up to the score. The daylight part absorbs the rounding. */
export function roundScoreParts(parts: ScoreParts): ScoreParts {
  const phase = Math.round(parts.phase);
  const daylight = sumScoreParts(parts) - phase - parts.majorOverlap - parts.minorOverlap;
  return { ...parts, phase, daylight };
}

export function getScoreLabel(score: number): ScoreLabel {
  if (score >= MIN_SCORES.excellent) {
    return 'excellent';
  }
  if (score >= MIN_SCORES.good) {
    return 'good';
  }
  return score >= MIN_SCORES.fair ? 'fair' : 'poor';
}
