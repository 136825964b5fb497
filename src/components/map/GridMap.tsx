import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  panCamera,
  projectToViewport,
  unprojectFromViewport,
  zoomCameraAround,
} from '@/domain/geo/mapCamera';
import type { MapSurfaceProps } from '@/services/views';
import { colors } from '@/theme';

import { GridLines } from './GridLines';

const MARKER_FRAME_SIZE = 200;
const TAP_MAX_DISTANCE = 10;

function createMapGesture({
  camera,
  viewport,
  onCameraChange,
  onPress,
  onLongPress,
}: MapSurfaceProps): ComposedGesture {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      onCameraChange((current) => panCamera(current, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onCameraChange((current) =>
        zoomCameraAround(current, Math.log2(scaleChange), { x: focalX, y: focalY }, viewport),
      ),
    );
  const longPress = Gesture.LongPress()
    .withTestId('map-long-press')
    .runOnJS(true)
    .onStart((point) => onLongPress(unprojectFromViewport(point, camera, viewport)));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart((point) => onPress(unprojectFromViewport(point, camera, viewport)));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap);
}

/** The map that needs no tiles: a latitude and longitude grid with the same camera and pins. */
export function GridMap(props: MapSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const { camera, viewport, markers, bottomInset } = props;
  return (
    <View style={styles.map}>
      <GestureDetector gesture={createMapGesture(props)}>
        <View
          accessible
          role="img"
          aria-label={t('map.gridLabel')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <GridLines camera={camera} viewport={viewport} bottomInset={bottomInset} />
        </View>
      </GestureDetector>
      {markers.map((marker) => {
        const { x, y } = projectToViewport(marker, camera, viewport);
        return (
          <View
            key={marker.key}
            style={[styles.markerFrame, { transform: [{ translateX: x }, { translateY: y }] }]}
          >
            {marker.element}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, backgroundColor: colors.mapWater },
  markerFrame: {
    position: 'absolute',
    left: -MARKER_FRAME_SIZE / 2,
    top: -MARKER_FRAME_SIZE / 2,
    width: MARKER_FRAME_SIZE,
    height: MARKER_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
