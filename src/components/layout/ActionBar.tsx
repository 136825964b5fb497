import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { colors, MAX_FORM_WIDTH, spacing } from '@/theme';

/** Holds a screen's main action below its scrolling content. */
export function ActionBar({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.content} onLayout={onLayout}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', backgroundColor: colors.canvas },
  content: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
});
