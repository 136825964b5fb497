import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import type { Size } from '@/domain/geo/geometry';
import { computeGraticule, type Graticule, type GridLine } from '@/domain/geo/graticule';
import { formatCoordinate } from '@/i18n/formatCoordinates';
import type { MapSurfaceProps } from '@/services/views';
import { colors, fontFamilies } from '@/theme';

import { LandLayer } from './LandLayer';

const LABEL_MARGIN = 6;
const PARALLEL_LABEL_X = 18;
const LABEL_WIDTH = 64;
// Keeps latitude labels clear of the scale bar and the longitude labels.
const BOTTOM_CLEARANCE = 64;

function buildGridPath(
  { meridians, parallels }: Graticule,
  viewport: Size,
  isLabelled: boolean,
): string {
  const isIncluded = (line: GridLine): boolean => line.isLabelled === isLabelled;
  return [
    ...meridians.filter(isIncluded).map(({ offset }) => `M ${offset} 0 v ${viewport.height}`),
    ...parallels.filter(isIncluded).map(({ offset }) => `M 0 ${offset} h ${viewport.width}`),
  ].join(' ');
}

export function GridLines({
  camera,
  viewport,
  bottomInset,
}: Pick<MapSurfaceProps, 'camera' | 'viewport' | 'bottomInset'>): ReactElement {
  const graticule = computeGraticule(camera, viewport);
  const bottom = viewport.height - bottomInset;
  const listLabelled = (lines: GridLine[], maxOffset: number): GridLine[] =>
    lines.filter((line) => line.isLabelled && line.offset < maxOffset);

  return (
    <View style={styles.lines}>
      <Svg width={viewport.width} height={viewport.height}>
        <LandLayer camera={camera} viewport={viewport} />
        <Path
          d={buildGridPath(graticule, viewport, false)}
          stroke={colors.primary}
          strokeOpacity={0.05}
        />
        <Path
          d={buildGridPath(graticule, viewport, true)}
          stroke={colors.primary}
          strokeOpacity={0.18}
        />
        <G fill={colors.foregroundSecondary} fontFamily={fontFamilies.regular} fontSize={11}>
          {listLabelled(graticule.parallels, bottom - BOTTOM_CLEARANCE).map(
            ({ degrees, offset }) => (
              <Text key={degrees} x={PARALLEL_LABEL_X} y={offset - LABEL_MARGIN}>
                {formatCoordinate(degrees, 'lat')}
              </Text>
            ),
          )}
          {listLabelled(graticule.meridians, viewport.width - LABEL_WIDTH).map(
            ({ degrees, offset }, index) => (
              <Text key={index} x={offset + LABEL_MARGIN} y={bottom - LABEL_MARGIN}>
                {formatCoordinate(degrees, 'lon')}
              </Text>
            ),
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { pointerEvents: 'none' },
});
