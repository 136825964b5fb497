import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalysisProgress } from '@/components/charts/AnalysisProgress';
import { PeriodRateBars } from '@/components/charts/RateBars';
import { Panel } from '@/components/layout/Panel';
import { computeInsights, EMPTY_INSIGHTS_FILTER } from '@/domain/insights/computeInsights';
import { useTripAnalyses } from '@/hooks/useTripAnalyses';

export function SpeciesRates({ speciesKey }: { speciesKey: string }): ReactElement {
  const { t } = useTranslation();
  const progress = useTripAnalyses();
  return (
    <Panel title={t('species.rates')}>
      {progress.isComplete ? (
        <PeriodRateBars
          insights={computeInsights(progress.analyses, { ...EMPTY_INSIGHTS_FILTER, speciesKey })}
        />
      ) : (
        <AnalysisProgress
          completedCount={progress.analyses.length}
          totalCount={progress.entries.length}
        />
      )}
    </Panel>
  );
}
