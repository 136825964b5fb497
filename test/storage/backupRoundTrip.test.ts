import fc from 'fast-check';
import mapValues from 'lodash/mapValues';

import { exportBackup } from '@/store/backup/backupThunks';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createTask, exportText, importContent } from '../support/backups';
import { buildEntry, buildEntryWithPhotos, buildSpot } from '../support/builders';
import {
  ATOMIC_OUTCOMES,
  FAILURE_MODES,
  listOutcomesUnderFailure,
} from '../support/faultInjection';
import {
  createInstallation,
  createLoadedStore,
  readContents,
  readJournal,
} from '../support/installation';

function createSource() {
  const spot = buildSpot({ name: 'Rivière “Noire” 🎣' });
  return createInstallation({
    spots: [spot],
    entries: [buildEntryWithPhotos({ spotId: spot.id, notes: 'Line 1\nLine 2' })],
  });
}

async function importIntoNewInstallation(content) {
  const services = createFakeServices();
  await importContent(services, content);
  return services;
}

function reverseKeys(value) {
  if (Array.isArray(value)) {
    return value.map(reverseKeys);
  }
  return value && typeof value === 'object'
    ? Object.fromEntries(Object.entries(mapValues(value, reverseKeys)).reverse())
    : value;
}

it('restores random journals exactly', async () => {
  const fragments = fc.constantFrom(
    '🎣',
    '"',
    '\\',
    '\n',
    '\r\n',
    '\u2028',
    '\uFEFF',
    '\u0000',
    '{{x}}',
    'é',
    '魚',
    ']}',
    ' ',
  );
  // The editors store text trimmed.
  const text = fc
    .string({
      unit: fc.oneof(fragments, fc.string({ unit: 'binary', maxLength: 2 })),
      maxLength: 8,
    })
    .map((value) => value.trim());
  const name = text.map((middle) => `A${middle}z`);
  const catchFields = fc.record({
    species: name,
    notes: text,
    weightKg: fc.option(fc.double({ min: 0, max: 700, noNaN: true })),
  });
  const entry = fc.record({
    notes: text,
    catches: fc.array(catchFields, { maxLength: 3 }),
    photos: fc.array(fc.constant({}), { maxLength: 2 }),
  });
  const journal = fc.record({
    spots: fc.array(fc.record({ name, notes: text }).map(buildSpot), { maxLength: 3 }),
    entries: fc.array(entry.map(buildEntry), { maxLength: 4 }),
  });

  const property = fc.asyncProperty(journal, async (seed) => {
    const source = await createInstallation(seed);

    const target = await importIntoNewInstallation(await exportText(source));

    expect(await readContents(target)).toEqual(await readContents(source));
  });
  await fc.assert(property, { seed: 2027, numRuns: 60 });
});

it.each([
  ['pretty-printed', (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ['minified', (text) => JSON.stringify(JSON.parse(text))],
  ['with reordered keys', (text) => JSON.stringify(reverseKeys(JSON.parse(text)))],
  ['with a space in its datetimes', (text) => text.replace(/(-\d\d)T/g, '$1 ')],
  ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['with a byte-order mark', (text) => `\uFEFF${text}`],
  ['with escaped slashes', (text) => text.replaceAll('/', '\\/')],
  [
    'with escaped Unicode',
    (text) =>
      text.replace(
        /[^\n -~]/g,
        (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
      ),
  ],
])('imports a backup %s identically', async (_description, rewriteText) => {
  const source = await createSource();

  const target = await importIntoNewInstallation(rewriteText(await exportText(source)));

  expect(await readContents(target)).toEqual(await readContents(source));
});

it('restores the settings', async () => {
  const settings = {
    units: 'imperial',
    weightFormat: 'pounds_ounces',
    clock: 'h24',
    lastLat: 12,
    lastLon: 34,
  };

  const target = await importIntoNewInstallation(
    await exportText(await createInstallation({ settings })),
  );

  expect((await readJournal(target)).settings).toMatchObject(settings);
});

it("removes the replaced journal's photo files", async () => {
  const target = await createSource();

  await importContent(target, await exportText(await createInstallation()));

  expect(target.documentFiles.listPaths('photos')).toEqual([]);
});

it.each(FAILURE_MODES)(
  'imports whole or not at all when %s',
  async (_description, createFailureRule) => {
    const text = await exportText(await createSource());
    const target = await createSource();

    expect(
      await listOutcomesUnderFailure(target, createFailureRule, () => importContent(target, text)),
    ).toEqual(ATOMIC_OUTCOMES);
  },
);

describe('export', () => {
  async function createSourceWithMissingPhoto() {
    const source = await createSource();
    source.documentFiles.deleteFile(source.documentFiles.listPaths('photos')[1]);
    return source;
  }

  const runExport = async (services, task = createTask()) =>
    (await createLoadedStore(services)).dispatch(exportBackup(task));

  it('reports a photo whose file is missing', async () => {
    expect((await runExport(await createSourceWithMissingPhoto())).missingPhotoCount).toBe(1);
  });

  it('writes a backup that imports without the missing photo', async () => {
    const target = await importIntoNewInstallation(
      await exportText(await createSourceWithMissingPhoto()),
    );

    expect((await readJournal(target)).entries).toMatchObject([
      { catches: [{ photoId: null }], photos: [{ width: 2048 }] },
    ]);
  });

  it('checks the free space first', async () => {
    const source = await createSource();
    source.disk.freeByteCount = 1000;

    await expect(runExport(source)).rejects.toMatchObject({ problem: 'diskFull' });
  });

  it('leaves no file after Cancel', async () => {
    const source = await createSource();

    await expect(
      runExport(
        source,
        createTask((_fraction, controller) => controller.abort()),
      ),
    ).rejects.toThrow('aborted');

    expect(source.cacheFiles.listPaths()).toEqual([]);
  });

  it('keeps the screen awake only while it runs', async () => {
    const source = await createSource();
    const lockCounts = new Set();

    await runExport(
      source,
      createTask(() => lockCounts.add(source.wakeLock.lockCount)),
    );

    expect([...lockCounts, source.wakeLock.lockCount]).toEqual([1, 0]);
  });
});
