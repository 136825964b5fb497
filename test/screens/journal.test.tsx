import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchWithJournal,
  openOnlyTrip,
  openTab,
  PHONE,
  pressButton,
  runAction,
  setWindowSize,
  TABLET,
} from '../support/app';
import { buildEntry, buildEntryWithPhotos } from '../support/builders';

it('lists trips newest first under month headers', async () => {
  const entries = ['2027-05-01', '2027-07-04', '2026-12-31'].map((date) =>
    buildEntry({ startAt: `${date}T15:00:00.000Z` }),
  );
  await launchWithJournal({ entries });

  await openTab('Journal');

  expect(
    screen.getAllByRole('heading', { name: /\d{4}$/ }).map((heading) => heading.props.children),
  ).toEqual(['July 2027', 'May 2027', 'December 2026']);
});

it('clears a search without matches in one tap', async () => {
  await launchWithJournal({ entries: [buildEntry()] });
  await openTab('Journal');
  await fillField('Search notes, spots, species', 'marlin');
  expect(screen.getByText('No trips match')).toBeOnTheScreen();

  await pressButton('Clear all');

  expect(screen.getByText('Sat, May 1 · Lake')).toBeOnTheScreen();
});

it('forgets the search when the last trip is deleted', async () => {
  await launchWithJournal({ entries: [buildEntry({ notes: 'Windy' })] });
  await openTab('Journal');
  await fillField('Search notes, spots, species', 'windy');
  await pressButton(/Bite score/);
  await pressButton('Delete trip');
  await pressButton('Delete');

  await pressButton('Add trip');
  await pressButton('Save trip');
  await pressButton('Back');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('counts the catches and photos that a deletion takes along', async () => {
  await launchWithJournal({ entries: [buildEntryWithPhotos()] });
  await openOnlyTrip();

  await pressButton('Delete trip');

  expect(screen.getByText(/^Its 1 catch and 2 photos will be deleted too/)).toBeOnTheScreen();
});

it('keeps the trip on screen when its deletion fails', async () => {
  const { disk } = await launchWithJournal({ entries: [buildEntry()] });
  await openOnlyTrip();
  disk.shouldFailStep = () => true;

  await pressButton('Delete trip');
  await pressButton('Delete');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('Conditions')).toBeOnTheScreen();
});

describe('on a tablet', () => {
  beforeEach(async () => {
    await launchWithJournal({ entries: [buildEntry()] }, { size: TABLET });
    await openOnlyTrip();
  });

  it('shows the selected trip beside the list', () => {
    expect(screen.getByRole('button', { name: /Bite score/ })).toBeSelected();
    expect(screen.getByText('Conditions')).toBeOnTheScreen();
  });

  it('keeps the selection when the window narrows', async () => {
    await runAction(() => setWindowSize(PHONE));

    expect(screen.getByText('Conditions')).toBeOnTheScreen();
  });
});
