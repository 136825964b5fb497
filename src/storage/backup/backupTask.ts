import attempt from 'lodash/attempt';

import type { FileStore } from '@/services/persistence';

import { StorageError } from '../StorageError';

/** Paths in the cache directory. */
export const EXPORT_DIRECTORY = 'backup-export';
export const IMPORT_DIRECTORY = 'backup-import';

export interface BackupTask {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** File calls are synchronous, so this yields to the event loop for rendering and for Cancel. */
export async function reportProgress(task: BackupTask, fraction: number): Promise<void> {
  task.onProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (task.signal.aborted) {
    throw new Error('Backup task was aborted through its signal');
  }
}

export function assertFreeSpace(files: FileStore, requiredByteCount: number): void {
  const freeByteCount = files.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    const message = `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`;
    throw new StorageError('diskFull', message);
  }
}

/** Ignores a failure, because the next launch deletes the directory again. */
export function deleteTemporaryDirectory(cacheFiles: FileStore, path: string): void {
  attempt(() => cacheFiles.deleteDirectory(path));
}
