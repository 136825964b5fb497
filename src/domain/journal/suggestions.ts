import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import { groupCatchesByName } from './catches';
import type { JournalEntry } from './journal';
import { getNameKey } from './names';
import { searchByName } from './search';

const RECENT_NAME_COUNT = 2;
const MAX_SUGGESTION_COUNT = 10;

export interface NameUsage {
  name: string;
  catchCount: number;
  lastCaughtAt: string;
}

function listDistinctNames(candidates: { name: string }[]): string[] {
  const names = candidates.map(({ name }) => name);
  return uniqBy(names, getNameKey).slice(0, MAX_SUGGESTION_COUNT);
}

/** Each technique is named in the spelling of its latest catch. */
export function listTechniqueUsages(entries: JournalEntry[]): NameUsage[] {
  return [...groupCatchesByName(entries, 'technique').values()].flatMap((catches) => {
    const lastCatch = maxBy(catches, (catchRecord) => catchRecord.caughtAt);
    return lastCatch?.technique
      ? { name: lastCatch.technique, catchCount: catches.length, lastCaughtAt: lastCatch.caughtAt }
      : [];
  });
}

/**
 * Lists the latest names, then the most frequent, then `commonNames`, narrowed by `query`. A
 * `query` that is exactly a top suggestion narrows nothing, so a tapped chip does not move.
 */
export function suggestNames(
  usages: NameUsage[],
  commonNames: readonly string[],
  query: string,
): string[] {
  const usagesByRecency = orderBy(usages, 'lastCaughtAt', 'desc');
  const candidates = [
    ...usagesByRecency.slice(0, RECENT_NAME_COUNT),
    ...orderBy(usagesByRecency, 'catchCount', 'desc'),
    ...commonNames.map((name) => ({ name })),
  ];
  const topNames = listDistinctNames(candidates);
  return topNames.includes(query) ? topNames : listDistinctNames(searchByName(candidates, query));
}
