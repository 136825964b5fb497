import type { ReactElement } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

const FADE_DISTANCE = 60;

interface StatusBarBacking {
  backing: ReactElement;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Fades in an opaque strip behind the status bar as edge-to-edge content scrolls under it. */
export function useStatusBarBacking(): StatusBarBacking {
  const { top } = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return {
    backing: <Animated.View style={[styles.backing, { height: top }, fadeStyle]} />,
    handleScroll: ({ nativeEvent }) =>
      opacity.set(Math.max(0, Math.min(1, nativeEvent.contentOffset.y / FADE_DISTANCE))),
  };
}

const styles = StyleSheet.create({
  backing: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.canvas },
});
