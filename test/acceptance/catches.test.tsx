import { screen } from '@testing-library/react-native';

import {
  addCatch,
  chooseOption,
  launchWithJournal,
  openOnlyTrip,
  openTab,
  pressButton,
} from '../support/app';
import { buildEntry } from '../support/builders';

it('check 6: the banner shows for 2.0 kg, not for 1.5 kg, and again for 2.5 kg', async () => {
  await launchWithJournal({ entries: [buildEntry()] });
  await openOnlyTrip();

  await addCatch({ Species: 'Bass', Weight: '2.0' });
  expect(screen.getByText('New personal best!')).toBeOnTheScreen();

  await addCatch({ Species: 'bass', Weight: '1.5' });
  expect(screen.queryByText('New personal best!')).toBeNull();

  await addCatch({ Species: 'Bass', Weight: '2.5' });
  expect(screen.getByText('New personal best!')).toBeOnTheScreen();
});

it('check 7: deleting the 2.5 kg record leaves 2.0 kg as the personal best', async () => {
  await launchWithJournal({
    entries: [buildEntry({ catches: [{ weightKg: 2 }, { weightKg: 2.5 }] })],
  });
  await openTab('Journal');
  await pressButton('Personal bests');
  await pressButton(/^Best weight, Bass, 2.5 kg/);

  await pressButton('Delete catch');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: /^Best weight, Bass, 2.0 kg/ })).toBeOnTheScreen();
});

it('check 11: a 2.0 kg catch shows as 4.41 lb in imperial units', async () => {
  await launchWithJournal({ entries: [buildEntry({ catches: [{ weightKg: 2 }] })] });
  await openTab('Settings');

  await chooseOption('Imperial');

  await openOnlyTrip();
  expect(screen.getByText('4.41 lb · Released')).toBeOnTheScreen();
});
