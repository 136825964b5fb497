import { screen } from '@testing-library/react-native';

import { launchWithJournal, openTab, pressButton } from '../support/app';

beforeEach(async () => {
  await launchWithJournal();
  await openTab('Calendar');
});

it('marks today', () => {
  expect(screen.getByRole('button', { name: /, Today$/ })).toHaveAccessibleName(
    /^Monday, September 13, Bite score 59/,
  );
});

it('opens a day in Forecast, with that day in the outlook', async () => {
  await pressButton(/^Tuesday, September 28/);

  expect(screen.getByRole('radio', { name: /^Tuesday, September 28/ })).toBeChecked();
});

it('marks one of the best days in Forecast too', async () => {
  await pressButton(/^Best day 1/);

  expect(screen.getByText('Top 3 day')).toBeOnTheScreen();
});

it('titles the ranking of a past month "Best days"', async () => {
  await pressButton('Previous month');

  expect(screen.getByText('Best days')).toBeOnTheScreen();
});

it('starts the periods of the current month at today', () => {
  expect(screen.getAllByLabelText(/^Periods on/)[0]).toHaveAccessibleName(/Monday, September 13/);
});
