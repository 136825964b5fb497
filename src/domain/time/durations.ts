export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;

export function roundToMinute(timeMs: number): number {
  return Math.round(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
