import { useNavigation, usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { StatusView } from '@/components/feedback/StatusView';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { countRecords, type Journal } from '@/domain/journal/journal';
import { COLLECTIONS } from '@/domain/journal/limits';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { importBackup } from '@/store/backup/backupThunks';
import { selectLoadFailure, selectRecordCounts } from '@/store/journal/journalSelectors';
import { toastShown } from '@/store/toast/toastSlice';
import { colors } from '@/theme';

import { formatImportQuestion, formatRecordCounts } from './backupText';
import { ImportFailure } from './ImportFailure';

type ImportState =
  { status: 'asking' | 'replacing' | 'replaced' } | { status: 'failed'; error: unknown };

export function ImportConfirmation({ stagedJournal }: { stagedJournal: Journal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState>({ status: 'asking' });
  const backupCounts = countRecords(stagedJournal);
  const deviceCounts = useAppSelector(selectRecordCounts);
  const isUnreadable = useAppSelector(selectLoadFailure) !== null;
  const hasRecords = deviceCounts.trips + deviceCounts.spots > 0;
  const isDestructive = hasRecords || isUnreadable;
  const isBusy = state.status !== 'asking';

  async function replaceJournal(): Promise<void> {
    setState({ status: 'replacing' });
    try {
      await dispatch(importBackup(stagedJournal));
      dispatch(toastShown({ tone: 'success', text: t('backup.import.finished') }));
      setState({ status: 'replaced' });
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  usePreventRemove(state.status === 'replacing', noop);
  useEffect(() => {
    if (state.status === 'replaced') {
      // Also closes the screens of records that no longer exist.
      navigation.reset({ routes: [{ name: 'Home' }] });
    }
  }, [state, navigation]);

  if (state.status === 'failed') {
    return <ImportFailure error={state.error} />;
  }
  return (
    <StatusView
      icon="swap-vertical"
      iconColor={isDestructive ? colors.sun : colors.primary}
      title={isDestructive ? t('backup.import.replaceTitle') : t('backup.import.restoreTitle')}
      message={formatImportQuestion(backupCounts.trips, isUnreadable ? null : deviceCounts.trips)}
    >
      <RowGroup>
        <ListRow
          icon="file-outline"
          title={t('backup.import.inBackup')}
          detail={formatRecordCounts(backupCounts, COLLECTIONS)}
        />
        {hasRecords && (
          <ListRow
            icon="cellphone"
            title={t('backup.import.onDevice')}
            detail={formatRecordCounts(deviceCounts, COLLECTIONS)}
          />
        )}
      </RowGroup>
      <PillButton
        tone={isDestructive ? 'destructive' : 'filled'}
        label={isDestructive ? t('backup.import.replace') : t('backup.import.restore')}
        isBusy={isBusy}
        onPress={replaceJournal}
      />
      {hasRecords && (
        <PillButton
          tone="outlined"
          label={t('backup.import.exportFirst')}
          disabled={isBusy}
          onPress={() => navigation.navigate('BackupExport')}
        />
      )}
      <PillButton
        isSmall
        tone="text"
        label={t('actions.cancel')}
        disabled={isBusy}
        onPress={() => navigation.goBack()}
      />
    </StatusView>
  );
}
