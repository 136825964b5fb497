import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getScoreLabel } from '@/domain/forecast/score';
import { joinDetails } from '@/i18n/formatText';
import { scoreColors } from '@/theme';

import { Badge } from '../text/Badge';

export function ScoreBadge({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  const label = getScoreLabel(score);
  return (
    <Badge
      label={joinDetails([String(score), t(`scoreLabels.${label}`)])}
      color={scoreColors[label]}
    />
  );
}
