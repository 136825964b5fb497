import { getMetersPerPoint, type MapCamera } from './mapCamera';
import type { Amount } from '../units/amounts';
import { floorToRoundNumber } from '../units/roundNumbers';
import { convertFromMetric, getDisplayUnit, type UnitSystem } from '../units/units';

const MAX_BAR_WIDTH = 110;

export interface ScaleBar {
  distance: Amount;
  width: number;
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
