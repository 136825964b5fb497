import { compareByReference, countRecords, type Journal } from '@/domain/journal/journal';
import { COLLECTIONS, MAX_RECORD_COUNTS } from '@/domain/journal/limits';
import type { Services } from '@/services/Services';

import { hasJournalMarker, writeJournalMarker } from './journalMarker';
import { deletePhotoFiles, listPhotoPaths } from './photoFiles';
import { createEmptySnapshot, readSnapshot, type Snapshot, writeSnapshot } from './snapshot';
import { StorageError } from './StorageError';

export type JournalUpdate = (journal: Journal) => Journal;

/** Operations run one at a time, and each leaves the complete old or the complete new journal. */
export interface JournalRepository {
  loadJournal(): Promise<Journal>;
  /** Applies `update` to the latest journal. Refused until a load has succeeded. */
  commitUpdate(update: JournalUpdate): Promise<Journal>;
  /** Replaces all stored data, including data that could not be loaded. */
  replaceJournal(journal: Journal): Promise<Journal>;
}

function assertWithinLimits(journal: Journal): void {
  const counts = countRecords(journal);
  for (const collection of COLLECTIONS) {
    if (counts[collection] > MAX_RECORD_COUNTS[collection]) {
      const message = `${collection} count ${counts[collection]} exceeds ${MAX_RECORD_COUNTS[collection]}`;
      throw new StorageError('journalFull', message);
    }
  }
}

function listRemovedPhotoPaths(previous: Journal, next: Journal): string[] {
  const { added, removed } = compareByReference(previous.entries, next.entries);
  return compareByReference(listPhotoPaths(removed), listPhotoPaths(added)).removed;
}

export function createJournalRepository(
  { keyValueStore, documentFiles }: Pick<Services, 'keyValueStore' | 'documentFiles'>,
  emptyJournal: Journal,
): JournalRepository {
  let snapshot: Snapshot | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation(runOperation: () => Promise<Journal>): Promise<Journal> {
    const operation = lastOperation.then(runOperation, runOperation);
    lastOperation = operation;
    return operation;
  }

  async function commitJournal(previous: Snapshot, journal: Journal): Promise<Journal> {
    assertWithinLimits(journal);
    snapshot = await writeSnapshot(keyValueStore, previous, journal);
    writeJournalMarker(documentFiles);
    deletePhotoFiles(documentFiles, listRemovedPhotoPaths(previous.journal, journal));
    return journal;
  }

  return {
    loadJournal: () =>
      enqueueOperation(async () => {
        snapshot = await readSnapshot(keyValueStore, emptyJournal, hasJournalMarker(documentFiles));
        return snapshot.journal;
      }),
    commitUpdate: (update) =>
      enqueueOperation(async () => {
        if (snapshot === null) {
          throw new StorageError('unreadable', 'commitUpdate requires a successful loadJournal');
        }
        return commitJournal(snapshot, update(snapshot.journal));
      }),
    replaceJournal: (journal) =>
      enqueueOperation(() => commitJournal(snapshot ?? createEmptySnapshot(emptyJournal), journal)),
  };
}
