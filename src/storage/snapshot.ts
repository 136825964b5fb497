import type { Journal } from '@/domain/journal/journal';
import { settingsSchema } from '@/domain/journal/records';
import type { KeyValueStore } from '@/services/persistence';

import {
  EMPTY_MANIFEST,
  getNextRevision,
  getSettingsKey,
  getShardKey,
  isDataKey,
  listShardKeys,
  listSupersededKeys,
  type Manifest,
  MANIFEST_KEY,
  parseManifest,
  UNWRITTEN_REVISION,
} from './manifest';
import { EMPTY_SHARD, parseShard, serializeShard, type Shard, updateShards } from './shards';
import { StorageError } from './StorageError';

/** A journal together with its layout in the key-value store. */
export interface Snapshot {
  journal: Journal;
  manifest: Manifest;
  shards: Shard[];
}

export function createEmptySnapshot(emptyJournal: Journal): Snapshot {
  const shards = EMPTY_MANIFEST.shardRevisions.map(() => EMPTY_SHARD);
  return { journal: emptyJournal, manifest: EMPTY_MANIFEST, shards };
}

function requireValue(value: string | null | undefined, description: string): string {
  if (typeof value !== 'string') {
    throw new StorageError('unreadable', `The stored value of ${description} is missing`);
  }
  return value;
}

/** Throws if anything that the manifest names cannot be read. */
export async function readSnapshot(
  store: KeyValueStore,
  emptyJournal: Journal,
  hasEarlierCommit: boolean,
): Promise<Snapshot> {
  const [manifestText] = await store.readValues([MANIFEST_KEY]);
  if (manifestText === null && !hasEarlierCommit && !(await store.listKeys()).some(isDataKey)) {
    return createEmptySnapshot(emptyJournal);
  }
  const manifest = parseManifest(requireValue(manifestText, MANIFEST_KEY));
  const [settingsText, ...shardTexts] = await store.readValues([
    getSettingsKey(manifest.settingsRevision),
    ...listShardKeys(manifest),
  ]);

  const settings =
    manifest.settingsRevision === UNWRITTEN_REVISION
      ? emptyJournal.settings
      : settingsSchema.parse(JSON.parse(requireValue(settingsText, 'settings')));
  const shards = manifest.shardRevisions.map((revision, shardIndex) =>
    revision === UNWRITTEN_REVISION
      ? EMPTY_SHARD
      : parseShard(requireValue(shardTexts[shardIndex], `shard ${shardIndex}`)),
  );
  const spots = shards.flatMap((shard) => shard.spots);
  const entries = shards.flatMap((shard) => shard.entries);
  return { journal: { settings, spots, entries }, manifest, shards };
}

/** A new store first receives an empty manifest, so data keys without one always mean damage. */
async function ensureManifestText(store: KeyValueStore, hasDataKeys: boolean): Promise<string> {
  const [storedText] = await store.readValues([MANIFEST_KEY]);
  if (typeof storedText === 'string' || hasDataKeys) {
    return storedText ?? '';
  }
  const emptyText = JSON.stringify(EMPTY_MANIFEST);
  await store.writeValues([[MANIFEST_KEY, emptyText]]);
  return emptyText;
}

/** Removes a partial write, which on a full disk would keep the next commit from fitting. */
async function writeNewValues(store: KeyValueStore, values: [string, string][]): Promise<void> {
  try {
    await store.writeValues(values);
  } catch (error) {
    await Promise.allSettled([store.removeValues(values.map(([key]) => key))]);
    throw error;
  }
}

async function replaceManifest(
  store: KeyValueStore,
  manifest: Manifest,
  previousText: string,
): Promise<void> {
  try {
    await store.writeValues([[MANIFEST_KEY, JSON.stringify(manifest)]]);
  } catch (error) {
    // iOS keeps a value in memory when its write fails, and flushes it with the next write.
    // Writing the previous text resets that copy even if this write fails too.
    await Promise.allSettled([store.writeValues([[MANIFEST_KEY, previousText]])]);
    throw error;
  }
}

/** Writes what changed under new keys, then the manifest, then removes the superseded keys. */
export async function writeSnapshot(
  store: KeyValueStore,
  previous: Snapshot,
  journal: Journal,
): Promise<Snapshot> {
  const storedKeys = await store.listKeys();
  const revision = getNextRevision(storedKeys);
  const shards = updateShards(previous.shards, previous.journal, journal);

  const manifest = { ...previous.manifest, shardRevisions: [...previous.manifest.shardRevisions] };
  const values: [string, string][] = [];
  if (journal.settings !== previous.journal.settings) {
    manifest.settingsRevision = revision;
    values.push([getSettingsKey(revision), JSON.stringify(settingsSchema.parse(journal.settings))]);
  }
  shards.forEach((shard, shardIndex) => {
    if (shard !== previous.shards[shardIndex]) {
      manifest.shardRevisions[shardIndex] = revision;
      values.push([getShardKey(shardIndex, revision), serializeShard(shard)]);
    }
  });

  const previousManifestText = await ensureManifestText(store, storedKeys.some(isDataKey));
  await writeNewValues(store, values);
  await replaceManifest(store, manifest, previousManifestText);
  // The commit is complete. Keys that cannot be removed now are removed by the next one.
  await Promise.allSettled([store.removeValues(listSupersededKeys(storedKeys, manifest))]);
  return { journal, manifest, shards };
}
