import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { useStatusBarBacking } from './useStatusBarBacking';

interface PageScrollerProps extends PropsWithChildren {
  /** Drawn above the content, at the full width and under the status bar. */
  hero?: ReactNode;
  maxWidth?: number;
  bottomClearance?: number;
  ref?: Ref<ScrollView>;
}

export function PageScroller({
  hero,
  maxWidth = MAX_CONTENT_WIDTH,
  bottomClearance = spacing.xl,
  ref,
  children,
}: PageScrollerProps): ReactElement {
  const paddingBottom = useBottomInset() + bottomClearance;
  const { backing, handleScroll } = useStatusBarBacking();
  return (
    <>
      <ScrollView
        ref={ref}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        {hero}
        <View style={[styles.content, { maxWidth, paddingBottom }]}>{children}</View>
      </ScrollView>
      {hero !== undefined && backing}
    </>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg, gap: spacing.md },
});
