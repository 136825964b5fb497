import { z } from 'zod';

import { photoSchema } from '../journal/records';
import type { LocalDate } from '../time/localDate';

export const BACKUP_FORMAT_NAME = 'moonwake-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_VALUE_MEGABYTES = 32;
export const MAX_NESTING_DEPTH = 16;

/** A photo in a backup carries its bytes in place of a path. */
export const backupPhotoSchema = photoSchema
  .omit({ localUri: true })
  .extend({ byteLength: z.int().positive(), base64: z.string() });

export type BackupPhoto = z.infer<typeof backupPhotoSchema>;

export function getBackupFileName(date: LocalDate): string {
  return `${BACKUP_FORMAT_NAME}-${date}.json`;
}

function countPaddingCharacters(base64: string): number {
  return base64.endsWith('==') ? 2 : Number(base64.endsWith('='));
}

export function getDecodedByteLength(base64: string): number {
  return (base64.length / 4) * 3 - countPaddingCharacters(base64);
}

export function hasIntactData({ base64, byteLength }: BackupPhoto): boolean {
  const digits = base64.slice(0, base64.length - countPaddingCharacters(base64));
  return getDecodedByteLength(base64) === byteLength && !/[^A-Za-z0-9+/]/.test(digits);
}
