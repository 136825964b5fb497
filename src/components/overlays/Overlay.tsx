import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useReducer,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

const FADE_DURATION_MS = 140;

/** Holds a function that adds its argument to the count of open overlays. */
const OverlayCountContext = createContext<(delta: number) => void>(() => {});

/** Hosts overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [openCount, addToOpenCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  return (
    <OverlayCountContext value={addToOpenCount}>
      <PortalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={openCount > 0}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

export interface OverlayProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** The base of sheets and dialogs. The backdrop and Android's back button both close it. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const addToOpenCount = useContext(OverlayCountContext);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    addToOpenCount(1);
    return () => addToOpenCount(-1);
  }, [addToOpenCount]);

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
        handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={styles.overlay}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          role="button"
          aria-label={t('actions.dismiss')}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(2, 5, 9, 0.68)',
  },
});
