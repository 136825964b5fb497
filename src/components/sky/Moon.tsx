import { type ReactElement, useId } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { isWaxing } from '@/domain/forecast/moonPhase';
import type { MoonPhaseName } from '@/domain/forecast/types';
import { colors } from '@/theme';

import { buildLitPath } from './moonGeometry';

const RADIUS = 50;
const MIN_DETAILED_SIZE = 32;
const MARIA = [
  { cx: -17, cy: -22, rx: 17, ry: 14 },
  { cx: 9, cy: -22, rx: 11, ry: 10 },
  { cx: 20, cy: -6, rx: 14, ry: 12 },
  { cx: 36, cy: -15, rx: 6, ry: 8 },
  { cx: 29, cy: 12, rx: 8, ry: 11 },
  { cx: -30, cy: 0, rx: 14, ry: 22 },
  { cx: -10, cy: 19, rx: 12, ry: 10 },
];

interface MoonProps {
  size: number;
  phase: { phaseName: MoonPhaseName; illumPct: number; lat: number };
}

function Maria({ litPath }: { litPath: string }): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <ClipPath id={`${id}clip`}>
          <Path d={litPath} />
        </ClipPath>
        <RadialGradient id={id}>
          <Stop offset={0.45} stopColor={colors.moonCrater} stopOpacity={0.65} />
          <Stop offset={1} stopColor={colors.moonCrater} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {/* With the default clipRule, Android caches the first clip path. */}
      <G clipRule="nonzero" clipPath={`url(#${id}clip)`}>
        {MARIA.map((mare) => (
          <Ellipse key={mare.cx} {...mare} fill={`url(#${id})`} />
        ))}
      </G>
    </>
  );
}

/** The moon with its true terminator, rotated by 180° south of the equator. */
export function Moon({ size, phase: { phaseName, illumPct, lat } }: MoonProps): ReactElement {
  const litPath = buildLitPath(RADIUS, illumPct / 100, isWaxing(phaseName));
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-51 -51 102 102">
      <G transform={`rotate(${lat < 0 ? 180 : 0})`}>
        <Circle r={RADIUS - 0.5} fill={colors.moonShadow} />
        <Path d={litPath} fill={colors.moon} />
        {size >= MIN_DETAILED_SIZE && <Maria litPath={litPath} />}
      </G>
    </Svg>
  );
}
