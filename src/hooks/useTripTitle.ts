import type { Spot, Trip } from '@/domain/journal/records';
import { formatCoordinatesTitle } from '@/i18n/formatCoordinates';
import { selectSpot } from '@/store/journal/journalSelectors';

import { useAppSelector } from './useStore';

export function getTripTitle(trip: Trip, spot: Spot | null | undefined): string {
  return spot?.name ?? formatCoordinatesTitle(trip);
}

export function useTripTitle(trip: Trip): string {
  const spot = useAppSelector((state) => selectSpot(state, trip.spotId));
  return getTripTitle(trip, spot);
}
