import { putCatch, removeCatch, replaceSpeciesName } from '@/domain/journal/catches';
import { getNameKey } from '@/domain/journal/names';
import { detectNewRecord } from '@/domain/journal/newRecord';
import {
  type CatchRecord,
  catchSchema,
  type DraftPhoto,
  type Trip,
  tripSchema,
} from '@/domain/journal/records';
import { putTrip } from '@/domain/journal/trips';

import { selectSpeciesCatches } from './catchSelectors';
import { newRecordChanged } from './personalBestsSlice';
import type { AppThunk } from '../AppThunk';
import { commitUpdate } from '../journal/journalThunks';

export interface CatchSubmission {
  catchRecord: CatchRecord;
  photo: DraftPhoto | null;
  /** The trip that this catch starts, saved in the same commit. */
  newTrip: Trip | null;
}

export function saveCatch({
  catchRecord,
  photo,
  newTrip,
}: CatchSubmission): AppThunk<Promise<{ isNewRecord: boolean }>> {
  return async (dispatch, getState) => {
    const speciesCatches = selectSpeciesCatches(getState(), getNameKey(catchRecord.species));
    await dispatch(
      commitUpdate((journal) => {
        const journalWithTrip = newTrip ? putTrip(journal, tripSchema.parse(newTrip), []) : journal;
        return putCatch(journalWithTrip, catchSchema.parse(catchRecord), photo);
      }),
    );
    const newRecord = detectNewRecord(catchRecord, speciesCatches);
    dispatch(newRecordChanged(newRecord));
    return { isNewRecord: newRecord !== null };
  };
}

export function deleteCatch(catchRecord: CatchRecord): AppThunk {
  return commitUpdate((journal) => removeCatch(journal, catchRecord));
}

export function renameSpecies(speciesKey: string, name: string): AppThunk {
  return commitUpdate((journal) =>
    replaceSpeciesName(journal, speciesKey, catchSchema.shape.species.parse(name)),
  );
}
