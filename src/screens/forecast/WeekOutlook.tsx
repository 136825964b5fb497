import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { panelStyles } from '@/components/layout/Panel';
import { Row } from '@/components/layout/Row';
import { Moon } from '@/components/sky/Moon';
import { AppText } from '@/components/text/AppText';
import { getForecast } from '@/domain/forecast/forecastCache';
import type { Observer } from '@/domain/forecast/types';
import { listOutlookDates } from '@/domain/time/calendarMonth';
import type { LocalDate } from '@/domain/time/localDate';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/i18n/formatDate';
import { formatSpokenDay } from '@/i18n/formatWindow';
import { selectToday } from '@/store/clock/clockSelectors';
import { showForecastDate } from '@/store/forecast/forecastThunks';
import { colors, radii, scoreColors, spacing } from '@/theme';

export function WeekOutlook({
  observer,
  date,
}: {
  observer: Observer;
  date: LocalDate;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { hasLargeText } = useLayoutClass();
  const today = useAppSelector(selectToday);
  const days = listOutlookDates(date, today).map((outlookDate) =>
    getForecast(observer, outlookDate),
  );

  return (
    <Row role="radiogroup" aria-label={t('forecast.outlook')} gap="xs" canWrap={hasLargeText}>
      {days.map((day) => (
        <Touchable
          key={day.date}
          role="radio"
          aria-checked={day.date === date}
          aria-label={formatSpokenDay(day)}
          hitSlop={spacing.xxs}
          style={[
            panelStyles.surface,
            styles.cell,
            hasLargeText && styles.wideCell,
            day.date === date && panelStyles.selected,
          ]}
          onPress={() => dispatch(showForecastDate(day.date))}
        >
          <AppText
            variant="detailStrong"
            color={day.date === date ? colors.foreground : undefined}
            style={styles.weekday}
          >
            {day.date === today ? t('time.today') : formatDate(day.date, 'weekday')}
          </AppText>
          <Moon size={16} phase={day} />
          <AppText variant="numeral" color={scoreColors[day.label]}>
            {day.score}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  wideCell: { minWidth: '22%' },
  weekday: { fontSize: 11.5 },
});
