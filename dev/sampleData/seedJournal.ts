import { createEmptyJournal, type Journal, mergeSettings } from '@/domain/journal/journal';
import type { Settings } from '@/domain/journal/records';
import { createJournalRepository } from '@/storage/journalRepository';

import type { FakeServices } from '../fakes/createFakeServices';

export type SampleRecords = Pick<Journal, 'spots' | 'entries'>;
export type JournalSeed = Partial<SampleRecords> & { settings?: Partial<Settings> };

/** Stores a journal through the real repository, located at the fake device's position. */
export async function seedJournal(
  services: FakeServices,
  { settings, spots = [], entries = [] }: JournalSeed,
): Promise<void> {
  const emptyJournal = createEmptyJournal(services.locale);
  const { lat: lastLat, lon: lastLon } = services.location.coordinates;
  const journal = mergeSettings(
    { ...emptyJournal, spots, entries },
    { lastLat, lastLon, ...settings },
  );
  await createJournalRepository(services, emptyJournal).replaceJournal(journal);
}
