import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/domain/geo/coordinates';
import { focusCamera, isInViewport, WORLD_CAMERA } from '@/domain/geo/mapCamera';
import { parseCoordinate } from '@/domain/geo/parseCoordinate';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveObserver } from '@/store/location/locationSelectors';

import { type CoordinateTexts, fillCoordinateFields } from '../forms/CoordinateFields';
import { panelStyles } from '../layout/Panel';
import { SpotsMap } from '../map/SpotsMap';

function useTypedCoordinates(): Coordinates | null {
  const [latText, lonText] = useWatch<CoordinateTexts, ['lat', 'lon']>({ name: ['lat', 'lon'] });
  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');
  return lat.ok && lon.ok ? { lat: lat.value, lon: lon.value } : null;
}

/** A map bound to the form's `lat` and `lon`: a tap fills them, and their value moves the pin. */
export function CoordinateMap({ height }: { height: number }): ReactElement {
  const { setValue } = useFormContext<CoordinateTexts>();
  const coordinates = useTypedCoordinates();
  const activeObserver = useAppSelector(selectActiveObserver);
  const initialCenter = coordinates ?? activeObserver;
  const [viewport, handleLayout] = useMeasuredSize();
  const [camera, setCamera] = useState(initialCenter ? focusCamera(initialCenter) : WORLD_CAMERA);
  const [previousCoordinates, setPreviousCoordinates] = useState(coordinates);

  if (
    coordinates?.lat !== previousCoordinates?.lat ||
    coordinates?.lon !== previousCoordinates?.lon
  ) {
    setPreviousCoordinates(coordinates);
    if (coordinates && viewport && !isInViewport(coordinates, camera, viewport)) {
      setCamera({ ...camera, ...coordinates });
    }
  }

  function pickCoordinates(pickedCoordinates: Coordinates): void {
    fillCoordinateFields(setValue, pickedCoordinates);
  }

  return (
    <View style={[panelStyles.surface, styles.frame, { height }]} onLayout={handleLayout}>
      {viewport && (
        <SpotsMap
          camera={camera}
          viewport={viewport}
          pickedCoordinates={coordinates}
          topInset={0}
          bottomInset={0}
          onCameraChange={setCamera}
          onPress={pickCoordinates}
          onLongPress={pickCoordinates}
          onSpotPress={pickCoordinates}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
