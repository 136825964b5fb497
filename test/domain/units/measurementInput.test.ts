import { createMeasurementInput, parseMeasurementInput } from '@/domain/units/measurementInput';
import { getRangeInUnit, MEASUREMENT_RANGES } from '@/domain/units/measurementRanges';
import { getDisplayUnit } from '@/domain/units/units';

import { IMPERIAL, METRIC, POUNDS_AND_OUNCES } from '../../support/builders';

function parseTyped(measurement, preferences, text, ouncesText = '') {
  return parseMeasurementInput(measurement, { text, ouncesText, initialValue: null }, preferences);
}

it('returns the stored value for text that was not edited', () => {
  const input = createMeasurementInput('weightKg', 2.00123, IMPERIAL);

  expect(parseMeasurementInput('weightKg', input, IMPERIAL).value).toBe(2.00123);
});

it('stores 4.41 lb as the 2.0 kg that displays that way', () => {
  expect(parseTyped('weightKg', IMPERIAL, '4.41').value).toBe(2);
});

it.each([
  ['5', '3'],
  ['', '12'],
  ['1', '7.5'],
])('reopens %j lb %j oz as typed', (text, ouncesText) => {
  const { value } = parseTyped('weightKg', POUNDS_AND_OUNCES, text, ouncesText);

  expect(createMeasurementInput('weightKg', value, POUNDS_AND_OUNCES)).toMatchObject({
    text,
    ouncesText,
  });
});

it('refuses pounds and ounces that together exceed the limit', () => {
  expect(parseTyped('weightKg', POUNDS_AND_OUNCES, '1543', '15').reason).toBe('outOfRange');
});

it("accepts the field's own unit after the number", () => {
  expect(parseTyped('weightKg', METRIC, '2,5 kg').value).toBe(2.5);
});

it.each(['5 lb', 'kg'])('refuses %j in a kilogram field', (text) => {
  expect(parseTyped('weightKg', METRIC, text).reason).toBe('notANumber');
});

it.each(Object.entries(MEASUREMENT_RANGES))(
  'keeps the imperial limits of %s inside its metric range',
  (measurement, metricRange) => {
    const { min, max } = getRangeInUnit(measurement, getDisplayUnit(measurement, 'imperial'));

    expect(parseTyped(measurement, IMPERIAL, String(min)).value).toBeGreaterThanOrEqual(
      metricRange.min,
    );
    expect(parseTyped(measurement, IMPERIAL, String(max)).value).toBeLessThanOrEqual(
      metricRange.max,
    );
  },
);
