import type { KeyValueStore } from '@/services/persistence';

import { type FakeDisk, runDiskStep } from './disk';

/** Like AsyncStorage on iOS, it applies a batch one key at a time. */
export function createFakeKeyValueStore(disk: FakeDisk): KeyValueStore {
  return {
    listKeys: async () => [...disk.values.keys()],
    readValues: async (keys) => keys.map((key) => disk.values.get(key) ?? null),
    async writeValues(entries) {
      entries.forEach(([key, value]) => runDiskStep(disk, () => disk.values.set(key, value)));
    },
    async removeValues(keys) {
      keys.forEach((key) => runDiskStep(disk, () => disk.values.delete(key)));
    },
  };
}
