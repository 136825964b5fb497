import { exportBackup, importBackup, readBackup } from '@/store/backup/backupThunks';

import { createLoadedStore } from './installation';

export function createTask(onProgress = () => {}) {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (fraction) => onProgress(fraction, controller) };
}

export async function exportText(services) {
  const store = await createLoadedStore(services);
  const { uri } = await store.dispatch(exportBackup(createTask()));
  return Buffer.from(services.disk.files.get(uri)).toString();
}

export function offerFile(services, content) {
  services.documents.externalFile = {
    name: 'backup.json',
    bytes: new Uint8Array(Buffer.from(content)),
  };
  return services.documents.pickDocument();
}

export async function importContent(services, content, task = createTask()) {
  const store = await createLoadedStore(services);
  const stagedJournal = await store.dispatch(readBackup(await offerFile(services, content), task));
  await store.dispatch(importBackup(stagedJournal));
}
