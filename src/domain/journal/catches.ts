import sortBy from 'lodash/sortBy';

import type { Journal, JournalEntry } from './journal';
import { getNameKey } from './names';
import type { CatchRecord, DraftPhoto, Photo } from './records';
import { updateEntry } from './trips';

function listPhotosWithoutCatch(entry: JournalEntry, catchId: string): Photo[] {
  const photoId = entry.catches.find(({ id }) => id === catchId)?.photoId;
  return entry.photos.filter((photo) => photo.id !== photoId);
}

/** Adds or replaces a catch and its photo. Catches with equal times keep their saved order. */
export function putCatch(
  journal: Journal,
  catchRecord: CatchRecord,
  photo: DraftPhoto | null,
): Journal {
  return updateEntry(journal, catchRecord.tripId, (entry) => {
    const catches = entry.catches.some(({ id }) => id === catchRecord.id)
      ? entry.catches.map((other) => (other.id === catchRecord.id ? catchRecord : other))
      : [...entry.catches, catchRecord];
    const otherPhotos = listPhotosWithoutCatch(entry, catchRecord.id);
    return {
      ...entry,
      catches: sortBy(catches, 'caughtAt'),
      photos: photo ? [...otherPhotos, { ...photo, tripId: entry.trip.id }] : otherPhotos,
    };
  });
}

export function removeCatch(journal: Journal, { id, tripId }: CatchRecord): Journal {
  return updateEntry(journal, tripId, (entry) => ({
    ...entry,
    catches: entry.catches.filter((catchRecord) => catchRecord.id !== id),
    photos: listPhotosWithoutCatch(entry, id),
  }));
}

/** Renames every catch of a species. A `name` that another species has merges the two. */
export function replaceSpeciesName(journal: Journal, speciesKey: string, name: string): Journal {
  const isOfSpecies = ({ species }: CatchRecord): boolean => getNameKey(species) === speciesKey;
  const renameCatch = (catchRecord: CatchRecord): CatchRecord =>
    isOfSpecies(catchRecord) ? { ...catchRecord, species: name } : catchRecord;
  const entries = journal.entries.map((entry) =>
    entry.catches.some(isOfSpecies) ? { ...entry, catches: entry.catches.map(renameCatch) } : entry,
  );
  return { ...journal, entries };
}

/** Groups the journal's catches by the key of their species or technique. */
export function groupCatchesByName(
  entries: JournalEntry[],
  field: 'species' | 'technique',
): Map<string, CatchRecord[]> {
  const groupsByKey = new Map<string, CatchRecord[]>();
  // Looking a group up by exact spelling computes each key once, not once per catch.
  const groupsBySpelling = new Map<string, CatchRecord[]>();

  function registerSpelling(name: string): CatchRecord[] {
    const group = groupsByKey.get(getNameKey(name)) ?? [];
    groupsByKey.set(getNameKey(name), group);
    groupsBySpelling.set(name, group);
    return group;
  }

  for (const entry of entries) {
    for (const catchRecord of entry.catches) {
      const name = catchRecord[field];
      if (name) {
        (groupsBySpelling.get(name) ?? registerSpelling(name)).push(catchRecord);
      }
    }
  }
  return groupsByKey;
}
