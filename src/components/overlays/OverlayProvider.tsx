import { PortalProvider } from '@gorhom/portal';
import noop from 'lodash/noop';
import without from 'lodash/without';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

/** The ids of the open overlays, the topmost last. */
const OverlayStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  noop,
]);

/** Hides a view from screen readers while an overlay covers it. */
export function getCoveredProps(isCovered: boolean): AccessibilityProps {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/** Keeps the calling overlay on the stack while it is mounted. */
export function useOverlayStack(): { isTopmost: boolean } {
  const id = useId();
  const [openIds, setOpenIds] = useContext(OverlayStackContext);
  useEffect(() => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => without(ids, id));
  }, [id, setOpenIds]);
  return { isTopmost: openIds.at(-1) === id };
}

export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={[openIds, setOpenIds]}>
      <PortalProvider>
        <View {...getCoveredProps(openIds.length > 0)} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
