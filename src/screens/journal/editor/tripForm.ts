import { z } from 'zod';

import {
  createMeasurementFieldSchema,
  createRequiredNameSchema,
  measurementInputSchema,
  notesSchema,
} from '@/components/forms/fieldSchemas';
import { MAX_TRIP_DURATION_HOURS, validateTripEnd } from '@/domain/journal/limits';
import { type DraftPhoto, draftPhotoSchema, type Trip, tripSchema } from '@/domain/journal/records';
import { createMeasurementInput } from '@/domain/units/measurementInput';
import type { UnitPreferences } from '@/domain/units/units';
import { t } from '@/i18n';

const { shape: tripShape } = tripSchema;

const placeSchema = z.object({
  spotId: tripShape.spotId,
  /** A spot dropped in this editor. It is stored only when the trip is saved. */
  droppedSpot: z
    .object({
      id: z.string(),
      name: z.string(),
      lat: z.number(),
      lon: z.number(),
      accuracyM: z.number().nullable(),
    })
    .nullable(),
});

const timesSchema = z.object({ startAtMs: z.number(), endAtMs: z.number().nullable() });

/** The shape of the form's values, valid or not. A stored draft is checked against it. */
export const tripValuesSchema = z.object({
  id: tripShape.id,
  place: placeSchema,
  times: timesSchema,
  waterType: tripShape.waterType,
  weather: tripShape.weather,
  clarity: tripShape.clarity,
  windDir: tripShape.windDir,
  tide: tripShape.tide,
  current: tripShape.current,
  pressureTrend: tripShape.pressureTrend,
  airTempC: measurementInputSchema,
  waterTempC: measurementInputSchema,
  windSpeedKmh: measurementInputSchema,
  pressureHpa: measurementInputSchema,
  cloudCoverPct: measurementInputSchema,
  notes: z.string(),
  photos: z.array(draftPhotoSchema),
});

export type TripFormValues = z.infer<typeof tripValuesSchema>;

type ParsedField =
  'airTempC' | 'waterTempC' | 'windSpeedKmh' | 'pressureHpa' | 'cloudCoverPct' | 'notes';
export type TripFormOutput = Omit<TripFormValues, ParsedField> & Pick<Trip, ParsedField>;

function validatePlace({ droppedSpot }: TripFormValues['place'], context: z.RefinementCtx): void {
  const nameSchema = createRequiredNameSchema(t('validation.spotNameRequired'));
  const message = droppedSpot && nameSchema.safeParse(droppedSpot.name).error?.issues[0]?.message;
  if (message) {
    context.addIssue(message);
  }
}

function validateTimes(
  { startAtMs, endAtMs }: TripFormValues['times'],
  context: z.RefinementCtx,
): void {
  const error = endAtMs === null ? null : validateTripEnd(startAtMs, endAtMs);
  if (error) {
    context.addIssue(t(`validation.${error}`, { hours: MAX_TRIP_DURATION_HOURS }));
  }
}

export function createTripFormSchema(
  preferences: UnitPreferences,
): z.ZodType<TripFormOutput, TripFormValues> {
  return tripValuesSchema.extend({
    place: placeSchema.superRefine(validatePlace),
    times: timesSchema.superRefine(validateTimes),
    airTempC: createMeasurementFieldSchema('airTempC', preferences),
    waterTempC: createMeasurementFieldSchema('waterTempC', preferences),
    windSpeedKmh: createMeasurementFieldSchema('windSpeedKmh', preferences),
    pressureHpa: createMeasurementFieldSchema('pressureHpa', preferences),
    cloudCoverPct: createMeasurementFieldSchema('cloudCoverPct', preferences),
    notes: notesSchema,
  });
}

export function createTripFormValues(
  trip: Trip,
  photos: DraftPhoto[],
  preferences: UnitPreferences,
): TripFormValues {
  const { id, waterType, weather, clarity, windDir, tide, current, pressureTrend } = trip;
  return {
    id,
    place: { spotId: trip.spotId, droppedSpot: null },
    times: {
      startAtMs: Date.parse(trip.startAt),
      endAtMs: trip.endAt === null ? null : Date.parse(trip.endAt),
    },
    waterType,
    weather,
    clarity,
    windDir,
    tide,
    current,
    pressureTrend,
    airTempC: createMeasurementInput('airTempC', trip.airTempC, preferences),
    waterTempC: createMeasurementInput('waterTempC', trip.waterTempC, preferences),
    windSpeedKmh: createMeasurementInput('windSpeedKmh', trip.windSpeedKmh, preferences),
    pressureHpa: createMeasurementInput('pressureHpa', trip.pressureHpa, preferences),
    cloudCoverPct: createMeasurementInput('cloudCoverPct', trip.cloudCoverPct, preferences),
    notes: trip.notes ?? '',
    photos,
  };
}
