import { type Spot, spotSchema } from '@/domain/journal/records';
import { putSpot, removeSpot } from '@/domain/journal/spots';
import { toIsoString } from '@/domain/time/durations';

import type { AppThunk } from '../AppThunk';
import { selectSpot } from '../journal/journalSelectors';
import { commitUpdate } from '../journal/journalThunks';

export function saveSpot(fields: Omit<Spot, 'createdAt' | 'updatedAt'>): AppThunk {
  return (dispatch, getState, { services }) => {
    const updatedAt = toIsoString(services.clock.getNowMs());
    const createdAt = selectSpot(getState(), fields.id)?.createdAt ?? updatedAt;
    const spot = { ...fields, createdAt, updatedAt };
    return dispatch(commitUpdate((journal) => putSpot(journal, spotSchema.parse(spot))));
  };
}

/** Reassigns the spot's trips to `replacementSpotId` and deletes the spot, in one commit. */
export function deleteSpot(spotId: string, replacementSpotId: string | null): AppThunk {
  return (dispatch, _getState, { services }) => {
    const removal = {
      spotId,
      replacementSpotId,
      updatedAt: toIsoString(services.clock.getNowMs()),
    };
    return dispatch(commitUpdate((journal) => removeSpot(journal, removal)));
  };
}
