import max from 'lodash/max';

import { getXAtTime } from '@/components/timeline/timelineGeometry';
import { getSunAltitude, SUN_HORIZON_DEGREES } from '@/domain/forecast/altitude';
import type { Forecast } from '@/domain/forecast/types';
import type { Point } from '@/domain/geo/geometry';
import { getTimeAtFraction, hasOverlap, type Interval } from '@/domain/time/interval';

export const SUN_ARC_HEIGHT = 108;
export const SUN_HORIZON_Y = 76;
export const SUN_HALO_RADIUS = 13;

const HEIGHT_ABOVE_HORIZON = 62;
const DEPTH_BELOW_HORIZON = 19;
// A sun that stays lower than this draws a visibly low arc.
const MIN_SCALE_ALTITUDE_DEGREES = 20;
const DAY_STEP_COUNT = 96;
const GOLDEN_HOUR_STEP_COUNT = 12;

export interface SunArcGeometry {
  curve: Point[];
  goldenSegments: Point[][];
  getSunPoint: (timeMs: number) => Point;
}

function listSampleTimes(interval: Interval, stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getTimeAtFraction(interval, index / stepCount),
  );
}

/** Plots the sun's altitude over the day, compressing the part below the horizon. */
export function computeSunArcGeometry(forecast: Forecast, width: number): SunArcGeometry {
  const { day, solarDay } = forecast;
  const scale = { range: day, width: width - 2 * SUN_HALO_RADIUS };
  const getAltitude = (timeMs: number): number =>
    getSunAltitude(timeMs, forecast) - SUN_HORIZON_DEGREES;
  const sampleTimes = listSampleTimes(day, DAY_STEP_COUNT);
  const scaleAltitude = Math.max(
    max(sampleTimes.map(getAltitude)) ?? 0,
    MIN_SCALE_ALTITUDE_DEGREES,
  );

  function getSunPoint(timeMs: number): Point {
    const height = (HEIGHT_ABOVE_HORIZON * getAltitude(timeMs)) / scaleAltitude;
    const offset = height >= 0 ? height : height / (1 - height / DEPTH_BELOW_HORIZON);
    return { x: SUN_HALO_RADIUS + getXAtTime(scale, timeMs), y: SUN_HORIZON_Y - offset };
  }

  const goldenSegments = [solarDay.goldenMorning, solarDay.goldenEvening]
    .flatMap((golden) => (golden && hasOverlap(golden, day) ? golden : []))
    .map(({ start, end }) => ({ start: Math.max(start, day.start), end: Math.min(end, day.end) }))
    .map((golden) => listSampleTimes(golden, GOLDEN_HOUR_STEP_COUNT).map(getSunPoint));
  return { curve: sampleTimes.map(getSunPoint), goldenSegments, getSunPoint };
}
