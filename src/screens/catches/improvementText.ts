import type { RecordImprovement } from '@/domain/journal/newRecord';
import { getDisplayAmounts } from '@/domain/units/amounts';
import type { UnitPreferences } from '@/domain/units/units';
import { t } from '@/i18n';
import { formatMeasurement, getMeasurementParts } from '@/i18n/formatMeasurement';
import { joinParts, joinPhrases, type ValuePart } from '@/i18n/formatText';

interface ImprovementText {
  parts: ValuePart[];
  /** `null` when there was no earlier value to beat. */
  gainText: string | null;
  spokenText: string;
}

function formatGain(
  { measure, value, previousValue }: RecordImprovement,
  preferences: UnitPreferences,
): string | null {
  if (previousValue === null) {
    return null;
  }
  const gain = value - previousValue;
  const roundsToZero = getDisplayAmounts(measure, gain, preferences).every(
    (amount) => amount.value === 0,
  );
  return roundsToZero ? t('bests.tinyGain') : `+${formatMeasurement(measure, gain, preferences)}`;
}

export function describeImprovement(
  improvement: RecordImprovement,
  preferences: UnitPreferences,
): ImprovementText {
  const parts = getMeasurementParts(improvement.measure, improvement.value, preferences);
  const gainText = formatGain(improvement, preferences);
  return {
    parts,
    gainText,
    spokenText: joinPhrases([
      t(`bests.measures.${improvement.measure}`),
      joinParts(parts),
      gainText,
    ]),
  };
}
