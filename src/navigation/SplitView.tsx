import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { colors, LIST_PANE_WIDTH } from '@/theme';

/** Returns a parameter of the route that the list pane opened, which is the stack's second. */
export function getSelectedId(
  { routes }: NavigationState,
  parameterName: string,
): string | undefined {
  const params: Record<string, unknown> = { ...routes[1]?.params };
  const id = params[parameterName];
  return typeof id === 'string' ? id : undefined;
}

/** Draws `list` beside a stack on tablets. The stack stays mounted, so rotation keeps its state. */
export function SplitView({
  list,
  children,
}: PropsWithChildren<{ list: ReactNode }>): ReactElement {
  const { isTablet } = useLayoutClass();
  return (
    <View style={styles.panes}>
      {isTablet && <View style={styles.listPane}>{list}</View>}
      <View style={styles.detailPane}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.outline },
  detailPane: { flex: 1 },
});
