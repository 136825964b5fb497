import { randomUUID } from 'node:crypto';

import range from 'lodash/range';
import set from 'lodash/set';
import times from 'lodash/times';

import { MAX_RECORD_COUNTS } from '@/domain/journal/limits';

import { createTask, exportText, importContent } from '../support/backups';
import { buildEntryWithPhotos, buildSpot } from '../support/builders';
import { createInstallation, readContents } from '../support/installation';

const HEADER = '{"format":"moonwake-backup","version":1,';

let services;
let validText;

beforeEach(async () => {
  validText = await exportText(
    await createInstallation({ spots: [buildSpot()], entries: [buildEntryWithPhotos()] }),
  );
  services = await createInstallation({ entries: [buildEntryWithPhotos()] });
});

const editBackup = (path, value) => JSON.stringify(set(JSON.parse(validText), path, value));
const getProblem = (content, task) =>
  importContent(services, content, task).then(
    () => null,
    (error) => error.problem,
  );

it.each([
  ['an empty file', '', 'empty'],
  ['a JPEG', [0xff, 0xd8, 0xff, 0xe0, 0, 16, 0x4a, 0x46], 'notJson'],
  ['plain text', 'Trip notes', 'notJson'],
  ['another JSON object', '{"trips":[{"name":"x"}]}', 'wrongFormat'],
  ['a JSON array', '[1,2]', 'wrongFormat'],
  [
    'a newer version whose records come first',
    '{"trips":[{"unknown":1}],"format":"moonwake-backup","version":2}',
    'newerVersion',
  ],
  ['nesting 17 deep', `${HEADER}"extra":${'['.repeat(16)}`, 'nestingTooDeep'],
])('refuses %s', async (_description, content, code) => {
  expect(await getProblem(content)).toEqual({ code });
});

it('refuses a file truncated at any offset', async () => {
  for (const offset of range(1, validText.length - 2, 13)) {
    expect(await getProblem(validText.slice(0, offset))).toEqual({ code: 'truncated' });
  }
});

it('refuses two backups in one file', async () => {
  expect(await getProblem(validText + validText)).toEqual({ code: 'notJson' });
});

it.each([
  ['an 800 kg fish', 'catches[0].weightKg', 800, { code: 'invalidField', field: 'weightKg' }],
  [
    'an end before the start',
    'trips[0].endAt',
    '2020-01-01T00:00:00Z',
    { code: 'invalidField', field: 'endAt' },
  ],
  [
    'an unknown time zone',
    'trips[0].timeZone',
    'Mars/Olympus',
    { code: 'invalidField', field: 'timeZone' },
  ],
  [
    'a catch without its trip',
    'catches[0].tripId',
    randomUUID(),
    { code: 'missingReference', target: 'trips' },
  ],
  [
    'a catch without its photo',
    'catches[0].photoId',
    randomUUID(),
    { code: 'missingReference', target: 'photos' },
  ],
  [
    'a trip without its spot',
    'trips[0].spotId',
    randomUUID(),
    { code: 'missingReference', target: 'spots' },
  ],
  [
    'a missing default spot',
    'settings.defaultSpotId',
    randomUUID(),
    { code: 'invalidSection', section: 'settings' },
  ],
  ['a missing collection', 'catches', undefined, { code: 'invalidSection', section: 'catches' }],
  [
    'a collection that is not a list',
    'catches',
    {},
    { code: 'invalidSection', section: 'catches' },
  ],
  ['a wrong photo length', 'photos[1].byteLength', 199, { code: 'damagedPhoto', recordNumber: 2 }],
  [
    'photo data that is not base64',
    'photos[0].base64',
    `${'!'.repeat(267)}=`,
    { code: 'damagedPhoto' },
  ],
])('refuses %s', async (_description, path, value, expectedProblem) => {
  expect(await getProblem(editBackup(path, value))).toMatchObject(expectedProblem);
});

it('refuses a duplicate id', async () => {
  const content = editBackup('trips[1]', JSON.parse(validText).trips[0]);

  expect(await getProblem(content)).toEqual({
    code: 'duplicateId',
    collection: 'trips',
    recordNumber: 2,
  });
});

it('refuses a trip with more than 20 photos of its own', async () => {
  const { photos } = JSON.parse(validText);
  const content = editBackup('photos', [
    ...photos,
    ...times(20, () => ({ ...photos[0], id: randomUUID() })),
  ]);

  expect(await getProblem(content)).toMatchObject({ code: 'tooManyTripPhotos' });
});

it.each(Object.entries(MAX_RECORD_COUNTS))(
  'refuses %s beyond the limit of %d',
  async (collection, maxCount) => {
    const content = editBackup(
      collection,
      Array(maxCount + 1).fill(JSON.parse(validText)[collection][0]),
    );

    expect(await getProblem(content)).toEqual({ code: 'tooManyRecords', collection });
  },
);

it('refuses a value over 32 MB without reading all of it', async () => {
  let readFraction = 0;

  const problem = await getProblem(
    `${HEADER}"photos":[{"base64":"${'A'.repeat(48 * 2 ** 20)}"}]}`,
    createTask((fraction) => (readFraction = fraction)),
  );

  expect(problem).toEqual({ code: 'valueTooLarge' });
  expect(readFraction).toBeLessThan(0.7);
});

it('ignores a ../ photo path and writes under a new name', async () => {
  await importContent(services, editBackup('photos[0].localUri', '../../escape.jpg'));

  expect(services.documentFiles.listPaths('photos')).toEqual(
    times(2, () => expect.stringMatching(/^photos\/[\da-f-]{36}\.jpg$/)),
  );
});

it('refuses a file that would not fit on the disk', async () => {
  services.disk.freeByteCount = validText.length;

  expect(await getProblem(validText)).toBe('diskFull');
});

describe.each([
  ['a refusal', () => importContent(services, editBackup('catches[0].tripId', randomUUID()))],
  [
    'a cancel',
    () =>
      importContent(
        services,
        validText,
        createTask((_fraction, controller) => controller.abort()),
      ),
  ],
])('after %s', (_description, runImport) => {
  it('leaves the existing data untouched', async () => {
    const previousContents = await readContents(services);

    await expect(runImport()).rejects.toThrow();

    expect(await readContents(services)).toEqual(previousContents);
  });

  it('leaves no staged file', async () => {
    await expect(runImport()).rejects.toThrow();

    expect(services.cacheFiles.listPaths()).toEqual([]);
  });
});
