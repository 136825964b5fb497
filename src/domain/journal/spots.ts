import orderBy from 'lodash/orderBy';

import type { Journal } from './journal';
import type { Spot } from './records';
import { type Coordinates, getDistanceKm } from '../geo/coordinates';

interface SpotRemoval {
  spotId: string;
  /** The spot that takes over the removed spot's trips, or `null` for none. */
  replacementSpotId: string | null;
  updatedAt: string;
}

export function putSpot(journal: Journal, spot: Spot): Journal {
  return { ...journal, spots: journal.spots.filter(({ id }) => id !== spot.id).concat(spot) };
}

/** Reassigned trips keep their own coordinates, so their forecasts do not change. */
export function removeSpot(
  { settings, spots, entries }: Journal,
  { spotId, replacementSpotId, updatedAt }: SpotRemoval,
): Journal {
  return {
    settings: settings.defaultSpotId === spotId ? { ...settings, defaultSpotId: null } : settings,
    spots: spots.filter((spot) => spot.id !== spotId),
    entries: entries.map((entry) =>
      entry.trip.spotId === spotId
        ? { ...entry, trip: { ...entry.trip, spotId: replacementSpotId, updatedAt } }
        : entry,
    ),
  };
}

/** Sorts favorites first, then by distance from `origin`. */
export function sortSpots(spots: Spot[], origin: Coordinates | null): Spot[] {
  const getDistance = (spot: Spot): number => (origin ? getDistanceKm(origin, spot) : 0);
  return orderBy(spots, ['isFavorite', getDistance, 'name'], ['desc', 'asc', 'asc']);
}
