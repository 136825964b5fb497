import max from 'lodash/max';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type CatchRate,
  getCatchesPerHour,
  type Insights,
} from '@/domain/insights/computeInsights';
import { TIME_CATEGORIES } from '@/domain/insights/tripAnalysis';
import { formatApproximate, formatCount } from '@/i18n/formatMeasurement';
import { colors, MAX_CHART_FONT_SCALE, periodColors } from '@/theme';

import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

const MIN_LONG_COUNT = 1000;

interface RateRow {
  label: string;
  color: string;
  rate: CatchRate;
}

interface RateBarProps {
  row: RateRow;
  maxRate: number;
  hasLongCounts: boolean;
}

function RateBar({
  row: { label, color, rate },
  maxRate,
  hasLongCounts,
}: RateBarProps): ReactElement {
  const { t } = useTranslation();
  const catchesPerHour = getCatchesPerHour(rate);
  const barPercent = maxRate === 0 ? 0 : (100 * catchesPerHour) / maxRate;
  const texts = {
    label,
    rate: rate.hours === 0 ? t('noValue') : catchesPerHour.toFixed(2),
    catches: formatCount(rate.catchCount),
    hours: formatApproximate(rate.hours),
  };
  return (
    <Row accessible role="img" aria-label={t('insights.spokenRate', texts)} style={styles.row}>
      <AppText maxFontSizeMultiplier={MAX_CHART_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
      <Row style={styles.track}>
        <View style={[styles.bar, { width: `${barPercent}%`, backgroundColor: color }]} />
        <AppText
          variant="detailStrong"
          color={colors.foreground}
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          style={styles.value}
        >
          {texts.rate}
        </AppText>
      </Row>
      <AppText
        variant={hasLongCounts ? 'axis' : 'detail'}
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        style={[styles.basis, hasLongCounts && styles.longBasis]}
      >
        {t('insights.rateBasis', texts)}
      </AppText>
    </Row>
  );
}

/** Compares catch rates, each shown with the catches and hours behind it. */
export function RateBars({ rows }: { rows: RateRow[] }): ReactElement {
  const maxRate = max(rows.map(({ rate }) => getCatchesPerHour(rate))) ?? 0;
  const hasLongCounts = rows.some(
    ({ rate }) => Math.max(rate.catchCount, rate.hours) >= MIN_LONG_COUNT,
  );
  return (
    <View>
      {rows.map((row) => (
        <RateBar key={row.label} row={row} maxRate={maxRate} hasLongCounts={hasLongCounts} />
      ))}
    </View>
  );
}

export function PeriodRateBars({ insights }: { insights: Insights }): ReactElement {
  const { t } = useTranslation();
  const rows = TIME_CATEGORIES.map((category) => ({
    label: t(`periods.kinds.${category}`),
    color: periodColors[category],
    rate: insights.ratesByCategory[category],
  }));
  return (
    <>
      <RateBars rows={rows} />
      {insights.openTripCount > 0 && (
        <AppText variant="detail">
          {t('insights.excludedTrips', { count: insights.openTripCount })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 30 },
  label: { minWidth: 66, flexShrink: 0 },
  // The margin holds the value beside the longest bar.
  track: { flex: 1, marginRight: 36 },
  bar: { minWidth: 3, height: 14, borderRadius: 4 },
  value: { flexShrink: 0 },
  basis: { width: 84, textAlign: 'right' },
  longBasis: { width: 104 },
});
