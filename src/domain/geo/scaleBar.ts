import { getMetersPerPoint, type MapCamera } from './mapCamera';
import type { Amount } from '../units/amounts';
import { convertFromMetric, getDisplayUnit, type UnitSystem } from '../units/units';

const MAX_BAR_WIDTH = 110;

export interface ScaleBar {
  distance: Amount;
  width: number;
}

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
export function floorToRoundNumber(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= limit) ?? 1);
}

function getMaxDistance(camera: MapCamera, units: UnitSystem): Amount {
  const distanceM = getMetersPerPoint(camera) * MAX_BAR_WIDTH;
  const longUnit = getDisplayUnit('distanceKm', units);
  const longValue = convertFromMetric(distanceM / 1000, longUnit);
  if (longValue >= 1) {
    return { value: longValue, unit: longUnit };
  }
  const shortUnit = getDisplayUnit('distanceM', units);
  return { value: convertFromMetric(distanceM, shortUnit), unit: shortUnit };
}

export function computeScaleBar(camera: MapCamera, units: UnitSystem): ScaleBar {
  const { value: maxValue, unit } = getMaxDistance(camera, units);
  const value = floorToRoundNumber(maxValue);
  return { distance: { value, unit }, width: (MAX_BAR_WIDTH * value) / maxValue };
}
