import clamp from 'lodash/clamp';
import once from 'lodash/once';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Size } from '@/domain/geo/geometry';
import { listLandOutlines } from '@/domain/geo/landOutlines';
import { type MapCamera, projectToWorld, WORLD_SIZE_AT_ZOOM_0 } from '@/domain/geo/mapCamera';
import { colors } from '@/theme';

import { buildLinePath } from '../charts/buildLinePath';

// Closer in, the outlines are too coarse and would put a shore spot on the wrong side.
const MAX_VISIBLE_ZOOM = 6;
const WORLD_COPY_INDEXES = [-1, 0, 1];

const getLandPath = once(() =>
  listLandOutlines()
    .map((ring) => `${buildLinePath(ring.map(projectToWorld))} Z`)
    .join(' '),
);

/** Draws the continents inside an Svg, for orientation while the map is zoomed out. */
export function LandLayer({
  camera,
  viewport,
}: {
  camera: MapCamera;
  viewport: Size;
}): ReactElement | null {
  const opacity = clamp(MAX_VISIBLE_ZOOM - camera.zoom, 0, 1);
  if (opacity === 0) {
    return null;
  }
  const center = projectToWorld(camera);
  const transform = `translate(${viewport.width / 2} ${viewport.height / 2}) scale(${2 ** camera.zoom}) translate(${-center.x} ${-center.y})`;
  return (
    <G transform={transform} fill={colors.mapLand} fillOpacity={opacity}>
      {WORLD_COPY_INDEXES.map((index) => (
        <Path
          key={index}
          d={getLandPath()}
          transform={`translate(${index * WORLD_SIZE_AT_ZOOM_0} 0)`}
        />
      ))}
    </G>
  );
}
