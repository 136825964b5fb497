import { fromByteArray, toByteArray } from 'base64-js';

import type { FileStore } from '@/services/persistence';

import { type FakeDisk, readFile, runDiskStep } from './disk';

export interface FakeFileStore extends FileStore {
  rootUri: string;
  listPaths(prefix?: string): string[];
}

export function createFakeFileStore(disk: FakeDisk, rootUri: string): FakeFileStore {
  const listPaths = (prefix = ''): string[] =>
    [...disk.files.keys()]
      .filter((uri) => uri.startsWith(rootUri + prefix))
      .map((uri) => uri.slice(rootUri.length));
  const writeFile = (path: string, bytes: Uint8Array): void =>
    runDiskStep(disk, () => disk.files.set(rootUri + path, bytes));
  const deleteFile = (path: string): void =>
    runDiskStep(disk, () => disk.files.delete(rootUri + path));

  return {
    rootUri,
    listPaths,
    getUri: (path) => rootUri + path,
    getByteLength: (path) => disk.files.get(rootUri + path)?.length ?? 0,
    getFreeByteCount: () => disk.freeByteCount,
    readBase64: async (path) => fromByteArray(readFile(disk, rootUri + path)),
    openReader(path) {
      let remainingBytes = readFile(disk, rootUri + path);
      return {
        readBytes(maxByteCount) {
          const chunk = remainingBytes.subarray(0, maxByteCount);
          remainingBytes = remainingBytes.subarray(maxByteCount);
          return chunk;
        },
        close: () => {},
      };
    },
    writeBase64: (path, base64) => writeFile(path, toByteArray(base64)),
    appendText(path, text) {
      const head = disk.files.get(rootUri + path) ?? new Uint8Array();
      const tail = new TextEncoder().encode(text);
      const bytes = new Uint8Array(head.length + tail.length);
      bytes.set(head);
      bytes.set(tail, head.length);
      writeFile(path, bytes);
    },
    copyFrom: async (sourceUri, path) => writeFile(path, readFile(disk, sourceUri)),
    async moveFrom(sourceUri, path) {
      writeFile(path, readFile(disk, sourceUri));
      disk.files.delete(sourceUri);
    },
    deleteFile,
    deleteDirectory(directory) {
      listPaths(`${directory}/`).forEach(deleteFile);
    },
  };
}

/** A file store whose URIs are data URIs, which an image view can load. */
export function createFakePhotoStore(disk: FakeDisk, rootUri: string): FakeFileStore {
  return {
    ...createFakeFileStore(disk, rootUri),
    getUri(path) {
      const bytes = disk.files.get(rootUri + path) ?? new Uint8Array();
      const mimeType = bytes[0] === '<'.charCodeAt(0) ? 'image/svg+xml' : 'image/jpeg';
      return `data:${mimeType};base64,${fromByteArray(bytes)}`;
    },
  };
}
