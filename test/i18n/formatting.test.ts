import { formatMeasurement } from '@/i18n/formatMeasurement';
import {
  formatClockTime,
  formatDuration,
  formatEventRange,
  formatEventTime,
} from '@/i18n/formatTime';

import { IMPERIAL, METRIC, NEW_YORK, POUNDS_AND_OUNCES } from '../support/builders';

const parseTime = (time) => Date.parse(`2027-09-13T${time}-04:00`);

it.each([
  ['weightKg', 2, '2.0 kg', METRIC],
  ['weightKg', 2, '4.41 lb', IMPERIAL],
  ['weightKg', 2, '4 lb 7 oz', POUNDS_AND_OUNCES],
  ['weightKg', 2.26, '5 lb', POUNDS_AND_OUNCES],
  ['weightKg', 0.34, '12 oz', POUNDS_AND_OUNCES],
  ['airTempC', -17.79, '0 °F', IMPERIAL],
  ['airTempC', -18, '−18 °C', METRIC],
  ['pressureHpa', 1013.25, '29.92 inHg', IMPERIAL],
  ['distanceKm', 6.1, '3.8 mi', IMPERIAL],
])('formats %s %d as %s', (quantity, value, expectedText, preferences) => {
  expect(formatMeasurement(quantity, value, preferences)).toBe(expectedText);
});

it.each([
  ['17:35', '18:35', 'h12', '5:35 – 6:35 PM'],
  ['10:10', '12:10', 'h12', '10:10 AM – 12:10 PM'],
  ['05:35', '06:35', 'h24', '05:35 – 06:35'],
])('formats %s to %s on the %s clock as %s', (start, end, clock, expectedText) => {
  expect(
    formatEventRange(
      { start: parseTime(start), end: parseTime(end) },
      { clock, timeZone: NEW_YORK },
    ),
  ).toBe(expectedText);
});

it('rounds an astronomical event to the nearest minute', () => {
  expect(formatEventTime(parseTime('06:29:31'), { clock: 'h12', timeZone: NEW_YORK })).toBe(
    '6:30 AM',
  );
});

it("shows a recorded time as the phone's clock did", () => {
  expect(formatClockTime(parseTime('06:29:31'), { clock: 'h12', timeZone: NEW_YORK })).toBe(
    '6:29 AM',
  );
});

it.each([
  [48, '48 min'],
  [120, '2 h'],
  [758, '12 h 38 min'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000)).toBe(expectedText);
});
