import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, FLOATING_SHADOW, radii, spacing } from '@/theme';

const HIDDEN_OFFSET = -200;

interface TopBannerProps extends PropsWithChildren {
  borderColor: string;
  marginTop?: number;
}

/** Springs in from the top edge, above every screen. */
export function TopBanner({ borderColor, marginTop, children }: TopBannerProps): ReactElement {
  const offset = useSharedValue(HIDDEN_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withSpring(0, { duration: 400, dampingRatio: 0.7 }));
  }, [offset]);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.area}>
      <Animated.View style={[styles.banner, { borderColor, marginTop }, animatedStyle]}>
        {children}
      </Animated.View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
  },
});
