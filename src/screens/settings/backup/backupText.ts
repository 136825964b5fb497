import { BackupError, type BackupProblem } from '@/domain/backup/BackupError';
import { MAX_NESTING_DEPTH, MAX_VALUE_MEGABYTES } from '@/domain/backup/backupFormat';
import {
  type Collection,
  MAX_RECORD_COUNTS,
  MAX_TRIP_PHOTO_COUNT,
  type RecordCounts,
} from '@/domain/journal/limits';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/formatText';
import { hasStorageProblem } from '@/storage/StorageError';

export interface FailureText {
  title: string;
  message: string;
}

/** `deviceTripCount` is `null` when the device's journal could not be read. */
export function formatImportQuestion(
  backupTripCount: number,
  deviceTripCount: number | null,
): string {
  const contents = t('backup.import.contents', {
    trips: t('counts.trips', { count: backupTripCount }),
  });
  if (deviceTripCount === null) {
    return `${contents} ${t('backup.import.replacesUnreadable')}`;
  }
  return `${contents} ${t('backup.import.replacesTrips', { count: deviceTripCount })}`;
}

export function formatRecordCounts(
  counts: RecordCounts,
  collections: readonly Collection[],
): string {
  return joinDetails(
    collections.map((collection) => t(`counts.${collection}`, { count: counts[collection] })),
  );
}

/** Returns the label that the editors use for a record's field. */
function formatFieldName(field: string): string {
  const labels: Record<string, string> = {
    ...t('fields', { returnObjects: true }),
    ...t('measurements', { returnObjects: true }),
  };
  return labels[field]?.toLowerCase() ?? t('backup.unnamedField');
}

function formatProblem(problem: BackupProblem): string {
  const record =
    'recordNumber' in problem
      ? t(`backup.records.${problem.collection}`, { number: problem.recordNumber })
      : '';
  switch (problem.code) {
    case 'invalidField':
      return t('backup.problems.invalidField', { record, field: formatFieldName(problem.field) });
    case 'missingReference':
      return t('backup.problems.missingReference', {
        record,
        target: t(`backup.targets.${problem.target}`),
      });
    case 'invalidSection':
      return t('backup.problems.invalidSection', { section: problem.section });
    case 'tooManyRecords':
      return t('backup.problems.tooManyRecords', {
        limit: t(`counts.${problem.collection}`, { count: MAX_RECORD_COUNTS[problem.collection] }),
      });
    case 'tooManyTripPhotos':
      return t('backup.problems.tooManyTripPhotos', { record, limit: MAX_TRIP_PHOTO_COUNT });
    case 'valueTooLarge':
      return t('backup.problems.valueTooLarge', { limit: MAX_VALUE_MEGABYTES });
    case 'nestingTooDeep':
      return t('backup.problems.nestingTooDeep', { limit: MAX_NESTING_DEPTH });
    default:
      return t(`backup.problems.${problem.code}`, { record });
  }
}

export function describeFailure(error: unknown, operation: 'import' | 'export'): FailureText {
  if (error instanceof BackupError) {
    const title =
      error.problem.code === 'newerVersion'
        ? t('backup.import.updateTitle')
        : t('backup.import.invalidTitle');
    return { title, message: formatProblem(error.problem) };
  }
  if (hasStorageProblem(error, 'diskFull')) {
    return { title: t('backup.diskFull.title'), message: t('backup.diskFull.message') };
  }
  const message = hasStorageProblem(error, 'journalFull')
    ? t('backup.import.tooLarge')
    : t('backup.failedMessage');
  return { title: t(`backup.${operation}.failedTitle`), message };
}
