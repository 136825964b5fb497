import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayAxis } from '@/components/charts/DayAxis';
import { useAppSelector } from '@/hooks/useStore';
import { formatHour } from '@/i18n/formatTime';
import { selectSettings } from '@/store/journal/journalSelectors';
import { colors, spacing } from '@/theme';

const MIN_HIGHLIGHT_FRACTION = 0.7;

/** `countsByHour` has 24 entries, and at least one is above zero. */
export function HourHistogram({ countsByHour }: { countsByHour: number[] }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppSelector(selectSettings);
  const maxCount = Math.max(...countsByHour);
  const summary = t('insights.spokenPeakHour', {
    hour: formatHour(countsByHour.indexOf(maxCount), clock),
    catches: t('counts.catches', { count: maxCount }),
  });
  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.bars}>
        {countsByHour.map((count, hour) => (
          <View
            key={hour}
            style={[
              styles.bar,
              { height: `${(100 * count) / maxCount}%` },
              count >= MIN_HIGHLIGHT_FRACTION * maxCount && styles.peakBar,
            ]}
          />
        ))}
      </View>
      <DayAxis hours={[0, 6, 12, 18, 24]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: 90,
    marginBottom: spacing.xs,
  },
  bar: { flex: 1, minHeight: 3, borderRadius: 3, backgroundColor: colors.outlineStrong },
  peakBar: { backgroundColor: colors.primary },
});
