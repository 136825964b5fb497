import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodRateBars, RateBars } from '@/components/charts/RateBars';
import { Notice } from '@/components/feedback/Notice';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Panel } from '@/components/layout/Panel';
import { StatisticsPanel } from '@/components/layout/StatisticsPanel';
import { SCORE_LABELS } from '@/domain/forecast/types';
import type { Insights } from '@/domain/insights/computeInsights';
import { compareCatchRates } from '@/domain/insights/conclusion';
import { formatCount } from '@/i18n/formatMeasurement';
import { colors, scoreColors } from '@/theme';

import { ConclusionText } from './ConclusionText';
import { HourHistogram } from './HourHistogram';

export function InsightsReport({ insights }: { insights: Insights }): ReactElement {
  const { t } = useTranslation();
  const { major, other } = insights.ratesByCategory;
  const scoreRows = SCORE_LABELS.map((label) => ({
    label: t(`scoreLabels.${label}`),
    color: scoreColors[label],
    rate: insights.ratesByScoreLabel[label],
  }))
    .filter(({ rate }) => rate.hours > 0)
    .reverse();

  if (insights.tripCount === 0) {
    return (
      <Notice icon="filter-outline" color={colors.primary} message={t('insights.noMatches')} />
    );
  }
  return (
    <>
      <StatisticsPanel
        statistics={[
          { label: t('insights.totals.trips'), value: formatCount(insights.tripCount) },
          { label: t('insights.totals.hours'), value: formatCount(insights.hours) },
          { label: t('insights.totals.catches'), value: formatCount(insights.catchCount) },
          { label: t('insights.totals.species'), value: formatCount(insights.speciesKeys.size) },
        ]}
      />
      <Panel title={t('insights.question')}>
        <ConclusionText conclusion={compareCatchRates(major, other)} />
        <PeriodRateBars insights={insights} />
      </Panel>
      <EqualColumns minColumnWidth={340}>
        {scoreRows.length > 0 && (
          <Panel title={t('insights.byScore')}>
            <RateBars rows={scoreRows} />
          </Panel>
        )}
        {insights.catchCount > 0 && (
          <Panel title={t('insights.byHour')}>
            <HourHistogram countsByHour={insights.catchCountsByHour} />
          </Panel>
        )}
      </EqualColumns>
    </>
  );
}
