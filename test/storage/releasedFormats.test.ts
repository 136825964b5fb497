import { readFileSync } from 'node:fs';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { importContent } from '../support/backups';
import { readContents, readJournal } from '../support/installation';

// The fixtures are files that a release wrote. Never regenerate or edit them.
const readFixture = (name) => readFileSync(require.resolve(`../fixtures/v1/${name}`));

const EXPECTED_JOURNAL = {
  settings: {
    units: 'imperial',
    weightFormat: 'pounds_ounces',
    clock: 'h24',
    lastLat: 40,
    lastLon: -75,
  },
  spots: [{ name: 'Rivière Noire', waterType: 'river', isFavorite: true }],
  entries: [
    {
      trip: {
        startAt: '2027-05-01T10:00:00.000Z',
        timeZone: 'America/New_York',
        waterTempC: 16.278,
        windDir: 'SW',
        notes: 'Fog until 8 🎣\n"Good" day',
      },
      catches: [{ species: 'Bass', weightKg: 2, lengthCm: 47.625, technique: 'Jig' }],
      photos: [{ width: 8, height: 8 }],
    },
  ],
};

function openStoreFixture() {
  const services = createFakeServices();
  services.disk.values = new Map(Object.entries(JSON.parse(readFixture('store.json'))));
  return services;
}

it('opens a version 1 store', async () => {
  expect(await readJournal(openStoreFixture())).toMatchObject(EXPECTED_JOURNAL);
});

it('finds the records of a version 1 store in their shards when deleting them', async () => {
  const services = openStoreFixture();

  await importContent(services, readFixture('backup.json'));

  expect(await readJournal(services)).toMatchObject(EXPECTED_JOURNAL);
});

it('imports a version 1 backup', async () => {
  const services = createFakeServices();

  await importContent(services, readFixture('backup.json'));

  expect(await readJournal(services)).toMatchObject(EXPECTED_JOURNAL);
});

it('restores the photo bytes of a version 1 backup', async () => {
  const services = createFakeServices();

  await importContent(services, readFixture('backup.json'));

  const { entries } = await readContents(services);
  expect(Buffer.from(entries[0].photos[0].bytes)).toEqual(readFixture('photo.jpg'));
});
