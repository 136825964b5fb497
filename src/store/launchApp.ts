import {
  deleteTemporaryDirectory,
  EXPORT_DIRECTORY,
  IMPORT_DIRECTORY,
} from '@/storage/backup/backupTask';
import { type EditorDraft, takeDraft } from '@/storage/draftStore';

import type { AppThunk } from './AppThunk';
import { selectLoadFailure } from './journal/journalSelectors';
import { loadJournal } from './journal/journalThunks';
import { refreshPosition } from './location/locationThunks';

export interface LaunchResult {
  /** The editor that was open when the system last killed the app. */
  draft: EditorDraft | null;
}

/** Resolves once the first screen can be drawn, without waiting for the position. */
export function launchApp(): AppThunk<Promise<LaunchResult>> {
  return async (dispatch, getState, { services }) => {
    deleteTemporaryDirectory(services.cacheFiles, EXPORT_DIRECTORY);
    deleteTemporaryDirectory(services.cacheFiles, IMPORT_DIRECTORY);
    await dispatch(loadJournal());
    if (selectLoadFailure(getState()) !== null) {
      return { draft: null };
    }
    void dispatch(refreshPosition());
    // An unreadable draft must not keep the journal from opening.
    return { draft: await takeDraft(services.keyValueStore).catch(() => null) };
  };
}
