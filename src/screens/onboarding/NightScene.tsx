import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { GlowingMoon } from '@/components/sky/GlowingMoon';
import { Ripples } from '@/components/sky/Ripples';
import { Shoreline } from '@/components/sky/Shoreline';
import { Stars } from '@/components/sky/Stars';
import { colors, skyColors } from '@/theme';

const MOON_PHASE = { phaseName: 'waxing_gibbous', illumPct: 97, lat: 0 } as const;
const MOON_HEIGHT_FRACTION = 0.13;

/** The Moonwake mark as a scene: the moon above its reflection. */
export function NightScene(): ReactElement {
  const { top, middle, horizon } = skyColors.night;
  const moonSize = useWindowDimensions().height * MOON_HEIGHT_FRACTION;
  return (
    <View aria-hidden style={styles.scene}>
      <LinearGradient colors={[top, middle, horizon]} style={styles.scene}>
        <Stars />
        <View style={[styles.moon, { minHeight: 1.5 * moonSize }]}>
          <GlowingMoon size={moonSize} phase={MOON_PHASE} />
        </View>
        <Shoreline />
      </LinearGradient>
      <LinearGradient colors={[middle, colors.canvas]} style={styles.water}>
        <Svg width={moonSize} height={moonSize} viewBox="0 0 80 80">
          <Ripples centerX={40} top={4} rowHeight={12} color={colors.moon} />
        </Svg>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  moon: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  water: { alignItems: 'center' },
});
