import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { TitleBar } from '@/components/layout/TitleBar';
import { useAppDispatch } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { discardStagedBackup, readBackup } from '@/store/backup/backupThunks';

import { BackupProgress } from './BackupProgress';
import { ImportConfirmation } from './ImportConfirmation';
import { ImportFailure } from './ImportFailure';
import { useBackupTask } from './useBackupTask';

export function BackupImportScreen({ route }: ScreenProps<'BackupImport'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const state = useBackupTask((task) => dispatch(readBackup(route.params.document, task)));
  useEffect(() => () => dispatch(discardStagedBackup()), [dispatch]);

  return (
    <Page>
      <TitleBar isModal title={t('settings.importBackup')} />
      {state.status === 'running' && (
        <BackupProgress operation="import" fraction={state.fraction} />
      )}
      {state.status === 'finished' && <ImportConfirmation stagedJournal={state.result} />}
      {state.status === 'failed' && <ImportFailure error={state.error} />}
    </Page>
  );
}
