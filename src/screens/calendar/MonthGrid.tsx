import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/controls/Touchable';
import { Row } from '@/components/layout/Row';
import { Moon } from '@/components/sky/Moon';
import { AppText } from '@/components/text/AppText';
import { getForecast } from '@/domain/forecast/forecastCache';
import type { Forecast, Observer } from '@/domain/forecast/types';
import { buildMonthGrid, type CalendarMonth } from '@/domain/time/calendarMonth';
import { getDayOfMonth, type LocalDate } from '@/domain/time/localDate';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useServices } from '@/hooks/useServices';
import { listWeekdayInitials } from '@/i18n/formatDate';
import { joinPhrases } from '@/i18n/formatText';
import { formatSpokenDay } from '@/i18n/formatWindow';
import { applyOpacity, colors, MAX_CHART_FONT_SCALE, radii, scoreColors, spacing } from '@/theme';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;
const TINT_OPACITIES = { poor: 0.09, fair: 0.08, good: 0.18, excellent: 0.22 };

function DayCell({
  day,
  isToday,
  onPress,
}: {
  day: Forecast;
  isToday: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isCompact } = useLayoutClass();
  const color = scoreColors[day.label];
  const tint = { backgroundColor: applyOpacity(color, TINT_OPACITIES[day.label]) };
  return (
    <Touchable
      aria-label={joinPhrases([formatSpokenDay(day), isToday && t('time.today')])}
      style={styles.slot}
      onPress={onPress}
    >
      <View style={[styles.cell, tint, isTablet && styles.tabletCell, isToday && styles.today]}>
        <Row gap="xxs" style={styles.cellHeader}>
          <AppText
            variant="detailStrong"
            color={colors.foreground}
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          >
            {getDayOfMonth(day.date)}
          </AppText>
          <Moon size={isCompact ? 10 : 13} phase={day} />
        </Row>
        <AppText
          variant="numeral"
          color={color}
          isCentered
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        >
          {day.score}
        </AppText>
      </View>
    </Touchable>
  );
}

interface MonthGridProps {
  observer: Observer;
  month: CalendarMonth;
  today: LocalDate;
  onStep: (monthCount: number) => void;
  onDayPress: (date: LocalDate) => void;
}

export function MonthGrid({
  observer,
  month,
  today,
  onStep,
  onDayPress,
}: MonthGridProps): ReactElement {
  const { firstWeekday } = useServices().locale;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onStep(-Math.sign(translationX));
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="month-grid" collapsable={false} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {listWeekdayInitials(firstWeekday).map((initial, index) => (
            <AppText key={index} variant="overline" isCentered style={styles.slot}>
              {initial}
            </AppText>
          ))}
        </View>
        {buildMonthGrid(month, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, index) =>
              date === null ? (
                <View key={index} style={styles.slot} />
              ) : (
                <DayCell
                  key={date}
                  day={getForecast(observer, date)}
                  isToday={date === today}
                  onPress={() => onDayPress(date)}
                />
              ),
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.xxs },
  week: { flexDirection: 'row' },
  slot: { flex: 1, padding: spacing.xxs },
  cell: {
    minHeight: 58,
    justifyContent: 'space-evenly',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  tabletCell: { minHeight: 72 },
  today: { borderColor: colors.foreground },
  cellHeader: { justifyContent: 'space-evenly' },
});
