import { getNameKey } from './names';
import { findRecordCatch, RECORD_MEASURES, type RecordMeasure } from './personalBests';
import type { CatchRecord } from './records';

export interface RecordImprovement {
  measure: RecordMeasure;
  value: number;
  /** `null` when no other catch of the species has this measurement. */
  previousValue: number | null;
}

export interface NewRecord {
  catchId: string;
  tripId: string;
  speciesKey: string;
  isFirstOfSpecies: boolean;
  improvements: RecordImprovement[];
}

/** Returns the best weight and length among the species' catches other than `catchId`. */
export function findValuesToBeat(
  catchId: string,
  speciesCatches: CatchRecord[],
): Record<RecordMeasure, number | null> {
  const otherCatches = speciesCatches.filter(({ id }) => id !== catchId);
  return {
    weightKg: findRecordCatch(otherCatches, 'weightKg')?.weightKg ?? null,
    lengthCm: findRecordCatch(otherCatches, 'lengthCm')?.lengthCm ?? null,
  };
}

/**
 * Returns the records that saving `savedCatch` sets. `speciesCatches` are the catches of its
 * species before the save, so for an edit within the species they include its previous version.
 */
export function detectNewRecord(
  savedCatch: CatchRecord,
  speciesCatches: CatchRecord[],
): NewRecord | null {
  const previousVersion = speciesCatches.find(({ id }) => id === savedCatch.id);
  const valuesToBeat = findValuesToBeat(savedCatch.id, speciesCatches);
  const improvements = RECORD_MEASURES.map((measure) => ({
    measure,
    value: savedCatch[measure] ?? 0,
    previousValue: valuesToBeat[measure],
  })).filter(
    ({ measure, value, previousValue }) =>
      value > (previousValue ?? 0) && value !== previousVersion?.[measure],
  );
  if (improvements.length === 0) {
    return null;
  }
  return {
    catchId: savedCatch.id,
    tripId: savedCatch.tripId,
    speciesKey: getNameKey(savedCatch.species),
    isFirstOfSpecies: speciesCatches.every((catchRecord) => catchRecord === previousVersion),
    improvements,
  };
}
