import { z } from 'zod';

import {
  createMeasurementFieldSchema,
  createRequiredNameSchema,
  measurementInputSchema,
  notesSchema,
  optionalNameSchema,
} from '@/components/forms/fieldSchemas';
import { type CatchRecord, catchSchema, draftPhotoSchema } from '@/domain/journal/records';
import type { UnitPreferences } from '@/domain/units/units';
import { t } from '@/i18n';

/** The shape of the form's values, valid or not. A stored draft is checked against it. */
export const catchValuesSchema = z.object({
  id: catchSchema.shape.id,
  /** A `tripId` that is not in the journal starts that trip, at `newTripSpotId`. */
  target: z.object({ tripId: catchSchema.shape.tripId, newTripSpotId: z.string().nullable() }),
  species: z.string(),
  weightKg: measurementInputSchema,
  lengthCm: measurementInputSchema,
  depthM: measurementInputSchema,
  caughtAtMs: z.number(),
  technique: z.string(),
  released: z.boolean(),
  notes: z.string(),
  photo: draftPhotoSchema.nullable(),
});

export type CatchFormValues = z.infer<typeof catchValuesSchema>;

type ParsedField = 'weightKg' | 'lengthCm' | 'depthM' | 'technique' | 'notes';
export type CatchFormOutput = Omit<CatchFormValues, ParsedField> & Pick<CatchRecord, ParsedField>;

export function createCatchFormSchema(
  preferences: UnitPreferences,
): z.ZodType<CatchFormOutput, CatchFormValues> {
  return catchValuesSchema.extend({
    species: createRequiredNameSchema(t('validation.speciesRequired')),
    weightKg: createMeasurementFieldSchema('weightKg', preferences),
    lengthCm: createMeasurementFieldSchema('lengthCm', preferences),
    depthM: createMeasurementFieldSchema('depthM', preferences),
    technique: optionalNameSchema,
    notes: notesSchema,
  });
}
