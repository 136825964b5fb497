import attempt from 'lodash/attempt';

import type { JournalEntry } from '@/domain/journal/journal';
import { limitPhotoSize } from '@/domain/journal/photos';
import type { DraftPhoto } from '@/domain/journal/records';
import { toIsoString } from '@/domain/time/durations';
import type { FileStore } from '@/services/persistence';
import type { CoreServices } from '@/services/Services';
import type { IdGenerator } from '@/services/system';

export function createPhotoPath(ids: IdGenerator): string {
  return `photos/${ids.createId()}.jpg`;
}

export function listPhotoPaths(entries: JournalEntry[]): string[] {
  return entries.flatMap((entry) => entry.photos.map((photo) => photo.localUri));
}

/** Ignores failures: no record names these files, so one that remains costs only space. */
export function deletePhotoFiles(documentFiles: FileStore, paths: string[]): void {
  paths.forEach((path) => attempt(() => documentFiles.deleteFile(path)));
}

/** Resizes a picked image and moves it into the document directory under a new name. */
export async function storePhoto(services: CoreServices, sourceUri: string): Promise<DraftPhoto> {
  const { photoResizer, documentFiles, ids, clock } = services;
  const { uri, width, height } = await photoResizer.encodeJpeg(sourceUri, limitPhotoSize);
  const localUri = createPhotoPath(ids);
  await documentFiles.moveFrom(uri, localUri);
  return { id: ids.createId(), localUri, width, height, takenAt: toIsoString(clock.getNowMs()) };
}
