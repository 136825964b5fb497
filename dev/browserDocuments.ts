import type { Services } from '@/services/Services';

import { type FakeDisk, readFile } from './fakes/disk';

const UPLOAD_URI = 'memory://upload';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** In the browser preview, sharing downloads the file and the document picker uploads one. */
export function createBrowserDocuments(
  disk: FakeDisk,
): Pick<Services, 'documentPicker' | 'sharing'> {
  return {
    documentPicker: {
      async pickDocument() {
        const file = await chooseFile();
        if (file === undefined) {
          return null;
        }
        disk.files.set(UPLOAD_URI, new Uint8Array(await file.arrayBuffer()));
        return { uri: UPLOAD_URI, byteLength: file.size };
      },
    },
    sharing: {
      async shareJsonFile(uri) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(
          new Blob([readFile(disk, uri).slice()], { type: 'application/json' }),
        );
        link.download = uri.slice(uri.lastIndexOf('/') + 1);
        link.click();
      },
    },
  };
}
