import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalysisProgress } from '@/components/charts/AnalysisProgress';
import { PillButton } from '@/components/controls/PillButton';
import { StatusView } from '@/components/feedback/StatusView';
import { Page } from '@/components/layout/Page';
import { PageScroller } from '@/components/layout/PageScroller';
import { TitleBar } from '@/components/layout/TitleBar';
import { computeInsights, EMPTY_INSIGHTS_FILTER } from '@/domain/insights/computeInsights';
import { useAppSelector } from '@/hooks/useStore';
import { useTripAnalyses } from '@/hooks/useTripAnalyses';
import type { ScreenProps } from '@/navigation/routes';
import { selectPersonalBest } from '@/store/catches/catchSelectors';
import { selectSpot } from '@/store/journal/journalSelectors';

import { InsightsFilterBar } from './InsightsFilterBar';
import { InsightsReport } from './InsightsReport';

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactElement {
  const { t } = useTranslation();
  const progress = useTripAnalyses();
  const [chosenFilter, setChosenFilter] = useState(EMPTY_INSIGHTS_FILTER);
  // A species or spot that has since been deleted no longer filters.
  const filter = {
    year: chosenFilter.year,
    speciesKey: useAppSelector(
      (state) => selectPersonalBest(state, chosenFilter.speciesKey ?? '')?.speciesKey ?? null,
    ),
    spotId: useAppSelector((state) => selectSpot(state, chosenFilter.spotId)?.id ?? null),
  };

  function renderContent(): ReactElement {
    if (progress.entries.length === 0) {
      return (
        <StatusView
          icon="chart-box-outline"
          title={t('insights.empty.title')}
          message={t('insights.empty.message')}
        >
          <PillButton
            icon="plus"
            label={t('trip.add')}
            onPress={() => navigation.navigate('TripEditor', {})}
          />
        </StatusView>
      );
    }
    if (!progress.isComplete) {
      return (
        <StatusView
          icon="moon-waning-crescent"
          title={t('insights.loading.title')}
          message={t('insights.loading.message')}
        >
          <AnalysisProgress
            completedCount={progress.analyses.length}
            totalCount={progress.entries.length}
          />
        </StatusView>
      );
    }
    return (
      <PageScroller>
        <InsightsFilterBar
          analyses={progress.analyses}
          filter={filter}
          onChange={setChosenFilter}
        />
        <InsightsReport insights={computeInsights(progress.analyses, filter)} />
      </PageScroller>
    );
  }

  return (
    <Page>
      <TitleBar title={t('insights.title')} />
      {renderContent()}
    </Page>
  );
}
