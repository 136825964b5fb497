import mapValues from 'lodash/mapValues';
import times from 'lodash/times';

import { analyzeNextChunk } from '@/domain/insights/analysisCache';
import {
  computeInsights,
  EMPTY_INSIGHTS_FILTER,
  getCatchesPerHour,
} from '@/domain/insights/computeInsights';
import { compareCatchRates } from '@/domain/insights/conclusion';
import { analyzeTrip } from '@/domain/insights/tripAnalysis';

import { buildEntry } from '../../support/builders';

const getTimeMs = (hours) => Date.parse('2027-05-01T10:00:00.000Z') + hours * 3_600_000;
const getDatetime = (hours) => new Date(getTimeMs(hours)).toISOString();
const buildPeriod = (kind, startHours, endHours) => ({
  kind,
  start: getTimeMs(startHours),
  end: getTimeMs(endHours),
});
const buildCatchesAt = (...hoursList) =>
  hoursList.map((hours) => ({ caughtAt: getDatetime(hours) }));
const summarizeTrips = (analyses, filter) =>
  computeInsights(analyses, { ...EMPTY_INSIGHTS_FILTER, ...filter });

it('divides the catches in each kind of time by the hours fished in it', () => {
  const longTrip = analyzeTrip(buildEntry({ catches: buildCatchesAt(1.1, 1.5, 2, 2.9, 4.5) }), [
    buildPeriod('major', 1, 3),
    buildPeriod('minor', 4, 5),
  ]);
  const shortTrip = analyzeTrip(
    buildEntry({ endAt: getDatetime(2), catches: buildCatchesAt(1) }),
    [],
  );

  const { ratesByCategory } = summarizeTrips([longTrip, shortTrip]);

  expect(mapValues(ratesByCategory, getCatchesPerHour)).toEqual({ major: 2, minor: 1, other: 0.2 });
});

it('counts overlapping time as major', () => {
  const { hoursByCategory } = analyzeTrip(buildEntry(), [
    buildPeriod('minor', 0.5, 1.5),
    buildPeriod('major', -1, 1),
  ]);

  expect(hoursByCategory).toEqual({ major: 1, minor: 0.5, other: 4.5 });
});

it('leaves a trip without an end out of the rates', () => {
  const insights = summarizeTrips([analyzeTrip(buildEntry({ endAt: null, catches: [{}] }), [])]);

  expect(insights).toMatchObject({
    catchCount: 1,
    openTripCount: 1,
    ratesByCategory: { other: { catchCount: 0, hours: 0 } },
  });
});

it('leaves a catch outside its trip out of the rates', () => {
  const insights = summarizeTrips([analyzeTrip(buildEntry({ catches: buildCatchesAt(6, 7) }), [])]);

  expect(insights.ratesByCategory.other.catchCount).toBe(1);
});

it('counts the hours of a trip without the filtered species', () => {
  const insights = summarizeTrips([analyzeTrip(buildEntry({ biteScore: 60, catches: [{}] }), [])], {
    speciesKey: 'pike',
  });

  expect(insights.ratesByScoreLabel.good).toEqual({ catchCount: 0, hours: 6 });
});

it.each([{ year: 2026 }, { spotId: 'another' }])(
  'leaves out trips that do not match %j',
  (filter) => {
    expect(summarizeTrips([analyzeTrip(buildEntry(), [])], filter).tripCount).toBe(0);
  },
);

it("counts the time of day in the trip's own zone", () => {
  const insights = summarizeTrips([
    analyzeTrip(buildEntry({ timeZone: 'Asia/Tokyo', catches: buildCatchesAt(0) }), []),
  ]);

  expect(insights.catchCountsByHour.indexOf(1)).toBe(19);
});

it.each([
  [20, 10, { kind: 'majorIsBetter', ratio: 2 }],
  [10, 20, { kind: 'majorIsWorse', ratio: 2 }],
  [21, 20, { kind: 'noDifference' }],
  [20, 0, { kind: 'onlyInMajor' }],
  [0, 20, { kind: 'neverInMajor' }],
  [15, 4, { kind: 'insufficientData', missing: { catchCount: 1, majorHours: 0, otherHours: 0 } }],
])(
  'concludes from %d major and %d other catches in 10 hours each',
  (majorCount, otherCount, expectedConclusion) => {
    expect(
      compareCatchRates(
        { catchCount: majorCount, hours: 10 },
        { catchCount: otherCount, hours: 10 },
      ),
    ).toEqual(expectedConclusion);
  },
);

it('needs 10 hours on both sides for a conclusion', () => {
  expect(
    compareCatchRates({ catchCount: 30, hours: 7.5 }, { catchCount: 30, hours: 90 }).missing
      .majorHours,
  ).toBe(3);
});

describe('analyzeNextChunk', () => {
  it('stops after one chunk of new trips', () => {
    const result = analyzeNextChunk(times(60, () => buildEntry()));

    expect(result.isComplete).toBe(false);
  });

  it('completes at once for trips that were analyzed before', () => {
    const entries = times(60, () => buildEntry());
    analyzeNextChunk(entries, analyzeNextChunk(entries).analyses);

    expect(analyzeNextChunk([...entries, buildEntry()]).isComplete).toBe(true);
  });
});
