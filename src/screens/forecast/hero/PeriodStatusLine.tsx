import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { Numeral } from '@/components/text/Numeral';
import { listWindowsInInterval } from '@/domain/forecast/forecastCache';
import type { Forecast } from '@/domain/forecast/types';
import { MS_PER_DAY } from '@/domain/time/durations';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { selectCursorMs, selectViewedNowMs } from '@/store/forecast/forecastSelectors';
import { pinnedDateChanged } from '@/store/forecast/forecastSlice';
import { applyOpacity, colors, radii, spacing } from '@/theme';

import { describeBestWindow, describeCursor, describeNow } from './statusContent';

export function PeriodStatusLine({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCompact, hasLargeText } = useLayoutClass();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const nowMs = useAppSelector(selectViewedNowMs);
  const cursorMs = useAppSelector(selectCursorMs);
  const windows = useMemo(
    () => listWindowsInInterval(forecast, { ...forecast.day, end: forecast.day.end + MS_PER_DAY }),
    [forecast],
  );

  const context = { forecast, windows, timeFormat };
  const restingContent = nowMs === null ? describeBestWindow(context) : describeNow(nowMs, context);
  const { color, title, detail, countdown } =
    cursorMs === null ? restingContent : describeCursor(cursorMs, context);
  const variant = isCompact ? 'numeral' : 'heading';

  return (
    <Row canWrap={hasLargeText} style={[styles.line, isCompact && styles.compactLine]}>
      <View style={[styles.halo, { backgroundColor: applyOpacity(color, 0.22) }]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
      <Column accessible gap="xxs" isFlexible style={hasLargeText && styles.wideText}>
        <AppText variant={variant}>{title}</AppText>
        <AppText variant="detail" color={colors.foreground}>
          {detail}
        </AppText>
      </Column>
      {countdown && (
        <View accessible style={styles.countdown}>
          <Numeral variant={variant} parts={countdown.parts} unitColor={colors.foreground} />
          <AppText variant="detail">{countdown.caption}</AppText>
        </View>
      )}
      {nowMs === null && cursorMs === null && (
        <PillButton
          isSmall
          tone="translucent"
          label={t('time.today')}
          aria-label={t('forecast.backToToday')}
          onPress={() => dispatch(pinnedDateChanged(null))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 64, paddingBottom: spacing.md },
  // Room for a second line of detail, so that the chart does not move under a dragging finger.
  compactLine: { minHeight: 74 },
  wideText: { minWidth: '80%' },
  halo: { padding: 5, borderRadius: radii.round },
  dot: { width: 12, height: 12, borderRadius: radii.round },
  countdown: { alignItems: 'flex-end', gap: spacing.xxs },
});
