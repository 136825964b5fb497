import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertFromMetric, getDisplayUnit } from '@/domain/units/units';
import { useAppSelector } from '@/hooks/useStore';
import { formatCoordinates } from '@/i18n/formatCoordinates';
import { formatAmount } from '@/i18n/formatMeasurement';
import { joinDetails } from '@/i18n/formatText';
import type { Position } from '@/services/location';
import { selectSettings } from '@/store/journal/journalSelectors';

import { FieldHint } from '../forms/FieldFrame';

export function AccuracyHint({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation();
  const unit = getDisplayUnit('distanceM', useAppSelector(selectSettings).units);
  const accuracyText =
    position.accuracyM !== null &&
    t('location.accuracy', {
      distance: formatAmount({
        value: Math.ceil(convertFromMetric(position.accuracyM, unit)),
        unit,
      }),
    });
  return (
    <FieldHint
      icon="crosshairs-gps"
      text={joinDetails([formatCoordinates(position), accuracyText])}
    />
  );
}
