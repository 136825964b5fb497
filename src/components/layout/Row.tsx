import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Pushes the first and last children to the edges. */
  isSpread?: boolean;
  canWrap?: boolean;
  isTopAligned?: boolean;
}

export function Row({
  gap = 'sm',
  isSpread,
  canWrap,
  isTopAligned,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap] },
        isSpread && styles.spread,
        canWrap && styles.wrapping,
        isTopAligned && styles.topAligned,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  topAligned: { alignItems: 'flex-start' },
});
