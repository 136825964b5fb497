import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/text/Badge';
import { listPlanningDays, rankBestDays } from '@/domain/forecast/bestDays';
import type { Forecast } from '@/domain/forecast/types';
import { getMonth } from '@/domain/time/calendarMonth';
import { useAppSelector } from '@/hooks/useStore';
import { selectToday } from '@/store/clock/clockSelectors';
import { colors, spacing } from '@/theme';

/** Marks a day that the Calendar ranks among its month's best. */
export function BestDayBadge({ forecast }: { forecast: Forecast }): ReactElement | null {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  // Ranking computes a whole month, so it waits until the day itself is on screen.
  const deferredForecast = useDeferredValue<Forecast | null>(forecast, null);
  const bestDays = useMemo(
    () =>
      deferredForecast
        ? rankBestDays(listPlanningDays(deferredForecast, getMonth(deferredForecast.date), today))
        : [],
    [deferredForecast, today],
  );
  if (!bestDays.some((day) => day.date === forecast.date)) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Badge icon="star" label={t('forecast.topDay')} color={colors.trophy} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: -spacing.lg },
});
