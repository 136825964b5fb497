import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getMoonPosition, getTimes } from 'suncalc';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  advanceTime,
  chooseOption,
  launchApp,
  launchWithJournal,
  openTab,
  pressButton,
  runAction,
  VIEW_LAYOUT,
} from '../support/app';
import { buildSpot } from '../support/builders';

// The real functions, wrapped so that the tests can count calls.
jest.mock('suncalc', () => {
  const suncalc = jest.requireActual('suncalc');
  return {
    ...suncalc,
    getMoonPosition: jest.fn(suncalc.getMoonPosition),
    getTimes: jest.fn(suncalc.getTimes),
  };
});

const TROMSO = { coordinates: { lat: 69.65, lon: 18.96 }, timeZone: 'Europe/Oslo' };
const REYKJAVIK = { coordinates: { lat: 64.15, lon: -21.94 }, timeZone: 'Atlantic/Reykjavik' };

const getDragHandlers = () => getByGestureTestId('timeline-drag').handlers;
const dragToHour = (hour) =>
  runAction(() => getDragHandlers().onUpdate({ x: (VIEW_LAYOUT.width * hour) / 24 }));

it.each([
  ['No moonrise today', '2027-09-23', {}],
  ['Sun does not set', '2027-06-21', TROMSO],
  ['Sun does not rise', '2027-12-21', TROMSO],
  ['after midnight', '2027-06-21', REYKJAVIK],
  [
    /Times are shown for New York \(EDT\)/,
    '2027-09-13',
    { coordinates: { lat: -33.86, lon: 151.21 } },
  ],
  ['Major period now', '2027-09-13T11:22', {}],
  [/Moonset · tomorrow/, '2027-09-11T23:50', {}],
])('says %s on %s', async (expectedText, now, options) => {
  await launchApp(createFakeServices(options), { now });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('across midnight', () => {
  it.each([
    ['2027-09-14T00:20', /^Major period, 10:4[12] PM – 12:4[12] AM.*starts Mon, in progress now$/],
    ['2027-09-14T23:40', /^Major period, 11:22 PM – 1:22 AM.*ends Wed, in progress now$/],
  ])("at %s, lists the adjacent day's period as in progress", async (now, expectedName) => {
    await launchWithJournal({}, { now });

    expect(screen.getByRole('button', { name: expectedName })).toHaveTextContent(/NOW/);
  });

  it("leaves the adjacent days' periods out of the score", async () => {
    await launchWithJournal({}, { now: '2027-09-14T00:20' });

    expect(screen.getByText('Why 61?')).toBeOnTheScreen();
  });
});

describe('on 2027-09-13 at 11:22', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithJournal({
      spots: [buildSpot({ name: 'Biscayne Bay', lat: 25.6, lon: -80.2 })],
    });
    jest.clearAllMocks();
  });

  it("shows another day's best window in place of NOW", async () => {
    await pressButton('Next day');

    expect(screen.getByText('Best window')).toBeOnTheScreen();
    expect(screen.queryByTestId('now-line')).toBeNull();
  });

  it('returns to today from a day of the outlook', async () => {
    await chooseOption(/^Thursday, September 16/);

    await pressButton('Back to today');

    expect(screen.getByText('Major period now')).toBeOnTheScreen();
  });

  it('switches to a saved spot', async () => {
    await pressButton(/^Forecast location/);

    await chooseOption(/^Biscayne Bay/);

    expect(screen.getByLabelText(/^Sunrise, 7:0\d AM/)).toBeOnTheScreen();
  });

  it('opens the period sheet from a bar through the screen reader', async () => {
    await runAction(() => fireEvent(screen.getAllByTestId('period-bar')[0], 'accessibilityAction'));

    expect(screen.getByText(/^The moon sets at/)).toBeOnTheScreen();
  });

  it('describes the period under the cursor', async () => {
    await dragToHour(18);

    expect(screen.getByText(/^Moonrise at sunset · /)).toBeOnTheScreen();
  });

  it('gives one haptic for each period that the cursor enters', async () => {
    for (const hour of [15, 17.9, 18, 20, 23.5]) {
      await dragToHour(hour);
    }

    expect(services.haptics.playedEffects).toEqual(['selection', 'selection']);
  });

  it('does not render the chart or the window list again while scrubbing', async () => {
    const listProps = () =>
      screen.getAllByTestId(/period-bar|window-row/).map((view) => view.props);
    const previousProps = listProps();

    await dragToHour(18);

    expect(listProps().filter((props) => !previousProps.includes(props))).toEqual([]);
  });

  it.each([
    ['scrubbing', () => dragToHour(18)],
    ['the minute tick', () => advanceTime(120_000)],
  ])('computes no moon position for %s', async (_description, runStep) => {
    await runStep();

    expect(getMoonPosition).not.toHaveBeenCalled();
  });

  it('computes no forecast when the Calendar returns to a month just seen', async () => {
    await openTab('Calendar');
    await pressButton('Next month');
    expect(getTimes).toHaveBeenCalled();
    getTimes.mockClear();

    await pressButton('This month');

    expect(getTimes).not.toHaveBeenCalled();
  });
});
