import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayAxis } from '@/components/charts/DayAxis';
import { Touchable } from '@/components/controls/Touchable';
import { Column } from '@/components/layout/Column';
import { Panel } from '@/components/layout/Panel';
import { AppText } from '@/components/text/AppText';
import { PeriodLegend } from '@/components/timeline/PeriodLegend';
import { SlimTimeline } from '@/components/timeline/SlimTimeline';
import type { Forecast } from '@/domain/forecast/types';
import type { LocalDate } from '@/domain/time/localDate';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDate } from '@/i18n/formatDate';
import { joinPhrases } from '@/i18n/formatText';
import { formatEventRange } from '@/i18n/formatTime';
import { MAX_CHART_FONT_SCALE, MIN_TOUCH_SIZE, scoreColors } from '@/theme';

const DATE_WIDTH = 62;
const SCORE_WIDTH = 32;

function DayRow({ day, onPress }: { day: Forecast; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat(day.timeZone);
  const spokenWindows = day.windows.map(
    (window) => `${t(`periods.kinds.${window.kind}`)} ${formatEventRange(window, timeFormat)}`,
  );
  return (
    <Touchable
      aria-label={joinPhrases([
        t('calendar.spokenPeriods', { date: formatDate(day.date, 'spoken') }),
        ...spokenWindows,
      ])}
      style={styles.row}
      onPress={onPress}
    >
      <AppText variant="detail" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE} style={styles.date}>
        {formatDate(day.date, 'weekdayAndDay')}
      </AppText>
      <Column isFlexible>
        <SlimTimeline forecast={day} />
      </Column>
      <AppText
        variant="control"
        color={scoreColors[day.label]}
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        style={styles.score}
      >
        {day.score}
      </AppText>
    </Touchable>
  );
}

export function PeriodsByDay({
  days,
  onDayPress,
}: {
  days: Forecast[];
  onDayPress: (date: LocalDate) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel title={t('calendar.periodsByDay')} accessory={<PeriodLegend />}>
      <View>
        <View style={styles.axis}>
          <DayAxis hours={[6, 12, 18]} />
        </View>
        {days.map((day) => (
          <DayRow key={day.date} day={day} onPress={() => onDayPress(day.date)} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  axis: { marginLeft: DATE_WIDTH, marginRight: SCORE_WIDTH },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  date: { width: DATE_WIDTH },
  score: { width: SCORE_WIDTH, textAlign: 'right' },
});
