import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';

import type { PersonalBest } from './personalBests';
import type { CatchRecord } from './records';
import { normalizeSearchText } from './search';

export const PERSONAL_BEST_ORDERS = ['recent', 'alphabetical', 'weightKg', 'lengthCm'] as const;
export type PersonalBestOrder = (typeof PERSONAL_BEST_ORDERS)[number];

export function listRecordCatches(personalBests: PersonalBest[]): CatchRecord[] {
  return personalBests.flatMap(({ recordCatches }) => compact(Object.values(recordCatches)));
}

export function findLatestRecordCatch(personalBests: PersonalBest[]): CatchRecord | null {
  return maxBy(listRecordCatches(personalBests), 'caughtAt') ?? null;
}

/** Species without a measurement sort last in every order but the alphabetical one. */
export function sortPersonalBests(
  personalBests: PersonalBest[],
  order: PersonalBestOrder,
): PersonalBest[] {
  const alphabetical = orderBy(personalBests, ({ name }) => normalizeSearchText(name));
  switch (order) {
    case 'alphabetical':
      return alphabetical;
    case 'recent':
      return orderBy(alphabetical, (best) => findLatestRecordCatch([best])?.caughtAt ?? '', 'desc');
    default:
      return orderBy(alphabetical, (best) => best.recordCatches[order]?.[order] ?? 0, 'desc');
  }
}
