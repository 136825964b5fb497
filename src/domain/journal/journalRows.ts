import type { JournalEntry } from './journal';
import { getTripDate } from './trips';
import { type CalendarMonth, getMonth } from '../time/calendarMonth';

export interface MonthSection {
  month: CalendarMonth;
  entries: JournalEntry[];
}

/** A month header or a trip. */
export type JournalRow = MonthSection | JournalEntry;

export function isMonthSection(row: JournalRow): row is MonthSection {
  return 'month' in row;
}

/** Puts a header before each month's entries, keeping their order. */
export function buildJournalRows(entries: JournalEntry[]): JournalRow[] {
  const sectionsByMonth = new Map<CalendarMonth, MonthSection>();
  for (const entry of entries) {
    const month = getMonth(getTripDate(entry.trip));
    const section = sectionsByMonth.get(month);
    if (section) {
      section.entries.push(entry);
    } else {
      sectionsByMonth.set(month, { month, entries: [entry] });
    }
  }
  return [...sectionsByMonth.values()].flatMap((section) => [section, ...section.entries]);
}
