import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Divider } from '@/components/layout/Divider';
import { Panel } from '@/components/layout/Panel';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { Statistic } from '@/components/text/Statistic';
import type { Forecast, SolarDay, SunEventName } from '@/domain/forecast/types';
import { roundToMinute } from '@/domain/time/durations';
import { getDurationMs, type Interval } from '@/domain/time/interval';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { joinDetails } from '@/i18n/formatText';
import { formatDuration, formatEventRange, getEventTimePart } from '@/i18n/formatTime';
import { colors } from '@/theme';

import { SunArc } from './SunArc';
import { SUN_ARC_HEIGHT } from './sunArcGeometry';

/** Joins the morning and evening golden hours when they meet at noon. */
function listGoldenHours({ goldenMorning, goldenEvening }: SolarDay): Interval[] {
  return goldenMorning && goldenMorning.end === goldenEvening?.start
    ? [{ start: goldenMorning.start, end: goldenEvening.end }]
    : compact([goldenMorning, goldenEvening]);
}

function SunEvent({ forecast, event }: { forecast: Forecast; event: SunEventName }): ReactElement {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const timeMs = forecast.solarDay[event];
  const statisticProps = { label: t(`sun.${event}`), isEndAligned: event === 'sunset' };
  if (timeMs === null) {
    return <Statistic {...statisticProps} variant="control" value={t(`sun.missing.${event}`)} />;
  }
  const note = joinDetails([
    roundToMinute(timeMs) < forecast.day.start && t('sun.beforeMidnight'),
    roundToMinute(timeMs) >= forecast.day.end && t('sun.afterMidnight'),
  ]);
  return (
    <Statistic {...statisticProps} value={[getEventTimePart(timeMs, timeFormat)]} note={note} />
  );
}

export function SunPanel({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const [size, handleLayout] = useMeasuredSize();
  const { state, daylight } = forecast.solarDay;
  const goldenText = joinDetails(
    listGoldenHours(forecast.solarDay).map((range) => formatEventRange(range, timeFormat)),
  );
  const daylightText = daylight
    ? t('sun.daylight', { duration: formatDuration(getDurationMs(daylight)) })
    : t('sun.noDaylight');

  return (
    <Panel title={t('sun.title')} accessory={<AppText variant="detail">{daylightText}</AppText>}>
      <View style={{ height: SUN_ARC_HEIGHT }} onLayout={handleLayout}>
        {size && <SunArc forecast={forecast} width={size.width} />}
      </View>
      {state === 'normal' ? (
        <Row isSpread isTopAligned>
          <SunEvent forecast={forecast} event="sunrise" />
          <SunEvent forecast={forecast} event="sunset" />
        </Row>
      ) : (
        <Column gap="xxs">
          <AppText variant="heading">{t(`sun.${state}.title`)}</AppText>
          <AppText variant="detail">{t(`sun.${state}.detail`)}</AppText>
        </Column>
      )}
      <Divider />
      <Row isSpread canWrap gap="xs">
        <AppText variant="detailStrong" color={colors.goldenHour}>
          {t('sun.goldenHour')}
        </AppText>
        <AppText variant="detail" color={colors.foreground}>
          {goldenText || t('forecast.noneToday')}
        </AppText>
      </Row>
    </Panel>
  );
}
