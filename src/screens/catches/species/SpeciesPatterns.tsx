import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import type { CatchRecord } from '@/domain/journal/records';
import { findMostFrequentName } from '@/domain/journal/speciesHistory';
import { useAppSelector } from '@/hooks/useStore';
import { joinDetails } from '@/i18n/formatText';
import { selectEntriesByTripId, selectSpotsById } from '@/store/journal/journalSelectors';

/** The technique and the spot that produced most of a species' catches. */
export function SpeciesPatterns({ catches }: { catches: CatchRecord[] }): ReactElement | null {
  const { t } = useTranslation();
  const entriesByTripId = useAppSelector(selectEntriesByTripId);
  const spotsById = useAppSelector(selectSpotsById);
  const technique = findMostFrequentName(catches.map((catchRecord) => catchRecord.technique));
  const spotId = findMostFrequentName(
    catches.map(({ tripId }) => entriesByTripId.get(tripId)?.trip.spotId ?? null),
  );
  const spot = spotsById.get(spotId?.name);
  if (!technique && !spot) {
    return null;
  }
  return (
    <RowGroup>
      {technique && (
        <ListRow
          icon="hook"
          title={technique.name}
          detail={joinDetails([
            t('species.bestTechnique'),
            t('counts.catches', { count: technique.count }),
          ])}
        />
      )}
      {spotId && spot && (
        <ListRow
          icon="map-marker-outline"
          title={spot.name}
          detail={joinDetails([
            t('species.bestSpot'),
            t('counts.catches', { count: spotId.count }),
          ])}
        />
      )}
    </RowGroup>
  );
}
