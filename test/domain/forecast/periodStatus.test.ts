import fc from 'fast-check';

import { computeForecast } from '@/domain/forecast/computeForecast';
import { getForecast, listWindowsInInterval } from '@/domain/forecast/forecastCache';
import { getPeriodStatus, getWindowProgress } from '@/domain/forecast/periodStatus';
import { addDays, getLocalDate } from '@/domain/time/localDate';

import { NEW_YORK, OBSERVER } from '../../support/builders';

const MINUTE = 60_000;
const MAJOR = { kind: 'major', start: 60 * MINUTE, end: 180 * MINUTE };
const MINOR = { kind: 'minor', start: 150 * MINUTE, end: 210 * MINUTE };

it('marks exactly the periods that contain the time as active, whichever day they belong to', () => {
  const property = fc.property(
    fc.integer({ min: -75, max: 75 }),
    fc.nat(5_000_000),
    (lat, minuteIndex) => {
      const observer = { ...OBSERVER, lat };
      const nowMs = Date.UTC(2025, 0, 1) + minuteIndex * MINUTE;
      const today = getLocalDate(nowMs, NEW_YORK);
      const expectedWindows = [-1, 0, 1]
        .flatMap(
          (dayCount) => computeForecast({ ...observer, date: addDays(today, dayCount) }).windows,
        )
        .filter(({ start, end }) => start <= nowMs && nowMs < end);

      const listedWindows = listWindowsInInterval(observer, getForecast(observer, today).day);

      expect(
        new Set(listedWindows.filter((window) => getWindowProgress(window, nowMs) === 'active')),
      ).toEqual(new Set(expectedWindows));
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 1500, unbiased: true });
});

it('counts down to the next period', () => {
  expect(getPeriodStatus([MINOR, MAJOR], 15 * MINUTE)).toEqual({
    window: MAJOR,
    isActive: false,
    countdownMs: 45 * MINUTE,
  });
});

it('reports the major period where two overlap', () => {
  expect(getPeriodStatus([MINOR, MAJOR], 160 * MINUTE).window).toBe(MAJOR);
});

it('reports nothing after the last period', () => {
  expect(getPeriodStatus([MINOR, MAJOR], 210 * MINUTE)).toBeNull();
});
