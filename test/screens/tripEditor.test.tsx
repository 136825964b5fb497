import { fireEvent, screen } from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  flushUpdates,
  launchWithJournal,
  openOnlyTrip,
  openTripEditor,
  pickValue,
  pressButton,
} from '../support/app';
import { buildEntry, buildSpot, IMPERIAL } from '../support/builders';
import { readJournal } from '../support/installation';

let services;

const readTrips = async () => (await readJournal(services)).entries.map((entry) => entry.trip);

describe('a new trip', () => {
  const spot = buildSpot({ lat: 41, lon: -74 });

  beforeEach(async () => {
    services = await launchWithJournal({ spots: [spot], settings: IMPERIAL });
    await openTripEditor();
  });

  async function dropSpot() {
    await pressButton('Spot, No spot');
    await pressButton('New spot at my position');
    await fillField('Spot name', 'Causeway');
  }

  it('saves without typing, and invents no conditions', async () => {
    await pressButton('Save trip');

    expect(await readTrips()).toMatchObject([
      { biteScore: 59, moonIllumPct: 95, endAt: null, weather: null, airTempC: null },
    ]);
  });

  it('opens its detail after saving', async () => {
    await chooseOption('Southwest');

    await pressButton('Save trip');

    expect(screen.getByLabelText('Wind from, Southwest')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const writeValues = jest.spyOn(services.keyValueStore, 'writeValues');
    const saveButton = screen.getByRole('button', { name: 'Save trip' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(
      writeValues.mock.calls.flat(3).filter((text) => text === 'moonwake:manifest'),
    ).toHaveLength(1);
  });

  it('takes its water type and coordinates from the spot', async () => {
    await pressButton('Spot, No spot');
    await chooseOption(/^Mill Pond/);

    await pressButton('Save trip');

    expect(await readTrips()).toMatchObject([
      { spotId: spot.id, waterType: 'pond', lat: 41, lon: -74 },
    ]);
  });

  it('saves a dropped spot with the trip', async () => {
    await dropSpot();

    await pressButton('Save trip');

    expect(screen.getByRole('heading', { name: 'Causeway' })).toBeOnTheScreen();
  });

  it('leaves no spot behind when it is discarded', async () => {
    await dropSpot();

    await pressButton('Close');
    await pressButton('Discard');

    expect((await readJournal(services)).spots).toEqual([spot]);
  });

  it('updates the moon phase when the start date changes', async () => {
    await pickValue('Start date', '2027-09-15');

    expect(screen.getByText('Full Moon')).toBeOnTheScreen();
  });

  it('runs from Friday evening to Saturday morning', async () => {
    await pickValue('Start date', '2027-09-10');
    await pickValue('Start time', '21:00');
    await pickValue('End date', '2027-09-11');
    await pickValue('End time', '02:30');

    await pressButton('Save trip');

    expect(screen.getByText('Fri, Sep 10 · 9:00 PM – Sat 2:30 AM · Lake')).toBeOnTheScreen();
  });

  it('refuses an end more than 72 hours after the start', async () => {
    await pickValue('End date', '2027-09-17');

    await pressButton('Save trip');

    expect(screen.getByText('A trip can last at most 72 hours')).toBeOnTheScreen();
  });

  it.each([
    ['110', 'Must be 28.4 to 104 °F'],
    ['abc', 'Enter a number, like 2.5'],
  ])('refuses a water temperature of %s', async (text, expectedError) => {
    await fillField('Water temp', text);

    await pressButton('Save trip');

    expect(screen.getByHintText(expectedError)).toHaveAccessibleName('Water temp');
  });

  it('offers an iPhone keyboard with a minus sign for temperatures', () => {
    expect(screen.getByLabelText('Air temp')).toHaveProp('keyboardType', 'numbers-and-punctuation');
  });

  it('keeps the form after a failed write, and saves it on the next try', async () => {
    await fillField('Notes', 'Windy');
    services.disk.shouldFailStep = () => true;
    await pressButton('Save trip');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

    services.disk.shouldFailStep = () => false;
    await pressButton('Save trip');

    expect(await readTrips()).toMatchObject([{ notes: 'Windy' }]);
  });
});

describe('a trip logged elsewhere', () => {
  const entry = buildEntry({
    lat: 39.7,
    lon: -105,
    timeZone: 'America/Denver',
    waterTempC: 16.2777,
    biteScore: 12,
  });

  beforeEach(async () => {
    services = await launchWithJournal({ entries: [entry], settings: IMPERIAL });
    await openOnlyTrip();
    await pressButton('Edit trip');
  });

  it('is edited in its own time zone', () => {
    expect(screen.getByRole('button', { name: 'Start time, 4:00 AM' })).toBeOnTheScreen();
  });

  it('keeps every other stored value when only the notes are edited', async () => {
    expect(screen.getByLabelText('Water temp')).toHaveDisplayValue('61.3');
    await fillField('Notes', 'Edited');

    await pressButton('Save trip');

    expect(await readTrips()).toEqual([
      { ...entry.trip, notes: 'Edited', updatedAt: expect.any(String) },
    ]);
  });

  it('keeps its coordinates when the start changes', async () => {
    await pickValue('Start time', '05:00');

    await pressButton('Save trip');

    expect(await readTrips()).toMatchObject([
      { startAt: '2027-05-01T11:00:00.000Z', lat: 39.7, lon: -105 },
    ]);
  });
});
