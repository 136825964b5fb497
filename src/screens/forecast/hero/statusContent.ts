import { getPeriodStatus } from '@/domain/forecast/periodStatus';
import type { FishingWindow, Forecast } from '@/domain/forecast/types';
import { t } from '@/i18n';
import { joinDetails, type ValuePart } from '@/i18n/formatText';
import {
  formatEventRange,
  formatEventTime,
  getDurationParts,
  type TimeFormat,
} from '@/i18n/formatTime';
import { formatAdjacentDayNote, formatWindowCause } from '@/i18n/formatWindow';
import { colors, periodColors } from '@/theme';

export interface StatusContent {
  color: string;
  title: string;
  detail: string;
  countdown?: { parts: ValuePart[]; caption: string };
}

export interface StatusContext {
  forecast: Forecast;
  /** The windows of the day and of the day after it. */
  windows: FishingWindow[];
  timeFormat: TimeFormat;
}

function describeNoPeriod(): StatusContent {
  return { color: periodColors.other, title: t('status.none'), detail: t('status.noneDetail') };
}

function formatStart(window: FishingWindow, { forecast, timeFormat }: StatusContext): string {
  const time = formatEventTime(window.start, timeFormat);
  return window.start >= forecast.day.end ? t('status.afterMidnight', { time }) : time;
}

export function describeNow(nowMs: number, context: StatusContext): StatusContent {
  const status = getPeriodStatus(context.windows, nowMs);
  if (status === null) {
    return describeNoPeriod();
  }
  const { window, isActive, countdownMs } = status;
  const cause = t(`periods.causes.${window.cause}`);
  const parts = getDurationParts(countdownMs);
  if (isActive) {
    return {
      color: colors.live,
      title: t(`status.active.${window.kind}`),
      detail: joinDetails([
        cause,
        t('status.ends', { time: formatEventTime(window.end, context.timeFormat) }),
      ]),
      countdown: { parts, caption: t('status.left') },
    };
  }
  return {
    color: periodColors[window.kind],
    title: t(`status.next.${window.kind}`),
    detail: joinDetails([cause, formatStart(window, context)]),
    countdown: { parts, caption: t('status.toGo') },
  };
}

export function describeCursor(cursorMs: number, context: StatusContext): StatusContent {
  const status = getPeriodStatus(context.windows, cursorMs);
  if (status === null) {
    return describeNoPeriod();
  }
  const { window, isActive } = status;
  if (!isActive) {
    const detail = joinDetails([
      t(`status.next.${window.kind}`),
      formatEventTime(window.start, context.timeFormat),
    ]);
    return { color: periodColors.other, title: t('status.between'), detail };
  }
  return {
    color: periodColors[window.kind],
    title: t(`periods.titles.${window.kind}`),
    detail: joinDetails([formatWindowCause(window), formatEventRange(window, context.timeFormat)]),
  };
}

export function describeBestWindow({ forecast, timeFormat }: StatusContext): StatusContent {
  const [window] = forecast.windows;
  if (window === undefined) {
    return describeNoPeriod();
  }
  const dayNote = formatAdjacentDayNote(window, forecast.date, forecast.timeZone);
  return {
    color: periodColors[window.kind],
    title: t('status.bestWindow'),
    detail: joinDetails([
      formatEventRange(window, timeFormat),
      dayNote ?? t(`periods.kinds.${window.kind}`),
    ]),
  };
}
