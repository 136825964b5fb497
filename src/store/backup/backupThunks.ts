import type { Journal } from '@/domain/journal/journal';
import { toIsoString } from '@/domain/time/durations';
import type { PickedDocument } from '@/services/persistence';
import type { WakeLock } from '@/services/system';
import {
  type BackupTask,
  deleteTemporaryDirectory,
  IMPORT_DIRECTORY,
} from '@/storage/backup/backupTask';
import { restoreBackup } from '@/storage/backup/restoreBackup';
import { stageBackup } from '@/storage/backup/stageBackup';
import { type BackupFile, writeBackup } from '@/storage/backup/writeBackup';

import type { AppThunk } from '../AppThunk';
import { closeDraft } from '../drafts/draftThunks';
import { selectJournal } from '../journal/journalSelectors';
import { journalOpened } from '../journal/journalSlice';
import { saveSettings } from '../journal/journalThunks';

async function runWithWakeLock<Result>(
  wakeLock: WakeLock,
  runTask: () => Promise<Result>,
): Promise<Result> {
  const releaseLock = wakeLock.acquireLock();
  try {
    return await runTask();
  } finally {
    releaseLock();
  }
}

export function exportBackup(task: BackupTask): AppThunk<Promise<BackupFile>> {
  return (_dispatch, getState, { services }) =>
    runWithWakeLock(services.wakeLock, () =>
      writeBackup(services, selectJournal(getState()), task),
    );
}

export function shareBackup(file: BackupFile): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.sharing.shareJsonFile(file.uri);
    // A journal that can no longer be written to must still be exportable.
    const lastExportAt = toIsoString(services.clock.getNowMs());
    await Promise.allSettled([dispatch(saveSettings({ lastExportAt }))]);
  };
}

/** Validates a file and returns its journal, for `importBackup` or `discardStagedBackup`. */
export function readBackup(document: PickedDocument, task: BackupTask): AppThunk<Promise<Journal>> {
  return (_dispatch, _getState, { services }) =>
    runWithWakeLock(services.wakeLock, () => stageBackup(services, document, task));
}

export function importBackup(stagedJournal: Journal): AppThunk {
  return async (dispatch, _getState, { services, repository }) => {
    const journal = await runWithWakeLock(services.wakeLock, () =>
      restoreBackup(services, repository, stagedJournal),
    );
    dispatch(journalOpened(journal));
    // A draft stored before the import refers to records of the replaced journal.
    await dispatch(closeDraft([]));
  };
}

export function discardStagedBackup(): AppThunk<void> {
  return (_dispatch, _getState, { services }) =>
    deleteTemporaryDirectory(services.cacheFiles, IMPORT_DIRECTORY);
}
