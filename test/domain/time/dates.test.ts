import { buildMonthGrid, listOutlookDates } from '@/domain/time/calendarMonth';
import { getPresetRange, setRangeEnd } from '@/domain/time/dateRange';
import { getDurationMs } from '@/domain/time/interval';
import { getDayInterval, shiftByDays } from '@/domain/time/localDate';

import { NEW_YORK } from '../../support/builders';

it.each([
  ['2027-03-14', NEW_YORK, 23],
  ['2027-11-07', NEW_YORK, 25],
  ['2027-09-05', 'America/Santiago', 23],
  ['2027-09-06', 'America/Santiago', 24],
])('%s in %s lasts %d hours', (date, timeZone, expectedHours) => {
  expect(getDurationMs(getDayInterval(date, timeZone))).toBe(expectedHours * 3_600_000);
});

it('keeps the wall-clock time when shifting across a clock change', () => {
  expect(shiftByDays(Date.parse('2027-03-13T06:10-05:00'), 1, NEW_YORK)).toBe(
    Date.parse('2027-03-14T06:10-04:00'),
  );
});

it.each([
  [0, 3],
  [1, 2],
  [6, 4],
])('with firstWeekday %d, puts Wednesday the 1st in column %d', (firstWeekday, expectedColumn) => {
  expect(buildMonthGrid('2027-09', firstWeekday)[0].indexOf('2027-09-01')).toBe(expectedColumn);
});

it.each(['2027-09-12', '2027-09-19', '2027-09-20', '2028-02-29'])(
  'includes %s in its outlook',
  (date) => {
    expect(listOutlookDates(date, '2027-09-13')).toContain(date);
  },
);

it('counts today as one of the last 7 days', () => {
  expect(getPresetRange('last7Days', '2027-01-03')).toEqual({
    fromDate: '2026-12-28',
    toDate: '2027-01-03',
  });
});

it('never lets the ends of a date range cross', () => {
  const range = { fromDate: '2027-05-01', toDate: '2027-05-10' };

  expect(setRangeEnd(range, 'fromDate', '2027-06-01')).toEqual({
    fromDate: '2027-06-01',
    toDate: '2027-06-01',
  });
});
