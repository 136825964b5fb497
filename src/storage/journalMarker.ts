import attempt from 'lodash/attempt';

import type { FileStore } from '@/services/persistence';

// AsyncStorage silently resets a database that it cannot open. This file, kept outside it,
// distinguishes that loss from a new installation.
const MARKER_PATH = 'journal.marker';

export function hasJournalMarker(documentFiles: FileStore): boolean {
  return documentFiles.getByteLength(MARKER_PATH) > 0;
}

/** Ignores a failure, because the next commit tries again. */
export function writeJournalMarker(documentFiles: FileStore): void {
  attempt(() => {
    if (!hasJournalMarker(documentFiles)) {
      documentFiles.appendText(MARKER_PATH, 'moonwake');
    }
  });
}
