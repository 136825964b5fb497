import { z } from 'zod';

import { type Axis, MAX_DEGREES } from '@/domain/geo/coordinates';
import { parseCoordinate } from '@/domain/geo/parseCoordinate';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/journal/limits';
import { cleanName } from '@/domain/journal/names';
import { type MeasurementInput, parseMeasurementInput } from '@/domain/units/measurementInput';
import { getRangeInUnit, type Measurement } from '@/domain/units/measurementRanges';
import type { DecimalResult } from '@/domain/units/parseDecimal';
import { getDisplayUnit, type UnitPreferences } from '@/domain/units/units';
import { t } from '@/i18n';
import { formatDecimal } from '@/i18n/formatMeasurement';

export const measurementInputSchema = z.object({
  text: z.string(),
  ouncesText: z.string(),
  initialValue: z.number().nullable(),
});

const cleanNameSchema = z
  .string()
  .overwrite(cleanName)
  .max(MAX_NAME_LENGTH, { error: () => t('validation.tooLong', { count: MAX_NAME_LENGTH }) });

export const optionalNameSchema = cleanNameSchema.transform((name) => name || null);

export const notesSchema = z
  .string()
  .trim()
  .max(MAX_NOTES_LENGTH, { error: () => t('validation.tooLong', { count: MAX_NOTES_LENGTH }) })
  .transform((notes) => notes || null);

export function createRequiredNameSchema(missingMessage: string): z.ZodString {
  return cleanNameSchema.min(1, missingMessage);
}

function formatMeasurementError(
  failure: Extract<DecimalResult, { ok: false }>,
  measurement: Measurement,
  { units }: UnitPreferences,
): string {
  if (failure.reason === 'ambiguous') {
    const [first, second] = failure.readings.map(formatDecimal);
    return t('validation.ambiguous', { first, second });
  }
  if (failure.reason === 'notANumber') {
    return t('validation.notANumber');
  }
  const unit = getDisplayUnit(measurement, units);
  const { min, max } = getRangeInUnit(measurement, unit);
  return t('validation.outOfRange', {
    min: formatDecimal(min),
    max: formatDecimal(max),
    unit: t(`units.${unit}`),
  });
}

/** Turns a measurement field's text into its metric value. */
export function createMeasurementFieldSchema(
  measurement: Measurement,
  preferences: UnitPreferences,
): z.ZodType<number | null, MeasurementInput> {
  return measurementInputSchema.transform((input, context) => {
    const result = parseMeasurementInput(measurement, input, preferences);
    if (!result.ok) {
      context.addIssue(formatMeasurementError(result, measurement, preferences));
      return z.NEVER;
    }
    return result.value;
  });
}

function createCoordinateSchema(axis: Axis): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseCoordinate(text, axis);
    if (result.ok) {
      return result.value;
    }
    context.addIssue(
      t(`validation.coordinate.${result.reason}`, {
        field: t(`fields.${axis}`),
        max: MAX_DEGREES[axis],
        example: t(`location.examples.${axis}`),
      }),
    );
    return z.NEVER;
  });
}

export const coordinateFieldsSchema = z.object({
  lat: createCoordinateSchema('lat'),
  lon: createCoordinateSchema('lon'),
});
