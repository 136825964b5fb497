import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

const RIPPLES = [
  { offsetX: -1, width: 22 },
  { offsetX: 3, width: 30 },
  { offsetX: -3, width: 26 },
  { offsetX: 2, width: 44 },
  { offsetX: -2, width: 36 },
  { offsetX: 1, width: 56 },
];

interface RipplesProps {
  centerX: number;
  top: number;
  rowHeight: number;
  color: string;
}

/** The reflection of the moon or sun on water, for use inside an Svg. */
export function Ripples({ centerX, top, rowHeight, color }: RipplesProps): ReactElement {
  return (
    <G fill={color}>
      {RIPPLES.map(({ offsetX, width }, index) => (
        <Rect
          key={width}
          x={centerX + offsetX - width / 2}
          y={top + index * rowHeight}
          width={width}
          height={1.6}
          rx={0.8}
          opacity={0.6 - index * 0.09}
        />
      ))}
    </G>
  );
}
