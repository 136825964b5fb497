import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinParts, joinPhrases, type ValuePart } from '@/i18n/formatText';
import { spacing, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { Numeral } from './Numeral';

interface StatisticProps {
  label: string;
  value: ValuePart[] | string;
  note?: string | null;
  variant?: TextVariant;
  color?: string;
  isEndAligned?: boolean;
}

/** A value under its uppercase label. */
export function Statistic({
  label,
  value,
  note,
  variant,
  color,
  isEndAligned,
}: StatisticProps): ReactElement {
  const parts = typeof value === 'string' ? [{ value, unit: '' }] : value;
  return (
    <View
      accessible
      role="group"
      aria-label={joinPhrases([label, joinParts(parts), note])}
      style={[styles.statistic, isEndAligned && styles.endAligned]}
    >
      <AppText variant="overline">{label}</AppText>
      <Numeral parts={parts} variant={variant} color={color} />
      {note ? <AppText variant="detail">{note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { gap: spacing.xxs, flexShrink: 1 },
  endAligned: { alignItems: 'flex-end' },
});
