import {
  type DraftPhoto,
  type Spot,
  spotSchema,
  type Trip,
  tripSchema,
} from '@/domain/journal/records';
import { putSpot } from '@/domain/journal/spots';
import { putTrip, removeTrip, updateEntry } from '@/domain/journal/trips';
import { clampTripEnd } from '@/domain/journal/tripTimes';
import { toIsoString } from '@/domain/time/durations';

import type { AppThunk } from '../AppThunk';
import { commitUpdate } from '../journal/journalThunks';

export interface TripSubmission {
  trip: Trip;
  photos: DraftPhoto[];
  /** A spot dropped in the editor, saved in the same commit. */
  newSpot: Spot | null;
}

export function saveTrip({ trip, photos, newSpot }: TripSubmission): AppThunk {
  return commitUpdate((journal) => {
    const journalWithSpot = newSpot ? putSpot(journal, spotSchema.parse(newSpot)) : journal;
    return putTrip(journalWithSpot, tripSchema.parse(trip), photos);
  });
}

export function endTrip(tripId: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    const nowMs = services.clock.getNowMs();
    return dispatch(
      commitUpdate((journal) =>
        updateEntry(journal, tripId, (entry) => {
          const endAt = toIsoString(clampTripEnd(entry.trip, nowMs));
          return { ...entry, trip: { ...entry.trip, endAt, updatedAt: toIsoString(nowMs) } };
        }),
      ),
    );
  };
}

export function deleteTrip(tripId: string): AppThunk {
  return commitUpdate((journal) => removeTrip(journal, tripId));
}
