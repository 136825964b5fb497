import { Portal } from '@gorhom/portal';
import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { applyOpacity, colors } from '@/theme';

import { getCoveredProps, useOverlayStack } from './OverlayProvider';

const FADE_DURATION_MS = 140;

export interface OverlayProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** The base of sheets and dialogs. The backdrop and Android's back button both close it. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { isTopmost } = useOverlayStack();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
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
        {...getCoveredProps(!isTopmost)}
        role="dialog"
        aria-modal={isTopmost}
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
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(colors.scrim, 0.68),
  },
});
