import type { z } from 'zod';

import { assembleJournal, type BackupRecords } from './assembleJournal';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  backupPhotoSchema,
  hasIntactData,
} from './backupFormat';
import type { BackupEvent, HeaderField } from './backupStream';
import type { Journal } from '../journal/journal';
import { type Collection, COLLECTIONS, MAX_RECORD_COUNTS } from '../journal/limits';
import {
  catchSchema,
  type Photo,
  settingsSchema,
  spotSchema,
  tripSchema,
} from '../journal/records';

export interface BackupValidator {
  addEvent(event: BackupEvent): void;
  buildJournal(): Journal;
}

/**
 * Validates a backup's values as they arrive, in any key order. `stagePhoto` receives each
 * photo's data and returns the `localUri` for its record.
 */
export function createBackupValidator(stagePhoto: (base64: string) => string): BackupValidator {
  const header: Partial<Record<HeaderField, unknown>> = {};
  const records: BackupRecords = { spots: [], trips: [], catches: [], photos: [] };
  const startedCollections = new Set<Collection>();
  // Held until the header is known: in another format or version, the record may be valid.
  let recordError: BackupError | null = null;

  function parseRecord<Output>(
    collection: Collection,
    schema: z.ZodType<Output>,
    value: unknown,
  ): Output {
    const recordNumber = records[collection].length + 1;
    if (recordNumber > MAX_RECORD_COUNTS[collection]) {
      throw new BackupError({ code: 'tooManyRecords', collection });
    }
    const result = schema.safeParse(value);
    if (!result.success) {
      const field = String(result.error.issues[0]?.path[0] ?? 'id');
      throw new BackupError({ code: 'invalidField', collection, recordNumber, field });
    }
    return result.data;
  }

  function parsePhoto(value: unknown): Photo {
    const photo = parseRecord('photos', backupPhotoSchema, value);
    if (!hasIntactData(photo)) {
      const recordNumber = records.photos.length + 1;
      throw new BackupError({ code: 'damagedPhoto', collection: 'photos', recordNumber });
    }
    const { id, tripId, width, height, takenAt } = photo;
    return { id, tripId, localUri: stagePhoto(photo.base64), width, height, takenAt };
  }

  const recordAppenders: Record<Collection, (value: unknown) => void> = {
    spots: (value) => records.spots.push(parseRecord('spots', spotSchema, value)),
    trips: (value) => records.trips.push(parseRecord('trips', tripSchema, value)),
    catches: (value) => records.catches.push(parseRecord('catches', catchSchema, value)),
    photos: (value) => records.photos.push(parsePhoto(value)),
  };

  function addRecord(collection: Collection, value: unknown): void {
    try {
      recordAppenders[collection](value);
    } catch (error) {
      if (!(error instanceof BackupError)) {
        throw error;
      }
      recordError = error;
    }
  }

  function assertNoProblemSoFar(): void {
    if (header.format !== BACKUP_FORMAT_NAME) {
      throw new BackupError({ code: 'wrongFormat' });
    }
    if (typeof header.version === 'number' && header.version > BACKUP_FORMAT_VERSION) {
      throw new BackupError({ code: 'newerVersion' });
    }
    if (header.version !== BACKUP_FORMAT_VERSION) {
      throw new BackupError({ code: 'invalidSection', section: 'version' });
    }
    if (recordError) {
      throw recordError;
    }
  }

  return {
    addEvent(event) {
      if (event.type === 'header') {
        header[event.field] = event.value;
      } else if (event.type === 'collectionStart') {
        startedCollections.add(event.collection);
      } else if (recordError === null) {
        addRecord(event.collection, event.value);
      }
      if ('format' in header && 'version' in header) {
        assertNoProblemSoFar();
      }
    },
    buildJournal() {
      assertNoProblemSoFar();
      const missingCollection = COLLECTIONS.find((name) => !startedCollections.has(name));
      const settings = settingsSchema.safeParse(header.settings);
      if (missingCollection || !settings.success) {
        throw new BackupError({ code: 'invalidSection', section: missingCollection ?? 'settings' });
      }
      return assembleJournal(settings.data, records);
    },
  };
}
