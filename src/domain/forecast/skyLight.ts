import clamp from 'lodash/clamp';
import { getPosition } from 'suncalc';

import type { Coordinates } from '../geo/coordinates';

export type SkyPhase = 'night' | 'dawn' | 'day' | 'dusk';

/** Opacities, 0 to 1, of the twilight and day skies layered over the night sky. */
export interface SkyLight {
  twilightPhase: 'dawn' | 'dusk';
  twilightOpacity: number;
  dayOpacity: number;
}

const TWILIGHT_FADE_DEGREES = { start: -14, end: -3 };
const DAY_FADE_DEGREES = { start: 3, end: 11 };

function getFadeOpacity(altitude: number, { start, end }: { start: number; end: number }): number {
  return clamp((altitude - start) / (end - start), 0, 1);
}

export function getSkyLight(timeMs: number, { lat, lon }: Coordinates): SkyLight {
  const { altitude, azimuth } = getPosition(new Date(timeMs), lat, lon);
  return {
    twilightPhase: azimuth < 180 ? 'dawn' : 'dusk',
    twilightOpacity: getFadeOpacity(altitude, TWILIGHT_FADE_DEGREES),
    dayOpacity: getFadeOpacity(altitude, DAY_FADE_DEGREES),
  };
}

export function getSkyPhase(timeMs: number, coordinates: Coordinates): SkyPhase {
  const { twilightPhase, twilightOpacity, dayOpacity } = getSkyLight(timeMs, coordinates);
  if (dayOpacity >= 0.5) {
    return 'day';
  }
  return twilightOpacity >= 0.5 ? twilightPhase : 'night';
}
