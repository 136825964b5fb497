import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

interface ProgressMeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressMeter({
  label,
  fraction,
  color = colors.primary,
}: ProgressMeterProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  fill: { height: '100%', borderRadius: radii.round },
});
