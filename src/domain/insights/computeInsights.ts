import { TIME_CATEGORIES, type TimeCategory, type TripAnalysis } from './tripAnalysis';
import { getScoreLabel } from '../forecast/score';
import type { ScoreLabel } from '../forecast/types';
import { HOURS_PER_DAY } from '../time/durations';

/** `null` leaves a field unfiltered. */
export interface InsightsFilter {
  year: number | null;
  speciesKey: string | null;
  spotId: string | null;
}

export interface CatchRate {
  catchCount: number;
  hours: number;
}

export interface Insights {
  tripCount: number;
  /** Trips without an end, which no rate includes. */
  openTripCount: number;
  hours: number;
  catchCount: number;
  speciesKeys: Set<string>;
  ratesByCategory: Record<TimeCategory, CatchRate>;
  ratesByScoreLabel: Record<ScoreLabel, CatchRate>;
  catchCountsByHour: number[];
}

export const EMPTY_INSIGHTS_FILTER: InsightsFilter = { year: null, speciesKey: null, spotId: null };

export function getCatchesPerHour({ catchCount, hours }: CatchRate): number {
  return hours === 0 ? 0 : catchCount / hours;
}

function createRate(): CatchRate {
  return { catchCount: 0, hours: 0 };
}

function createEmptyInsights(): Insights {
  return {
    tripCount: 0,
    openTripCount: 0,
    hours: 0,
    catchCount: 0,
    speciesKeys: new Set(),
    ratesByCategory: { major: createRate(), minor: createRate(), other: createRate() },
    ratesByScoreLabel: {
      poor: createRate(),
      fair: createRate(),
      good: createRate(),
      excellent: createRate(),
    },
    catchCountsByHour: new Array<number>(HOURS_PER_DAY).fill(0),
  };
}

function addTrip(insights: Insights, { trip, hoursByCategory }: TripAnalysis): void {
  insights.tripCount += 1;
  if (hoursByCategory === null) {
    insights.openTripCount += 1;
    return;
  }
  const scoreRate = insights.ratesByScoreLabel[getScoreLabel(trip.biteScore)];
  for (const category of TIME_CATEGORIES) {
    insights.hours += hoursByCategory[category];
    insights.ratesByCategory[category].hours += hoursByCategory[category];
    scoreRate.hours += hoursByCategory[category];
  }
}

function addCatches(insights: Insights, analysis: TripAnalysis, filter: InsightsFilter): void {
  const scoreRate = insights.ratesByScoreLabel[getScoreLabel(analysis.trip.biteScore)];
  for (const { speciesKey, hourOfDay, category } of analysis.catches) {
    if (filter.speciesKey !== null && speciesKey !== filter.speciesKey) {
      continue;
    }
    insights.catchCount += 1;
    insights.speciesKeys.add(speciesKey);
    insights.catchCountsByHour[hourOfDay] = (insights.catchCountsByHour[hourOfDay] ?? 0) + 1;
    if (category !== null) {
      insights.ratesByCategory[category].catchCount += 1;
      scoreRate.catchCount += 1;
    }
  }
}

/** A species filter narrows the catches only: a trip without that species is still time fished. */
export function computeInsights(analyses: TripAnalysis[], filter: InsightsFilter): Insights {
  const insights = createEmptyInsights();
  for (const analysis of analyses) {
    const matchesYear = filter.year === null || analysis.year === filter.year;
    const matchesSpot = filter.spotId === null || analysis.trip.spotId === filter.spotId;
    if (matchesYear && matchesSpot) {
      addTrip(insights, analysis);
      addCatches(insights, analysis, filter);
    }
  }
  return insights;
}
