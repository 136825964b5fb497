import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/theme';

import { getSeededFraction } from './seededFraction';

const STARS = Array.from({ length: 46 }, (_, index) => ({
  cx: `${getSeededFraction('x', index) * 100}%`,
  cy: `${getSeededFraction('y', index) * 78}%`,
  r: 0.5 + getSeededFraction('radius', index) * 0.6,
  opacity: 0.15 + getSeededFraction('opacity', index) * 0.45,
}));

export function Stars(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={colors.moon} />
      ))}
    </Svg>
  );
}
