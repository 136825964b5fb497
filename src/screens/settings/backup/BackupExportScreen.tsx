import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { StatusView } from '@/components/feedback/StatusView';
import { ListRow } from '@/components/layout/ListRow';
import { Page } from '@/components/layout/Page';
import { RowGroup } from '@/components/layout/RowGroup';
import { TitleBar } from '@/components/layout/TitleBar';
import { useAppDispatch } from '@/hooks/useStore';
import { formatFileSize } from '@/i18n/formatMeasurement';
import type { ScreenProps } from '@/navigation/routes';
import type { BackupFile } from '@/storage/backup/writeBackup';
import { exportBackup, shareBackup } from '@/store/backup/backupThunks';
import { colors } from '@/theme';

import { BackupProgress } from './BackupProgress';
import { describeFailure } from './backupText';
import { useBackupTask } from './useBackupTask';

/** Never says that the file was saved, because a cancelled share looks like a completed one. */
function ExportResult({ file }: { file: BackupFile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function shareFile(): void {
    dispatch(shareBackup(file)).then(
      () => setHasShareFailed(false),
      () => setHasShareFailed(true),
    );
  }

  const shareOnMount = useEffectEvent(shareFile);
  useEffect(() => shareOnMount(), []);

  return (
    <StatusView
      icon="file-check-outline"
      iconColor={colors.live}
      title={t('backup.export.readyTitle')}
      message={t('backup.export.readyMessage')}
    >
      <RowGroup>
        <ListRow
          icon="file-outline"
          title={formatFileSize(file.byteLength)}
          detail={file.fileName}
        />
      </RowGroup>
      {file.missingPhotoCount > 0 && (
        <Notice message={t('backup.export.missingPhotos', { count: file.missingPhotoCount })} />
      )}
      {hasShareFailed && <Notice color={colors.error} message={t('backup.export.shareFailed')} />}
      <PillButton
        icon="share-variant-outline"
        label={t('backup.export.share')}
        onPress={shareFile}
      />
      <PillButton tone="outlined" label={t('actions.done')} onPress={() => navigation.goBack()} />
    </StatusView>
  );
}

export function BackupExportScreen({ navigation }: ScreenProps<'BackupExport'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const state = useBackupTask((task) => dispatch(exportBackup(task)));
  return (
    <Page>
      <TitleBar isModal title={t('settings.exportBackup')} />
      {state.status === 'running' && (
        <BackupProgress operation="export" fraction={state.fraction} />
      )}
      {state.status === 'finished' && <ExportResult file={state.result} />}
      {state.status === 'failed' && (
        <StatusView
          icon="alert-circle-outline"
          iconColor={colors.error}
          {...describeFailure(state.error, 'export')}
        >
          <PillButton
            label={t('actions.retry')}
            onPress={() => navigation.replace('BackupExport')}
          />
        </StatusView>
      )}
    </Page>
  );
}
