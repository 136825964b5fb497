import { validateTripEnd } from '@/domain/journal/limits';
import { limitPhotoSize } from '@/domain/journal/photos';
import { putTrip } from '@/domain/journal/trips';
import {
  getDefaultCatchTime,
  isInProgress,
  moveTripStart,
  needsCatchDate,
} from '@/domain/journal/tripTimes';

import { buildEntry, buildEntryWithPhotos, NEW_YORK } from '../../support/builders';

const HOUR = 3_600_000;
const START_MS = Date.parse('2027-05-01T10:00:00.000Z');

it.each([
  [-HOUR, 'endNotAfterStart'],
  [0, 'endNotAfterStart'],
  [72 * HOUR, null],
  [72 * HOUR + 1, 'durationTooLong'],
])('validates a duration of %d ms as %s', (durationMs, expectedError) => {
  expect(validateTripEnd(START_MS, START_MS + durationMs)).toBe(expectedError);
});

it.each([
  ['inside its range', true, {}, 5],
  ['at its end', false, {}, 6],
  ['before its start', false, { endAt: null }, -1],
  ['without an end, 6 hours after its start', true, { endAt: null }, 6],
  ['without an end, 7 hours after its start', false, { endAt: null }, 7],
  ['without an end, 6 hours after its last catch', true, { endAt: null, catches: [{}] }, 7],
])('a trip %s is in progress: %s', (_description, expectedResult, fields, elapsedHours) => {
  expect(isInProgress(buildEntry(fields), START_MS + elapsedHours * HOUR)).toBe(expectedResult);
});

it.each([
  ['now during the trip', [{}], 3, 3],
  ['the last catch afterwards', [{}], 30, 1],
  ['the start without catches', [], 30, 0],
])('defaults a catch time to %s', (_description, catches, elapsedHours, expectedHours) => {
  expect(getDefaultCatchTime(buildEntry({ catches }), START_MS + elapsedHours * HOUR)).toBe(
    START_MS + expectedHours * HOUR,
  );
});

it.each([
  ['2027-05-01T16:00:00.000Z', false],
  ['2027-05-02T06:30:00.000Z', true],
])('a trip that ends at %s needs a day for its catches: %s', (endAt, expectedResult) => {
  expect(needsCatchDate(buildEntry({ endAt }), START_MS, START_MS + 100 * HOUR)).toBe(
    expectedResult,
  );
});

it('moves a valid end along with the start date', () => {
  const times = moveTripStart(
    { startAtMs: START_MS, endAtMs: START_MS + HOUR },
    START_MS + 24 * HOUR,
    NEW_YORK,
  );

  expect(times.endAtMs).toBe(START_MS + 25 * HOUR);
});

it('leaves an invalid end alone when the start date moves', () => {
  const times = moveTripStart(
    { startAtMs: START_MS, endAtMs: START_MS - HOUR },
    START_MS - 24 * HOUR,
    NEW_YORK,
  );

  expect(times.endAtMs).toBe(START_MS - HOUR);
});

it('moves catches by calendar days when the start date changes across a clock change', () => {
  const entry = buildEntry({ catches: [{ caughtAt: '2027-05-01T11:00:00.000Z' }] });

  const { entries } = putTrip(
    { entries: [entry] },
    { ...entry.trip, startAt: '2027-01-01T11:00:00.000Z' },
    [],
  );

  expect(entries[0].catches[0].caughtAt).toBe('2027-01-01T12:00:00.000Z');
});

it("keeps the catches' photos when the trip's own photos are replaced", () => {
  const entry = buildEntryWithPhotos();

  const { entries } = putTrip({ entries: [entry] }, entry.trip, []);

  expect(entries[0].photos.map((photo) => photo.id)).toEqual([entry.catches[0].photoId]);
});

it.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
])('limits a %d × %d photo to %d × %d', (width, height, expectedWidth, expectedHeight) => {
  expect(limitPhotoSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
