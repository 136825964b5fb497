import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldHint } from '@/components/forms/FieldFrame';
import { getNameKey } from '@/domain/journal/names';
import { findValuesToBeat } from '@/domain/journal/newRecord';
import { useAppSelector } from '@/hooks/useStore';
import { formatCatchSize } from '@/i18n/formatMeasurement';
import { selectSpeciesCatches } from '@/store/catches/catchSelectors';
import { selectSettings } from '@/store/journal/journalSelectors';
import { colors } from '@/theme';

import type { CatchFormValues } from './catchForm';

export function RecordToBeat(): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const [catchId, species] = useWatch<CatchFormValues, ['id', 'species']>({
    name: ['id', 'species'],
  });
  const catches = useAppSelector((state) => selectSpeciesCatches(state, getNameKey(species)));
  const valuesToBeat = useMemo(() => findValuesToBeat(catchId, catches), [catchId, catches]);
  const size = formatCatchSize(valuesToBeat, settings);

  return size === '' ? (
    <FieldHint icon="trophy-outline" text={t('catches.noRecordYet')} />
  ) : (
    <FieldHint
      icon="trophy-outline"
      color={colors.trophy}
      text={t('catches.recordToBeat', { size })}
    />
  );
}
