import { LinearGradient } from 'expo-linear-gradient';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Stars } from '@/components/sky/Stars';
import { getSkyLight, type SkyPhase } from '@/domain/forecast/skyLight';
import type { Forecast } from '@/domain/forecast/types';
import { useAppSelector } from '@/hooks/useStore';
import { selectFocusedTimeMs } from '@/store/forecast/forecastSelectors';
import { colors, skyColors } from '@/theme';

const FADE_DURATION_MS = 220;

type Surface = 'sky' | 'water';

const SkyGradient = memo(function SkyGradient({
  phase,
  surface,
}: {
  phase: SkyPhase;
  surface: Surface;
}): ReactElement {
  const { top, middle, horizon } = skyColors[phase];
  if (surface === 'water') {
    return <LinearGradient colors={[middle, colors.canvas]} style={StyleSheet.absoluteFill} />;
  }
  // The bright horizon starts below the smallest text, which keeps that text's contrast.
  return (
    <LinearGradient
      colors={[top, middle, horizon]}
      locations={[0, 0.74, 0.98]}
      style={StyleSheet.absoluteFill}
    >
      {phase === 'night' && <Stars />}
    </LinearGradient>
  );
});

function FadingLayer({ opacity, children }: PropsWithChildren<{ opacity: number }>): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: FADE_DURATION_MS }),
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

/** Shows the sky at the cursor, else now, else at the day's best window. */
export function SkyLayers({
  forecast,
  surface,
}: {
  forecast: Forecast;
  surface: Surface;
}): ReactElement {
  const timeMs =
    useAppSelector(selectFocusedTimeMs) ?? forecast.windows[0]?.peak ?? forecast.solarDay.noon;
  const { twilightPhase, twilightOpacity, dayOpacity } = getSkyLight(timeMs, forecast);
  return (
    <View style={StyleSheet.absoluteFill}>
      <SkyGradient phase="night" surface={surface} />
      <FadingLayer opacity={twilightOpacity}>
        <SkyGradient phase={twilightPhase} surface={surface} />
      </FadingLayer>
      <FadingLayer opacity={dayOpacity}>
        <SkyGradient phase="day" surface={surface} />
      </FadingLayer>
    </View>
  );
}
