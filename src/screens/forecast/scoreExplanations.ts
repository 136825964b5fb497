import { findNearestSyzygy } from '@/domain/forecast/moonPhase';
import {
  countDaylightWindows,
  findTwilightWindow,
  NOMINAL_PERIOD_COUNT,
} from '@/domain/forecast/score';
import type { Forecast, PeriodKind, ScoreParts } from '@/domain/forecast/types';
import { getTimeAtFraction } from '@/domain/time/interval';
import { countDaysBetween, getLocalDate } from '@/domain/time/localDate';
import { t } from '@/i18n';

function explainPhase({ date, day, timeZone }: Forecast): string {
  const syzygy = findNearestSyzygy(getTimeAtFraction(day, 0.5));
  const dayCount = countDaysBetween(date, getLocalDate(syzygy.timeMs, timeZone));
  const moon = t(`scoreParts.moons.${syzygy.phaseName}`);
  if (dayCount === 0) {
    return t('scoreParts.dayOf', { moon });
  }
  return t(dayCount > 0 ? 'scoreParts.daysBefore' : 'scoreParts.daysAfter', {
    count: Math.abs(dayCount),
    moon,
  });
}

function explainOverlap({ windows }: Forecast, kind: PeriodKind): string {
  const window = findTwilightWindow(windows, kind);
  return window?.twilight
    ? t(`scoreParts.closeTo.${window.twilight}`, { cause: t(`periods.causes.${window.cause}`) })
    : t('forecast.noneToday');
}

export function explainScoreParts(forecast: Forecast): Record<keyof ScoreParts, string> {
  return {
    phase: explainPhase(forecast),
    majorOverlap: explainOverlap(forecast, 'major'),
    minorOverlap: explainOverlap(forecast, 'minor'),
    daylight: t('scoreParts.daylightCount', {
      periodCount: countDaylightWindows(forecast.windows),
      totalCount: NOMINAL_PERIOD_COUNT,
    }),
  };
}
