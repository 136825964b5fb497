import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import debounce from 'lodash/debounce';

import type { FakeServices } from './fakes/createFakeServices';

const SNAPSHOT_KEY = 'moonwake-dev:snapshot';

interface StorageSnapshot {
  scenario: string;
  values: [key: string, value: string][];
  files: [uri: string, base64: string][];
}

/** Returns false when the last run was of another scenario, which leaves the fakes empty. */
export async function restoreFakeStorage(
  { disk }: FakeServices,
  scenario: string,
): Promise<boolean> {
  const snapshot: StorageSnapshot | null = JSON.parse(
    (await AsyncStorage.getItem(SNAPSHOT_KEY)) ?? 'null',
  );
  if (snapshot?.scenario !== scenario) {
    return false;
  }
  snapshot.values.forEach(([key, value]) => disk.values.set(key, value));
  snapshot.files.forEach(([uri, base64]) => disk.files.set(uri, toByteArray(base64)));
  return true;
}

export function persistOnChange({ disk, documentFiles }: FakeServices, scenario: string): void {
  disk.onChange = debounce(() => {
    const snapshot: StorageSnapshot = {
      scenario,
      values: [...disk.values],
      files: [...disk.files]
        .filter(([uri]) => uri.startsWith(documentFiles.rootUri))
        .map(([uri, bytes]) => [uri, fromByteArray(bytes)]),
    };
    void AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  });
  disk.onChange();
}
