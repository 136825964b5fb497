import { z } from 'zod';

import {
  coordinateFieldsSchema,
  createRequiredNameSchema,
  notesSchema,
} from '@/components/forms/fieldSchemas';
import { spotSchema } from '@/domain/journal/records';
import { t } from '@/i18n';

/** The shape of the form's values, valid or not. A stored draft is checked against it. */
export const spotValuesSchema = spotSchema
  .pick({ id: true, waterType: true, isFavorite: true })
  .extend({ name: z.string(), lat: z.string(), lon: z.string(), notes: z.string() });

export const spotFormSchema = spotValuesSchema.extend({
  ...coordinateFieldsSchema.shape,
  name: createRequiredNameSchema(t('validation.spotNameRequired')),
  notes: notesSchema,
});
