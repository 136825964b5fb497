import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/domain/geo/coordinates';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { MapMarker, MapSurfaceProps } from '@/services/views';
import { selectIsOnline } from '@/store/device/deviceSlice';
import { selectLastCoordinates } from '@/store/location/locationSelectors';
import { colors, spacing } from '@/theme';

import { GridMap } from './GridMap';
import { MapControls } from './MapControls';
import { MapPin, PositionDot } from './MapPin';
import { type SpotMarkerOptions, useSpotMarkers } from './useSpotMarkers';
import { Badge } from '../text/Badge';

interface SpotsMapProps extends Omit<MapSurfaceProps, 'markers'>, SpotMarkerOptions {
  /** A position that the user picked or searched for, and that is not a spot. */
  pickedCoordinates: Coordinates | null;
  topInset: number;
}

/** Shows the grid map until the tile map has loaded a style, from the network or its cache. */
export function SpotsMap(props: SpotsMapProps): ReactElement {
  const { t } = useTranslation();
  const { TileMap } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const lastCoordinates = useAppSelector(selectLastCoordinates);
  const spotMarkers = useSpotMarkers(props);
  // Until a style loads, a change of connectivity changes the key, which mounts a new attempt.
  const [loadedMapKey, setLoadedMapKey] = useState<string | null>(null);
  const mapKey = loadedMapKey ?? (isOnline ? 'online' : 'offline');
  const hasStyle = loadedMapKey !== null;

  const markers: MapMarker[] = [...spotMarkers];
  if (lastCoordinates) {
    markers.unshift({
      ...lastCoordinates,
      key: 'position',
      element: <PositionDot label={t('map.position')} />,
    });
  }
  if (props.pickedCoordinates) {
    const element = <MapPin isSelected label={t('map.pickedPoint')} content="map-marker" />;
    markers.push({ ...props.pickedCoordinates, key: 'picked', element });
  }

  return (
    <View style={styles.map}>
      {TileMap && (
        <TileMap
          key={mapKey}
          {...props}
          markers={hasStyle ? markers : []}
          onStyleLoad={() => setLoadedMapKey(mapKey)}
        />
      )}
      {!hasStyle && (
        <>
          <GridMap {...props} markers={markers} />
          <View style={[styles.badge, { top: props.topInset + spacing.md }]}>
            <Badge
              icon="cloud-off-outline"
              label={t('map.offline')}
              color={colors.foregroundSecondary}
            />
          </View>
        </>
      )}
      <MapControls {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  badge: { position: 'absolute', right: spacing.lg, pointerEvents: 'none' },
});
