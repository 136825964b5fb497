import type { Collection } from '../journal/limits';

/** `recordNumber` counts from 1 within its collection. */
interface RecordPosition {
  collection: Collection;
  recordNumber: number;
}

export type ReferencedCollection = Exclude<Collection, 'catches'>;

export type BackupProblem =
  | { code: 'empty' | 'notJson' | 'truncated' | 'wrongFormat' | 'newerVersion' }
  | { code: 'valueTooLarge' | 'nestingTooDeep' }
  | { code: 'invalidSection'; section: string }
  | { code: 'tooManyRecords'; collection: Collection }
  | ({ code: 'duplicateId' | 'damagedPhoto' | 'tooManyTripPhotos' } & RecordPosition)
  | ({ code: 'invalidField'; field: string } & RecordPosition)
  | ({ code: 'missingReference'; target: ReferencedCollection } & RecordPosition);

/** The reason why a file was refused as a backup. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup file refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
