import round from 'lodash/round';

import {
  convertFromMetric,
  getDisplayUnit,
  type Quantity,
  type Unit,
  type UnitPreferences,
  UNITS,
  usesPoundsAndOunces,
} from './units';

const OUNCES_PER_POUND = 16;

export interface Amount {
  value: number;
  unit: Unit;
}

export function convertForDisplay(metricValue: number, unit: Unit): number {
  // Adding 0 turns -0 into 0.
  return round(convertFromMetric(metricValue, unit), UNITS[unit].fractionDigitCount) + 0;
}

/** Rounds before splitting, so that `ounces` is always below 16. */
export function splitPoundsAndOunces(
  weightKg: number,
  ounceFractionDigitCount: number,
): { pounds: number; ounces: number } {
  const totalOunces = round(convertFromMetric(weightKg, 'ounce'), ounceFractionDigitCount);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: round(totalOunces % OUNCES_PER_POUND, ounceFractionDigitCount),
  };
}

/** Returns one amount, or two for a weight in pounds and ounces. */
export function getDisplayAmounts(
  quantity: Quantity,
  metricValue: number,
  preferences: UnitPreferences,
): Amount[] {
  if (!usesPoundsAndOunces(quantity, preferences)) {
    const unit = getDisplayUnit(quantity, preferences.units);
    return [{ value: convertForDisplay(metricValue, unit), unit }];
  }
  const { pounds, ounces } = splitPoundsAndOunces(metricValue, 0);
  const poundAmount: Amount = { value: pounds, unit: 'pound' };
  const ounceAmount: Amount = { value: ounces, unit: 'ounce' };
  if (pounds === 0) {
    return [ounceAmount];
  }
  return ounces === 0 ? [poundAmount] : [poundAmount, ounceAmount];
}
