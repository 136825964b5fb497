import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

import { PillButton } from '../controls/PillButton';

export function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  return (
    <PillButton
      isSmall
      tone="outlined"
      label={t('actions.openSettings')}
      onPress={() => systemSettings.openAppSettings()}
    />
  );
}
