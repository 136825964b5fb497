import { MAX_RATING } from '@/domain/forecast/ratings';
import type { FishingWindow, Forecast } from '@/domain/forecast/types';
import { roundToMinute } from '@/domain/time/durations';
import { getLocalDate, type LocalDate } from '@/domain/time/localDate';

import { t } from '.';
import { formatDate } from './formatDate';
import { joinPhrases } from './formatText';
import { formatEventRange, type TimeFormat } from './formatTime';

/** Returns, for example, "Moonrise at sunset". */
export function formatWindowCause({ cause, twilight }: FishingWindow): string {
  const causeText = t(`periods.causes.${cause}`);
  return twilight ? t(`periods.causeAt.${twilight}`, { cause: causeText }) : causeText;
}

/** Names the end of `window` that falls outside `date`, or returns `null` when neither does. */
export function formatAdjacentDayNote(
  window: FishingWindow,
  date: LocalDate,
  timeZone: string,
): string | null {
  const startDate = getLocalDate(roundToMinute(window.start), timeZone);
  const endDate = getLocalDate(roundToMinute(window.end), timeZone);
  if (startDate < date) {
    return t('periods.startsOn', { weekday: formatDate(startDate, 'weekday') });
  }
  return endDate > date ? t('periods.endsOn', { weekday: formatDate(endDate, 'weekday') }) : null;
}

export function formatSpokenWindow(window: FishingWindow, format: TimeFormat): string {
  return joinPhrases([
    t(`periods.titles.${window.kind}`),
    formatEventRange(window, format),
    formatWindowCause(window),
    t('periods.spokenRating', { rating: window.rating, maxRating: MAX_RATING }),
  ]);
}

export function formatSpokenDay({ date, score, label, phaseName }: Forecast): string {
  return joinPhrases([
    formatDate(date, 'spoken'),
    t('forecast.spokenScore', { score, label: t(`scoreLabels.${label}`) }),
    t(`moonPhases.${phaseName}`),
  ]);
}
