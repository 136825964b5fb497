import { createEmptyJournal, mergeSettings } from '@/domain/journal/journal';
import type { Settings } from '@/domain/journal/records';
import type { JournalUpdate } from '@/storage/journalRepository';
import { hasStorageProblem } from '@/storage/StorageError';

import { journalCommitted, journalLoadFailed, journalOpened } from './journalSlice';
import type { AppThunk } from '../AppThunk';
import { clockTicked, readClock } from '../clock/clockSlice';

export function loadJournal(): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    try {
      dispatch(journalOpened(await repository.loadJournal()));
    } catch (error) {
      const isNewerVersion = hasStorageProblem(error, 'newerVersion');
      dispatch(journalLoadFailed(isNewerVersion ? 'newerVersion' : 'unreadable'));
    }
  };
}

export function startNewJournal(): AppThunk {
  return async (dispatch, _getState, { repository, services }) => {
    dispatch(journalOpened(await repository.replaceJournal(createEmptyJournal(services.locale))));
  };
}

/** Commits to storage first. If that fails, it rejects and the store is unchanged. */
export function commitUpdate(update: JournalUpdate): AppThunk {
  return async (dispatch, _getState, { repository, services }) => {
    const journal = await repository.commitUpdate(update);
    // The update may have started or ended a trip after the last minute tick.
    dispatch(clockTicked(readClock(services.clock)));
    dispatch(journalCommitted(journal));
  };
}

export function saveSettings(changes: Partial<Settings>): AppThunk {
  return commitUpdate((journal) => mergeSettings(journal, changes));
}
