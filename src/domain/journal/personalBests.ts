import { compareByReference, type JournalEntry } from './journal';
import { getNameKey } from './names';
import type { CatchRecord } from './records';

export const RECORD_MEASURES = ['weightKg', 'lengthCm'] as const;
export type RecordMeasure = (typeof RECORD_MEASURES)[number];

/** The records of one species. Derived from its catches, and never stored. */
export interface PersonalBest {
  speciesKey: string;
  /** The spelling of the species' earliest catch. */
  name: string;
  catchCount: number;
  lastCaughtAt: string;
  recordCatches: Record<RecordMeasure, CatchRecord | null>;
}

/** Orders catches by time. Equal times fall back to the trip id, then to their stored order. */
function isCaughtBefore(first: CatchRecord, second: CatchRecord): boolean {
  return first.caughtAt === second.caughtAt
    ? first.tripId < second.tripId
    : first.caughtAt < second.caughtAt;
}

/** Returns the catch with the greatest value above zero. The earlier catch wins a tie. */
export function findRecordCatch(
  catches: CatchRecord[],
  measure: RecordMeasure,
): CatchRecord | null {
  let recordCatch: CatchRecord | null = null;
  let recordValue = 0;
  for (const catchRecord of catches) {
    const value = catchRecord[measure] ?? 0;
    const winsTie =
      value === recordValue && recordCatch && isCaughtBefore(catchRecord, recordCatch);
    if (value > recordValue || winsTie) {
      recordCatch = catchRecord;
      recordValue = value;
    }
  }
  return recordCatch;
}

/** `catches` must be the non-empty list of one species' catches. */
export function computePersonalBest(catches: CatchRecord[]): PersonalBest {
  const firstCatch = catches.reduce((first, other) =>
    isCaughtBefore(other, first) ? other : first,
  );
  const lastCatch = catches.reduce((last, other) =>
    other.caughtAt > last.caughtAt ? other : last,
  );
  return {
    speciesKey: getNameKey(firstCatch.species),
    name: firstCatch.species,
    catchCount: catches.length,
    lastCaughtAt: lastCatch.caughtAt,
    recordCatches: {
      weightKg: findRecordCatch(catches, 'weightKg'),
      lengthCm: findRecordCatch(catches, 'lengthCm'),
    },
  };
}

/** Returns the keys of the species with a catch that was added, edited or removed. */
export function listChangedSpeciesKeys(
  previousEntries: JournalEntry[],
  nextEntries: JournalEntry[],
): string[] {
  const entries = compareByReference(previousEntries, nextEntries);
  const { added, removed } = compareByReference(
    entries.removed.flatMap((entry) => entry.catches),
    entries.added.flatMap((entry) => entry.catches),
  );
  const names = new Set([...added, ...removed].map((catchRecord) => catchRecord.species));
  return [...new Set([...names].map(getNameKey))];
}
