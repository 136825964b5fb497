import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../persistence';

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) {
    item.delete();
  }
}

export function createDeviceFileStore(root: Directory): FileStore {
  function prepareDestination(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => new File(root, path).uri,
    getByteLength(path) {
      const file = new File(root, path);
      return file.exists ? file.size : 0;
    },
    getFreeByteCount: () => Paths.availableDiskSpace,
    readBase64: (path) => new File(root, path).base64(),
    openReader: (path) => new File(root, path).open(FileMode.ReadOnly),
    writeBase64: (path, base64) => prepareDestination(path).write(base64, { encoding: 'base64' }),
    appendText(path, text) {
      const file = prepareDestination(path);
      if (!file.exists) {
        file.create();
      }
      // On a full iOS disk, write({ append }) raises a native exception. A handle throws an Error.
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(new TextEncoder().encode(text));
      } finally {
        handle.close();
      }
    },
    copyFrom: (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path)),
    moveFrom: (sourceUri, path) => new File(sourceUri).move(prepareDestination(path)),
    deleteFile: (path) => deleteIfPresent(new File(root, path)),
    deleteDirectory: (path) => deleteIfPresent(new Directory(root, path)),
  };
}
