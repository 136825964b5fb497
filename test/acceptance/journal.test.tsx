import { screen } from '@testing-library/react-native';

import {
  launchWithJournal,
  openTab,
  openTripEditor,
  pickValue,
  pressButton,
  toggleCheckbox,
} from '../support/app';
import { buildEntry, buildSpot } from '../support/builders';
import { readJournal } from '../support/installation';

it('check 5: an end before the start blocks Save with an error on the end time field', async () => {
  const services = await launchWithJournal();
  await openTripEditor();
  await pickValue('End time', '09:00');

  await pressButton('Save trip');

  expect(screen.getByHintText('End time must be after the start time')).toHaveAccessibleName(
    'End time, 9:00 AM',
  );
  expect((await readJournal(services)).entries).toEqual([]);
});

it('check 8: river plus a date range lists only the matching trips', async () => {
  const entries = [
    { waterType: 'river', startAt: '2027-05-01T10:00:00.000Z' },
    { waterType: 'river', startAt: '2027-06-05T10:00:00.000Z' },
    { waterType: 'lake', startAt: '2027-06-06T10:00:00.000Z' },
  ].map(buildEntry);
  await launchWithJournal({ entries });
  await openTab('Journal');

  await pressButton('Water type');
  await toggleCheckbox('River');
  await pressButton('Show 2 trips');
  await pressButton('Dates');
  await pickValue('From', '2027-06-01');
  await pickValue('To', '2027-06-30');
  await pressButton('Show 1 trip');

  expect(screen.getByRole('button', { name: /Bite score/ })).toHaveAccessibleName(
    /Sat, Jun 5, River/,
  );
});

it('check 9: deleting a spot with trips is blocked, and reassignment is offered', async () => {
  const spot = buildSpot();
  await launchWithJournal({ spots: [spot], entries: [buildEntry({ spotId: spot.id })] });
  await openTab('Spots');
  await pressButton(/^Mill Pond, Pond/);

  await pressButton('Delete spot');

  expect(screen.getByText('1 trip uses this spot')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reassign trips' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

describe('check 10: camera permission denied', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithJournal();
    services.photoPicker.deniedSources = ['camera'];
    await openTripEditor();
    await pressButton('Add photo');
  });

  it('explains how to enable it', () => {
    expect(screen.getByText(/open Settings and allow Camera/)).toBeOnTheScreen();
  });

  it('still saves the trip', async () => {
    await pressButton('Take a photo');

    await pressButton('Save trip');

    expect((await readJournal(services)).entries).toHaveLength(1);
  });
});
