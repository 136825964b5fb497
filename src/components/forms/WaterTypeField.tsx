import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WATER_TYPES, type WaterType } from '@/domain/journal/choices';

import { ChoiceField } from './ChoiceField';

export function WaterTypeField(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField<{ waterType: WaterType }, 'waterType'>
      isRequired
      name="waterType"
      label={t('fields.waterType')}
      options={WATER_TYPES}
      getOptionLabel={(waterType) => t(`waterTypes.${waterType}`)}
    />
  );
}
