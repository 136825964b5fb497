import { type CatchRate, getCatchesPerHour } from './computeInsights';

const MIN_COMPARED_CATCH_COUNT = 20;
const MIN_HOURS_PER_SIDE = 10;
const MIN_NOTABLE_RATIO = 1.2;

export interface MissingData {
  catchCount: number;
  majorHours: number;
  otherHours: number;
}

export type Conclusion =
  | { kind: 'insufficientData'; missing: MissingData }
  | { kind: 'noDifference' | 'onlyInMajor' | 'neverInMajor' }
  | { kind: 'majorIsBetter' | 'majorIsWorse'; ratio: number };

function findMissingData(major: CatchRate, other: CatchRate): MissingData | null {
  const missing = {
    catchCount: Math.max(0, MIN_COMPARED_CATCH_COUNT - major.catchCount - other.catchCount),
    majorHours: Math.max(0, Math.ceil(MIN_HOURS_PER_SIDE - major.hours)),
    otherHours: Math.max(0, Math.ceil(MIN_HOURS_PER_SIDE - other.hours)),
  };
  return Object.values(missing).some((amount) => amount > 0) ? missing : null;
}

/** Compares the catch rate in major periods with the rate outside any period. */
export function compareCatchRates(major: CatchRate, other: CatchRate): Conclusion {
  const missing = findMissingData(major, other);
  if (missing) {
    return { kind: 'insufficientData', missing };
  }
  if (other.catchCount === 0) {
    return { kind: 'onlyInMajor' };
  }
  if (major.catchCount === 0) {
    return { kind: 'neverInMajor' };
  }
  const ratio = getCatchesPerHour(major) / getCatchesPerHour(other);
  if (ratio >= MIN_NOTABLE_RATIO) {
    return { kind: 'majorIsBetter', ratio };
  }
  if (1 / ratio >= MIN_NOTABLE_RATIO) {
    return { kind: 'majorIsWorse', ratio: 1 / ratio };
  }
  return { kind: 'noDifference' };
}
