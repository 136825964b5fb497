import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { getNameKey } from '@/domain/journal/names';
import type { CatchRecord } from '@/domain/journal/records';
import { findMostFrequent } from '@/domain/journal/speciesHistory';
import { useAppSelector } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatText';
import { selectEntriesByTripId, selectSpotsById } from '@/store/journal/journalSelectors';

/** The technique and the spot that produced most of a species' catches. */
export function SpeciesPatterns({ catches }: { catches: CatchRecord[] }): ReactElement | null {
  const { t } = useTranslation();
  const entriesByTripId = useAppSelector(selectEntriesByTripId);
  const spotsById = useAppSelector(selectSpotsById);
  const techniques = catches.map((catchRecord) => catchRecord.technique);
  const spots = catches.map(({ tripId }) =>
    spotsById.get(entriesByTripId.get(tripId)?.trip.spotId),
  );
  const technique = findMostFrequent(compact(techniques), getNameKey);
  const spot = findMostFrequent(compact(spots), ({ id }) => id);
  if (!technique && !spot) {
    return null;
  }
  return (
    <RowGroup>
      {technique && (
        <ListRow
          icon="hook"
          title={technique.item}
          detail={joinDetails([
            t('species.bestTechnique'),
            t('counts.catches', { count: technique.count }),
          ])}
        />
      )}
      {spot && (
        <ListRow
          icon="map-marker-outline"
          title={spot.item.name}
          detail={joinDetails([t('species.bestSpot'), t('counts.catches', { count: spot.count })])}
        />
      )}
    </RowGroup>
  );
}
