import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

interface PageProps extends PropsWithChildren {
  /** Lets a sky, photo or map extend under the status bar. The content then applies that inset. */
  isEdgeToEdge?: boolean;
}

/** The root view of every screen. */
export function Page({ isEdgeToEdge = false, children }: PageProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: isEdgeToEdge ? 0 : top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.page, insetStyle]}>
      <View style={styles.page}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
});
