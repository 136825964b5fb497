import { MAX_NAME_LENGTH } from '@/domain/journal/limits';

import type { JournalSeed, SampleRecords } from './seedJournal';

function lengthenName(name: string): string {
  return name
    .padEnd(MAX_NAME_LENGTH, ' below the abandoned railway bridge on the northwestern shore')
    .trim();
}

/** Gives every spot and species the longest allowed name, and selects the widest formats. */
export function lengthenNames({ spots, entries }: SampleRecords): JournalSeed {
  return {
    settings: { weightFormat: 'pounds_ounces', clock: 'h24', defaultSpotId: spots[0]?.id ?? null },
    spots: spots.map((spot) => ({ ...spot, name: lengthenName(spot.name) })),
    entries: entries.map((entry) => ({
      ...entry,
      catches: entry.catches.map((catchRecord) => ({
        ...catchRecord,
        species: lengthenName(catchRecord.species),
      })),
    })),
  };
}
