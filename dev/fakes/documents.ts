import type { DocumentPicker, Sharing } from '@/services/persistence';

import { type FakeDisk, readFile } from './disk';

const EXTERNAL_FILE_URI = 'memory://external-file';

/** Stands for the user's own storage: the picker returns the file that was last shared. */
export interface FakeDocuments extends DocumentPicker, Sharing {
  externalFile: { name: string; bytes: Uint8Array } | null;
}

export function createFakeDocuments(disk: FakeDisk): FakeDocuments {
  const documents: FakeDocuments = {
    externalFile: null,
    async shareJsonFile(uri) {
      documents.externalFile = {
        name: uri.slice(uri.lastIndexOf('/') + 1),
        bytes: readFile(disk, uri),
      };
    },
    async pickDocument() {
      if (documents.externalFile === null) {
        return null;
      }
      disk.files.set(EXTERNAL_FILE_URI, documents.externalFile.bytes);
      return { uri: EXTERNAL_FILE_URI, byteLength: documents.externalFile.bytes.length };
    },
  };
  return documents;
}
