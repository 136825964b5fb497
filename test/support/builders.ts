import { randomUUID } from 'node:crypto';

import { createTrip } from '@/domain/journal/trips';

export const NEW_YORK = 'America/New_York';
export const OBSERVER = { lat: 40, lon: -75, timeZone: NEW_YORK };
export const METRIC = { units: 'metric', weightFormat: 'decimal' };
export const IMPERIAL = { units: 'imperial', weightFormat: 'decimal' };
export const POUNDS_AND_OUNCES = { units: 'imperial', weightFormat: 'pounds_ounces' };

const START_AT = '2027-05-01T10:00:00.000Z';

export function buildSpot(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Mill Pond',
    lat: 40,
    lon: -75,
    waterType: 'pond',
    notes: null,
    isFavorite: false,
    createdAt: START_AT,
    updatedAt: START_AT,
    ...fields,
  };
}

/** A trip from 6 AM to noon on 2027-05-01 in New York. */
export function buildTrip(fields = {}) {
  const startAtMs = Date.parse(fields.startAt ?? START_AT);
  const trip = createTrip({
    id: randomUUID(),
    spotId: null,
    observer: OBSERVER,
    waterType: 'lake',
    startAtMs,
    nowMs: startAtMs,
  });
  return { ...trip, endAt: new Date(startAtMs + 6 * 3_600_000).toISOString(), ...fields };
}

export function buildCatch(fields = {}) {
  return {
    id: randomUUID(),
    tripId: randomUUID(),
    species: 'Bass',
    weightKg: null,
    lengthCm: null,
    technique: null,
    depthM: null,
    caughtAt: '2027-05-01T11:00:00.000Z',
    released: true,
    photoId: null,
    notes: null,
    ...fields,
  };
}

export function buildPhoto(fields = {}) {
  return {
    id: randomUUID(),
    localUri: `photos/${randomUUID()}.jpg`,
    width: 2048,
    height: 1536,
    takenAt: START_AT,
    ...fields,
  };
}

export function buildEntry({ catches = [], photos = [], ...tripFields } = {}) {
  const trip = buildTrip(tripFields);
  return {
    trip,
    catches: catches.map((fields) => buildCatch({ ...fields, tripId: trip.id })),
    photos: photos.map((fields) => buildPhoto({ ...fields, tripId: trip.id })),
  };
}

/** An entry with one photo of its own, and one catch that has another. */
export function buildEntryWithPhotos(tripFields = {}) {
  const photoId = randomUUID();
  return buildEntry({
    ...tripFields,
    catches: [{ weightKg: 2, photoId }],
    photos: [{}, { id: photoId }],
  });
}
