import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  addCatch,
  chooseOption,
  fillField,
  launchWithJournal,
  openOnlyTrip,
  pickValue,
  pressButton,
  relaunchApp,
  runAction,
} from '../support/app';
import { buildEntry, buildSpot, IMPERIAL, METRIC, POUNDS_AND_OUNCES } from '../support/builders';
import { readJournal } from '../support/installation';

let services;

const readEntries = async () => (await readJournal(services)).entries;

describe('from Forecast', () => {
  const spot = buildSpot();

  beforeEach(async () => {
    services = await launchWithJournal({ spots: [spot] });
    await pressButton('Log catch');
    await chooseOption('Walleye');
  });

  it('starts a trip with the first catch', async () => {
    await pressButton('Save catch');

    expect(screen.getByRole('button', { name: /^Trip in progress.*1 catch$/ })).toBeOnTheScreen();
  });

  it('adds the next catch to the trip in progress', async () => {
    await pressButton('Save catch');

    await pressButton('Log catch');
    await chooseOption('Bluegill');
    await pressButton('Save catch');

    expect(await readEntries()).toMatchObject([
      { catches: [{ species: 'Walleye' }, { species: 'Bluegill' }] },
    ]);
  });

  it('ends the trip', async () => {
    await pressButton('Save catch');

    await pressButton('End trip');

    expect(screen.queryByText('Trip in progress')).toBeNull();
  });

  it('starts the trip at another place', async () => {
    await pressButton('Trip, New trip · Current position');
    await chooseOption('Mill Pond, New trip');

    await pressButton('Save catch');

    expect(await readEntries()).toMatchObject([{ trip: { spotId: spot.id, waterType: 'pond' } }]);
  });

  it('creates nothing when cancelled', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expect(await readEntries()).toEqual([]);
  });

  it('says that the time is in a major period', () => {
    expect(screen.getByRole('button', { name: 'Time, 11:22 AM, Major period' })).toBeOnTheScreen();
  });

  it('saves a photo with the catch', async () => {
    await pressButton('Add photo');
    await pressButton('Take a photo');

    await pressButton('Save catch');

    const [{ catches, photos }] = await readEntries();
    expect(photos).toMatchObject([
      { id: catches[0].photoId, localUri: services.documentFiles.listPaths('photos')[0] },
    ]);
  });

  it('restores the form when the app was killed in the background', async () => {
    await runAction(() => services.lifecycle.setForeground(false));

    await relaunchApp(services);

    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Walleye');
  });
});

it('puts a time after midnight on the second day of an overnight trip', async () => {
  services = await launchWithJournal({
    entries: [buildEntry({ startAt: '2027-09-11T01:00:00.000Z' })],
  });
  await openOnlyTrip();
  await pressButton('Add catch');

  await pickValue('Time', '01:15');

  expect(screen.getByRole('button', { name: 'Day, Sat, Sep 11' })).toBeOnTheScreen();
});

describe('on a trip with a 2.0 kg bass', () => {
  async function openTrip(settings = METRIC) {
    const entry = buildEntry({ catches: [{ weightKg: 2, technique: 'Jig', depthM: 3 }] });
    services = await launchWithJournal({ entries: [entry], settings });
    await openOnlyTrip();
  }

  it('shows the record to beat', async () => {
    await openTrip();
    await pressButton('Add catch');

    await fillField('Species', ' BASS ');

    expect(screen.getByText('Your best so far: 2.0 kg')).toBeOnTheScreen();
  });

  it('announces which record fell and by how much', async () => {
    await openTrip();

    await addCatch({ Species: 'bass', Weight: '2,5' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'New personal best!, Bass, Best weight, 2.5 kg, +0.5 kg',
    );
  });

  it('gives a success haptic for a record', async () => {
    await openTrip();

    await addCatch({ Species: 'Pike', Length: '80' });

    expect(services.haptics.playedEffects).toEqual(['success']);
  });

  it('opens the species page from the banner', async () => {
    await openTrip();
    await addCatch({ Species: 'Pike', Length: '80' });

    await pressButton(/Your first Pike/);

    expect(screen.getByLabelText('Best length, 80 cm')).toBeOnTheScreen();
  });

  it('keeps 2.0 kg, with no banner, when 4.41 lb is saved untouched', async () => {
    await openTrip(IMPERIAL);
    await pressButton(/^Bass, 4.41 lb/);
    await pressButton('Edit catch');

    await pressButton('Save catch');

    expect(await readEntries()).toMatchObject([{ catches: [{ weightKg: 2 }] }]);
    expect(screen.queryByText('New personal best!')).toBeNull();
  });

  it('takes pounds and ounces', async () => {
    await openTrip(POUNDS_AND_OUNCES);

    await addCatch({ Species: 'Pike', Pounds: '5', Ounces: '3' });

    expect(screen.getByText('5 lb 3 oz · Released')).toBeOnTheScreen();
  });

  it('asks what an ambiguous weight means', async () => {
    await openTrip(IMPERIAL);

    await addCatch({ Species: 'Marlin', Weight: '1,200' });

    expect(screen.getByText(/^Is that 1200 or 1.2\?/)).toBeOnTheScreen();
  });

  it('hints at a time outside the trip', async () => {
    await openTrip();
    await pressButton('Add catch');

    await pickValue('Time', '13:00');

    expect(screen.getByText(/^This time is outside the trip/)).toBeOnTheScreen();
  });

  it('repeats only the species, technique and depth for "Same again"', async () => {
    await openTrip();
    await pressButton(/^Bass, 2.0 kg/);
    await pressButton('Same again');

    await pressButton('Save catch');

    const [{ catches }] = await readEntries();
    expect(catches[1]).toMatchObject({
      species: 'Bass',
      technique: 'Jig',
      depthM: 3,
      weightKg: null,
    });
  });

  it('shows a name that looks like a template as plain text', async () => {
    await openTrip();

    await addCatch({ Species: '<b>{{species}} $t(appName) $&', Weight: '1' });

    expect(screen.getByText('Your first <b>{{species}} $t(appName) $&')).toBeOnTheScreen();
  });
});
