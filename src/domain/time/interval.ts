/** A half-open range of epoch milliseconds: `start` is included and `end` is not. */
export interface Interval {
  start: number;
  end: number;
}

export function containsTime(interval: Interval, timeMs: number): boolean {
  return interval.start <= timeMs && timeMs < interval.end;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function createCenteredInterval(centerMs: number, radiusMs: number): Interval {
  return { start: centerMs - radiusMs, end: centerMs + radiusMs };
}

export function expandInterval(interval: Interval, marginMs: number): Interval {
  return { start: interval.start - marginMs, end: interval.end + marginMs };
}

export function getDurationMs(interval: Interval): number {
  return interval.end - interval.start;
}

/** Returns 0 at `interval.start` and 1 at `interval.end`, without clamping. */
export function getFractionAtTime(interval: Interval, timeMs: number): number {
  return (timeMs - interval.start) / getDurationMs(interval);
}

export function getTimeAtFraction(interval: Interval, fraction: number): number {
  return interval.start + fraction * getDurationMs(interval);
}
