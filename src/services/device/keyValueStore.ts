import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../persistence';

// AsyncStorage rejects an empty batch.
export const deviceKeyValueStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async readValues(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  async writeValues(entries) {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  async removeValues(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
};
