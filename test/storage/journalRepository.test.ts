import times from 'lodash/times';

import { mergeSettings } from '@/domain/journal/journal';
import { putSpot } from '@/domain/journal/spots';
import { putTrip, removeTrip } from '@/domain/journal/trips';
import { MANIFEST_KEY } from '@/storage/manifest';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  buildEntry,
  buildEntryWithPhotos,
  buildPhoto,
  buildSpot,
  buildTrip,
} from '../support/builders';
import {
  ATOMIC_OUTCOMES,
  FAILURE_MODES,
  listOutcomesUnderFailure,
} from '../support/faultInjection';
import {
  createInstallation,
  createRepository,
  readJournal,
  writePhotoFile,
} from '../support/installation';

async function commitUpdate(services, update) {
  const repository = createRepository(services);
  await repository.loadJournal();
  return repository.commitUpdate(update);
}

const findShardKey = ({ disk }) => [...disk.values.keys()].find((key) => key.includes(':shard:'));

describe.each(FAILURE_MODES)('when %s', (_description, createFailureRule) => {
  const listOutcomes = (services, update) =>
    listOutcomesUnderFailure(services, createFailureRule, () => commitUpdate(services, update));

  it('saves a trip, its new spot and its changed photos whole or not at all', async () => {
    const entry = buildEntryWithPhotos();
    const services = await createInstallation({ entries: [entry] });
    const [spot, photo] = [buildSpot(), buildPhoto()];
    writePhotoFile(services, photo);

    const outcomes = await listOutcomes(services, (journal) =>
      putTrip(putSpot(journal, spot), { ...entry.trip, spotId: spot.id }, [photo]),
    );

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  it('deletes a trip whole or not at all', async () => {
    const entry = buildEntryWithPhotos();
    const services = await createInstallation({ entries: [entry, buildEntryWithPhotos()] });

    expect(await listOutcomes(services, (journal) => removeTrip(journal, entry.trip.id))).toEqual(
      ATOMIC_OUTCOMES,
    );
  });

  it('makes the first commit of an installation whole or not at all', async () => {
    const trip = buildTrip();

    expect(
      await listOutcomes(createFakeServices(), (journal) => putTrip(journal, trip, [])),
    ).toEqual(ATOMIC_OUTCOMES);
  });
});

it('keeps the old journal when a failed manifest write stays in memory, as on iOS', async () => {
  const services = await createInstallation();
  const { writeValues } = services.keyValueStore;
  services.keyValueStore.writeValues = async (entries) => {
    await writeValues(entries);
    if (entries[0][0] === MANIFEST_KEY) {
      throw new Error('Failed to write manifest file');
    }
  };

  await expect(
    commitUpdate(services, (journal) => putSpot(journal, buildSpot())),
  ).rejects.toThrow();

  expect((await readJournal(services)).spots).toEqual([]);
});

it('deletes only the photo files of a deleted trip', async () => {
  const [deletedEntry, keptEntry] = [buildEntryWithPhotos(), buildEntryWithPhotos()];
  const services = await createInstallation({ entries: [deletedEntry, keptEntry] });

  await commitUpdate(services, (journal) => removeTrip(journal, deletedEntry.trip.id));

  expect(services.documentFiles.listPaths('photos')).toEqual(
    keptEntry.photos.map((photo) => photo.localUri),
  );
});

it('replaces one shard to save one trip', async () => {
  const entries = times(200, () => buildEntry());
  const services = await createInstallation({ entries });
  const previousKeys = [...services.disk.values.keys()];

  await commitUpdate(services, (journal) =>
    putTrip(journal, { ...entries[0].trip, notes: 'Edited' }, []),
  );

  expect(previousKeys.filter((key) => !services.disk.values.has(key))).toHaveLength(1);
  expect(services.disk.values.size).toBe(previousKeys.length);
});

it('applies concurrent commits one after the other', async () => {
  const services = await createInstallation();
  const repository = createRepository(services);
  await repository.loadJournal();

  await Promise.all(
    [{ units: 'imperial' }, { clock: 'h24' }].map((changes) =>
      repository.commitUpdate((journal) => mergeSettings(journal, changes)),
    ),
  );

  expect((await readJournal(services)).settings).toMatchObject({ units: 'imperial', clock: 'h24' });
});

it.each([
  [
    'a shard over 1.5 MB',
    () => ({
      entries: [buildEntry({ catches: times(60, () => ({ notes: '魚'.repeat(10_000) })) })],
    }),
  ],
  ['more spots than a backup may hold', () => ({ spots: times(20_001, () => buildSpot()) })],
])('refuses %s before writing anything', async (_description, buildRecords) => {
  const services = createFakeServices();

  await expect(
    commitUpdate(services, (journal) => ({ ...journal, ...buildRecords() })),
  ).rejects.toMatchObject({ problem: 'journalFull' });
  expect(services.disk.stepCount).toBe(0);
});

describe.each([
  ['a truncated manifest', ({ disk }) => disk.values.set(MANIFEST_KEY, '{"version":')],
  ['a missing manifest', ({ disk }) => disk.values.delete(MANIFEST_KEY)],
  ['a database that the system reset', ({ disk }) => disk.values.clear()],
  ['a missing shard', (services) => services.disk.values.delete(findShardKey(services))],
  [
    'a malformed shard',
    (services) =>
      services.disk.values.set(findShardKey(services), '{"spots":[],"entries":[{"trip":{}}]}'),
  ],
  ['a newer version', ({ disk }) => disk.values.set(MANIFEST_KEY, '{"version":2}')],
])('with %s', (_description, damageStore) => {
  it('neither loads nor overwrites the store', async () => {
    const services = await createInstallation({ entries: [buildEntry()] });
    damageStore(services);
    const damagedValues = new Map(services.disk.values);
    const repository = createRepository(services);

    await expect(repository.loadJournal()).rejects.toThrow();
    await expect(
      repository.commitUpdate((journal) => putSpot(journal, buildSpot())),
    ).rejects.toThrow();

    expect(services.disk.values).toEqual(damagedValues);
  });
});
