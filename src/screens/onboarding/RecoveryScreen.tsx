import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { StatusView } from '@/components/feedback/StatusView';
import { Page } from '@/components/layout/Page';
import { useBackupPicker } from '@/hooks/useBackupPicker';
import { useAppDispatch } from '@/hooks/useStore';
import type { LoadFailure } from '@/store/journal/journalSlice';
import { loadJournal } from '@/store/journal/journalThunks';
import { colors } from '@/theme';

export function RecoveryScreen({ failure }: { failure: LoadFailure }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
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
      </StatusView>
    </Page>
  );
}
