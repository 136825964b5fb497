import minBy from 'lodash/minBy';

import { findPeriodAt } from './periods';
import type { FishingWindow } from './types';
import { MS_PER_MINUTE, roundToMinute } from '../time/durations';
import type { Interval } from '../time/interval';

export type WindowProgress = 'upcoming' | 'active' | 'finished';

export interface PeriodStatus {
  window: FishingWindow;
  isActive: boolean;
  /** The time until an active window ends, or until an upcoming one starts. */
  countdownMs: number;
}

export function getWindowProgress(window: Interval, timeMs: number): WindowProgress {
  if (timeMs < window.start) {
    return 'upcoming';
  }
  return timeMs < window.end ? 'active' : 'finished';
}

/** Counts whole minutes to the displayed (rounded) `targetMs`, and never reaches zero. */
function getCountdownMs(timeMs: number, targetMs: number): number {
  const minuteCount = Math.ceil((roundToMinute(targetMs) - timeMs) / MS_PER_MINUTE);
  return Math.max(1, minuteCount) * MS_PER_MINUTE;
}

/** Returns the window in progress at `timeMs`, else the next one, else `null`. */
export function getPeriodStatus(windows: FishingWindow[], timeMs: number): PeriodStatus | null {
  const activeWindow = findPeriodAt(windows, timeMs);
  if (activeWindow) {
    const countdownMs = getCountdownMs(timeMs, activeWindow.end);
    return { window: activeWindow, isActive: true, countdownMs };
  }
  const upcomingWindows = windows.filter((window) => window.start > timeMs);
  const nextWindow = minBy(upcomingWindows, (window) => window.start);
  if (nextWindow) {
    const countdownMs = getCountdownMs(timeMs, nextWindow.start);
    return { window: nextWindow, isActive: false, countdownMs };
  }
  return null;
}
