import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  advanceTime,
  fillField,
  launchApp,
  launchWithJournal,
  openTab,
  pickValue,
  pressButton,
} from '../support/app';
import { buildEntry } from '../support/builders';
import { createInstallation } from '../support/installation';

const getMajorRow = () =>
  screen.getAllByTestId('window-row').find((row) => within(row).queryByText(/Moon underfoot/));

describe('check 1: empty app, permission granted', () => {
  it('shows the score, phase, illumination and sun times for the device position', async () => {
    await launchApp(createFakeServices());

    expect(screen.getByRole('img', { name: 'Bite score 59, Good' })).toBeOnTheScreen();
    expect(screen.getByText('Waxing Gibbous')).toBeOnTheScreen();
    expect(screen.getByText('95% illuminated')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunrise, 6:39 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunset, 7:12 PM')).toBeOnTheScreen();
  });
});

describe('check 2: a full moon at 40, −75', () => {
  it('has a phase part of 40 and the label of its score band', async () => {
    const services = createFakeServices();
    services.location.permission = 'denied';
    await launchApp(services);
    await pressButton('Choose a place instead');
    await fillField('Latitude', '40.0');
    await fillField('Longitude', '−75.0');
    await pressButton('Use this place');

    await pickValue('Forecast date', '2027-09-15');

    expect(screen.getByText('40 / 40')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Bite score 62, Good' })).toBeOnTheScreen();
  });
});

describe('check 3: during the major period of 10:56–12:56', () => {
  beforeEach(() => launchWithJournal({}, { now: '2027-09-14T12:50' }));

  it('puts the NOW line inside the major bar', () => {
    const bar = screen
      .getAllByTestId('period-bar')
      .find((view) => view.props['aria-label'].includes('Moon underfoot'));
    const { left, width } = StyleSheet.flatten(bar.props.style);
    const lineLeft = StyleSheet.flatten(screen.getByTestId('now-line').props.style).left;

    expect(lineLeft).toBeGreaterThan(left);
    expect(lineLeft).toBeLessThan(left + width);
  });

  it('gives that window the badge', () => {
    expect(within(getMajorRow()).getByText('NOW')).toBeOnTheScreen();
  });

  it('removes the badge a minute after the period ends', async () => {
    await advanceTime(7 * 60_000);

    expect(within(getMajorRow()).queryByText('NOW')).toBeNull();
  });
});

describe('check 4: airplane mode', () => {
  beforeEach(async () => {
    const services = await createInstallation({ entries: [buildEntry()] });
    services.connectivity.setOnline(false);
    await launchApp(services);
  });

  it.each([
    ['Forecast', 'Why 59?'],
    ['Calendar', 'Best days ahead'],
    ['Journal', 'Sat, May 1 · Lake'],
  ])('%s works', async (tab, expectedText) => {
    await openTab(tab);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('Spots search shows the connection message', async () => {
    await openTab('Spots');

    await fillField('Search places', 'Lake George');

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });
});
