import type { TimeFormat } from '@/i18n/formatTime';
import { selectSettings } from '@/store/journal/journalSelectors';

import { useAppSelector } from './useStore';

export function useTimeFormat(timeZone: string): TimeFormat {
  const clock = useAppSelector((state) => selectSettings(state).clock);
  return { clock, timeZone };
}
