import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  type BackupPhoto,
  getBackupFileName,
  getDecodedByteLength,
} from '@/domain/backup/backupFormat';
import type { Journal } from '@/domain/journal/journal';
import { removePhotos } from '@/domain/journal/photos';
import type { Photo } from '@/domain/journal/records';
import { toIsoString } from '@/domain/time/durations';
import { getLocalDate } from '@/domain/time/localDate';
import type { FileStore } from '@/services/persistence';
import type { Services } from '@/services/Services';

import {
  assertFreeSpace,
  type BackupTask,
  deleteTemporaryDirectory,
  EXPORT_DIRECTORY,
  reportProgress,
} from './backupTask';

const RECORDS_PER_CHUNK = 1000;
const ESTIMATED_RECORD_BYTE_LENGTH = 600;
const BASE64_EXPANSION = 4 / 3;

export interface BackupFile {
  uri: string;
  fileName: string;
  byteLength: number;
  /** Photos left out because their files no longer exist. */
  missingPhotoCount: number;
}

interface BackupContent {
  recordsByCollection: Record<string, object[]>;
  photos: Photo[];
  missingPhotoCount: number;
  estimatedByteLength: number;
}

function collectContent(journal: Journal, documentFiles: FileStore): BackupContent {
  const photoFiles = journal.entries
    .flatMap((entry) => entry.photos)
    .map(({ id, localUri }) => ({ id, byteLength: documentFiles.getByteLength(localUri) }));
  const missingPhotoIds = new Set(
    photoFiles.filter((file) => file.byteLength === 0).map((file) => file.id),
  );
  const entries = journal.entries.map((entry) => removePhotos(entry, missingPhotoIds));
  const recordsByCollection = {
    spots: journal.spots,
    trips: entries.map((entry) => entry.trip),
    catches: entries.flatMap((entry) => entry.catches),
  };
  const recordCount = sumBy([...Object.values(recordsByCollection), photoFiles], 'length') + 1;
  return {
    recordsByCollection,
    photos: entries.flatMap((entry) => entry.photos),
    missingPhotoCount: missingPhotoIds.size,
    estimatedByteLength:
      recordCount * ESTIMATED_RECORD_BYTE_LENGTH +
      sumBy(photoFiles, 'byteLength') * BASE64_EXPANSION,
  };
}

async function readBackupPhoto(photo: Photo, documentFiles: FileStore): Promise<BackupPhoto> {
  const { localUri, ...fields } = photo;
  const base64 = await documentFiles.readBase64(localUri);
  return { ...fields, byteLength: getDecodedByteLength(base64), base64 };
}

/** Serializes part of a JSON array, one record a line. */
function serializeItems(items: object[], isFirstPart: boolean): string {
  return (isFirstPart ? '\n' : ',\n') + items.map((item) => JSON.stringify(item)).join(',\n');
}

/** Writes the backup into the cache directory, holding one photo in memory at a time. */
export async function writeBackup(
  { cacheFiles, documentFiles, clock }: Pick<Services, 'cacheFiles' | 'documentFiles' | 'clock'>,
  journal: Journal,
  task: BackupTask,
): Promise<BackupFile> {
  const fileName = getBackupFileName(getLocalDate(clock.getNowMs(), clock.getTimeZone()));
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const settings = { ...journal.settings, lastExportAt: toIsoString(clock.getNowMs()) };
  const content = collectContent(journal, documentFiles);
  let writtenCharacterCount = 0;

  async function appendText(text: string): Promise<void> {
    cacheFiles.appendText(path, text);
    writtenCharacterCount += text.length;
    await reportProgress(task, Math.min(1, writtenCharacterCount / content.estimatedByteLength));
  }

  cacheFiles.deleteDirectory(EXPORT_DIRECTORY);
  assertFreeSpace(cacheFiles, content.estimatedByteLength);
  try {
    await appendText(`{"format":"${BACKUP_FORMAT_NAME}","version":${BACKUP_FORMAT_VERSION},\n`);
    await appendText(`"settings":${JSON.stringify(settings)},\n`);
    for (const [collection, records] of Object.entries(content.recordsByCollection)) {
      await appendText(`"${collection}":[`);
      for (const [index, items] of chunk(records, RECORDS_PER_CHUNK).entries()) {
        await appendText(serializeItems(items, index === 0));
      }
      await appendText('],\n');
    }
    await appendText('"photos":[');
    for (const [index, photo] of content.photos.entries()) {
      await appendText(serializeItems([await readBackupPhoto(photo, documentFiles)], index === 0));
    }
    await appendText(']}\n');
  } catch (error) {
    deleteTemporaryDirectory(cacheFiles, EXPORT_DIRECTORY);
    throw error;
  }

  return {
    uri: cacheFiles.getUri(path),
    fileName,
    byteLength: cacheFiles.getByteLength(path),
    missingPhotoCount: content.missingPhotoCount,
  };
}
