import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { launchWithJournal, openOnlyTrip, openTab, pressButton, relaunchApp } from '../support/app';
import { buildEntryWithPhotos, buildSpot } from '../support/builders';
import { readContents } from '../support/installation';

describe('check 12: an exported backup', () => {
  let services;
  let exportedContents;

  beforeEach(async () => {
    const spot = buildSpot();
    services = await launchWithJournal({
      spots: [spot],
      entries: [buildEntryWithPhotos({ spotId: spot.id })],
    });
    exportedContents = await readContents(services);
    await openTab('Settings');
    await pressButton(/^Export backup/);
    await pressButton('Done');
  });

  it('brings back all records after the trips are deleted', async () => {
    await openOnlyTrip();
    await pressButton('Delete trip');
    await pressButton('Delete');
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();

    await openTab('Settings');
    await pressButton(/^Import backup/);
    await pressButton('Replace everything');

    await openOnlyTrip();
    expect(screen.getByText('2.0 kg · Released')).toBeOnTheScreen();
    expect(await readContents(services)).toEqual(exportedContents);
  });

  it('brings all records and identical photo bytes into a new installation', async () => {
    const newServices = createFakeServices();
    newServices.location.permission = 'undetermined';
    newServices.documents.externalFile = services.documents.externalFile;
    await relaunchApp(newServices);

    await pressButton('Restore from a backup');
    await pressButton('Restore');

    expect(newServices.documentFiles.rootUri).not.toBe(services.documentFiles.rootUri);
    expect(await readContents(newServices)).toEqual(exportedContents);
  });
});
