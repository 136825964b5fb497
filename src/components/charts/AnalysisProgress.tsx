import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripAnalyses } from '@/domain/insights/analysisCache';

import { ProgressMeter } from '../feedback/ProgressMeter';
import { AppText } from '../text/AppText';

export function AnalysisProgress({
  progress: { analyses, entries },
}: {
  progress: TripAnalyses;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('insights.progress', {
    completedCount: analyses.length,
    totalCount: entries.length,
  });
  return (
    <>
      <AppText variant="detail">{label}</AppText>
      <ProgressMeter label={label} fraction={analyses.length / entries.length} />
    </>
  );
}
