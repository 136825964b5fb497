import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { PeriodKind } from '@/domain/forecast/types';
import { colors, periodColors, skyColors } from '@/theme';

import { type PeriodBar, PLOT_HEIGHT, type TimelineGeometry } from './timelineGeometry';
import { buildLinePath } from '../charts/buildLinePath';

const PERIOD_KINDS: PeriodKind[] = ['major', 'minor'];
const BASE_HEIGHTS: Record<PeriodKind, number> = { major: 12, minor: 6 };
const BASE_RADIUS = 4;

function OverflowArrow({
  edge,
  chartWidth,
}: {
  edge: 'left' | 'right';
  chartWidth: number;
}): ReactElement {
  const path = edge === 'left' ? 'M 8 43 l -5 5 l 5 5' : `M ${chartWidth - 8} 43 l 5 5 l -5 5`;
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.foreground}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Bar({
  bar: { x, width, window, overflowEdge },
  fill,
}: {
  bar: PeriodBar;
  fill: string;
}): ReactElement {
  const baseHeight = BASE_HEIGHTS[window.kind];
  return (
    <G>
      <Rect x={x} width={width} height={PLOT_HEIGHT} fill={fill} />
      <Rect
        x={overflowEdge === 'left' ? x - BASE_RADIUS : x}
        y={PLOT_HEIGHT - baseHeight}
        width={overflowEdge ? width + BASE_RADIUS : width}
        height={baseHeight + BASE_RADIUS}
        rx={BASE_RADIUS}
        fill={periodColors[window.kind]}
      />
    </G>
  );
}

/** A circle for a major period and a diamond for a minor one. */
function PeakMark({ bar: { peak, window } }: { bar: PeriodBar }): ReactElement | null {
  if (peak === null) {
    return null;
  }
  const paint = { fill: periodColors[window.kind], stroke: colors.foreground, strokeWidth: 1.4 };
  return window.kind === 'major' ? (
    <Circle cx={peak.x} cy={peak.y} r={5} {...paint} />
  ) : (
    <Path d={`M ${peak.x} ${peak.y - 5} l 5 5 l -5 5 l -5 -5 Z`} {...paint} />
  );
}

/** The layers that depend only on the geometry: sky, bars, horizon and the moon's curve. */
export const TimelinePlot = memo(function TimelinePlot({
  geometry,
}: {
  geometry: TimelineGeometry;
}): ReactElement {
  const id = useId();
  const { width, horizonY, skyStops, bars, moonCurve } = geometry;
  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={`${id}twilight`} x1={0} y1={0} x2={1} y2={0}>
          {skyStops.map(({ offset, twilightPhase, twilightOpacity }) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={skyColors[twilightPhase][twilightOpacity < 1 ? 'middle' : 'band']}
              stopOpacity={twilightOpacity}
            />
          ))}
        </LinearGradient>
        <LinearGradient id={`${id}day`} x1={0} y1={0} x2={1} y2={0}>
          {skyStops.map(({ offset, dayOpacity }) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={skyColors.day.band}
              stopOpacity={dayOpacity}
            />
          ))}
        </LinearGradient>
        {PERIOD_KINDS.map((kind) => (
          <LinearGradient key={kind} id={id + kind} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={periodColors[kind]} stopOpacity={0.14} />
            <Stop offset={1} stopColor={periodColors[kind]} stopOpacity={0.55} />
          </LinearGradient>
        ))}
      </Defs>
      <Rect width={width} height={PLOT_HEIGHT} fill={`url(#${id}twilight)`} />
      <Rect width={width} height={PLOT_HEIGHT} fill={`url(#${id}day)`} />
      {bars.map((bar) => (
        <Bar key={bar.window.peak} bar={bar} fill={`url(#${id}${bar.window.kind})`} />
      ))}
      <Line
        x2={width}
        y1={horizonY}
        y2={horizonY}
        stroke={colors.moon}
        strokeOpacity={0.28}
        strokeDasharray="3 4"
      />
      <Path d={buildLinePath(moonCurve)} fill="none" stroke={colors.moon} strokeWidth={1.6} />
      {bars.map((bar) => (
        <G key={bar.window.peak}>
          <PeakMark bar={bar} />
          {bar.overflowEdge && <OverflowArrow edge={bar.overflowEdge} chartWidth={width} />}
        </G>
      ))}
    </Svg>
  );
});
