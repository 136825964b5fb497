import { t } from '@/i18n';
import { hasStorageProblem } from '@/storage/StorageError';
import type { AppThunk } from '@/store/AppThunk';
import { toastShown } from '@/store/toast/toastSlice';

import { useAppDispatch } from './useStore';

type CommandRunner = <Result>(command: AppThunk<Promise<Result>>) => Promise<Result | null>;

export function formatSaveError(error: unknown): string {
  return hasStorageProblem(error, 'journalFull') ? t('errors.journalFull') : t('errors.saveFailed');
}

/** Runs a command that has no form of its own. A failure shows a toast and resolves to `null`. */
export function useCommand(): CommandRunner {
  const dispatch = useAppDispatch();
  return async (command) => {
    try {
      return await dispatch(command);
    } catch (error) {
      dispatch(toastShown({ tone: 'error', text: formatSaveError(error) }));
      return null;
    }
  };
}
