import type { SkyPhase } from '@/domain/forecast/skyLight';
import type { ScoreLabel } from '@/domain/forecast/types';
import type { TimeCategory } from '@/domain/insights/tripAnalysis';

export const colors = {
  canvas: '#0B1118',
  surfaceInset: '#070C12',
  surfaceRaised: '#141D28',
  surfaceSelected: '#0C2333',
  scrim: '#020509',
  outline: '#1E2A38',
  outlineStrong: '#2A394B',
  foreground: '#F4F7FA',
  foregroundSecondary: '#A3B0BF',
  foregroundTertiary: '#7F8D9E',
  primary: '#2BBDFF',
  onPrimary: '#06121C',
  live: '#3DDC84',
  sun: '#FFC24B',
  lowSun: '#FFD9A0',
  highSun: '#FFF6DC',
  trophy: '#FFC24B',
  trophySurface: '#4A3510',
  error: '#FF7A66',
  goldenHour: '#FF9A3C',
  moon: '#E9EEF5',
  moonShadow: '#273244',
  moonCrater: '#A9B7CB',
  mapWater: '#081722',
  mapLand: '#15303F',
} as const;

export const scoreColors: Record<ScoreLabel, string> = {
  poor: colors.error,
  fair: colors.sun,
  good: colors.live,
  excellent: colors.primary,
};

export const periodColors: Record<TimeCategory, string> = {
  major: colors.primary,
  minor: '#B9A4FF',
  other: colors.foregroundTertiary,
};

interface SkyColors {
  top: string;
  middle: string;
  horizon: string;
  /** The timeline's background at this time of day. */
  band: string;
}

export const skyColors: Record<SkyPhase, SkyColors> = {
  night: { top: '#050A1A', middle: '#0E1B3D', horizon: '#22396A', band: '#0A1126' },
  dawn: { top: '#1B2350', middle: '#6A4478', horizon: '#F09A5E', band: '#8A5A44' },
  day: { top: '#0A3560', middle: '#14639B', horizon: '#4C9CC4', band: '#173C5E' },
  dusk: { top: '#151B45', middle: '#5B3568', horizon: '#E0764B', band: '#8A5040' },
};

/** `hexColor` is `#RRGGBB` and `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
