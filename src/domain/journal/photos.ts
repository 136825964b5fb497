import type { JournalEntry } from './journal';
import { MAX_PHOTO_EDGE_PX } from './limits';
import type { CatchRecord, Photo } from './records';
import type { Size } from '../geo/geometry';

export function findCatchPhoto(entry: JournalEntry, catchRecord: CatchRecord): Photo | null {
  return entry.photos.find((photo) => photo.id === catchRecord.photoId) ?? null;
}

export function listCatchPhotos(entry: JournalEntry): Photo[] {
  return entry.catches.flatMap((catchRecord) => findCatchPhoto(entry, catchRecord) ?? []);
}

/** Returns the trip's own photos, which no catch refers to. */
export function listTripPhotos(entry: JournalEntry): Photo[] {
  const catchPhotoIds = new Set(entry.catches.map((catchRecord) => catchRecord.photoId));
  return entry.photos.filter((photo) => !catchPhotoIds.has(photo.id));
}

export function findCoverPhoto(entry: JournalEntry): Photo | null {
  return listTripPhotos(entry)[0] ?? entry.photos[0] ?? null;
}

/** Removes photo records together with the catches' references to them. */
export function removePhotos(entry: JournalEntry, photoIds: Set<string | null>): JournalEntry {
  return {
    ...entry,
    catches: entry.catches.map((catchRecord) =>
      photoIds.has(catchRecord.photoId) ? { ...catchRecord, photoId: null } : catchRecord,
    ),
    photos: entry.photos.filter((photo) => !photoIds.has(photo.id)),
  };
}

/** Scales a size down to the long-edge limit, and never up. */
export function limitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
