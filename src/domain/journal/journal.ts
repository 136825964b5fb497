import sumBy from 'lodash/sumBy';

import type { RecordCounts } from './limits';
import type { CatchRecord, Photo, Settings, Spot, Trip } from './records';

/** A trip with everything that is stored and deleted with it. `catches` are in time order. */
export interface JournalEntry {
  trip: Trip;
  catches: CatchRecord[];
  photos: Photo[];
}

/**
 * All of a user's data. It is immutable: an update keeps the identity of whatever it leaves
 * unchanged, which is how storage and the caches detect changes.
 */
export interface Journal {
  settings: Settings;
  spots: Spot[];
  entries: JournalEntry[];
}

/** An edited item appears on both sides: its old version removed and its new version added. */
export interface Difference<Item> {
  added: Item[];
  removed: Item[];
}

export function createEmptyJournal({ units, clock }: Pick<Settings, 'units' | 'clock'>): Journal {
  return {
    settings: {
      units,
      weightFormat: 'decimal',
      clock,
      defaultSpotId: null,
      lastLat: null,
      lastLon: null,
      lastLocationSource: 'device',
      lastExportAt: null,
    },
    spots: [],
    entries: [],
  };
}

export function mergeSettings(journal: Journal, changes: Partial<Settings>): Journal {
  return { ...journal, settings: { ...journal.settings, ...changes } };
}

export function countRecords({ spots, entries }: Journal): RecordCounts {
  return {
    spots: spots.length,
    trips: entries.length,
    catches: sumBy(entries, (entry) => entry.catches.length),
    photos: sumBy(entries, (entry) => entry.photos.length),
  };
}

export function compareByReference<Item>(previous: Item[], next: Item[]): Difference<Item> {
  if (previous === next) {
    return { added: [], removed: [] };
  }
  const unmatchedItems = new Set(previous);
  const added = next.filter((item) => !unmatchedItems.delete(item));
  return { added, removed: [...unmatchedItems] };
}
