import groupBy from 'lodash/groupBy';

import { compareByReference, type Journal, type JournalEntry } from '@/domain/journal/journal';
import type { CatchRecord, Spot, Trip } from '@/domain/journal/records';
import { isKnownTimeZone } from '@/domain/time/localDate';

import { SHARD_COUNT } from './manifest';
import { StorageError } from './StorageError';

// Android cannot read back a value over about 2 MB.
const MAX_VALUE_BYTE_LENGTH = 1_500_000;

export type Shard = Pick<Journal, 'spots' | 'entries'>;

export const EMPTY_SHARD: Shard = { spots: [], entries: [] };

/** Part of the storage format: changing this hash requires a migration. */
function getShardIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return hash % SHARD_COUNT;
}

function groupByShard({ spots, entries }: Shard): (shardIndex: number) => Shard {
  const spotsByIndex = groupBy(spots, (spot) => getShardIndex(spot.id));
  const entriesByIndex = groupBy(entries, (entry) => getShardIndex(entry.trip.id));
  return (index) => ({ spots: spotsByIndex[index] ?? [], entries: entriesByIndex[index] ?? [] });
}

function isEmptyShard({ spots, entries }: Shard): boolean {
  return spots.length === 0 && entries.length === 0;
}

function replaceItems<Item>(items: Item[], removed: Item[], added: Item[]): Item[] {
  const removedItems = new Set(removed);
  return items.filter((item) => !removedItems.has(item)).concat(added);
}

/** Applies the difference between two journals. An unaffected shard keeps its identity. */
export function updateShards(shards: Shard[], previous: Journal, next: Journal): Shard[] {
  const spots = compareByReference(previous.spots, next.spots);
  const entries = compareByReference(previous.entries, next.entries);
  const getAdded = groupByShard({ spots: spots.added, entries: entries.added });
  const getRemoved = groupByShard({ spots: spots.removed, entries: entries.removed });

  return shards.map((shard, shardIndex) => {
    const added = getAdded(shardIndex);
    const removed = getRemoved(shardIndex);
    if (isEmptyShard(added) && isEmptyShard(removed)) {
      return shard;
    }
    return {
      spots: replaceItems(shard.spots, removed.spots, added.spots),
      entries: replaceItems(shard.entries, removed.entries, added.entries),
    };
  });
}

export function serializeShard(shard: Shard): string {
  const text = JSON.stringify(shard);
  const { byteLength } = new TextEncoder().encode(text);
  if (byteLength > MAX_VALUE_BYTE_LENGTH) {
    const message = `Shard byteLength ${byteLength} exceeds ${MAX_VALUE_BYTE_LENGTH}`;
    throw new StorageError('journalFull', message);
  }
  return text;
}

function hasSpotShape({ id, name, lat, lon }: Spot): boolean {
  return (
    typeof id === 'string' &&
    typeof name === 'string' &&
    Number.isFinite(lat) &&
    Number.isFinite(lon)
  );
}

function hasTripShape({ id, startAt, timeZone }: Trip): boolean {
  return (
    typeof id === 'string' && Number.isFinite(Date.parse(startAt)) && isKnownTimeZone(timeZone)
  );
}

function hasCatchShape({ species, caughtAt }: CatchRecord): boolean {
  return typeof species === 'string' && typeof caughtAt === 'string';
}

function hasEntryShape({ trip, catches, photos }: JournalEntry): boolean {
  return hasTripShape(trip) && catches.every(hasCatchShape) && Array.isArray(photos);
}

/**
 * Checks only the fields that the app indexes. Records are validated before they are written, and
 * validating 50,000 of them in full would cost many times the parse at every launch.
 */
export function parseShard(text: string): Shard {
  const shard: Shard = JSON.parse(text);
  if (!shard.spots.every(hasSpotShape) || !shard.entries.every(hasEntryShape)) {
    throw new StorageError('unreadable', 'Shard contains a malformed spot or entry');
  }
  return shard;
}
