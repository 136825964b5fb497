import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/layout/Panel';
import { PeriodLegend } from '@/components/timeline/PeriodLegend';
import { SolunarTimeline } from '@/components/timeline/SolunarTimeline';
import { TimeIndicator } from '@/components/timeline/TimeIndicator';
import type { TimelineScale } from '@/components/timeline/timelineGeometry';
import type { FishingWindow, Forecast } from '@/domain/forecast/types';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatClockTime } from '@/i18n/formatTime';
import { selectCursorMs, selectViewedNowMs } from '@/store/forecast/forecastSelectors';
import { moveCursor } from '@/store/forecast/forecastThunks';
import { colors } from '@/theme';

const CURSOR_LABEL_WIDTH = 70;

function Cursor({
  scale,
  timeZone,
}: {
  scale: TimelineScale;
  timeZone: string;
}): ReactElement | null {
  const cursorMs = useAppSelector(selectCursorMs);
  const timeFormat = useTimeFormat(timeZone);
  if (cursorMs === null) {
    return null;
  }
  return (
    <TimeIndicator
      testID="cursor-line"
      scale={scale}
      timeMs={cursorMs}
      label={formatClockTime(cursorMs, timeFormat)}
      labelWidth={CURSOR_LABEL_WIDTH}
      color={colors.primary}
    />
  );
}

export function DayTimeline({
  forecast,
  windows,
}: {
  forecast: Forecast;
  windows: FishingWindow[];
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectViewedNowMs);
  return (
    <Panel title={t('forecast.timeline')} accessory={<PeriodLegend />}>
      <SolunarTimeline
        observer={forecast}
        range={forecast.day}
        highlightedRange={{ start: nowMs ?? forecast.day.start, end: forecast.day.end }}
        nowMs={nowMs}
        onScrub={(timeMs) => dispatch(moveCursor(timeMs, windows))}
        renderCursor={(scale) => <Cursor scale={scale} timeZone={forecast.timeZone} />}
      />
    </Panel>
  );
}
