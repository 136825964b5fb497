import { Camera, type MapState, MapView, MarkerView, StyleURL } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type Coordinates, wrapLongitude } from '@/domain/geo/coordinates';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@/domain/geo/mapCamera';
import { spacing } from '@/theme';

import type { TileMapProps } from '../views';

const CAMERA_ANIMATION_MS = 300;
const LOGO_WIDTH = 88;

/** Mapbox orders a position as [lon, lat]. */
function toCoordinates([lon = 0, lat = 0]: number[]): Coordinates {
  return { lat, lon: wrapLongitude(lon) };
}

function toCameraStop({ lat, lon, zoom }: MapCamera): {
  centerCoordinate: number[];
  zoomLevel: number;
} {
  return { centerCoordinate: [lon, lat], zoomLevel: zoom };
}

export function MapboxMap({
  camera,
  markers,
  bottomInset,
  onCameraChange,
  onPress,
  onLongPress,
  onStyleLoad,
}: TileMapProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [initialCamera] = useState(camera);
  const reportedCameraRef = useRef<MapCamera | null>(null);
  const hasGestureRef = useRef(false);

  useEffect(() => {
    if (camera !== reportedCameraRef.current) {
      cameraRef.current?.setCamera({
        ...toCameraStop(camera),
        animationDuration: CAMERA_ANIMATION_MS,
      });
    }
  }, [camera]);

  function trackGesture({ gestures }: MapState): void {
    if (gestures.isGestureActive) {
      hasGestureRef.current = true;
    }
  }

  /** Reports only the user's moves. Echoing a requested move could undo a newer request. */
  function reportCamera({ properties }: MapState): void {
    if (hasGestureRef.current) {
      hasGestureRef.current = false;
      reportedCameraRef.current = { ...toCoordinates(properties.center), zoom: properties.zoom };
      onCameraChange(reportedCameraRef.current);
    }
  }

  const ornamentBottom = bottomInset + spacing.sm;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={StyleURL.Dark}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.sm }}
      attributionPosition={{ bottom: ornamentBottom, left: spacing.sm + LOGO_WIDTH }}
      onDidFinishLoadingStyle={onStyleLoad}
      onCameraChanged={trackGesture}
      onMapIdle={reportCamera}
      onPress={({ geometry }) => onPress(toCoordinates(geometry.coordinates))}
      onLongPress={({ geometry }) => onLongPress(toCoordinates(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={toCameraStop(initialCamera)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {markers.map(({ key, lat, lon, element }) => (
        <MarkerView key={key} coordinate={[lon, lat]} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
