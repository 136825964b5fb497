import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';

import { buildHillPath } from './hillGeometry';

const WIDTH = 1400;
const HEIGHT = 26;
const RIDGE = { width: WIDTH, baselineY: HEIGHT };
const FAR_PATH = buildHillPath({ ...RIDGE, seed: 'far', maxHeight: HEIGHT, segmentCount: 13 });
const NEAR_PATH = buildHillPath({ ...RIDGE, seed: 'near', maxHeight: 13, segmentCount: 18 });

/** Two translucent ridges, drawn at the bottom of a sky of any color. */
export function Shoreline(): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Path d={FAR_PATH} fill={colors.canvas} opacity={0.42} />
        <Path d={NEAR_PATH} fill={colors.canvas} opacity={0.85} />
      </Svg>
    </View>
  );
}
