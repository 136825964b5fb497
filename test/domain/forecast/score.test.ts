import sum from 'lodash/sum';

import { listPlanningDays, rankBestDays } from '@/domain/forecast/bestDays';
import { computeScoreParts, getScoreLabel, roundScoreParts } from '@/domain/forecast/score';

import { OBSERVER } from '../../support/builders';

it.each([
  [0, 'poor'],
  [29, 'poor'],
  [30, 'fair'],
  [54, 'fair'],
  [55, 'good'],
  [74, 'good'],
  [75, 'excellent'],
  [100, 'excellent'],
])('labels a score of %d %s', (score, expectedLabel) => {
  expect(getScoreLabel(score)).toBe(expectedLabel);
});

it('caps the daylight part at 15 on a day with five periods', () => {
  const windows = Array(5).fill({ kind: 'minor', twilight: null, isInDaylight: true });

  expect(computeScoreParts(0, windows).daylight).toBe(15);
});

it('rounds the parts so that they add up to the score', () => {
  const days = listPlanningDays(OBSERVER, '2027-09', '2027-01-01');

  const totals = days.map((day) => sum(Object.values(roundScoreParts(day.scoreParts))));

  expect(totals).toEqual(days.map((day) => day.score));
});

it('plans the current month from today', () => {
  const days = listPlanningDays(OBSERVER, '2027-09', '2027-09-29');

  expect(days.map((day) => day.date)).toEqual(['2027-09-29', '2027-09-30']);
});

it('ranks the three best days, the earlier of two equal ones first', () => {
  const days = [50, 66, 61, 66].map((score, index) => ({ score, date: `2027-09-0${index + 1}` }));

  expect(rankBestDays(days).map((day) => day.date)).toEqual([
    '2027-09-02',
    '2027-09-04',
    '2027-09-03',
  ]);
});
