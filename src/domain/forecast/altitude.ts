import { getMoonPosition, getPosition } from 'suncalc';

import { type Coordinates, toDegrees } from '../geo/coordinates';

// suncalc adds 0.484° of refraction to altitudes below the horizon. Both thresholds are the
// almanac's values (-0.833° and -0.567°) plus that amount.
export const SUN_HORIZON_DEGREES = -0.349;
const MOON_HORIZON_DEGREES = -0.083;

const MOON_RADIUS_KM = 1737.4;

export function getSunAltitude(timeMs: number, { lat, lon }: Coordinates): number {
  return getPosition(new Date(timeMs), lat, lon).altitude;
}

export function isSunUp(timeMs: number, coordinates: Coordinates): boolean {
  return getSunAltitude(timeMs, coordinates) > SUN_HORIZON_DEGREES;
}

export function getMoonAltitude(timeMs: number, { lat, lon }: Coordinates): number {
  return getMoonPosition(new Date(timeMs), lat, lon).altitude;
}

/** Returns the degrees between the moon's upper limb and the horizon: 0 at moonrise and moonset. */
export function getMoonLimbAltitude(timeMs: number, { lat, lon }: Coordinates): number {
  const { altitude, distance } = getMoonPosition(new Date(timeMs), lat, lon);
  return altitude + toDegrees(Math.asin(MOON_RADIUS_KM / distance)) - MOON_HORIZON_DEGREES;
}
