import { SearchMoonPhase } from 'astronomy-engine';

import { computeForecast } from '@/domain/forecast/computeForecast';
import { findNextSyzygy } from '@/domain/forecast/moonPhase';
import { getLocalDate } from '@/domain/time/localDate';

import { NEW_YORK, OBSERVER } from '../../support/builders';

const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
const REYKJAVIK = { lat: 64.15, lon: -21.94, timeZone: 'Atlantic/Reykjavik' };

function listFullMoonDates(fromDate, toDate) {
  const { date } = SearchMoonPhase(180, fromDate, 31);
  return date > toDate
    ? []
    : [
        getLocalDate(date.getTime(), NEW_YORK),
        ...listFullMoonDates(new Date(date.getTime() + 86_400_000), toDate),
      ];
}

it('gives a phase part within 1 of 40 on every full moon of 2020–2040', () => {
  const dates = listFullMoonDates(new Date('2020-01-01'), new Date('2041-01-01'));

  const phaseParts = dates.map((date) => computeForecast({ ...OBSERVER, date }).scoreParts.phase);

  expect(phaseParts).toHaveLength(260);
  expect(Math.min(...phaseParts)).toBeGreaterThanOrEqual(39);
});

it.each([
  ['2027-09-14', 'waxing_gibbous'],
  ['2027-09-15', 'full_moon'],
  ['2027-09-16', 'waning_gibbous'],
])('names the phase of %s %s', (date, expectedName) => {
  expect(computeForecast({ ...OBSERVER, date }).phaseName).toBe(expectedName);
});

it('finds the next full moon within two minutes of astronomy-engine', () => {
  const fromDate = new Date('2027-09-05');

  const { timeMs } = findNextSyzygy(fromDate.getTime());

  expect(Math.abs(timeMs - SearchMoonPhase(180, fromDate, 31).date)).toBeLessThan(120_000);
});

it('ranks windows by rating, then by start', () => {
  const { windows } = computeForecast({ ...OBSERVER, date: '2027-09-13' });

  expect(windows.map(({ cause, rating }) => [cause, rating])).toEqual([
    ['lowerTransit', 4],
    ['moonrise', 4],
    ['upperTransit', 4],
    ['moonset', 3],
  ]);
});

it('omits the minor period on a day without a moonrise', () => {
  const { windows } = computeForecast({ ...OBSERVER, date: '2027-09-23' });

  expect(windows.filter(({ kind }) => kind === 'minor').map(({ cause }) => cause)).toEqual([
    'moonset',
  ]);
});

it('counts every period of a polar day as daylight', () => {
  const { scoreParts, windows } = computeForecast({ ...TROMSO, date: '2027-06-21' });

  expect(scoreParts.daylight).toBe((15 * windows.length) / 4);
});

it('scores only the phase in the polar night', () => {
  const { score, scoreParts } = computeForecast({ ...TROMSO, date: '2027-12-21' });

  expect(score).toBe(Math.round(scoreParts.phase));
});

it('pairs a sunrise with its sunset after midnight', () => {
  const { solarDay, day } = computeForecast({ ...REYKJAVIK, date: '2027-06-21' });

  expect(solarDay.sunset).toBeGreaterThan(day.end);
});

it('makes all of daylight golden when the sun never reaches 6°', () => {
  const { sunrise, noon, sunset, goldenMorning, goldenEvening } = computeForecast({
    ...REYKJAVIK,
    date: '2027-12-21',
  }).solarDay;

  expect([goldenMorning, goldenEvening]).toEqual([
    { start: sunrise, end: noon },
    { start: noon, end: sunset },
  ]);
});

it.each([
  [90, 180],
  [90, -180],
  [-90, 180],
  [-90, -180],
  [0, 180],
])('gives only finite numbers at %d, %d', (lat, lon) => {
  const listNumbers = (value) =>
    typeof value === 'object'
      ? Object.values(value ?? {}).flatMap(listNumbers)
      : [value].filter((item) => typeof item === 'number');
  const forecasts = ['2027-03-18', '2027-06-21', '2027-09-25'].map((date) =>
    computeForecast({ lat, lon, date, timeZone: 'UTC' }),
  );

  expect(listNumbers(forecasts).filter((value) => !Number.isFinite(value))).toEqual([]);
});
