import type { Journal } from '@/domain/journal/journal';
import type { Services } from '@/services/Services';

import { deleteTemporaryDirectory, IMPORT_DIRECTORY } from './backupTask';
import { getStagedPath } from './stageBackup';
import type { JournalRepository } from '../journalRepository';
import { deletePhotoFiles, listPhotoPaths } from '../photoFiles';

/** Moves the staged photos beside the current ones, then replaces the journal in one commit. */
export async function restoreBackup(
  { cacheFiles, documentFiles }: Pick<Services, 'cacheFiles' | 'documentFiles'>,
  repository: JournalRepository,
  stagedJournal: Journal,
): Promise<Journal> {
  const photoPaths = listPhotoPaths(stagedJournal.entries);
  try {
    for (const path of photoPaths) {
      await documentFiles.moveFrom(cacheFiles.getUri(getStagedPath(path)), path);
    }
    return await repository.replaceJournal(stagedJournal);
  } catch (error) {
    deletePhotoFiles(documentFiles, photoPaths);
    throw error;
  } finally {
    deleteTemporaryDirectory(cacheFiles, IMPORT_DIRECTORY);
  }
}
