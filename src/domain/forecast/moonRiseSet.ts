import { getMoonLimbAltitude } from './altitude';
import type { MoonEvent } from './types';
import type { Coordinates } from '../geo/coordinates';
import type { Interval } from '../time/interval';

// Under a second of the moon's motion at middle latitudes, and below suncalc's own error.
const ALTITUDE_TOLERANCE_DEGREES = 0.001;
const MAX_ITERATION_COUNT = 40;

interface AltitudeSample {
  timeMs: number;
  altitude: number;
}

function sampleAltitude(timeMs: number, coordinates: Coordinates): AltitudeSample {
  return { timeMs, altitude: getMoonLimbAltitude(timeMs, coordinates) };
}

function hasHorizonBetween(first: AltitudeSample, second: AltitudeSample): boolean {
  return first.altitude > 0 !== second.altitude > 0;
}

function interpolateCrossing(first: AltitudeSample, second: AltitudeSample): number {
  const fraction = first.altitude / (first.altitude - second.altitude);
  return Math.round(first.timeMs + fraction * (second.timeMs - first.timeMs));
}

/** Finds the zero between two samples of opposite sign by the Pegasus variant of regula falsi. */
function findCrossing(
  start: AltitudeSample,
  end: AltitudeSample,
  coordinates: Coordinates,
): number {
  let bound = start;
  let estimate = end;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const sample = sampleAltitude(interpolateCrossing(bound, estimate), coordinates);
    if (Math.abs(sample.altitude) < ALTITUDE_TOLERANCE_DEGREES) {
      return sample.timeMs;
    }
    if (hasHorizonBetween(sample, estimate)) {
      bound = estimate;
    } else {
      const weight = estimate.altitude / (estimate.altitude + sample.altitude);
      bound = { timeMs: bound.timeMs, altitude: bound.altitude * weight };
    }
    estimate = sample;
  }
  return estimate.timeMs;
}

/** Altitude is monotonic between `transits`, so each segment holds at most one rise or set. */
export function findMoonRisesAndSets(
  interval: Interval,
  transits: MoonEvent[],
  coordinates: Coordinates,
): MoonEvent[] {
  const events: MoonEvent[] = [];
  let segmentStart = sampleAltitude(interval.start, coordinates);
  for (const timeMs of [...transits.map((transit) => transit.timeMs), interval.end]) {
    const segmentEnd = sampleAltitude(timeMs, coordinates);
    if (hasHorizonBetween(segmentStart, segmentEnd)) {
      events.push({
        cause: segmentEnd.altitude > 0 ? 'moonrise' : 'moonset',
        timeMs: findCrossing(segmentStart, segmentEnd, coordinates),
      });
    }
    segmentStart = segmentEnd;
  }
  return events;
}
