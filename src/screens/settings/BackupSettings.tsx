import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/ListRow';
import { getLocalDate } from '@/domain/time/localDate';
import { useBackupPicker } from '@/hooks/useBackupPicker';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/i18n/formatDate';
import { selectTimeZone } from '@/store/clock/clockSelectors';
import { selectRecordCounts, selectSettings } from '@/store/journal/journalSelectors';

import { formatRecordCounts } from './backup/backupText';
import { SettingsGroup } from './SettingsGroup';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickBackup = useBackupPicker();
  const counts = useAppSelector(selectRecordCounts);
  const timeZone = useAppSelector(selectTimeZone);
  const { lastExportAt } = useAppSelector(selectSettings);
  const lastExportText = lastExportAt
    ? t('settings.lastExport', {
        date: formatDate(getLocalDate(Date.parse(lastExportAt), timeZone), 'withYear'),
      })
    : t('settings.neverExported');

  return (
    <SettingsGroup title={t('settings.data')}>
      <ListRow
        icon="tray-arrow-up"
        title={t('settings.exportBackup')}
        detail={`${formatRecordCounts(counts, ['trips', 'catches', 'photos'])}\n${lastExportText}`}
        onPress={() => navigation.navigate('BackupExport')}
      />
      <ListRow
        icon="tray-arrow-down"
        title={t('settings.importBackup')}
        detail={t('settings.importDetail')}
        onPress={pickBackup}
      />
    </SettingsGroup>
  );
}
