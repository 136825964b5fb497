import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { SkyPhase } from '@/domain/forecast/skyLight';
import { colors, skyColors } from '@/theme';

import { buildHillPath } from './hillGeometry';
import { Ripples } from './Ripples';

// Wide enough for a tablet. Narrower frames show the middle.
const WIDTH = 1200;
const HEIGHT = 240;
const HORIZON_Y = 132;
const LIGHT_X = WIDTH / 2 + 20;

const LIGHTS: Record<SkyPhase, { y: number; color: string }> = {
  night: { y: 68, color: colors.moon },
  dawn: { y: 96, color: colors.lowSun },
  day: { y: 62, color: colors.highSun },
  dusk: { y: 100, color: colors.lowSun },
};

interface LandscapeProps {
  skyPhase: SkyPhase;
  /** Determines the shape of the hills. */
  seed: string;
}

/** Fills its parent with a drawn lake, for a trip or spot without a photo. */
export const Landscape = memo(function Landscape({ skyPhase, seed }: LandscapeProps): ReactElement {
  const id = useId();
  const sky = skyColors[skyPhase];
  const light = LIGHTS[skyPhase];
  const ridge = { width: WIDTH, baselineY: HORIZON_Y + 1 };
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sky.top} />
          <Stop offset={0.33} stopColor={sky.middle} />
          <Stop offset={0.54} stopColor={sky.horizon} />
          <Stop offset={0.55} stopColor={sky.middle} />
          <Stop offset={1} stopColor={sky.top} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${id})`} />
      <Circle cx={LIGHT_X} cy={light.y} r={27} fill={light.color} opacity={0.1} />
      <Circle cx={LIGHT_X} cy={light.y} r={18} fill={light.color} />
      <Path
        d={buildHillPath({ ...ridge, seed, maxHeight: 34, segmentCount: 13 })}
        fill={sky.top}
        opacity={0.6}
      />
      <Path
        d={buildHillPath({ ...ridge, seed: `${seed}near`, maxHeight: 16, segmentCount: 16 })}
        fill={colors.canvas}
        opacity={0.85}
      />
      <Ripples centerX={LIGHT_X} top={HORIZON_Y + 6} rowHeight={6} color={light.color} />
    </Svg>
  );
});
