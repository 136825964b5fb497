import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { StatusView } from '@/components/feedback/StatusView';
import { Page } from '@/components/layout/Page';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useBackupPicker } from '@/hooks/useBackupPicker';
import { useCommand } from '@/hooks/useCommand';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch } from '@/hooks/useStore';
import type { LoadFailure } from '@/store/journal/journalSlice';
import { loadJournal, startNewJournal } from '@/store/journal/journalThunks';
import { colors } from '@/theme';

export function RecoveryScreen({ failure }: { failure: LoadFailure }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runCommand = useCommand();
  const startOverDialog = useDisclosure();
  const pickBackup = useBackupPicker();
  const [retryStatus, setRetryStatus] = useState<'idle' | 'running' | 'finished'>('idle');

  async function retryLoad(): Promise<void> {
    setRetryStatus('running');
    await dispatch(loadJournal());
    setRetryStatus('finished');
  }

  return (
    <Page>
      <StatusView
        icon="book-alert-outline"
        iconColor={colors.sun}
        title={t(`recovery.${failure}.title`)}
        message={t(`recovery.${failure}.message`)}
      >
        {retryStatus === 'finished' && <Notice message={t('recovery.retryFailed')} />}
        <PillButton
          label={t('actions.retry')}
          isBusy={retryStatus === 'running'}
          onPress={retryLoad}
        />
        <PillButton tone="outlined" label={t('settings.importBackup')} onPress={pickBackup} />
        {failure === 'unreadable' && retryStatus === 'finished' && (
          <PillButton
            isSmall
            tone="text"
            label={t('recovery.startOver.button')}
            onPress={startOverDialog.open}
          />
        )}
      </StatusView>
      {startOverDialog.isOpen && (
        <ConfirmDialog
          title={t('recovery.startOver.title')}
          message={t('recovery.startOver.message')}
          confirmLabel={t('recovery.startOver.confirm')}
          onConfirm={() => runCommand(startNewJournal())}
          onClose={startOverDialog.close}
        />
      )}
    </Page>
  );
}
