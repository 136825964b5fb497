import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import type { PickedPlace } from '@/components/location/PlaceResults';
import { useAppSelector } from '@/hooks/useStore';
import { formatCoordinates } from '@/i18n/formatCoordinates';
import { selectSpot } from '@/store/journal/journalSelectors';

import { SpotPanel } from './SpotRow';

/** At most one of the two is set. */
export interface MapSelection {
  spotId?: string;
  place?: PickedPlace;
}

export function MapSelectionCard({
  selection: { spotId, place },
}: {
  selection: MapSelection;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spot = useAppSelector((state) => selectSpot(state, spotId));
  if (place) {
    return (
      <RowGroup>
        <ListRow
          icon="map-marker-plus-outline"
          title={place.name ?? formatCoordinates(place)}
          detail={t('spots.addHere')}
          onPress={() => navigation.navigate('SpotEditor', { initialValues: place })}
        />
      </RowGroup>
    );
  }
  return (
    spot && (
      <SpotPanel
        isSelected
        spot={spot}
        onOpen={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
      />
    )
  );
}
