import { BYTES_PER_MEGABYTE } from '@/domain/backup/backupFormat';
import { RECORD_MEASURES, type RecordMeasure } from '@/domain/journal/personalBests';
import { type Amount, getDisplayAmounts } from '@/domain/units/amounts';
import type { Quantity, UnitPreferences } from '@/domain/units/units';

import { t } from '.';
import { joinDetails, joinParts, type ValuePart } from './formatText';

const countFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Measurements have no thousands separator, which half the world reads as a decimal mark. */
export function formatDecimal(value: number): string {
  return String(value).replace('-', '−');
}

/** Keeps one decimal below 10, where it matters, and none above. */
export function formatApproximate(value: number): string {
  return value < 10 ? formatDecimal(Number(value.toFixed(1))) : formatCount(value);
}

function getAmountPart({ value, unit }: Amount): ValuePart {
  const unitText = t(`units.${unit}`);
  if (unit === 'kilometer' || unit === 'mile') {
    return { value: formatApproximate(value), unit: unitText };
  }
  const isWholeKilograms = unit === 'kilogram' && Number.isInteger(value);
  return { value: isWholeKilograms ? value.toFixed(1) : formatDecimal(value), unit: unitText };
}

export function formatAmount(amount: Amount): string {
  return joinParts([getAmountPart(amount)]);
}

export function getMeasurementParts(
  quantity: Quantity,
  metricValue: number,
  preferences: UnitPreferences,
): ValuePart[] {
  return getDisplayAmounts(quantity, metricValue, preferences).map(getAmountPart);
}

/** Shows a dash for a value that was not recorded. */
export function getOptionalMeasurementParts(
  quantity: Quantity,
  metricValue: number | null | undefined,
  preferences: UnitPreferences,
): ValuePart[] {
  return typeof metricValue === 'number'
    ? getMeasurementParts(quantity, metricValue, preferences)
    : [{ value: t('noValue'), unit: '' }];
}

export function formatMeasurement(
  quantity: Quantity,
  metricValue: number,
  preferences: UnitPreferences,
): string {
  return joinParts(getMeasurementParts(quantity, metricValue, preferences));
}

/** Returns, for example, "5.51 lb · 21.5 in", or empty text for an unmeasured fish. */
export function formatCatchSize(
  size: Record<RecordMeasure, number | null>,
  preferences: UnitPreferences,
): string {
  return joinDetails(
    RECORD_MEASURES.map((measure) => {
      const value = size[measure];
      return value !== null && formatMeasurement(measure, value, preferences);
    }),
  );
}

export function formatFileSize(byteLength: number): string {
  return t('units.megabytes', {
    size: formatApproximate(Math.max(0.1, byteLength / BYTES_PER_MEGABYTE)),
  });
}
