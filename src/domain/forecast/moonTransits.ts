import { getMoonPosition } from 'suncalc';

import { getMoonAltitude } from './altitude';
import type { MoonEvent } from './types';
import { type Coordinates, toRadians } from '../geo/coordinates';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/durations';
import { containsTime, expandInterval, getTimeAtFraction, type Interval } from '../time/interval';

const GRID_STEP_MS = 5 * MS_PER_MINUTE;
const MEAN_TRANSIT_SPACING_MS = 12.42 * MS_PER_HOUR;
const MAX_ESTIMATE_ERROR_MS = MS_PER_HOUR;

// Nearer the poles, the change in declination can move an extremum by hours or remove it.
const MAX_ESTIMATE_LATITUDE = 80;

/** The moon's altitude at `timeMs` and one grid step to either side. */
interface GridSample {
  timeMs: number;
  previous: number;
  current: number;
  next: number;
}

function sampleGrid(approximateTimeMs: number, coordinates: Coordinates): GridSample {
  const timeMs = Math.round(approximateTimeMs / GRID_STEP_MS) * GRID_STEP_MS;
  return {
    timeMs,
    previous: getMoonAltitude(timeMs - GRID_STEP_MS, coordinates),
    current: getMoonAltitude(timeMs, coordinates),
    next: getMoonAltitude(timeMs + GRID_STEP_MS, coordinates),
  };
}

function stepForward(sample: GridSample, coordinates: Coordinates): GridSample {
  const timeMs = sample.timeMs + GRID_STEP_MS;
  const next = getMoonAltitude(timeMs + GRID_STEP_MS, coordinates);
  return { timeMs, previous: sample.current, current: sample.next, next };
}

function stepBackward(sample: GridSample, coordinates: Coordinates): GridSample {
  const timeMs = sample.timeMs - GRID_STEP_MS;
  const previous = getMoonAltitude(timeMs - GRID_STEP_MS, coordinates);
  return { timeMs, previous, current: sample.previous, next: sample.current };
}

function isExtremum({ previous, current, next }: GridSample): boolean {
  return (current > previous && current >= next) || (current < previous && current <= next);
}

/** Returns the vertex of the parabola through the three altitudes. */
function refineExtremum({ timeMs, previous, current, next }: GridSample): MoonEvent {
  const curvature = previous - 2 * current + next;
  const offsetSteps = (previous - next) / (2 * curvature);
  return {
    cause: curvature < 0 ? 'upperTransit' : 'lowerTransit',
    timeMs: Math.round(timeMs + offsetSteps * GRID_STEP_MS),
  };
}

/** Walks the grid from `estimateMs` to the maximum (`sign` 1) or the minimum (`sign` -1). */
function walkToExtremum(estimateMs: number, sign: 1 | -1, coordinates: Coordinates): MoonEvent {
  let sample = sampleGrid(estimateMs, coordinates);
  while (sign * sample.next > sign * sample.current) {
    sample = stepForward(sample, coordinates);
  }
  while (sign * sample.previous > sign * sample.current) {
    sample = stepBackward(sample, coordinates);
  }
  return refineExtremum(sample);
}

/** Estimates the upper transit nearest `timeMs` from the moon's hour angle. */
function estimateUpperTransit(timeMs: number, { lat, lon }: Coordinates): number {
  const position = getMoonPosition(new Date(timeMs), lat, lon);
  const altitude = toRadians(position.altitude);
  const azimuth = toRadians(position.azimuth);
  const latitude = toRadians(lat);
  const hourAngle = Math.atan2(
    -Math.sin(azimuth),
    Math.cos(latitude) * Math.tan(altitude) - Math.sin(latitude) * Math.cos(azimuth),
  );
  return timeMs - (hourAngle / Math.PI) * MEAN_TRANSIT_SPACING_MS;
}

/** Finds the transits in `interval` by sampling the whole 5-minute grid. */
export function scanMoonTransits(interval: Interval, coordinates: Coordinates): MoonEvent[] {
  const transits: MoonEvent[] = [];
  let sample = sampleGrid(interval.start, coordinates);
  while (sample.timeMs < interval.end + GRID_STEP_MS) {
    if (isExtremum(sample)) {
      transits.push(refineExtremum(sample));
    }
    sample = stepForward(sample, coordinates);
  }
  return transits.filter(({ timeMs }) => containsTime(interval, timeMs));
}

/** Returns the result of `scanMoonTransits`, sampling the grid only near each estimated transit. */
export function findMoonTransits(interval: Interval, coordinates: Coordinates): MoonEvent[] {
  if (Math.abs(coordinates.lat) > MAX_ESTIMATE_LATITUDE) {
    return scanMoonTransits(interval, coordinates);
  }
  const upperTransitMs = estimateUpperTransit(getTimeAtFraction(interval, 0.5), coordinates);
  const { start, end } = expandInterval(interval, MAX_ESTIMATE_ERROR_MS);
  const firstIndex = Math.ceil((start - upperTransitMs) / MEAN_TRANSIT_SPACING_MS);
  const lastIndex = Math.floor((end - upperTransitMs) / MEAN_TRANSIT_SPACING_MS);

  const transits: MoonEvent[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const estimateMs = upperTransitMs + index * MEAN_TRANSIT_SPACING_MS;
    transits.push(walkToExtremum(estimateMs, index % 2 === 0 ? 1 : -1, coordinates));
  }
  return transits.filter(({ timeMs }) => containsTime(interval, timeMs));
}
