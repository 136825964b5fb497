import fc from 'fast-check';

import { computeForecast } from '@/domain/forecast/computeForecast';
import { findMoonTransits, scanMoonTransits } from '@/domain/forecast/moonTransits';
import { addDays, getDayInterval } from '@/domain/time/localDate';

import { findPeerEvents } from '../../../benchmarks/peerEvents';

// Published by the U.S. Naval Observatory (aa.usno.navy.mil/data/RS_OneYear), to the minute.
const NAVAL_OBSERVATORY_EVENTS = [
  ['moonrises', -61, 103, '1944-05-02T08:32Z'],
  ['moonsets', -61, 103, '1944-05-02T17:51Z'],
  ['moonrises', -45, 150, '2050-05-02T04:29Z'],
  ['moonsets', -45, 150, '2050-05-02T16:53Z'],
  ['moonrises', 29, -81, '2019-05-02T09:36Z'],
  ['moonsets', 29, -81, '2019-05-02T22:02Z'],
  ['moonrises', 80, 130, '2034-05-12T19:17Z'],
  ['moonsets', 80, 130, '2034-05-11T22:45Z'],
  ['sunrises', -60, -150, '2019-07-20T18:40Z'],
  ['sunsets', -60, -150, '2019-07-20T01:32Z'],
  ['sunrises', 29, -81, '2019-07-20T10:38Z'],
  ['sunsets', 29, -81, '2019-07-21T00:23Z'],
  ['sunrises', 60, 0, '2019-07-20T03:13Z'],
  ['sunsets', 60, 0, '2019-07-20T20:58Z'],
];

function createInputArbitrary(maxLatitude) {
  return fc.record({
    lat: fc
      .integer({ min: -100 * maxLatitude, max: 100 * maxLatitude })
      .map((value) => value / 100),
    lon: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
    date: fc.nat(7670).map((dayIndex) => addDays('2020-01-01', dayIndex)),
    timeZone: fc.constantFrom(
      'America/New_York',
      'Europe/Oslo',
      'Asia/Kathmandu',
      'Pacific/Auckland',
    ),
  });
}

it.each(NAVAL_OBSERVATORY_EVENTS)(
  'matches the Naval Observatory within a minute: %s at %d, %d on %s',
  (event, lat, lon, expectedTime) => {
    const forecast = computeForecast({
      lat,
      lon,
      date: expectedTime.slice(0, 10),
      timeZone: 'UTC',
    });

    expect(Math.abs(forecast[event][0] - Date.parse(expectedTime))).toBeLessThan(60_000);
  },
);

it.each(['sunrises', 'sunsets', 'moonrises', 'moonsets'])(
  'finds the same %s as astronomy-engine, within 15 seconds',
  (event) => {
    const property = fc.property(createInputArbitrary(59), (input) => {
      const forecast = computeForecast(input);
      const expectedTimes = findPeerEvents(input, forecast.day)[event];

      expect(forecast[event]).toHaveLength(expectedTimes.length);
      expectedTimes.forEach((expectedMs, index) =>
        expect(Math.abs(forecast[event][index] - expectedMs)).toBeLessThan(15_000),
      );
    });
    fc.assert(property, { seed: 2027, numRuns: 200, unbiased: true });
  },
);

it('finds the same transits by the fast search as by the full 5-minute scan', () => {
  const property = fc.property(createInputArbitrary(80), (input) => {
    const day = getDayInterval(input.date, input.timeZone);

    expect(findMoonTransits(day, input)).toEqual(scanMoonTransits(day, input));
  });
  fc.assert(property, { seed: 2027, numRuns: 1500, unbiased: true });
});
