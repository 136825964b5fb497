import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  advanceTime,
  chooseOption,
  fillField,
  launchWithJournal,
  openTab,
  pressButton,
  relaunchApp,
} from '../support/app';
import { buildEntry, buildSpot } from '../support/builders';
import { readJournal } from '../support/installation';

async function openSpots(seed) {
  const services = await launchWithJournal(seed);
  await openTab('Spots');
  return services;
}

it('lists favorites first, then the nearest', async () => {
  const spots = [
    { name: 'Far', lat: 42 },
    { name: 'Near', lat: 40.1 },
    { name: 'Starred', lat: 45, isFavorite: true },
  ].map(buildSpot);
  await openSpots({ spots });

  await chooseOption('List');

  expect(screen.getAllByText(/^(Far|Near|Starred)$/).map((text) => text.props.children)).toEqual([
    'Starred',
    'Near',
    'Far',
  ]);
});

it('adds a spot at the current position', async () => {
  const services = await openSpots();
  await pressButton('Add spot');
  await fillField('Name', '  The   Narrows ');
  await pressButton('Use my current position');

  await pressButton('Save spot');

  expect((await readJournal(services)).spots).toMatchObject([
    { name: 'The Narrows', lat: 40, lon: -75 },
  ]);
});

it.each([
  [' ', 'Give this spot a name'],
  ['x'.repeat(61), 'Use at most 60 characters'],
])('refuses the name %j', async (name, expectedError) => {
  await openSpots();
  await pressButton('Add spot');
  await fillField('Name', name);

  await pressButton('Save spot');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('restores a half-typed spot after the app is killed', async () => {
  const services = await openSpots();
  await pressButton('Add spot');
  await fillField('Name', 'The Narr');
  await advanceTime(1000);

  await relaunchApp(services);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Narr');
});

it('returns to the spot from a trip added there', async () => {
  await openSpots({ spots: [buildSpot()] });
  await pressButton(/^Mill Pond, Pond/);
  await pressButton('Add trip');
  await pressButton('Save trip');

  await pressButton('Back');

  expect(screen.getByText('Trips here')).toBeOnTheScreen();
});

it('mounts only a few markers for 2,000 spots', async () => {
  await openSpots({
    spots: times(2000, (index) =>
      buildSpot({ lat: 40 + (index % 50) / 20, lon: -75 + index / 1000 }),
    ),
  });

  expect(screen.getAllByLabelText(/^(Pin,|Group of)/).length).toBeLessThan(50);
});

describe('deleting the default spot while a Journal filter uses it', () => {
  const [spot, otherSpot] = [buildSpot({ lat: 45 }), buildSpot({ name: 'Long Lake' })];
  let services;

  beforeEach(async () => {
    services = await launchWithJournal({
      spots: [spot, otherSpot],
      entries: [buildEntry({ spotId: spot.id })],
      settings: { defaultSpotId: spot.id },
    });
    await openTab('Journal');
    await pressButton('Spot');
    await chooseOption(/^Mill Pond/);
    await openTab('Spots');
    await pressButton(/^Mill Pond, Pond/);
    await pressButton('Delete spot');
    await pressButton('Reassign trips');
  });

  async function reassignTo(name) {
    await chooseOption(name);
    await pressButton('Move and delete');
  }

  it.each([
    [/^Long Lake/, otherSpot.id],
    ['No spot', null],
  ])('moves its trips to %s', async (name, expectedSpotId) => {
    await reassignTo(name);

    expect(await readJournal(services)).toMatchObject({
      spots: [otherSpot],
      entries: [{ trip: { spotId: expectedSpotId } }],
      settings: { defaultSpotId: null },
    });
  });

  it('falls back to the last position', async () => {
    await reassignTo('No spot');

    await openTab('Forecast');
    expect(screen.getByText('Current position')).toBeOnTheScreen();
  });

  it('clears the filter', async () => {
    await reassignTo('No spot');

    await openTab('Journal');
    expect(screen.getByText('Sat, May 1 · Lake')).toBeOnTheScreen();
  });
});
