import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import round from 'lodash/round';

import type { NumberRange } from './parseDecimal';
import { convertFromMetric, type Quantity, type Unit, UNITS } from './units';

const FLOAT_NOISE_DIGIT_COUNT = 9;

/** The valid metric range of each measurement in a record. */
export const MEASUREMENT_RANGES = {
  weightKg: { min: 0, max: 700 },
  lengthCm: { min: 0, max: 600 },
  depthM: { min: 0, max: 2000 },
  airTempC: { min: -60, max: 60 },
  waterTempC: { min: -2, max: 40 },
  windSpeedKmh: { min: 0, max: 300 },
  pressureHpa: { min: 500, max: 1100 },
  cloudCoverPct: { min: 0, max: 100 },
} satisfies Partial<Record<Quantity, NumberRange>>;

export type Measurement = keyof typeof MEASUREMENT_RANGES;

/** Rounds inward, so that both displayed limits are valid. */
export function getRangeInUnit(measurement: Measurement, unit: Unit): NumberRange {
  const { min, max } = MEASUREMENT_RANGES[measurement];
  const { fractionDigitCount } = UNITS[unit];
  return {
    min: ceil(round(convertFromMetric(min, unit), FLOAT_NOISE_DIGIT_COUNT), fractionDigitCount),
    max: floor(round(convertFromMetric(max, unit), FLOAT_NOISE_DIGIT_COUNT), fractionDigitCount),
  };
}
