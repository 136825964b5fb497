import { screen } from '@testing-library/react-native';

import { MANIFEST_KEY } from '@/storage/manifest';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  advanceTime,
  fillField,
  launchApp,
  launchWithJournal,
  openTab,
  pressButton,
  relaunchApp,
  runAction,
} from '../support/app';
import { exportText, offerFile } from '../support/backups';
import { buildEntry } from '../support/builders';
import { createInstallation } from '../support/installation';

function launchFirstTime(locationFields = {}) {
  const services = createFakeServices();
  Object.assign(services.location, { permission: 'undetermined', ...locationFields });
  return launchApp(services);
}

async function typeCoordinates(latitude, longitude) {
  await pressButton('Choose a place instead');
  await fillField('Latitude', latitude);
  await fillField('Longitude', longitude);
  await pressButton('Use this place');
}

describe('first launch', () => {
  it('explains the permission before asking for it', async () => {
    const { location } = await launchFirstTime();

    expect(screen.getByText('Used to compute forecasts for where you fish')).toBeOnTheScreen();
    expect(location.promptCount).toBe(0);
  });

  it('reads the position once and opens Forecast', async () => {
    const { location } = await launchFirstTime();

    await pressButton('Use my location');

    expect(screen.getByText('Why 59?')).toBeOnTheScreen();
    expect(location.readCount).toBe(1);
  });

  it.each([
    [{ permission: 'denied' }, /Location access is off/],
    [{ isEnabled: false }, /Location services are off/],
    [{ readOutcome: 'error' }, /position isn’t available/],
    [{ readDelayMs: 11_000 }, /took too long/],
  ])('says what happened for %j', async (locationFields, expectedMessage) => {
    await launchFirstTime(locationFields);

    await pressButton('Use my location');
    await advanceTime(10_000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('states the range of a coordinate that is out of range', async () => {
    await launchFirstTime();

    await typeCoordinates('40', '181');

    expect(screen.getByHintText('Longitude must be −180 to 180')).toHaveAccessibleName('Longitude');
  });

  it('titles a typed location by its coordinates, also after a restart', async () => {
    const services = await launchFirstTime();
    await typeCoordinates('40', '75 W');

    await relaunchApp(services);

    expect(screen.getByText('40.00°N, 75.00°W')).toBeOnTheScreen();
  });
});

it('keeps the last coordinates when a later read fails', async () => {
  const services = await createInstallation();
  services.location.readOutcome = 'error';

  await launchApp(services);

  expect(screen.getByText(/This forecast is for your last saved location/)).toBeOnTheScreen();
  expect(screen.getByText('Why 59?')).toBeOnTheScreen();
});

it('holds the splash until the journal has loaded', async () => {
  const services = await createInstallation();
  const { readValues } = services.keyValueStore;
  services.keyValueStore.readValues = (keys) =>
    new Promise((resolve) => setTimeout(() => resolve(readValues(keys)), 1000));

  await launchApp(services);
  expect(services.lifecycle.isSplashVisible).toBe(true);

  await advanceTime(3000);
  expect(services.lifecycle.isSplashVisible).toBe(false);
});

it('deletes the temporary file of an export at the next launch', async () => {
  const services = await launchWithJournal();
  await runAction(() => services.cacheFiles.appendText('backup-export/backup.json', '{}'));

  await relaunchApp(services);

  expect(services.cacheFiles.listPaths()).toEqual([]);
});

it('offers a way back after a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenMap() {
    throw new Error('Injected rendering failure');
  }
  await launchApp({ ...(await createInstallation()), TileMap: BrokenMap });
  await openTab('Spots');

  await pressButton('Restart Moonwake');

  expect(screen.getByText('Why 59?')).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('recovery', () => {
  async function launchWithManifest(manifestText) {
    const services = await createInstallation({ entries: [buildEntry()] });
    const validText = services.disk.values.get(MANIFEST_KEY);
    services.disk.values.set(MANIFEST_KEY, manifestText);
    return { services: await launchApp(services), validText };
  }

  it('asks for an update when the data is from a newer version', async () => {
    await launchWithManifest('{"version":2}');

    expect(screen.getByText('Update Moonwake')).toBeOnTheScreen();
  });

  it('opens the journal when a retry succeeds', async () => {
    const { services, validText } = await launchWithManifest('{');
    services.disk.values.set(MANIFEST_KEY, validText);

    await pressButton('Try again');

    expect(screen.getByText('Why 59?')).toBeOnTheScreen();
  });

  it('starts a new journal after a failed retry and a confirmation', async () => {
    await launchWithManifest('{');
    await pressButton('Try again');

    await pressButton('Start a new journal');
    await pressButton('Erase and start over');

    expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  });

  it('replaces unreadable data with a backup', async () => {
    jest.useRealTimers();
    const backupText = await exportText(
      await createInstallation({ entries: [buildEntry({ waterType: 'estuary' })] }),
    );
    const { services } = await launchWithManifest('{');
    await offerFile(services, backupText);

    await pressButton('Import backup');
    await pressButton('Replace everything');

    await openTab('Journal');
    expect(screen.getByText('Sat, May 1 · Estuary')).toBeOnTheScreen();
  });
});
