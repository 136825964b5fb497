import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  advanceTime,
  chooseOption,
  fillField,
  launchWithJournal,
  openOnlyTrip,
  openTab,
  pressButton,
} from '../support/app';
import { buildEntry, buildSpot } from '../support/builders';

// The major period of this trip runs from 10:56 to 12:56 in New York.
const TRIP_FIELDS = { startAt: '2027-09-14T13:00:00.000Z' };
const IN_MAJOR = { caughtAt: '2027-09-14T16:00:00.000Z' };
const BETWEEN_PERIODS = { caughtAt: '2027-09-14T18:00:00.000Z' };

async function openFromJournal(buttonName, seed) {
  await launchWithJournal(seed, { now: '2027-10-01' });
  await openTab('Journal');
  await pressButton(buttonName);
}

it("tags a catch's row with its period and its record", async () => {
  await launchWithJournal({
    entries: [buildEntry({ ...TRIP_FIELDS, catches: [{ ...IN_MAJOR, weightKg: 2 }] })],
  });

  await openOnlyTrip();

  expect(
    screen.getByRole('button', { name: /^Bass.*12:00 PM, Major period, Personal best$/ }),
  ).toBeOnTheScreen();
});

describe('personal bests', () => {
  const spot = buildSpot();
  const catches = [
    { weightKg: 3, lengthCm: 50, technique: 'Jig' },
    { weightKg: 2, lengthCm: 55, technique: 'jig', notes: 'Long and thin' },
    { species: 'Bsas', weightKg: 4 },
  ];

  beforeEach(() =>
    openFromJournal('Personal bests', {
      spots: [spot],
      entries: [buildEntry({ spotId: spot.id, catches })],
    }),
  );

  async function requestRename(name) {
    await pressButton('Bsas, 1 caught');
    await pressButton('Rename species');
    await fillField('Species', name);
    await pressButton('Save name');
  }

  it("opens the best length's own catch", async () => {
    await pressButton(/^Best length, Bass/);

    expect(screen.getByText('Long and thin')).toBeOnTheScreen();
  });

  it('names the best technique and spot of a species', async () => {
    await pressButton('Bass, 2 caught');

    expect(screen.getByText('Best technique · 2 catches')).toBeOnTheScreen();
    expect(screen.getByText('Mill Pond')).toBeOnTheScreen();
  });

  it('renames a species after confirmation', async () => {
    await requestRename('Carp');

    await pressButton('Rename');

    expect(screen.getByRole('heading', { name: 'Carp' })).toBeOnTheScreen();
  });

  it('merges a typo into another species', async () => {
    await requestRename('bass');

    await pressButton('Merge');

    expect(screen.getByLabelText('Best weight, 4.0 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Caught, 3')).toBeOnTheScreen();
  });
});

describe('insights', () => {
  const buildEntries = (count) =>
    times(count, () =>
      buildEntry({ ...TRIP_FIELDS, catches: [IN_MAJOR, { ...BETWEEN_PERIODS, species: 'Pike' }] }),
    );

  it('states a conclusion when there is enough data', async () => {
    await openFromJournal('Insights', { entries: buildEntries(20) });

    expect(
      screen.getByText('You catch 2.0× as many fish per hour in major periods'),
    ).toBeOnTheScreen();
  });

  it('says what is still needed when there is not', async () => {
    await openFromJournal('Insights', { entries: buildEntries(3) });

    expect(
      screen.getByText('Still needed: 14 more catches, 4 more hours in major periods.'),
    ).toBeOnTheScreen();
  });

  it('says how many trips were left out', async () => {
    await openFromJournal('Insights', { entries: [buildEntry({ endAt: null })] });

    expect(
      screen.getByText('1 trip without an end time is left out of these rates.'),
    ).toBeOnTheScreen();
  });

  it('filters by species', async () => {
    await openFromJournal('Insights', { entries: buildEntries(3) });

    await pressButton('Species');
    await chooseOption('Pike');

    expect(screen.getByLabelText('Major: 0.00 fish per hour, 0 in 6 hours')).toBeOnTheScreen();
  });

  it('shows progress on a large journal until it is done', async () => {
    await openFromJournal('Insights', { entries: buildEntries(400) });
    expect(screen.getByRole('progressbar', { name: /of 400 trips/ })).toBeOnTheScreen();

    while (screen.queryByRole('progressbar')) {
      await advanceTime(1);
    }

    expect(screen.getByLabelText('Trips, 400')).toBeOnTheScreen();
  });
});
