import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  launchWithJournal,
  openTab,
  pressButton,
  runAction,
} from '../support/app';
import { buildSpot } from '../support/builders';

let services;

beforeEach(async () => {
  services = await launchWithJournal({ spots: [buildSpot()] });
  await openTab('Spots');
});

async function searchFor(query, waitMs = 1000) {
  await fillField('Search places', query);
  await advanceTime(waitMs);
}

it('starts a spot from a found place', async () => {
  await searchFor('george');

  await pressButton(/^Lake George, New York/);
  await pressButton('Lake George, Add a spot here');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('43.57');
});

it.each([
  ['timeout', 'Search needs a connection'],
  ['error', 'Search needs a connection'],
  ['empty', 'No places found'],
])('in %s mode, says "%s"', async (mode, expectedText) => {
  services.placeSearch.mode = mode;

  await searchFor('george', 8400);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('never lets a late reply replace a newer one', async () => {
  services.placeSearch.delayMs = 5000;
  await searchFor('george');
  services.placeSearch.delayMs = 100;

  await searchFor('madison', 6000);

  expect(screen.getByText('Madison River')).toBeOnTheScreen();
});

it.each([
  ['mill', 'Mill Pond, Saved spot'],
  ['44.53N 73.33W', '44.5300° N, 73.3300° W, Go to these coordinates'],
])('finds %j without a connection', async (query, expectedName) => {
  await runAction(() => services.connectivity.setOnline(false));

  await searchFor(query);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});
