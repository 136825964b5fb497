import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { StatusView } from '@/components/feedback/StatusView';
import { colors } from '@/theme';

import { describeFailure } from './backupText';

export function ImportFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusView
      icon="file-alert-outline"
      iconColor={colors.error}
      {...describeFailure(error, 'import')}
    >
      <Notice
        icon="shield-check-outline"
        color={colors.live}
        message={t('backup.import.untouched')}
      />
      <PillButton tone="outlined" label={t('actions.done')} onPress={() => navigation.goBack()} />
    </StatusView>
  );
}
