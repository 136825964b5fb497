import { type ReactElement, useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { buildLinePath } from '@/components/charts/buildLinePath';
import type { Forecast } from '@/domain/forecast/types';
import { useAppSelector } from '@/hooks/useStore';
import { selectFocusedTimeMs } from '@/store/forecast/forecastSelectors';
import { colors } from '@/theme';

import {
  computeSunArcGeometry,
  SUN_ARC_HEIGHT,
  SUN_HALO_RADIUS,
  SUN_HORIZON_Y,
} from './sunArcGeometry';

export function SunArc({ forecast, width }: { forecast: Forecast; width: number }): ReactElement {
  const { t } = useTranslation();
  const id = useId();
  const timeMs = useAppSelector(selectFocusedTimeMs);
  const geometry = useMemo(() => computeSunArcGeometry(forecast, width), [forecast, width]);
  const curvePath = useMemo(() => buildLinePath(geometry.curve), [geometry]);
  const sun = timeMs === null ? null : geometry.getSunPoint(timeMs);
  const sunState = sun && sun.y <= SUN_HORIZON_Y ? 'up' : 'down';

  return (
    <View accessible role="img" aria-label={t(`sun.spokenArc.${sun ? sunState : 'anotherDay'}`)}>
      <Svg width={width} height={SUN_ARC_HEIGHT}>
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.sun} stopOpacity={0.3} />
            <Stop offset={0.75} stopColor={colors.sun} stopOpacity={0.02} />
          </LinearGradient>
          <ClipPath id={`${id}elapsed`}>
            <Rect width={sun?.x ?? width} height={SUN_HORIZON_Y} />
          </ClipPath>
        </Defs>
        <Line x2={width} y1={SUN_HORIZON_Y} y2={SUN_HORIZON_Y} stroke={colors.outlineStrong} />
        <Path d={curvePath} fill="none" stroke={colors.foregroundTertiary} strokeDasharray="2 5" />
        {/* With the default clipRule, Android caches the first clip path. */}
        <G clipRule="nonzero" clipPath={`url(#${id}elapsed)`}>
          <Path
            d={`${curvePath} V ${SUN_ARC_HEIGHT} H ${SUN_HALO_RADIUS} Z`}
            fill={`url(#${id})`}
          />
          <Path d={curvePath} fill="none" stroke={colors.sun} strokeWidth={2} />
        </G>
        <Path
          d={geometry.goldenSegments.map(buildLinePath).join(' ')}
          fill="none"
          stroke={colors.goldenHour}
          strokeWidth={5}
          strokeLinecap="round"
        />
        {sun && (
          <G fill={sunState === 'up' ? colors.sun : colors.foregroundTertiary}>
            <Circle cx={sun.x} cy={sun.y} r={SUN_HALO_RADIUS} opacity={0.22} />
            <Circle cx={sun.x} cy={sun.y} r={7} />
          </G>
        )}
      </Svg>
    </View>
  );
}
