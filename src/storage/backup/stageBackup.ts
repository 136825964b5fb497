import { BackupError } from '@/domain/backup/BackupError';
import { createBackupStream } from '@/domain/backup/backupStream';
import { createBackupValidator } from '@/domain/backup/backupValidator';
import type { Journal } from '@/domain/journal/journal';
import type { PickedDocument } from '@/services/persistence';
import type { Services } from '@/services/Services';

import {
  assertFreeSpace,
  type BackupTask,
  deleteTemporaryDirectory,
  IMPORT_DIRECTORY,
  reportProgress,
} from './backupTask';
import { createPhotoPath } from '../photoFiles';

const CHUNK_BYTE_LENGTH = 256 * 1024;
const SOURCE_COPY_PATH = `${IMPORT_DIRECTORY}/source.json`;
// The copy of the file, and its photos decoded from base64.
const REQUIRED_SPACE_FACTOR = 1.75;

type StagingServices = Pick<Services, 'cacheFiles' | 'ids'>;

export function getStagedPath(localUri: string): string {
  return `${IMPORT_DIRECTORY}/${localUri}`;
}

async function readSourceCopy(
  { cacheFiles, ids }: StagingServices,
  task: BackupTask,
): Promise<Journal> {
  const byteLength = cacheFiles.getByteLength(SOURCE_COPY_PATH);
  if (byteLength === 0) {
    throw new BackupError({ code: 'empty' });
  }
  const stream = createBackupStream();
  const validator = createBackupValidator((base64) => {
    const localUri = createPhotoPath(ids);
    cacheFiles.writeBase64(getStagedPath(localUri), base64);
    return localUri;
  });

  const reader = cacheFiles.openReader(SOURCE_COPY_PATH);
  try {
    let readByteCount = 0;
    let chunk = reader.readBytes(CHUNK_BYTE_LENGTH);
    while (chunk.length > 0) {
      stream.parseChunk(chunk).forEach(validator.addEvent);
      readByteCount += chunk.length;
      await reportProgress(task, readByteCount / byteLength);
      chunk = reader.readBytes(CHUNK_BYTE_LENGTH);
    }
  } finally {
    reader.close();
  }
  stream.assertComplete();
  return validator.buildJournal();
}

/**
 * Validates a backup and stages its photos in the cache directory under new names. It changes no
 * stored data, and leaves no file behind when it fails.
 */
export async function stageBackup(
  services: StagingServices,
  document: PickedDocument,
  task: BackupTask,
): Promise<Journal> {
  const { cacheFiles } = services;
  cacheFiles.deleteDirectory(IMPORT_DIRECTORY);
  assertFreeSpace(cacheFiles, document.byteLength * REQUIRED_SPACE_FACTOR);
  try {
    if (document.isTemporaryCopy) {
      await cacheFiles.moveFrom(document.uri, SOURCE_COPY_PATH);
    } else {
      await cacheFiles.copyFrom(document.uri, SOURCE_COPY_PATH);
    }
    const journal = await readSourceCopy(services, task);
    cacheFiles.deleteFile(SOURCE_COPY_PATH);
    return journal;
  } catch (error) {
    deleteTemporaryDirectory(cacheFiles, IMPORT_DIRECTORY);
    throw error;
  }
}
