import { z } from 'zod';

import { StorageError } from './StorageError';

export const SHARD_COUNT = 64;
export const MANIFEST_KEY = 'moonwake:manifest';

/** The revision of a shard, or of the settings, that has never been written and has no key. */
export const UNWRITTEN_REVISION = 0;

const STORAGE_VERSION = 1;
const DATA_KEY_PATTERN = /^moonwake:v1:(?:settings|shard:\d+):(\d+)$/;

const revisionSchema = z.int().nonnegative();
const versionSchema = z.object({ version: z.number() });
const manifestSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  settingsRevision: revisionSchema,
  shardRevisions: z.array(revisionSchema).length(SHARD_COUNT),
});

/** Names the keys that make up the journal. Writing it is the atomic step of a commit. */
export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  version: STORAGE_VERSION,
  settingsRevision: UNWRITTEN_REVISION,
  shardRevisions: new Array<number>(SHARD_COUNT).fill(UNWRITTEN_REVISION),
};

export function parseManifest(text: string): Manifest {
  const json: unknown = JSON.parse(text);
  const { version } = versionSchema.parse(json);
  if (version > STORAGE_VERSION) {
    throw new StorageError(
      'newerVersion',
      `Manifest version ${version} exceeds ${STORAGE_VERSION}`,
    );
  }
  return manifestSchema.parse(json);
}

export function getSettingsKey(revision: number): string {
  return `moonwake:v1:settings:${revision}`;
}

export function getShardKey(shardIndex: number, revision: number): string {
  return `moonwake:v1:shard:${shardIndex}:${revision}`;
}

export function listShardKeys(manifest: Manifest): string[] {
  return manifest.shardRevisions.map((revision, shardIndex) => getShardKey(shardIndex, revision));
}

export function isDataKey(key: string): boolean {
  return DATA_KEY_PATTERN.test(key);
}

/** Returns a revision above that of every stored key, so that a commit overwrites no value. */
export function getNextRevision(storedKeys: readonly string[]): number {
  const revisions = storedKeys.map((key) => Number(DATA_KEY_PATTERN.exec(key)?.[1] ?? 0));
  return Math.max(UNWRITTEN_REVISION, ...revisions) + 1;
}

export function listSupersededKeys(storedKeys: readonly string[], manifest: Manifest): string[] {
  const liveKeys = new Set([getSettingsKey(manifest.settingsRevision), ...listShardKeys(manifest)]);
  return storedKeys.filter((key) => isDataKey(key) && !liveKeys.has(key));
}
