import type { Coordinates } from '../geo/coordinates';
import type { Interval } from '../time/interval';
import type { LocalDate } from '../time/localDate';

export const MOON_PHASE_NAMES = [
  'new_moon',
  'waxing_crescent',
  'first_quarter',
  'waxing_gibbous',
  'full_moon',
  'waning_gibbous',
  'last_quarter',
  'waning_crescent',
] as const;
export const SCORE_LABELS = ['poor', 'fair', 'good', 'excellent'] as const;

export type MoonPhaseName = (typeof MOON_PHASE_NAMES)[number];
export type ScoreLabel = (typeof SCORE_LABELS)[number];
export type PeriodKind = 'major' | 'minor';
export type PeriodCause = 'upperTransit' | 'lowerTransit' | 'moonrise' | 'moonset';
export type SunEventName = 'sunrise' | 'sunset';

/** A position, with the time zone that divides its time into days. */
export interface Observer extends Coordinates {
  timeZone: string;
}

export interface ForecastInput extends Observer {
  date: LocalDate;
}

export interface MoonEvent {
  cause: PeriodCause;
  timeMs: number;
}

export interface SolunarPeriod extends Interval {
  kind: PeriodKind;
  cause: PeriodCause;
  peak: number;
}

export interface FishingWindow extends SolunarPeriod {
  rating: number;
  /** The sun event whose twilight the period overlaps. */
  twilight: SunEventName | null;
  hasPhaseBonus: boolean;
  isInDaylight: boolean;
}

/** The sun's cycle around the solar noon nearest 12:00. Its ends can fall on adjacent dates. */
export interface SolarDay {
  state: 'normal' | 'polarDay' | 'polarNight';
  noon: number;
  sunrise: number | null;
  sunset: number | null;
  daylight: Interval | null;
  goldenMorning: Interval | null;
  goldenEvening: Interval | null;
}

export interface MoonPhase {
  /** Days since the new moon. */
  phaseAge: number;
  phaseName: MoonPhaseName;
  illumPct: number;
}

export interface ScoreParts {
  phase: number;
  majorOverlap: number;
  minorOverlap: number;
  daylight: number;
}

/** Instants are epoch milliseconds. */
export interface Forecast extends ForecastInput, MoonPhase {
  day: Interval;
  solarDay: SolarDay;
  /** True when solar noon is far enough from 12:00 that the screen names `timeZone`. */
  isDistantLocation: boolean;
  sunrises: number[];
  sunsets: number[];
  moonrises: number[];
  moonsets: number[];
  scoreParts: ScoreParts;
  score: number;
  label: ScoreLabel;
  /** The periods that peak on this day, best first. */
  windows: FishingWindow[];
}
