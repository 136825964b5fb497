import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { getMoonLimbAltitude } from '@/domain/forecast/altitude';
import { listForecastsInInterval, listWindowsInInterval } from '@/domain/forecast/forecastCache';
import { getSkyLight, type SkyLight } from '@/domain/forecast/skyLight';
import type { FishingWindow, Observer, SunEventName } from '@/domain/forecast/types';
import type { Point } from '@/domain/geo/geometry';
import { MS_PER_MINUTE } from '@/domain/time/durations';
import {
  containsTime,
  getDurationMs,
  getFractionAtTime,
  getTimeAtFraction,
  type Interval,
} from '@/domain/time/interval';
import { MIN_TOUCH_SIZE } from '@/theme';

export const MARKER_ROW_HEIGHT = 26;
export const PLOT_HEIGHT = 104;

const HORIZON_Y = 48;
const CURVE_AMPLITUDE = 40;
const MAX_MOON_DECLINATION_DEGREES = 30;
const SAMPLE_STEP_MS = 15 * MS_PER_MINUTE;
const MIN_SAMPLE_COUNT = 24;

export interface PeriodBar {
  window: FishingWindow;
  x: number;
  width: number;
  /** The peak's point on the moon's curve, or `null` when it is outside the range. */
  peak: Point | null;
  /** The edge of the chart past which the period continues. */
  overflowEdge: 'left' | 'right' | null;
  touchTarget: { left: number; width: number };
}

export interface TimelineGeometry {
  range: Interval;
  width: number;
  horizonY: number;
  moonCurve: Point[];
  skyStops: (SkyLight & { offset: number })[];
  sunMarks: { event: SunEventName; x: number }[];
  /** In time order. */
  bars: PeriodBar[];
}

export type TimelineScale = Pick<TimelineGeometry, 'range' | 'width'>;

export function getXAtTime({ range, width }: TimelineScale, timeMs: number): number {
  return clamp(getFractionAtTime(range, timeMs), 0, 1) * width;
}

/** Returns a whole minute inside the range, for any `x`. */
export function getTimeAtX({ range, width }: TimelineScale, x: number): number {
  const minuteCount = Math.round(((x / width) * getDurationMs(range)) / MS_PER_MINUTE);
  return clamp(range.start + minuteCount * MS_PER_MINUTE, range.start, range.end - MS_PER_MINUTE);
}

/** Returns the left edge of a box centered on `centerX`, moved to stay inside the chart. */
export function getClampedLeft(centerX: number, boxWidth: number, chartWidth: number): number {
  return clamp(centerX - boxWidth / 2, 0, chartWidth - boxWidth);
}

/** Where touch targets overlap, the bar whose center is nearest wins. */
export function findBarAtX(bars: PeriodBar[], x: number): PeriodBar | undefined {
  const hitBars = bars.filter(({ touchTarget: { left, width } }) => left <= x && x <= left + width);
  return minBy(hitBars, (bar) => Math.abs(bar.x + bar.width / 2 - x));
}

/** Scales by the highest altitude that the moon ever reaches at the observer's latitude. */
function getMoonPoint(scale: TimelineScale, observer: Observer, timeMs: number): Point {
  const maxAltitude = Math.min(90, 90 - Math.abs(observer.lat) + MAX_MOON_DECLINATION_DEGREES);
  return {
    x: getXAtTime(scale, timeMs),
    y: HORIZON_Y - (CURVE_AMPLITUDE * getMoonLimbAltitude(timeMs, observer)) / maxAltitude,
  };
}

function getOverflowEdge(window: Interval, range: Interval): PeriodBar['overflowEdge'] {
  if (window.start < range.start) {
    return 'left';
  }
  return window.end > range.end ? 'right' : null;
}

function computeBar(scale: TimelineScale, observer: Observer, window: FishingWindow): PeriodBar {
  const x = getXAtTime(scale, window.start);
  const width = getXAtTime(scale, window.end) - x;
  const targetWidth = Math.max(width, MIN_TOUCH_SIZE);
  return {
    window,
    x,
    width,
    peak: containsTime(scale.range, window.peak)
      ? getMoonPoint(scale, observer, window.peak)
      : null,
    overflowEdge: getOverflowEdge(window, scale.range),
    touchTarget: {
      left: getClampedLeft(x + width / 2, targetWidth, scale.width),
      width: targetWidth,
    },
  };
}

function listSunMarks(scale: TimelineScale, observer: Observer): TimelineGeometry['sunMarks'] {
  const listMarks = (event: SunEventName, times: number[]): TimelineGeometry['sunMarks'] =>
    times
      .filter((timeMs) => containsTime(scale.range, timeMs))
      .map((timeMs) => ({ event, x: getXAtTime(scale, timeMs) }));
  return listForecastsInInterval(observer, scale.range).flatMap(({ sunrises, sunsets }) => [
    ...listMarks('sunrise', sunrises),
    ...listMarks('sunset', sunsets),
  ]);
}

export function computeTimelineGeometry(
  observer: Observer,
  range: Interval,
  width: number,
): TimelineGeometry {
  const scale = { range, width };
  const stepCount = Math.max(MIN_SAMPLE_COUNT, Math.ceil(getDurationMs(range) / SAMPLE_STEP_MS));
  const offsets = Array.from({ length: stepCount + 1 }, (_, index) => index / stepCount);
  const windows = sortBy(listWindowsInInterval(observer, range), 'start');
  return {
    ...scale,
    horizonY: HORIZON_Y,
    moonCurve: offsets.map((offset) =>
      getMoonPoint(scale, observer, getTimeAtFraction(range, offset)),
    ),
    skyStops: offsets.map((offset) => ({
      offset,
      ...getSkyLight(getTimeAtFraction(range, offset), observer),
    })),
    sunMarks: listSunMarks(scale, observer),
    bars: windows.map((window) => computeBar(scale, observer, window)),
  };
}
