import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '@/components/text/AppText';
import { MAX_SCORE } from '@/domain/forecast/score';
import type { ScoreLabel } from '@/domain/forecast/types';
import { colors, radii, scoreColors } from '@/theme';

import {
  DIAL_ARC_LENGTH,
  DIAL_ARC_PATH,
  DIAL_SWEEP_DEGREES,
  DIAL_TICKS_PATH,
  DIAL_VIEW_SIZE,
} from './dialGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const SWEEP_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };
const VIEW_BOX = [-DIAL_VIEW_SIZE / 2, -DIAL_VIEW_SIZE / 2, DIAL_VIEW_SIZE, DIAL_VIEW_SIZE].join(
  ' ',
);
// The arc is open at the bottom, so the dial needs less height than width.
const HEIGHT_FRACTION = 0.9;

interface ScoreDialProps {
  score: number;
  label: ScoreLabel;
  size: number;
}

export function ScoreDial({ score, label, size: baseSize }: ScoreDialProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const size = Math.min(baseSize * Math.max(1, fontScale), 0.9 * windowWidth);
  const labelText = t(`scoreLabels.${label}`);
  const fraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: (1 - fraction.get()) * DIAL_ARC_LENGTH,
  }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(fraction.get() - 0.5) * DIAL_SWEEP_DEGREES}deg` }],
  }));

  useEffect(() => {
    fraction.set(withTiming(score / MAX_SCORE, SWEEP_TIMING));
  }, [fraction, score]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('forecast.spokenScore', { score, label: labelText })}
      style={[
        styles.dial,
        { width: size, height: size * HEIGHT_FRACTION, paddingTop: size * 0.22 },
      ]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={styles.layer}>
        <Path d={DIAL_TICKS_PATH} stroke={colors.foreground} strokeOpacity={0.35} />
        <G fill="none" strokeWidth={11} strokeLinecap="round">
          <Path d={DIAL_ARC_PATH} stroke={colors.foreground} strokeOpacity={0.13} />
          <AnimatedPath
            d={DIAL_ARC_PATH}
            stroke={scoreColors[label]}
            strokeDasharray={[DIAL_ARC_LENGTH, 2 * DIAL_ARC_LENGTH]}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      <Animated.View style={[styles.layer, { width: size, height: size }, knobStyle]}>
        <View style={styles.knob} />
      </Animated.View>
      <AppText variant="overline" color={colors.foreground}>
        {t('forecast.biteScore')}
      </AppText>
      <AppText variant="hero">{score}</AppText>
      <AppText variant="numeral">{labelText}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute', top: 0, left: 0 },
  knob: {
    alignSelf: 'center',
    top: '2.8%',
    width: '3.5%',
    height: '3.5%',
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
});
