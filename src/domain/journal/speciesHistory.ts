import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { findRecordCatch, type RecordMeasure } from './personalBests';
import type { CatchRecord } from './records';

const TOP_CATCH_COUNT = 5;

export interface HistoryPoint {
  timeMs: number;
  value: number;
  /** True when the catch exceeded every earlier one. */
  isRecord: boolean;
}

export interface Frequency<Item> {
  item: Item;
  count: number;
}

/** Returns every catch that has `measure`, in time order. */
export function listRecordHistory(catches: CatchRecord[], measure: RecordMeasure): HistoryPoint[] {
  const measuredCatches = catches.filter((catchRecord) => (catchRecord[measure] ?? 0) > 0);
  let recordValue = 0;
  return sortBy(measuredCatches, ['caughtAt', 'tripId']).map((catchRecord) => {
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

/** Counts items with the same key together, and returns the first item of the largest group. */
export function findMostFrequent<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Frequency<Item> | null {
  const frequenciesByKey = new Map<string, Frequency<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const frequency = frequenciesByKey.get(key) ?? { item, count: 0 };
    frequency.count += 1;
    frequenciesByKey.set(key, frequency);
  }
  return maxBy([...frequenciesByKey.values()], 'count') ?? null;
}
