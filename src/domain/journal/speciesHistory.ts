import maxBy from 'lodash/maxBy';

import { getNameKey } from './names';
import { findRecordCatch, isCaughtBefore, type RecordMeasure } from './personalBests';
import type { CatchRecord } from './records';

const TOP_CATCH_COUNT = 5;

export interface HistoryPoint {
  timeMs: number;
  value: number;
  /** True when the catch exceeded every earlier one. */
  isRecord: boolean;
}

export interface Frequency {
  name: string;
  count: number;
}

/** Returns every catch that has `measure`, in time order. */
export function listRecordHistory(catches: CatchRecord[], measure: RecordMeasure): HistoryPoint[] {
  const measuredCatches = catches
    .filter((catchRecord) => (catchRecord[measure] ?? 0) > 0)
    .sort((first, second) =>
      isCaughtBefore(first, second) ? -1 : Number(isCaughtBefore(second, first)),
    );
  let recordValue = 0;
  return measuredCatches.map((catchRecord) => {
    const value = catchRecord[measure] ?? 0;
    const isRecord = value > recordValue;
    recordValue = Math.max(recordValue, value);
    return { timeMs: Date.parse(catchRecord.caughtAt), value, isRecord };
  });
}

/** Returns the heaviest catches, then the longest unweighed ones, then the latest unmeasured. */
export function listTopCatches(catches: CatchRecord[], count = TOP_CATCH_COUNT): CatchRecord[] {
  const topCatch =
    findRecordCatch(catches, 'weightKg') ??
    findRecordCatch(catches, 'lengthCm') ??
    maxBy(catches, 'caughtAt');
  if (topCatch === undefined || count === 0) {
    return [];
  }
  const otherCatches = catches.filter((catchRecord) => catchRecord !== topCatch);
  return [topCatch, ...listTopCatches(otherCatches, count - 1)];
}

/** Ignores `null`, and counts names that differ only in case or spacing together. */
export function findMostFrequentName(names: (string | null)[]): Frequency | null {
  const frequenciesByKey = new Map<string, Frequency>();
  for (const name of names) {
    if (name) {
      const key = getNameKey(name);
      const frequency = frequenciesByKey.get(key) ?? { name, count: 0 };
      frequenciesByKey.set(key, { name: frequency.name, count: frequency.count + 1 });
    }
  }
  return maxBy([...frequenciesByKey.values()], 'count') ?? null;
}
