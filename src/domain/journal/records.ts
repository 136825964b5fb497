import { z } from 'zod';

import {
  CLARITY_LEVELS,
  CLOCK_FORMATS,
  CURRENT_STRENGTHS,
  PRESSURE_TRENDS,
  TIDE_STAGES,
  WATER_TYPES,
  WEATHER_TYPES,
  WIND_DIRECTIONS,
} from './choices';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, validateTripEnd } from './limits';
import { MOON_PHASE_NAMES } from '../forecast/types';
import { MAX_DEGREES } from '../geo/coordinates';
import { isKnownTimeZone } from '../time/localDate';
import { type Measurement, MEASUREMENT_RANGES } from '../units/measurementRanges';
import { UNIT_SYSTEMS, WEIGHT_FORMATS } from '../units/units';

/** Normalized to `toISOString`'s form, in which string order is time order. */
const datetimeSchema = z
  .string()
  // RFC 3339 allows a space between the date and the time.
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString());

const idSchema = z.guid();
const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const notesSchema = z.string().max(MAX_NOTES_LENGTH).nullable();
const latitudeSchema = z.number().min(-MAX_DEGREES.lat).max(MAX_DEGREES.lat);
const longitudeSchema = z.number().min(-MAX_DEGREES.lon).max(MAX_DEGREES.lon);
const percentSchema = z.int().min(0).max(100);

function createMeasurementSchema(measurement: Measurement): z.ZodNullable<z.ZodNumber> {
  const { min, max } = MEASUREMENT_RANGES[measurement];
  return z.number().min(min).max(max).nullable();
}

export const spotSchema = z.object({
  id: idSchema,
  name: nameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  waterType: z.enum(WATER_TYPES),
  notes: notesSchema,
  isFavorite: z.boolean(),
  createdAt: datetimeSchema,
  updatedAt: datetimeSchema,
});

export const tripSchema = z
  .object({
    id: idSchema,
    spotId: idSchema.nullable(),
    lat: latitudeSchema,
    lon: longitudeSchema,
    timeZone: z.string().refine(isKnownTimeZone),
    waterType: z.enum(WATER_TYPES),
    startAt: datetimeSchema,
    endAt: datetimeSchema.nullable(),
    weather: z.enum(WEATHER_TYPES).nullable(),
    airTempC: createMeasurementSchema('airTempC'),
    waterTempC: createMeasurementSchema('waterTempC'),
    clarity: z.enum(CLARITY_LEVELS).nullable(),
    windSpeedKmh: createMeasurementSchema('windSpeedKmh'),
    windDir: z.enum(WIND_DIRECTIONS).nullable(),
    tide: z.enum(TIDE_STAGES).nullable(),
    current: z.enum(CURRENT_STRENGTHS).nullable(),
    pressureHpa: createMeasurementSchema('pressureHpa'),
    pressureTrend: z.enum(PRESSURE_TRENDS).nullable(),
    cloudCoverPct: percentSchema.nullable(),
    moonPhaseName: z.enum(MOON_PHASE_NAMES),
    moonIllumPct: percentSchema,
    biteScore: percentSchema,
    notes: notesSchema,
    createdAt: datetimeSchema,
    updatedAt: datetimeSchema,
  })
  .refine(
    ({ startAt, endAt }) =>
      endAt === null || validateTripEnd(Date.parse(startAt), Date.parse(endAt)) === null,
    { path: ['endAt'] },
  );

export const catchSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  species: nameSchema,
  weightKg: createMeasurementSchema('weightKg'),
  lengthCm: createMeasurementSchema('lengthCm'),
  technique: z.string().max(MAX_NAME_LENGTH).nullable(),
  depthM: createMeasurementSchema('depthM'),
  caughtAt: datetimeSchema,
  released: z.boolean(),
  photoId: idSchema.nullable(),
  notes: notesSchema,
});

export const photoSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  localUri: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: datetimeSchema,
});

/** A photo in an editor, which receives its `tripId` when it is saved. */
export const draftPhotoSchema = photoSchema.omit({ tripId: true });

export const settingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  weightFormat: z.enum(WEIGHT_FORMATS),
  clock: z.enum(CLOCK_FORMATS),
  defaultSpotId: idSchema.nullable(),
  lastLat: latitudeSchema.nullable(),
  lastLon: longitudeSchema.nullable(),
  /** `manual` when `lastLat` and `lastLon` were typed or picked on the map. */
  lastLocationSource: z.enum(['device', 'manual']),
  lastExportAt: datetimeSchema.nullable(),
});

export type Spot = z.infer<typeof spotSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type CatchRecord = z.infer<typeof catchSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;
export type Settings = z.infer<typeof settingsSchema>;
