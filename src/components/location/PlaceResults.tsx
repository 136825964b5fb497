import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Coordinates } from '@/domain/geo/coordinates';
import { parseCoordinates } from '@/domain/geo/parseCoordinates';
import type { Spot } from '@/domain/journal/records';
import { searchByName } from '@/domain/journal/search';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useAppSelector } from '@/hooks/useStore';
import { formatCoordinates } from '@/i18n/formatCoordinates';
import { selectSortedSpots } from '@/store/spots/spotSelectors';
import { colors, waterTypeIcons } from '@/theme';

import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';

const MAX_SPOT_RESULT_COUNT = 8;

export type PickedPlace = Coordinates & { name?: string };

interface PlaceResultsProps {
  /** Not empty. */
  query: string;
  onSpotSelect: (spot: Spot) => void;
  onPlaceSelect: (place: PickedPlace) => void;
}

function OnlineResults({
  query,
  onPlaceSelect,
}: Omit<PlaceResultsProps, 'onSpotSelect'>): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const search = usePlaceSearch(query);
  if (search.status === 'searching') {
    return (
      <ListRow
        leading={<ActivityIndicator aria-hidden color={colors.primary} />}
        title={t('search.searching')}
      />
    );
  }
  if (search.status !== 'done') {
    return (
      <ListRow
        icon="cloud-off-outline"
        iconColor={colors.sun}
        title={t('search.unavailable')}
        detail={t('search.unavailableHint')}
      />
    );
  }
  if (search.places.length === 0) {
    return (
      <ListRow
        icon="map-search-outline"
        title={t('search.noPlaces')}
        detail={t('search.noPlacesHint')}
      />
    );
  }
  return search.places.map((place) => (
    <ListRow
      key={`${place.lat},${place.lon}`}
      icon="map-marker-outline"
      title={place.name}
      detail={place.region}
      onPress={() => onPlaceSelect(place)}
    />
  ));
}

/** Matching spots and pasted coordinates, which need no connection, then online places. */
export function PlaceResults({
  query,
  onSpotSelect,
  onPlaceSelect,
}: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const spots = searchByName(useAppSelector(selectSortedSpots), query).slice(
    0,
    MAX_SPOT_RESULT_COUNT,
  );
  const coordinates = parseCoordinates(query);
  return (
    <RowGroup>
      {spots.map((spot) => (
        <ListRow
          key={spot.id}
          icon={waterTypeIcons[spot.waterType]}
          title={spot.name}
          detail={t('search.savedSpot')}
          onPress={() => onSpotSelect(spot)}
        />
      ))}
      {coordinates ? (
        <ListRow
          icon="crosshairs"
          title={formatCoordinates(coordinates)}
          detail={t('search.goToCoordinates')}
          onPress={() => onPlaceSelect(coordinates)}
        />
      ) : (
        <OnlineResults query={query} onPlaceSelect={onPlaceSelect} />
      )}
    </RowGroup>
  );
}
