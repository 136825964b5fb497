import { selectNowMs, selectTimeZone } from '@/store/clock/clockSelectors';
import { createAppStore } from '@/store/createAppStore';
import { subscribeToDevice } from '@/store/device/deviceThunks';
import { selectViewedDate } from '@/store/forecast/forecastSelectors';
import { showForecastDate } from '@/store/forecast/forecastThunks';
import { launchApp } from '@/store/launchApp';
import { selectLastCoordinates } from '@/store/location/locationSelectors';
import { chooseCoordinates, chooseCurrentPosition } from '@/store/location/locationThunks';

import { createInstallation } from '../support/installation';

const MINUTE = 60_000;
const LAUNCH_MS = Date.parse('2027-09-13T23:58:40-04:00');

let services;
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: LAUNCH_MS });
  services = await createInstallation();
  store = createAppStore(services);
  store.dispatch(subscribeToDevice());
  await store.dispatch(launchApp());
  await jest.advanceTimersByTimeAsync(0);
});

async function returnAfter(backgroundMs) {
  services.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(backgroundMs);
  services.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
}

describe('clock', () => {
  it('ticks at the minute boundary', async () => {
    await jest.advanceTimersByTimeAsync(25_000);

    expect(selectNowMs(store.getState())).toBe(LAUNCH_MS + 20_000);
  });

  it('has no timer in the background', () => {
    services.lifecycle.setForeground(false);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('ticks on returning to the foreground', async () => {
    await returnAfter(5000);

    expect(selectNowMs(store.getState())).toBe(LAUNCH_MS + 5000);
  });

  it('reads a changed time zone on returning to the foreground', async () => {
    services.clock.timeZone = 'America/Denver';

    await returnAfter(0);

    expect(selectTimeZone(store.getState())).toBe('America/Denver');
  });

  it.each([
    ['2027-09-13', '2027-09-14'],
    ['2027-09-20', '2027-09-20'],
  ])('at midnight, a forecast of %s shows %s', async (chosenDate, expectedDate) => {
    store.dispatch(showForecastDate(chosenDate));

    await jest.advanceTimersByTimeAsync(2 * MINUTE);

    expect(selectViewedDate(store.getState())).toBe(expectedDate);
  });
});

describe('position', () => {
  it.each([
    [59, 1],
    [61, 2],
  ])(
    'after %d minutes in the background, has been read %d times',
    async (minuteCount, expectedReadCount) => {
      await returnAfter(minuteCount * MINUTE);

      expect(services.location.readCount).toBe(expectedReadCount);
    },
  );

  it('does not replace a chosen place on returning to the foreground', async () => {
    await store.dispatch(chooseCoordinates({ lat: 10, lon: 20 }));

    await returnAfter(61 * MINUTE);

    expect(selectLastCoordinates(store.getState())).toEqual({ lat: 10, lon: 20 });
  });

  it('does not replace a place chosen while it was being read', async () => {
    services.location.readDelayMs = 5000;
    store.dispatch(chooseCurrentPosition());

    await store.dispatch(chooseCoordinates({ lat: 10, lon: 20 }));
    await jest.advanceTimersByTimeAsync(5000);

    expect(selectLastCoordinates(store.getState())).toEqual({ lat: 10, lon: 20 });
  });
});
