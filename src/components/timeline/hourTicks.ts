import range from 'lodash/range';

import { floorToMinute, HOURS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/durations';
import { expandInterval, getDurationMs, type Interval } from '@/domain/time/interval';
import { getLocalHour, getLocalMinute } from '@/domain/time/localDate';

import { getXAtTime, type TimelineScale } from './timelineGeometry';

// Every time zone's offset is a multiple of 15 minutes.
const QUARTER_HOUR_MS = 15 * MS_PER_MINUTE;
const HOUR_STEPS = [1, 2, 3, 6, 12];
const MIN_LABEL_SPACING = 58;
const MIN_PADDED_DURATION_MS = 4 * MS_PER_HOUR;
const MIN_PADDING_MS = 20 * MS_PER_MINUTE;

export interface HourTick {
  timeMs: number;
  hourOfDay: number;
  x: number;
  isLabelled: boolean;
}

/** Returns a tick for each whole local hour, so a clock change skips or repeats one. */
export function listHourTicks(scale: TimelineScale, timeZone: string): HourTick[] {
  const hourWidth = (scale.width * MS_PER_HOUR) / getDurationMs(scale.range);
  const labelStep =
    HOUR_STEPS.find((step) => step * hourWidth >= MIN_LABEL_SPACING) ?? HOURS_PER_DAY;
  const firstMs = Math.ceil(scale.range.start / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  return range(firstMs, scale.range.end + 1, QUARTER_HOUR_MS)
    .filter((timeMs) => getLocalMinute(timeMs, timeZone) === 0)
    .map((timeMs) => {
      const hourOfDay = getLocalHour(timeMs, timeZone);
      return {
        timeMs,
        hourOfDay,
        x: getXAtTime(scale, timeMs),
        isLabelled: hourOfDay % labelStep === 0,
      };
    });
}

function floorToLocalHour(timeMs: number, timeZone: string): number {
  return floorToMinute(timeMs) - getLocalMinute(timeMs, timeZone) * MS_PER_MINUTE;
}

/** Widens a trip's interval to whole hours, with enough context around a short trip. */
export function padToWholeHours(interval: Interval, timeZone: string): Interval {
  const paddingMs = Math.max(
    MIN_PADDING_MS,
    (MIN_PADDED_DURATION_MS - getDurationMs(interval)) / 2,
  );
  const { start, end } = expandInterval(interval, paddingMs);
  return {
    start: floorToLocalHour(start, timeZone),
    end: floorToLocalHour(end, timeZone) + MS_PER_HOUR,
  };
}
