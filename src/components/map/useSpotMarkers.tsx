import { useTranslation } from 'react-i18next';

import { type Cluster, listVisibleClusters } from '@/domain/geo/clusters';
import { fitCamera, MAX_ZOOM, projectToViewport } from '@/domain/geo/mapCamera';
import type { Spot } from '@/domain/journal/records';
import { useAppSelector } from '@/hooks/useStore';
import type { MapMarker, MapSurfaceProps } from '@/services/views';
import { selectSpotClusterIndex } from '@/store/spots/spotSelectors';
import { waterTypeIcons } from '@/theme';

import { MapPin } from './MapPin';
import { hasRoomForCaption } from './pinCaptions';

const EXPANDED_CLUSTER_AREA = { width: 220, height: 220 };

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

  function expandCluster({ firstItem, listItems }: Cluster<Spot>): void {
    if (camera.zoom >= MAX_ZOOM) {
      onSpotPress(firstItem);
    } else {
      onCameraChange(fitCamera(listItems(), EXPANDED_CLUSTER_AREA, MAX_ZOOM));
    }
  }

  return pins.map((pin) => {
    const { lat, lon, firstItem: spot, itemCount } = pin;
    const isSelected = spot.id === selectedSpotId;
    const element =
      itemCount > 1 ? (
        <MapPin
          label={t('map.cluster', { count: itemCount })}
          content={itemCount}
          onPress={() => expandCluster(pin)}
        />
      ) : (
        <MapPin
          label={t('map.pin', { name: spot.name })}
          content={spot.isFavorite ? 'star' : waterTypeIcons[spot.waterType]}
          caption={isSelected || hasRoomForCaption(pin, pins) ? spot.name : undefined}
          isSelected={isSelected}
          onPress={() => onSpotPress(spot)}
        />
      );
    return { key: spot.id, lat, lon, element };
  });
}
