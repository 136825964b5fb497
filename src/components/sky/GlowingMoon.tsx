import { type ComponentProps, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '@/theme';

import { Moon } from './Moon';

const GLOW_SCALE = 2.2;

/** The moon inside a halo that brightens with its illumination. */
export function GlowingMoon({ size, phase }: ComponentProps<typeof Moon>): ReactElement {
  const id = useId();
  const glowSize = size * GLOW_SCALE;
  const glowOpacity = 0.08 + 0.3 * (phase.illumPct / 100);
  return (
    <View style={{ width: size, height: size }}>
      <View style={[styles.glow, { inset: (size - glowSize) / 2 }]}>
        <Svg aria-hidden width={glowSize} height={glowSize}>
          <Defs>
            <RadialGradient id={id}>
              <Stop offset={0.4} stopColor={colors.moon} stopOpacity={glowOpacity} />
              <Stop offset={0.68} stopColor={colors.moon} stopOpacity={glowOpacity / 4} />
              <Stop offset={1} stopColor={colors.moon} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx="50%" cy="50%" r={glowSize / 2} fill={`url(#${id})`} />
        </Svg>
      </View>
      <View>
        <Moon size={size} phase={phase} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});
