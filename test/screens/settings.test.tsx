import { screen } from '@testing-library/react-native';

import { chooseOption, launchWithJournal, openTab, pressButton, relaunchApp } from '../support/app';
import { offerFile } from '../support/backups';
import { buildEntry, buildEntryWithPhotos, buildSpot } from '../support/builders';

let services;

beforeEach(async () => {
  services = await launchWithJournal({
    spots: [buildSpot()],
    entries: [buildEntry(), buildEntryWithPhotos()],
  });
  await openTab('Settings');
});

async function exportBackup() {
  await pressButton(/^Export backup/);
  await pressButton('Done');
  return Buffer.from(services.documents.externalFile.bytes).toString();
}

it("applies the 24-hour clock to the timeline's axis at once", async () => {
  await chooseOption('24-hour');

  await openTab('Forecast');
  expect(screen.getByTestId('solunar-timeline')).toHaveTextContent(/18:00/);
});

it('keeps a setting after a restart', async () => {
  await chooseOption('Imperial');

  await relaunchApp(services);

  await openTab('Settings');
  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

it('opens on the default location', async () => {
  await pressButton(/^Default location/);
  await chooseOption(/^Mill Pond/);

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: 'Forecast location, Mill Pond' })).toBeOnTheScreen();
});

it("shares the backup under today's date", async () => {
  await exportBackup();

  expect(services.documents.externalFile.name).toBe('moonwake-backup-2027-09-13.json');
});

it('shows when a backup was last exported', async () => {
  await exportBackup();

  expect(screen.getByText(/Last exported Sep 13, 2027/)).toBeOnTheScreen();
});

it('shows both sides before replacing anything', async () => {
  await exportBackup();

  await pressButton(/^Import backup/);

  expect(
    screen.getByText('This backup has 2 trips. It will replace the 2 on this device.'),
  ).toBeOnTheScreen();
});

it('returns to the question after exporting first', async () => {
  await exportBackup();
  await pressButton(/^Import backup/);
  await pressButton('Export this device first');
  await pressButton('Done');

  await pressButton('Replace everything');

  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
});

it('removes the staged photos when the import is declined', async () => {
  await exportBackup();
  await pressButton(/^Import backup/);

  await pressButton('Cancel');

  expect(services.cacheFiles.listPaths('backup-import')).toEqual([]);
});

it.each([
  [
    '"weightKg":2',
    '"weightKg":800',
    'Backup file is not valid',
    'Catch 1 has a missing or impossible weight.',
  ],
  ['"version":1', '"version":2', 'Update Moonwake first', /made by a newer version/],
])(
  'explains a backup in which %s became %s',
  async (original, replacement, expectedTitle, expectedCause) => {
    await offerFile(services, (await exportBackup()).replace(original, replacement));

    await pressButton(/^Import backup/);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  },
);
