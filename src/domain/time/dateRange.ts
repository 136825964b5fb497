import { addDays, getYear, type LocalDate } from './localDate';

/** Both end dates are included. `null` leaves that end open. */
export interface DateRange {
  fromDate: LocalDate | null;
  toDate: LocalDate | null;
}

export const DATE_RANGE_PRESETS = ['last7Days', 'last30Days', 'thisYear', 'lastYear'] as const;
export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

export const UNBOUNDED_DATE_RANGE: DateRange = { fromDate: null, toDate: null };

export function isBounded(range: DateRange): boolean {
  return range.fromDate !== null || range.toDate !== null;
}

export function containsDate({ fromDate, toDate }: DateRange, date: LocalDate): boolean {
  return (fromDate === null || fromDate <= date) && (toDate === null || date <= toDate);
}

function getYearRange(year: number): DateRange {
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
}

export function getPresetRange(preset: DateRangePreset, today: LocalDate): DateRange {
  switch (preset) {
    case 'last7Days':
      return { fromDate: addDays(today, -6), toDate: today };
    case 'last30Days':
      return { fromDate: addDays(today, -29), toDate: today };
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
  }
}

export function findMatchingPreset(range: DateRange, today: LocalDate): DateRangePreset | null {
  const matchingPreset = DATE_RANGE_PRESETS.find((preset) => {
    const { fromDate, toDate } = getPresetRange(preset, today);
    return range.fromDate === fromDate && range.toDate === toDate;
  });
  return matchingPreset ?? null;
}

/** Sets one end of `range`. If the ends would cross, both become `date`. */
export function setRangeEnd(range: DateRange, end: keyof DateRange, date: LocalDate): DateRange {
  const nextRange = { ...range, [end]: date };
  return containsDate(nextRange, date) ? nextRange : { fromDate: date, toDate: date };
}
