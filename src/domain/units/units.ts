export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export const WEIGHT_FORMATS = ['decimal', 'pounds_ounces'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type WeightFormat = (typeof WEIGHT_FORMATS)[number];

export interface UnitPreferences {
  units: UnitSystem;
  weightFormat: WeightFormat;
}

interface UnitDefinition {
  metricPerUnit: number;
  /** The unit's value at metric zero. */
  offset: number;
  fractionDigitCount: number;
}

export const UNITS = {
  kilogram: { metricPerUnit: 1, offset: 0, fractionDigitCount: 2 },
  pound: { metricPerUnit: 0.45359237, offset: 0, fractionDigitCount: 2 },
  ounce: { metricPerUnit: 0.028349523125, offset: 0, fractionDigitCount: 1 },
  centimeter: { metricPerUnit: 1, offset: 0, fractionDigitCount: 1 },
  inch: { metricPerUnit: 2.54, offset: 0, fractionDigitCount: 2 },
  meter: { metricPerUnit: 1, offset: 0, fractionDigitCount: 1 },
  foot: { metricPerUnit: 0.3048, offset: 0, fractionDigitCount: 1 },
  celsius: { metricPerUnit: 1, offset: 0, fractionDigitCount: 1 },
  fahrenheit: { metricPerUnit: 5 / 9, offset: 32, fractionDigitCount: 1 },
  kilometerPerHour: { metricPerUnit: 1, offset: 0, fractionDigitCount: 1 },
  milePerHour: { metricPerUnit: 1.609344, offset: 0, fractionDigitCount: 1 },
  hectopascal: { metricPerUnit: 1, offset: 0, fractionDigitCount: 1 },
  inchOfMercury: { metricPerUnit: 33.86389, offset: 0, fractionDigitCount: 2 },
  kilometer: { metricPerUnit: 1, offset: 0, fractionDigitCount: 1 },
  mile: { metricPerUnit: 1.609344, offset: 0, fractionDigitCount: 1 },
  percent: { metricPerUnit: 1, offset: 0, fractionDigitCount: 0 },
} satisfies Record<string, UnitDefinition>;

export type Unit = keyof typeof UNITS;

const DISPLAY_UNITS = {
  weightKg: { metric: 'kilogram', imperial: 'pound' },
  lengthCm: { metric: 'centimeter', imperial: 'inch' },
  depthM: { metric: 'meter', imperial: 'foot' },
  airTempC: { metric: 'celsius', imperial: 'fahrenheit' },
  waterTempC: { metric: 'celsius', imperial: 'fahrenheit' },
  windSpeedKmh: { metric: 'kilometerPerHour', imperial: 'milePerHour' },
  pressureHpa: { metric: 'hectopascal', imperial: 'inchOfMercury' },
  cloudCoverPct: { metric: 'percent', imperial: 'percent' },
  distanceKm: { metric: 'kilometer', imperial: 'mile' },
  distanceM: { metric: 'meter', imperial: 'foot' },
} satisfies Record<string, Record<UnitSystem, Unit>>;

/** A measurable value, named with the metric unit in which it is stored. */
export type Quantity = keyof typeof DISPLAY_UNITS;

export function getDisplayUnit(quantity: Quantity, units: UnitSystem): Unit {
  return DISPLAY_UNITS[quantity][units];
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / UNITS[unit].metricPerUnit + UNITS[unit].offset;
}

export function convertToMetric(value: number, unit: Unit): number {
  return (value - UNITS[unit].offset) * UNITS[unit].metricPerUnit;
}

export function usesPoundsAndOunces(quantity: Quantity, preferences: UnitPreferences): boolean {
  const { units, weightFormat } = preferences;
  return quantity === 'weightKg' && units === 'imperial' && weightFormat === 'pounds_ounces';
}
