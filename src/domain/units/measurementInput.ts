import round from 'lodash/round';

import { convertForDisplay, splitPoundsAndOunces } from './amounts';
import { getRangeInUnit, type Measurement, MEASUREMENT_RANGES } from './measurementRanges';
import { type DecimalResult, parseDecimal } from './parseDecimal';
import {
  convertToMetric,
  getDisplayUnit,
  type Unit,
  type UnitPreferences,
  UNITS,
  usesPoundsAndOunces,
} from './units';

// Whole grams for a weight, so that 4.41 lb ties with the 2.0 kg that displays as 4.41 lb.
const STORED_FRACTION_DIGIT_COUNT = 3;

/** The spellings of a unit that may follow the number in that unit's own field. */
const UNIT_SUFFIX_PATTERNS: Partial<Record<Unit, RegExp>> = {
  kilogram: /kgs?$/i,
  pound: /lbs?\.?$/i,
  ounce: /oz\.?$/i,
  centimeter: /cm$/i,
  inch: /(in\.?|["”″])$/i,
  meter: /m$/i,
  foot: /(ft\.?|['’′])$/i,
  celsius: /(°?c|°)$/i,
  fahrenheit: /(°?f|°)$/i,
  kilometerPerHour: /(km\/?h|kph)$/i,
  milePerHour: /mph$/i,
  hectopascal: /(hpa|mb)$/i,
  inchOfMercury: /inhg$/i,
  percent: /%$/,
};

/** The text of a measurement field. `ouncesText` is used only for pounds and ounces. */
export interface MeasurementInput {
  text: string;
  ouncesText: string;
  /** The metric value with which the field opened. */
  initialValue: number | null;
}

export function createMeasurementInput(
  measurement: Measurement,
  initialValue: number | null,
  preferences: UnitPreferences,
): MeasurementInput {
  if (initialValue === null) {
    return { text: '', ouncesText: '', initialValue };
  }
  if (usesPoundsAndOunces(measurement, preferences)) {
    const { pounds, ounces } = splitPoundsAndOunces(initialValue, UNITS.ounce.fractionDigitCount);
    return { text: pounds === 0 ? '' : String(pounds), ouncesText: String(ounces), initialValue };
  }
  const unit = getDisplayUnit(measurement, preferences.units);
  const value =
    preferences.units === 'metric' ? initialValue : convertForDisplay(initialValue, unit);
  return { text: String(value), ouncesText: '', initialValue };
}

function parseToMetric(text: string, measurement: Measurement, unit: Unit): DecimalResult {
  const trimmedText = text.trim();
  // A unit without a number is left whole, so that it fails and is not read as empty.
  const numberText = trimmedText.replace(UNIT_SUFFIX_PATTERNS[unit] ?? '', '') || trimmedText;
  const result = parseDecimal(numberText, getRangeInUnit(measurement, unit));
  if (!result.ok || result.value === null) {
    return result;
  }
  return { ok: true, value: convertToMetric(result.value, unit) };
}

function parsePoundsAndOunces({ text, ouncesText }: MeasurementInput): DecimalResult {
  const pounds = parseToMetric(text, 'weightKg', 'pound');
  const ounces = parseToMetric(ouncesText, 'weightKg', 'ounce');
  if (!pounds.ok) {
    return pounds;
  }
  if (!ounces.ok || pounds.value === null) {
    return ounces;
  }
  const value = pounds.value + (ounces.value ?? 0);
  return value > MEASUREMENT_RANGES.weightKg.max
    ? { ok: false, reason: 'outOfRange' }
    : { ok: true, value };
}

/** Returns the metric value. Unedited text returns `initialValue`, free of display rounding. */
export function parseMeasurementInput(
  measurement: Measurement,
  input: MeasurementInput,
  preferences: UnitPreferences,
): DecimalResult {
  const initialInput = createMeasurementInput(measurement, input.initialValue, preferences);
  if (input.text === initialInput.text && input.ouncesText === initialInput.ouncesText) {
    return { ok: true, value: input.initialValue };
  }
  const result = usesPoundsAndOunces(measurement, preferences)
    ? parsePoundsAndOunces(input)
    : parseToMetric(input.text, measurement, getDisplayUnit(measurement, preferences.units));
  if (!result.ok || result.value === null) {
    return result;
  }
  const fractionDigitCount = measurement === 'cloudCoverPct' ? 0 : STORED_FRACTION_DIGIT_COUNT;
  return { ok: true, value: round(result.value, fractionDigitCount) };
}
