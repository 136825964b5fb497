import sortBy from 'lodash/sortBy';

import { BackupError, type ReferencedCollection } from './BackupError';
import type { Journal, JournalEntry } from '../journal/journal';
import { type Collection, COLLECTIONS, MAX_TRIP_PHOTO_COUNT } from '../journal/limits';
import { listTripPhotos } from '../journal/photos';
import type { CatchRecord, Photo, Settings, Spot, Trip } from '../journal/records';

export interface BackupRecords {
  spots: Spot[];
  trips: Trip[];
  catches: CatchRecord[];
  photos: Photo[];
}

function assertUniqueIds(records: BackupRecords, collection: Collection): void {
  const ids = new Set<string>();
  records[collection].forEach(({ id }, index) => {
    if (ids.has(id)) {
      throw new BackupError({ code: 'duplicateId', collection, recordNumber: index + 1 });
    }
    ids.add(id);
  });
}

function createReferenceError(
  collection: Collection,
  index: number,
  target: ReferencedCollection,
): Error {
  return new BackupError({ code: 'missingReference', collection, recordNumber: index + 1, target });
}

function assertSpotReferences(settings: Settings, { spots, trips }: BackupRecords): void {
  const validSpotIds = new Set([null, ...spots.map((spot) => spot.id)]);
  if (!validSpotIds.has(settings.defaultSpotId)) {
    throw new BackupError({ code: 'invalidSection', section: 'settings' });
  }
  const tripIndex = trips.findIndex((trip) => !validSpotIds.has(trip.spotId));
  if (tripIndex !== -1) {
    throw createReferenceError('trips', tripIndex, 'spots');
  }
}

/** A catch's photo must belong to the same trip and to no other catch. */
function assertPhotoReferences({ catches, photos }: BackupRecords): void {
  const unclaimedPhotosById = new Map(photos.map((photo) => [photo.id, photo]));
  catches.forEach(({ photoId, tripId }, index) => {
    if (photoId === null) {
      return;
    }
    if (unclaimedPhotosById.get(photoId)?.tripId !== tripId) {
      throw createReferenceError('catches', index, 'photos');
    }
    unclaimedPhotosById.delete(photoId);
  });
}

function groupIntoEntries({ trips, catches, photos }: BackupRecords): JournalEntry[] {
  const entriesByTripId = new Map<string, JournalEntry>(
    trips.map((trip) => [trip.id, { trip, catches: [], photos: [] }]),
  );

  function getEntry(tripId: string, collection: Collection, index: number): JournalEntry {
    const entry = entriesByTripId.get(tripId);
    if (entry === undefined) {
      throw createReferenceError(collection, index, 'trips');
    }
    return entry;
  }

  catches.forEach((record, index) =>
    getEntry(record.tripId, 'catches', index).catches.push(record),
  );
  photos.forEach((photo, index) => getEntry(photo.tripId, 'photos', index).photos.push(photo));
  return [...entriesByTripId.values()].map((entry) => ({
    ...entry,
    catches: sortBy(entry.catches, 'caughtAt'),
  }));
}

/** Checks the rules that span records, and throws a BackupError for the first one broken. */
export function assembleJournal(settings: Settings, records: BackupRecords): Journal {
  COLLECTIONS.forEach((collection) => assertUniqueIds(records, collection));
  assertSpotReferences(settings, records);
  const entries = groupIntoEntries(records);
  assertPhotoReferences(records);

  const index = entries.findIndex((entry) => listTripPhotos(entry).length > MAX_TRIP_PHOTO_COUNT);
  if (index !== -1) {
    throw new BackupError({
      code: 'tooManyTripPhotos',
      collection: 'trips',
      recordNumber: index + 1,
    });
  }
  return { settings, spots: records.spots, entries };
}
