import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Size } from '@/domain/geo/geometry';
import type { Photo } from '@/domain/journal/records';

import { PhotoImage } from './PhotoImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  photo: Photo;
  size: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomablePhoto({
  photo,
  size,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function adjustZoom(scaleChange: number, changeX: number, changeY: number): void {
    const current = zoom.get();
    const scale = clamp(current.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (size.width * (scale - 1)) / 2;
    const maxY = (size.height * (scale - 1)) / 2;
    zoom.set({
      scale,
      x: clamp(current.x + changeX, -maxX, maxX),
      y: clamp(current.y + changeY, -maxY, maxY),
    });
    onZoomChange(scale > 1);
  }

  function toggleZoom(): void {
    zoom.set(withTiming({ scale: isZoomed ? 1 : DOUBLE_TAP_SCALE, x: 0, y: 0 }));
    onZoomChange(!isZoomed);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => adjustZoom(scaleChange, 0, 0)),
    Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .onChange(({ changeX, changeY }) => adjustZoom(1, changeX, changeY)),
    Gesture.Tap().runOnJS(true).numberOfTaps(2).onStart(toggleZoom),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={[styles.frame, size]}>
        <Animated.View style={[size, zoomStyle]}>
          <PhotoImage photo={photo} contentFit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
