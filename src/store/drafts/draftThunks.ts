import difference from 'lodash/difference';

import { removeDraft } from '@/storage/draftStore';
import { deletePhotoFiles, listPhotoPaths } from '@/storage/photoFiles';

import type { AppThunk } from '../AppThunk';
import { selectEntries } from '../journal/journalSelectors';

/** Removes the stored draft, then those of its photo files that were not saved to the journal. */
export function closeDraft(createdPhotoPaths: string[]): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const [removal] = await Promise.allSettled([removeDraft(services.keyValueStore)]);
    // A draft that could not be removed reopens at the next launch, and needs its files.
    if (removal.status === 'fulfilled' && createdPhotoPaths.length > 0) {
      const savedPaths = listPhotoPaths(selectEntries(getState()));
      deletePhotoFiles(services.documentFiles, difference(createdPhotoPaths, savedPaths));
    }
  };
}
