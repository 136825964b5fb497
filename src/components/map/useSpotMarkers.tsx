import { useTranslation } from 'react-i18next';

import { listVisibleClusters } from '@/domain/geo/clusters';
import { projectToViewport } from '@/domain/geo/mapCamera';
import type { Spot } from '@/domain/journal/records';
import { useAppSelector } from '@/hooks/useStore';
import type { MapMarker, MapSurfaceProps } from '@/services/views';
import { selectSpotClusterIndex } from '@/store/spots/spotSelectors';
import { waterTypeIcons } from '@/theme';

import { MapPin } from './MapPin';
import { hasRoomForCaption } from './pinCaptions';

export interface SpotMarkerOptions extends Pick<
  MapSurfaceProps,
  'camera' | 'viewport' | 'onCameraChange'
> {
  selectedSpotId?: string | null;
  onSpotPress: (spot: Spot) => void;
}

/** Returns a marker for each visible spot or cluster, and none for those off screen. */
export function useSpotMarkers({
  camera,
  viewport,
  selectedSpotId,
  onSpotPress,
  onCameraChange,
}: SpotMarkerOptions): MapMarker[] {
  const { t } = useTranslation();
  const clusterIndex = useAppSelector(selectSpotClusterIndex);
  const pins = listVisibleClusters(clusterIndex, camera, viewport).map((cluster) => ({
    ...cluster,
    ...projectToViewport(cluster, camera, viewport),
  }));

  return pins.map((pin) => {
    const { lat, lon, firstItem: spot, itemCount, expansionZoom } = pin;
    const isSelected = spot.id === selectedSpotId;
    const handlePress = (): void =>
      expansionZoom === null
        ? onSpotPress(spot)
        : onCameraChange({ lat, lon, zoom: expansionZoom });
    const element =
      itemCount > 1 ? (
        <MapPin
          label={t('map.cluster', { count: itemCount })}
          content={itemCount}
          onPress={handlePress}
        />
      ) : (
        <MapPin
          label={t('map.pin', { name: spot.name })}
          content={spot.isFavorite ? 'star' : waterTypeIcons[spot.waterType]}
          caption={isSelected || hasRoomForCaption(pin, pins) ? spot.name : undefined}
          isSelected={isSelected}
          onPress={handlePress}
        />
      );
    return { key: spot.id, lat, lon, element };
  });
}
