import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressMeter } from '../feedback/ProgressMeter';
import { AppText } from '../text/AppText';

interface AnalysisProgressProps {
  completedCount: number;
  totalCount: number;
}

export function AnalysisProgress({
  completedCount,
  totalCount,
}: AnalysisProgressProps): ReactElement {
  const { t } = useTranslation();
  const label = t('insights.progress', { completedCount, totalCount });
  return (
    <>
      <AppText variant="detail">{label}</AppText>
      <ProgressMeter label={label} fraction={completedCount / totalCount} />
    </>
  );
}
