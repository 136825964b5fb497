import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { ProgressMeter } from '@/components/feedback/ProgressMeter';
import { StatusView } from '@/components/feedback/StatusView';

export function BackupProgress({
  operation,
  fraction,
}: {
  operation: 'import' | 'export';
  fraction: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`backup.${operation}.runningTitle`);
  return (
    <StatusView
      icon={operation === 'export' ? 'tray-arrow-up' : 'tray-arrow-down'}
      title={title}
      message={t('backup.keepOpen')}
    >
      <ProgressMeter label={title} fraction={fraction} />
      <PillButton tone="outlined" label={t('actions.cancel')} onPress={() => navigation.goBack()} />
    </StatusView>
  );
}
