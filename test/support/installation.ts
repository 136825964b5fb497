import { randomBytes } from 'node:crypto';

import sortBy from 'lodash/sortBy';

import { createEmptyJournal } from '@/domain/journal/journal';
import { createJournalRepository } from '@/storage/journalRepository';
import { createAppStore } from '@/store/createAppStore';
import { loadJournal } from '@/store/journal/journalThunks';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedJournal } from '../../dev/sampleData/seedJournal';

export function writePhotoFile(services, photo) {
  services.documentFiles.writeBase64(photo.localUri, randomBytes(200).toString('base64'));
}

/** Returns fake services whose storage holds `seed`, in metric units, with a file for each photo. */
export async function createInstallation(seed = {}) {
  const services = createFakeServices();
  await seedJournal(services, { ...seed, settings: { units: 'metric', ...seed.settings } });
  seed.entries
    ?.flatMap((entry) => entry.photos)
    .forEach((photo) => writePhotoFile(services, photo));
  return services;
}

export function createRepository(services) {
  return createJournalRepository(services, createEmptyJournal(services.locale));
}

/** Reads the journal as the next launch would. */
export function readJournal(services) {
  return createRepository(services).loadJournal();
}

/** Returns the stored records in id order, with each photo's bytes in place of its path. */
export async function readContents(services) {
  const { spots, entries } = await readJournal(services);
  const readPhoto = ({ localUri, ...photo }) => ({
    ...photo,
    bytes: services.disk.files.get(services.documentFiles.rootUri + localUri),
  });
  return {
    spots: sortBy(spots, 'id'),
    entries: sortBy(entries, 'trip.id').map((entry) => ({
      ...entry,
      photos: entry.photos.map(readPhoto),
    })),
  };
}

export async function createLoadedStore(services) {
  const store = createAppStore(services);
  await store.dispatch(loadJournal());
  return store;
}
