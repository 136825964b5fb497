import deburr from 'lodash/deburr';

import type { JournalEntry } from './journal';
import type { Spot } from './records';
import { memoizeByReference } from '../cache/memoizeByReference';

/** Removes case and accents, and straightens a phone keyboard's curly quotes. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD')).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').toLowerCase();
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

const getEntrySearchText = memoizeByReference(({ trip, catches }: JournalEntry) => {
  const texts = new Set([trip.notes]);
  for (const { species, notes } of catches) {
    texts.add(species).add(notes);
  }
  return normalizeSearchText([...texts].join('\n'));
});

const getNameSearchText = memoizeByReference((item: { name: string }) =>
  normalizeSearchText(item.name),
);

/** Keeps the items whose name contains every word of `query`. */
export function searchByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const terms = parseSearchTerms(query);
  return items.filter((item) => terms.every((term) => getNameSearchText(item).includes(term)));
}

/** Keeps the entries in which every word of `query` occurs in notes, a species or the spot name. */
export function searchEntries(
  entries: JournalEntry[],
  spots: Spot[],
  query: string,
): JournalEntry[] {
  let matches = entries;
  for (const term of parseSearchTerms(query)) {
    const matchingSpotIds = new Set<string | null>(searchByName(spots, term).map(({ id }) => id));
    matches = matches.filter(
      (entry) => matchingSpotIds.has(entry.trip.spotId) || getEntrySearchText(entry).includes(term),
    );
  }
  return matches;
}
